import {
  VoiceCommandSchema,
  VoiceSettingsSchema,
} from '../../types/voiceCommand';
import {
  persistCollection,
  persistRecord,
} from '../persistence/persistedSlice';
import { voiceInputSlice } from './sessionSlice';
import { voiceSettingsSlice } from './settingsSlice';
import { voiceCommandsSlice } from './slice';

export const reducers = {
  voiceCommands: voiceCommandsSlice.reducer,
  voiceSettings: voiceSettingsSlice.reducer,
  voiceInput: voiceInputSlice.reducer,
};
export const persistedSlices = [
  persistCollection('voiceCommands', VoiceCommandSchema),
  persistRecord('voiceSettings', VoiceSettingsSchema),
];
export { startListeners } from './listeners';
