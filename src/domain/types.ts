// Every time is an ISO 8601 string in UTC, as Date.toISOString writes it, so times compare as strings.
// Records are immutable: storage, selectors and the search index detect a change by object identity.

export const CARD_KINDS = ['highlight', 'note', 'bookmark'] as const;
export const CARD_STATUSES = ['new', 'reviewing', 'mastered'] as const;
export const SOURCE_FORMATS = [
  'manual',
  'kindle',
  'kindle_notebook',
  'readwise',
  'koreader',
  'kobo',
] as const;
export const SCOPE_TYPES = ['book', 'tag'] as const;
export const EXPORT_FORMATS = ['md', 'txt'] as const;
export const REVIEW_POOLS = ['all_unmastered', 'review_list'] as const;
export const APPEARANCES = ['system', 'light', 'dark'] as const;

export type CardKind = (typeof CARD_KINDS)[number];
export type CardStatus = (typeof CARD_STATUSES)[number];
export type SourceFormat = (typeof SOURCE_FORMATS)[number];
export type ScopeType = (typeof SCOPE_TYPES)[number];
export type ExportFormat = (typeof EXPORT_FORMATS)[number];
export type ReviewPool = (typeof REVIEW_POOLS)[number];
export type Appearance = (typeof APPEARANCES)[number];

export interface Book {
  id: string;
  title: string;
  author: string;
  /** Topic ids. */
  topics: string[];
  /** `hashBookIdentity` of each title and author that was imported into this book. Survives renames and merges. */
  sourceHashes: string[];
  createdAt: string;
  updatedAt: string;
}

/** Identifies a note that an import appended to a comment. */
export interface NoteFingerprint {
  textHash: string;
  /** The note's location or, without one, its page. */
  position: string | null;
}

/** Where a card came from, and what imports gave it. Edits never change it, so a re-import cannot undo them. */
export interface CardSource {
  format: SourceFormat;
  kind: CardKind;
  page: number | null;
  textLength: number;
  notes: NoteFingerprint[];
  tagHashes: string[];
}

export interface Card {
  id: string;
  bookId: string;
  kind: CardKind;
  excerpt: string;
  location: string | null;
  page: number | null;
  clippedAt: string | null;
  comment: string;
  citationNote: string;
  status: CardStatus;
  inReviewList: boolean;
  reviewCount: number;
  lastReviewedAt: string | null;
  tagIds: string[];
  /** Built once from the original location and excerpt, so that an edited card is still a duplicate. */
  dedupeKey: string;
  source: CardSource;
  /** Position in the book from 0 to 1, for formats that have neither locations nor pages. */
  progress?: number;
  createdAt: string;
  updatedAt: string;
}

/** A tag or a topic. */
export interface Label {
  id: string;
  name: string;
  createdAt: string;
}

export type LabelKind = 'tags' | 'topics';

export interface ImportRun {
  id: string;
  fileName: string;
  addedCount: number;
  duplicateCount: number;
  failedCount: number;
  at: string;
}

/** The cards of one book or of one tag. */
export interface Scope {
  type: ScopeType;
  id: string;
}

export interface ExportRecord {
  id: string;
  scopeType: ScopeType;
  scopeId: string;
  format: ExportFormat;
  /** Relative to the app's directory, because iOS changes the absolute path on update. */
  filePath: string;
  cardCount: number;
  at: string;
}

export interface Settings {
  reviewPool: ReviewPool;
  lastExportFormat: ExportFormat;
  appearance: Appearance;
  lastBackupAt: string | null;
}

/** Identifies a deleted card to later imports. Holds no readable text. */
export interface Tombstone {
  bookId: string;
  /** `hashText` of the text part of the card's `dedupeKey`. */
  textHash: string;
  /** The numeric range in the location part of the card's `dedupeKey`. */
  location: string | null;
  source: CardSource;
}

/** Everything that is stored. Each property is one storage collection. */
export interface Library {
  books: Book[];
  /** Cards by book id, in location order. A book without cards has no entry. */
  cards: Record<string, Card[]>;
  tags: Label[];
  topics: Label[];
  /** Oldest first. */
  importRuns: ImportRun[];
  /** Oldest first. */
  exportRecords: ExportRecord[];
  tombstones: Tombstone[];
  /** The `sourceHashes` of deleted books. */
  deletedBookHashes: string[];
  settings: Settings;
}

export type CollectionKey = keyof Library;

/** The impure inputs of a library change, passed in so that the change itself is a pure function. */
export interface ChangeContext {
  now: string;
  createId: () => string;
}
