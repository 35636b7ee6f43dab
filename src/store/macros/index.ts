import { MacroDraftSchema, MacroSchema } from '../../types/macro';
import { persistCollection } from '../persistence/persistedSlice';
import { macroDraftsSlice } from './draftSlice';
import { macrosSlice } from './slice';

export const reducers = {
  macros: macrosSlice.reducer,
  macroDrafts: macroDraftsSlice.reducer,
};
export const persistedSlices = [
  persistCollection('macros', MacroSchema),
  persistCollection('macroDrafts', MacroDraftSchema),
];
