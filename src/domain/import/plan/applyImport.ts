import difference from 'lodash/difference';
import { sortCardsByLocation } from '../../library/cardOrder';
import { getBookCards } from '../../library/queries';
import type { Task } from '../../task';
import type { ChangeContext, Library } from '../../types';
import { summarizeImport } from './summarizeImport';
import type { ImportPlan } from './types';

export interface ConfirmedImport {
  plan: ImportPlan;
  fileName: string;
  /** The keys of the book plans that the reader unchecked. */
  excludedKeys: ReadonlySet<string>;
}

/** Replaces the records that have a changed version, and appends the changed records that are new. */
function upsertRecords<Item extends { id: string }>(records: Item[], changedRecords: Item[]): Item[] {
  const recordsById = new Map<string, Item>();
  for (const record of records.concat(changedRecords)) recordsById.set(record.id, record);
  return [...recordsById.values()];
}

/** `plan` must have been made for `library`. */
export function* applyImport(
  library: Library,
  { plan, fileName, excludedKeys }: ConfirmedImport,
  { now, createId }: ChangeContext,
): Task<Library> {
  const bookPlans = plan.bookPlans.filter(({ key }) => !excludedKeys.has(key));
  const cards = { ...library.cards };
  const usedTagIds = new Set<string>();
  for (const [index, { book, changedCards }] of bookPlans.entries()) {
    if (changedCards.length === 0) continue;
    cards[book.id] = sortCardsByLocation(upsertRecords(getBookCards(library, book.id), changedCards));
    for (const card of changedCards) for (const tagId of card.tagIds) usedTagIds.add(tagId);
    yield index / bookPlans.length;
  }

  const books = bookPlans.map((bookPlan) => bookPlan.book);
  const restoredTombstones = bookPlans.flatMap((bookPlan) => bookPlan.restoredTombstones);
  const sourceHashes = books.flatMap((book) => book.sourceHashes);
  const { addedCount, duplicateCount, failedCount } = summarizeImport(plan, excludedKeys);
  const importRun = { id: createId(), fileName, addedCount, duplicateCount, failedCount, at: now };
  return {
    ...library,
    books: upsertRecords(library.books, books),
    cards,
    tags: [...library.tags, ...plan.newTags.filter((tag) => usedTagIds.has(tag.id))],
    importRuns: [...library.importRuns, importRun],
    tombstones: difference(library.tombstones, restoredTombstones),
    deletedBookHashes: difference(library.deletedBookHashes, sourceHashes),
  };
}
