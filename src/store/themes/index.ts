import { ThemeRevisionSchema, ThemeSchema } from '../../types/theme';
import {
  persistCollection,
  persistRecord,
} from '../persistence/persistedSlice';
import { deletedThemesReducer, themesReducer } from './slice';
import {
  InstallationSchema,
  installationSlice,
  themeSyncSlice,
} from './syncSlices';

export const reducers = {
  themes: themesReducer,
  deletedThemes: deletedThemesReducer,
  installation: installationSlice.reducer,
  themeSync: themeSyncSlice.reducer,
};
export const persistedSlices = [
  persistCollection('themes', ThemeSchema),
  persistCollection('deletedThemes', ThemeRevisionSchema),
  persistRecord('installation', InstallationSchema),
];
export { startListeners } from './listeners';
