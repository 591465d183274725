// The rules for a library's values, and for the references between its records, that the schema leaves out.
import { getAllCards } from '../library/queries';
import { isValidPage } from '../limits';
import { visitItems, type Task } from '../task';
import { normalizeText } from '../text';
import type { Card, Label, Library } from '../types';
import { BackupError } from './format';

function collectIds(records: { id: string }[]): Set<string> {
  return new Set(records.map((record) => record.id));
}

function hasUniqueNames(labels: Label[]): boolean {
  return new Set(labels.map((label) => normalizeText(label.name))).size === labels.length;
}

function isValidTime(time: string | null): boolean {
  return time === null || !Number.isNaN(Date.parse(time));
}

function isConsistentCard(card: Card, tagIds: Set<string>): boolean {
  return (
    card.excerpt !== '' &&
    (card.page === null || isValidPage(card.page)) &&
    card.reviewCount >= 0 &&
    card.tagIds.every((tagId) => tagIds.has(tagId)) &&
    (!card.inReviewList || card.status === 'reviewing') &&
    [card.createdAt, card.clippedAt, card.lastReviewedAt].every(isValidTime)
  );
}

export function areCardsInTheirBooks({ books, cards }: Library): boolean {
  const bookIds = collectIds(books);
  return Object.entries(cards).every(
    ([bookId, bookCards]) => bookIds.has(bookId) && bookCards.every((card) => card.bookId === bookId),
  );
}

/** Throws `BackupError` if `library` breaks a rule. */
export function* assertConsistentLibrary(library: Library): Task<void> {
  const { books, tags, topics } = library;
  const cards = getAllCards(library);
  const tagIds = collectIds(tags);
  const topicIds = collectIds(topics);
  const cardIds = new Set<string>();
  yield* visitItems(cards, (card) => {
    if (cardIds.has(card.id) || !isConsistentCard(card, tagIds)) throw new BackupError('inconsistent');
    cardIds.add(card.id);
  });

  const isConsistent =
    areCardsInTheirBooks(library) &&
    books.every((book) => book.topics.every((topicId) => topicIds.has(topicId))) &&
    [books, tags, topics].every((records) => collectIds(records).size === records.length) &&
    [tags, topics].every(hasUniqueNames);
  if (!isConsistent) throw new BackupError('inconsistent');
}
