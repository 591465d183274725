import groupBy from 'lodash/groupBy';
import sumBy from 'lodash/sumBy';
import { createLabelResolver } from '../../library/labels';
import { getBookCards } from '../../library/queries';
import { scaleProgress, visitItems, type Task } from '../../task';
import type { Card, ChangeContext, Library, Tombstone } from '../../types';
import type { ParsedFile } from '../types';
import { BookPlanner, type PlanningContext } from './BookPlanner';
import { consolidateBook } from './consolidateBook';
import type { Entry } from './entry';
import { matchBooks, type BookMatch } from './matchBooks';
import type { BookPlan, ImportOptions, ImportPlan } from './types';

function countClippings({ parsedBooks }: BookMatch): number {
  return sumBy(parsedBooks, (parsedBook) => parsedBook.clippings.length);
}

function* planBook(
  { key, book, isNewBook, parsedBooks }: BookMatch,
  storedCards: Card[],
  tombstones: Tombstone[],
  context: PlanningContext,
): Task<BookPlan> {
  const planner = new BookPlanner(book.id, context);
  for (const tombstone of tombstones) planner.addTombstone(tombstone);
  const indexingTask = visitItems(storedCards, (card) => planner.addStoredCard(card));
  yield* scaleProgress(indexingTask, 0, 0.1);

  let entries: Entry[] = [];
  for (const { clippings } of parsedBooks) {
    const result = yield* scaleProgress(consolidateBook(clippings, context.shouldMergeVersions), 0.1, 0.6);
    entries = entries.concat(result.entries);
    planner.counts.duplicateCount += result.repeatCount;
    planner.counts.mergedVersionCount += result.mergedVersionCount;
  }

  yield* scaleProgress(planner.planEntries(entries), 0.6, 1);
  const { counts, changedCardsById, restoredTombstones } = planner;
  return { key, book, isNewBook, counts, changedCards: [...changedCardsById.values()], restoredTombstones };
}

/** Computes what importing `parsedFile` would change in `library`, without changing it. */
export function* planImport(
  library: Library,
  parsedFile: ParsedFile,
  options: ImportOptions,
  changeContext: ChangeContext,
): Task<ImportPlan> {
  const { getLabelId: getTagId, newLabels: newTags } = createLabelResolver(library.tags, changeContext);
  const context: PlanningContext = { ...changeContext, ...options, format: parsedFile.format, getTagId };
  const matchingTask = matchBooks(library, parsedFile.books, context);
  const { matches, deletedBookClippingCount } = yield* scaleProgress(matchingTask, 0, 0);
  const tombstonesByBookId = groupBy(library.tombstones, (tombstone) => tombstone.bookId);
  const totalCount = sumBy(matches, countClippings);

  const bookPlans: BookPlan[] = [];
  let progress = 0;
  for (const match of matches) {
    const bookId = match.book.id;
    const task = planBook(match, getBookCards(library, bookId), tombstonesByBookId[bookId] ?? [], context);
    const nextProgress = progress + countClippings(match) / totalCount;
    bookPlans.push(yield* scaleProgress(task, progress, nextProgress));
    progress = nextProgress;
  }
  return { bookPlans, newTags, deletedBookClippingCount, failedCount: parsedFile.unparsedBlocks.length };
}
