import { PluginListSchema } from '../../types/plugin';
import { persistCollection } from '../persistence/persistedSlice';
import { pluginListsSlice } from './slice';

export const reducers = { pluginLists: pluginListsSlice.reducer };
export const persistedSlices = [
  persistCollection('pluginLists', PluginListSchema),
];
export { startListeners } from './listeners';
