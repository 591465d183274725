// The rows of the Library screen: books and authors with their counts, in the three sort orders.
import maxBy from 'lodash/maxBy';
import orderBy from 'lodash/orderBy';
import sumBy from 'lodash/sumBy';
import { memoizeByIdentity } from '../memoize';
import { appendValue } from '../multimap';
import { foldText } from '../search/foldText';
import type { Book, Card, Library } from '../types';
import { getAuthorKey } from './bookIdentity';
import { countStatuses, getBookCards } from './queries';

export const LIBRARY_SORTS = ['recent', 'name', 'cardCount'] as const;
export type LibrarySort = (typeof LIBRARY_SORTS)[number];

export interface Summary {
  /** The book id or the author key. */
  key: string;
  name: string;
  cardCount: number;
  masteredCount: number;
  /** `createdAt` of the newest card followed by its `clippedAt`, which breaks ties. */
  recencyKey: string;
}

export interface BookSummary extends Summary {
  book: Book;
}

export interface AuthorSummary extends Summary {
  bookCount: number;
}

const getCardsRecencyKey = memoizeByIdentity((cards: Card[]): string => {
  let createdAt = '';
  let clippedAt = '';
  for (const card of cards) {
    const isNewer =
      card.createdAt === createdAt ? (card.clippedAt ?? '') > clippedAt : card.createdAt > createdAt;
    if (!isNewer) continue;
    createdAt = card.createdAt;
    clippedAt = card.clippedAt ?? '';
  }
  return createdAt + clippedAt;
});

export function summarizeBooks(books: Book[], cards: Library['cards']): BookSummary[] {
  return books.map((book) => {
    const bookCards = getBookCards({ cards }, book.id);
    return {
      book,
      key: book.id,
      name: book.title,
      cardCount: bookCards.length,
      masteredCount: countStatuses(bookCards).mastered,
      recencyKey: getCardsRecencyKey(bookCards) || book.createdAt,
    };
  });
}

export function summarizeAuthors(bookSummaries: BookSummary[]): AuthorSummary[] {
  const booksByAuthorKey = new Map<string, BookSummary[]>();
  for (const summary of bookSummaries) appendValue(booksByAuthorKey, getAuthorKey(summary.book), summary);
  return [...booksByAuthorKey].map(([key, summaries]) => ({
    key,
    name: summaries[0]?.book.author ?? key,
    bookCount: summaries.length,
    cardCount: sumBy(summaries, 'cardCount'),
    masteredCount: sumBy(summaries, 'masteredCount'),
    recencyKey: maxBy(summaries, 'recencyKey')?.recencyKey ?? '',
  }));
}

export function sortByName<Item extends { name: string }>(items: Item[]): Item[] {
  return orderBy(items, (item) => foldText(item.name));
}

export function sortSummaries<Item extends Summary>(summaries: Item[], sort: LibrarySort): Item[] {
  if (sort === 'name') return sortByName(summaries);
  return orderBy(summaries, sort === 'recent' ? 'recencyKey' : 'cardCount', 'desc');
}
