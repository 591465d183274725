// The rules that relate the records of a library to each other, which a schema cannot express.
import { getAllCards } from '../library/queries';
import { visitItems, type Task } from '../task';
import type { Card, Library } from '../types';

function collectIds(records: { id: string }[]): Set<string> {
  return new Set(records.map((record) => record.id));
}

function isValidTime(time: string | null): boolean {
  return time === null || !Number.isNaN(Date.parse(time));
}

function isConsistentCard(card: Card, tagIds: Set<string>): boolean {
  return (
    card.tagIds.every((tagId) => tagIds.has(tagId)) &&
    (!card.inReviewList || card.status === 'reviewing') &&
    isValidTime(card.clippedAt) &&
    isValidTime(card.lastReviewedAt)
  );
}

export function areCardsInTheirBooks({ books, cards }: Library): boolean {
  const bookIds = collectIds(books);
  return Object.entries(cards).every(
    ([bookId, bookCards]) => bookIds.has(bookId) && bookCards.every((card) => card.bookId === bookId),
  );
}

export function* checkConsistency(library: Library): Task<boolean> {
  const { books, tags, topics } = library;
  const cards = getAllCards(library);
  const tagIds = collectIds(tags);
  const topicIds = collectIds(topics);
  let areCardsConsistent = true;
  yield* visitItems(cards, (card) => (areCardsConsistent &&= isConsistentCard(card, tagIds)));
  return (
    areCardsConsistent &&
    areCardsInTheirBooks(library) &&
    books.every((book) => book.topics.every((topicId) => topicIds.has(topicId))) &&
    [books, cards, tags, topics].every((records) => collectIds(records).size === records.length)
  );
}
