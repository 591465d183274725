import { configureStore } from '@reduxjs/toolkit';
import { SearchIndex } from '../domain/search/SearchIndex';
import type { Services } from '../services/types';
import { LibraryStorage } from '../storage/LibraryStorage';
import { createSerialQueue } from '../storage/serialQueue';
import { SnapshotStore } from '../storage/SnapshotStore';
import { librarySlice } from './librarySlice';
import type { AppStore, Dependencies } from './types';

export function createAppStore(services: Services): AppStore {
  const dependencies: Dependencies = {
    services,
    storage: new LibraryStorage(services.keyValueStore),
    snapshots: new SnapshotStore(services.files),
    searchIndex: new SearchIndex(),
    enqueueWrite: createSerialQueue(),
  };
  return configureStore({
    reducer: librarySlice.reducer,
    // The development checks and DevTools walk every card on every action.
    devTools: false,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
}
