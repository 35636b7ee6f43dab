import { connectionSlice } from './slice';

export const reducers = { connection: connectionSlice.reducer };
export { startListeners } from './listeners';
