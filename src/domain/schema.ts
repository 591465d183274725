// The shape of every stored record. Storage checks it at launch, and restore checks it in a backup file.
import * as v from 'valibot';
import {
  APPEARANCES,
  CARD_KINDS,
  CARD_STATUSES,
  EXPORT_FORMATS,
  REVIEW_POOLS,
  SCOPE_TYPES,
  SOURCE_FORMATS,
  type Book,
  type Card,
  type CardSource,
  type CollectionKey,
  type ExportRecord,
  type ImportRun,
  type Label,
  type Library,
  type Settings,
  type Tombstone,
} from './types';

/** The version of the record shapes and of the storage and backup layouts. See docs/storage.md. */
export const FORMAT_VERSION = 1;

/** The app shares and deletes these paths, so they must not leave the exports directory. */
export const EXPORT_PATH_PATTERN = /^exports\/[^/\\%]+\.(md|txt)$/;

type Unchecked<Value> = { [Field in keyof Value]?: unknown };

const CARD_KIND_SET = new Set<unknown>(CARD_KINDS);
const CARD_STATUS_SET = new Set<unknown>(CARD_STATUSES);
const SOURCE_FORMAT_SET = new Set<unknown>(SOURCE_FORMATS);

export const TimeSchema = v.pipe(v.string(), v.isoTimestamp());
const CountSchema = v.pipe(v.number(), v.integer(), v.minValue(0));
const StringListSchema = v.array(v.string());
const NoteListSchema = v.array(v.object({ textHash: v.string(), position: v.nullable(v.string()) }));

function isList(schema: v.GenericSchema, value: unknown): boolean {
  return Array.isArray(value) && (value.length === 0 || v.is(schema, value));
}

function isCardSource(value: unknown): boolean {
  const source: Unchecked<CardSource> = value ?? {};
  return (
    SOURCE_FORMAT_SET.has(source.format) &&
    CARD_KIND_SET.has(source.kind) &&
    typeof source.textLength === 'number' &&
    (source.page === null || typeof source.page === 'number') &&
    isList(NoteListSchema, source.notes) &&
    isList(StringListSchema, source.tagHashes)
  );
}

/** Runs for every card at launch, where an object schema would take longer than parsing the JSON. */
function isCard(value: unknown): boolean {
  const card: Unchecked<Card> = value ?? {};
  return (
    typeof card.id === 'string' &&
    typeof card.bookId === 'string' &&
    CARD_KIND_SET.has(card.kind) &&
    typeof card.excerpt === 'string' &&
    (card.location === null || typeof card.location === 'string') &&
    (card.page === null || typeof card.page === 'number') &&
    (card.clippedAt === null || typeof card.clippedAt === 'string') &&
    typeof card.comment === 'string' &&
    typeof card.citationNote === 'string' &&
    CARD_STATUS_SET.has(card.status) &&
    typeof card.inReviewList === 'boolean' &&
    typeof card.reviewCount === 'number' &&
    (card.lastReviewedAt === null || typeof card.lastReviewedAt === 'string') &&
    isList(StringListSchema, card.tagIds) &&
    typeof card.dedupeKey === 'string' &&
    isCardSource(card.source) &&
    (card.progress === undefined || typeof card.progress === 'number') &&
    typeof card.createdAt === 'string' &&
    typeof card.updatedAt === 'string'
  );
}

const CardSchema = v.custom<Card>(isCard);

const BookSchema: v.GenericSchema<Book> = v.object({
  // A book id is a key of `Library.cards`, so it must not name an inherited property.
  id: v.pipe(
    v.string(),
    v.regex(/^[\w-]+$/),
    v.check((id) => !(id in {})),
  ),
  title: v.string(),
  author: v.string(),
  topics: StringListSchema,
  sourceHashes: StringListSchema,
  createdAt: TimeSchema,
  updatedAt: TimeSchema,
});

const LabelSchema: v.GenericSchema<Label> = v.object({
  id: v.string(),
  name: v.string(),
  createdAt: TimeSchema,
});

const ImportRunSchema: v.GenericSchema<ImportRun> = v.object({
  id: v.string(),
  fileName: v.string(),
  addedCount: CountSchema,
  duplicateCount: CountSchema,
  failedCount: CountSchema,
  at: TimeSchema,
});

const ExportRecordSchema: v.GenericSchema<ExportRecord> = v.object({
  id: v.string(),
  scopeType: v.picklist(SCOPE_TYPES),
  scopeId: v.string(),
  format: v.picklist(EXPORT_FORMATS),
  filePath: v.pipe(v.string(), v.regex(EXPORT_PATH_PATTERN)),
  cardCount: CountSchema,
  at: TimeSchema,
});

const TombstoneSchema: v.GenericSchema<Tombstone> = v.object({
  bookId: v.string(),
  textHash: v.string(),
  location: v.nullable(v.string()),
  source: v.custom<CardSource>(isCardSource),
});

const SettingsSchema: v.GenericSchema<Settings> = v.object({
  reviewPool: v.picklist(REVIEW_POOLS),
  lastExportFormat: v.picklist(EXPORT_FORMATS),
  appearance: v.picklist(APPEARANCES),
  lastBackupAt: v.nullable(TimeSchema),
});

export const COLLECTION_SCHEMAS: { [Key in CollectionKey]: v.GenericSchema<Library[Key]> } = {
  books: v.array(BookSchema),
  cards: v.record(v.string(), v.array(CardSchema)),
  tags: v.array(LabelSchema),
  topics: v.array(LabelSchema),
  importRuns: v.array(ImportRunSchema),
  exportRecords: v.array(ExportRecordSchema),
  tombstones: v.array(TombstoneSchema),
  deletedBookHashes: StringListSchema,
  settings: SettingsSchema,
};

export const COLLECTION_KEYS = Object.keys(COLLECTION_SCHEMAS) as CollectionKey[];

export function hasNewerFormatVersion(value: unknown): boolean {
  return v.is(v.object({ formatVersion: v.pipe(v.number(), v.gtValue(FORMAT_VERSION)) }), value);
}
