import { configureStore } from '@reduxjs/toolkit';
import { persistReducer, persistStore, type Persistor } from 'redux-persist';
import autoMergeLevel2 from 'redux-persist/lib/stateReconciler/autoMergeLevel2';

import { retryUntilResolved, type AppState, type AppStore } from '../core';
import type { KeyValueStorage } from '../platform';
import { PERSISTED_SLICES, rootReducer } from './root-reducer';

/** Raise this, and add a `migrate` step, when a persisted slice changes shape. */
const STATE_VERSION = 1;

export function createAppStore(
  storage: KeyValueStorage,
  signal: AbortSignal,
  onRestored: () => void,
): { store: AppStore; persistor: Persistor } {
  // redux-persist overwrites the stored state after a read that fails or times out.
  async function readWithRetry(key: string): Promise<string | null> {
    let text: string | null = null;
    await retryUntilResolved(async () => {
      text = await storage.getItem(key);
    }, signal);
    return text;
  }

  const reducer = persistReducer<AppState>(
    {
      key: 'root',
      version: STATE_VERSION,
      timeout: 0,
      whitelist: PERSISTED_SLICES,
      stateReconciler: autoMergeLevel2,
      storage: {
        getItem: readWithRetry,
        setItem: (key: string, text: string) => storage.setItem(key, text),
        removeItem: (key: string) => storage.removeItem(key),
      },
    },
    rootReducer,
  );
  const store = configureStore({
    reducer,
    // The development checks walk the whole state, queue included, on every action.
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({ immutableCheck: false, serializableCheck: false }),
  });
  return { store, persistor: persistStore(store, null, onRestored) };
}
