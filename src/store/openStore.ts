import { configureStore } from '@reduxjs/toolkit';
import {
  persistReducer,
  persistStore,
  type PersistConfig,
  type Persistor,
} from 'redux-persist';
import { loadBuiltIns } from '../services/builtIns';
import type { Runtime } from '../services/runtime';
import { setBuiltIns } from './builtIns/slice';
import { FEATURES, rootReducer } from './features';
import { startPersistenceListeners } from './persistence/listeners';
import { RecordStorage } from './persistence/RecordStorage';
import { setStorageReport } from './persistence/slice';
import type { AppStore, RootState } from './types';

export interface OpenedStore {
  store: AppStore;
  /** Resolves when every change so far has been written or reported as unsaved. */
  flushChanges(): Promise<void>;
  stopListeners(): void;
}

const PERSISTED_SLICES = FEATURES.flatMap(
  feature => feature.persistedSlices ?? [],
);

/** With serialization off, redux-persist passes state by reference, so changed records can be found. */
function createPersistConfig(
  recordStorage: RecordStorage,
  storedState: Promise<object>,
): PersistConfig<RootState> & { deserialize: false } {
  return {
    key: 'root',
    whitelist: PERSISTED_SLICES.map(({ name }) => name),
    serialize: false,
    deserialize: false,
    // The default timeout would continue with the initial state while a slow load is pending.
    timeout: 0,
    storage: {
      getItem: () => storedState,
      setItem: (_key, state) => recordStorage.saveState({ ...state }),
      removeItem: () =>
        Promise.reject(new Error('purging the stored state is not supported')),
    },
  };
}

/** Loads the stored state and the built-in files, then starts the listeners of every feature. */
export async function openStore(runtime: Runtime): Promise<OpenedStore> {
  const recordStorage: RecordStorage = new RecordStorage(
    runtime.services.storage,
    PERSISTED_SLICES,
    report => store.dispatch(setStorageReport(report)),
  );
  const storedState = recordStorage.loadState();
  const store = configureStore({
    reducer: persistReducer(
      createPersistConfig(recordStorage, storedState),
      rootReducer,
    ),
    middleware: getDefaultMiddleware =>
      // Both checks traverse the whole state on each action, which makes a debug build drop frames.
      getDefaultMiddleware({
        thunk: { extraArgument: runtime },
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
  const rehydration = new Promise<Persistor>(resolve => {
    const persistor: Persistor = persistStore(store, null, () =>
      resolve(persistor),
    );
  });
  // redux-persist hides a failed load, so storedState is awaited as well.
  const [persistor, builtIns] = await Promise.all([
    rehydration,
    loadBuiltIns(runtime.services.assets),
    storedState,
  ]);
  store.dispatch(setBuiltIns(builtIns));

  const flushChanges = () =>
    persistor.flush().then(() => recordStorage.retrySave());
  const subscriptions = [
    ...startPersistenceListeners(store, flushChanges),
    ...FEATURES.flatMap(
      feature => feature.startListeners?.({ ...runtime, store }) ?? [],
    ),
  ];
  return {
    store,
    flushChanges,
    stopListeners: () => subscriptions.forEach(unsubscribe => unsubscribe()),
  };
}
