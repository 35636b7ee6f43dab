import { VoiceCommandSchema } from '../../types/voiceCommand';
import { persistCollection } from '../persistence/persistedSlice';
import { voiceCommandsSlice } from './slice';

export const reducers = { voiceCommands: voiceCommandsSlice.reducer };
export const persistedSlices = [
  persistCollection('voiceCommands', VoiceCommandSchema),
];
