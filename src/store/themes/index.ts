import { ThemeSchema } from '../../types/theme';
import { persistCollection } from '../persistence/persistedSlice';
import { themesSlice } from './slice';

export const reducers = { themes: themesSlice.reducer };
export const persistedSlices = [persistCollection('themes', ThemeSchema)];
