import { createSelector } from '@reduxjs/toolkit';
import { countTagUsage, countTopicUsage, type LabelUsage } from '../domain/library/labelUsage';
import { summarizeAuthors, summarizeBooks } from '../domain/library/summaries';
import type { Book, Label, LabelKind, Library, Settings } from '../domain/types';
import type { LoadStatus, RootState } from './librarySlice';

export const selectLoadStatus = (state: RootState): LoadStatus => state.loadStatus;
export const selectLibrary = (state: RootState): Library => state.library;
export const selectBooks = (state: RootState): Book[] => state.library.books;
export const selectCardsByBookId = (state: RootState): Library['cards'] => state.library.cards;
export const selectTags = (state: RootState): Label[] => state.library.tags;
export const selectTopics = (state: RootState): Label[] => state.library.topics;
export const selectSettings = (state: RootState): Settings => state.library.settings;

export const selectBookSummaries = createSelector([selectBooks, selectCardsByBookId], summarizeBooks);
export const selectAuthorSummaries = createSelector([selectBookSummaries], summarizeAuthors);

const selectBooksById = createSelector(
  [selectBooks],
  (books) => new Map(books.map((book) => [book.id, book])),
);

export function selectBook(state: RootState, bookId: string | undefined): Book | undefined {
  return bookId === undefined ? undefined : selectBooksById(state).get(bookId);
}

const selectTagUsage = createSelector([selectTags, selectCardsByBookId], countTagUsage);
const selectTopicUsage = createSelector([selectTopics, selectBooks], countTopicUsage);

/** The tags or the topics, sorted by name, with their usage counts. */
export function selectLabelUsage(state: RootState, kind: LabelKind): LabelUsage[] {
  return kind === 'tags' ? selectTagUsage(state) : selectTopicUsage(state);
}

export function selectLabel(state: RootState, kind: LabelKind, labelId: string): LabelUsage | undefined {
  return selectLabelUsage(state, kind).find((label) => label.id === labelId);
}
