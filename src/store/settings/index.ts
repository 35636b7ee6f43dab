import { SettingsSchema } from '../../types/settings';
import { persistRecord } from '../persistence/persistedSlice';
import { settingsSlice } from './slice';

export const reducers = { settings: settingsSlice.reducer };
export const persistedSlices = [persistRecord('settings', SettingsSchema)];
export { startListeners } from './listeners';
