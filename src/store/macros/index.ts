import { MacroSchema } from '../../types/macro';
import { persistCollection } from '../persistence/persistedSlice';
import { macrosSlice } from './slice';

export const reducers = { macros: macrosSlice.reducer };
export const persistedSlices = [persistCollection('macros', MacroSchema)];
