import { LayoutSchema } from '../../types/layout';
import { persistCollection } from '../persistence/persistedSlice';
import { layoutsSlice } from './slice';

export const reducers = { layouts: layoutsSlice.reducer };
export const persistedSlices = [persistCollection('layouts', LayoutSchema)];
