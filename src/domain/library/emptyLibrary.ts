import type { Library } from '../types';

export const EMPTY_LIBRARY: Library = {
  books: [],
  cards: {},
  tags: [],
  topics: [],
  importRuns: [],
  exportRecords: [],
  tombstones: [],
  deletedBookHashes: [],
  settings: {
    reviewPool: 'all_unmastered',
    lastExportFormat: 'md',
    appearance: 'system',
    lastBackupAt: null,
  },
};

export function isLibraryEmpty({ books, tags, topics }: Library): boolean {
  return books.length === 0 && tags.length === 0 && topics.length === 0;
}
