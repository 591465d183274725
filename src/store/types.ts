import type { Action, Store, ThunkAction, ThunkDispatch } from '@reduxjs/toolkit';
import type { SearchIndex } from '../domain/search/SearchIndex';
import type { Services } from '../services/types';
import type { LibraryStorage } from '../storage/LibraryStorage';
import type { SerialQueue } from '../storage/serialQueue';
import type { SnapshotStore } from '../storage/SnapshotStore';
import type { RootState } from './librarySlice';

/** The extra argument of every thunk. */
export interface Dependencies {
  services: Services;
  storage: LibraryStorage;
  snapshots: SnapshotStore;
  searchIndex: SearchIndex;
  enqueueWrite: SerialQueue;
}

export type AppThunk<Result> = ThunkAction<Result, RootState, Dependencies, Action>;
export type AppDispatch = ThunkDispatch<RootState, Dependencies, Action>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };
