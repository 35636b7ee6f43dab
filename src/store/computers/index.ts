import { ComputerSchema } from '../../types/computer';
import { persistCollection } from '../persistence/persistedSlice';
import { computersSlice } from './slice';

export const reducers = { computers: computersSlice.reducer };
export const persistedSlices = [persistCollection('computers', ComputerSchema)];
