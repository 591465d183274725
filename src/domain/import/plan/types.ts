import type { Book, Card, Label, Tombstone } from '../../types';

export interface ImportOptions {
  /** Keep only the last version of resized highlights and revised notes. */
  shouldMergeVersions: boolean;
  /** Import clippings that belong to deleted cards and books. */
  shouldRestoreDeleted: boolean;
}

export const DEFAULT_IMPORT_OPTIONS: ImportOptions = {
  shouldMergeVersions: true,
  shouldRestoreDeleted: false,
};

/** Every parsed clipping is in exactly one of these counts. */
export interface ImportCounts {
  addedCount: number;
  duplicateCount: number;
  attachedNoteCount: number;
  mergedVersionCount: number;
  /** Clippings that the reader deleted earlier, or whose book is unchecked in the preview. */
  leftOutCount: number;
}

export const ZERO_COUNTS: ImportCounts = {
  addedCount: 0,
  duplicateCount: 0,
  attachedNoteCount: 0,
  mergedVersionCount: 0,
  leftOutCount: 0,
};

/** What an import does to one book of the library. */
export interface BookPlan {
  /** Stays the same when the file is planned again, unlike the id of a new book. */
  key: string;
  book: Book;
  isNewBook: boolean;
  /** New cards, and stored cards that gain a note or a tag. */
  changedCards: Card[];
  restoredTombstones: Tombstone[];
  counts: ImportCounts;
}

export interface ImportPlan {
  bookPlans: BookPlan[];
  /** Tags that `changedCards` use and the library lacks. */
  newTags: Label[];
  /** Clippings of deleted books that stay deleted. These books have no plan. */
  deletedBookClippingCount: number;
  failedCount: number;
}
