import type {
  Store,
  ThunkAction,
  ThunkDispatch,
  UnknownAction,
} from '@reduxjs/toolkit';
import type { Runtime } from '../services/runtime';
import type { Unsubscribe } from '../types/common';
import type { rootReducer } from './features';
import type { PersistedSlice } from './persistence/persistedSlice';

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, Runtime, UnknownAction>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };
export type AppThunk<Value = void> = ThunkAction<
  Value,
  RootState,
  Runtime,
  UnknownAction
>;

export interface ListenerContext extends Runtime {
  store: AppStore;
}

/** The exports of a feature directory's index.ts. */
export interface StoreFeature {
  reducers: object;
  persistedSlices?: PersistedSlice[];
  /** Runs once, after the stored state and the built-in files have loaded. */
  startListeners?(context: ListenerContext): Unsubscribe[];
}
