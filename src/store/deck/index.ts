import { DeckStateSchema } from '../../types/deck';
import { persistRecord } from '../persistence/persistedSlice';
import { deckSlice } from './slice';
import { deckStatusSlice } from './statusSlice';

export const reducers = {
  deck: deckSlice.reducer,
  deckStatus: deckStatusSlice.reducer,
};
export const persistedSlices = [persistRecord('deck', DeckStateSchema)];
export { startListeners } from './listeners';
