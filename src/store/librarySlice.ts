import { createSlice, freeze, type PayloadAction } from '@reduxjs/toolkit';
import { EMPTY_LIBRARY } from '../domain/library/emptyLibrary';
import type { Library } from '../domain/types';

/** `missing` means that storage is empty although a snapshot exists. */
export type LoadFailure = 'unreadable' | 'missing' | 'newer_version';
export type LoadStatus = 'loading' | 'ready' | LoadFailure;

export interface RootState {
  loadStatus: LoadStatus;
  /** Equal to what is stored, once `loadStatus` is `ready`. */
  library: Library;
}

const initialState: RootState = { loadStatus: 'loading', library: EMPTY_LIBRARY };

export const librarySlice = createSlice({
  name: 'library',
  initialState,
  reducers: {
    publishLibrary(_state, { payload }: PayloadAction<Library>): RootState {
      // A shallow freeze stops Immer from walking and freezing every card.
      return { loadStatus: 'ready', library: freeze(payload) };
    },
    setLoadFailure(state, { payload }: PayloadAction<LoadFailure>): void {
      state.loadStatus = payload;
    },
  },
});

export const { publishLibrary, setLoadFailure } = librarySlice.actions;
