import sumBy from 'lodash/sumBy';
import { memoizeByIdentity } from '../memoize';
import type { Card, CardStatus, Library, Scope } from '../types';

type CardCollection = Pick<Library, 'cards'>;
export type StatusCounts = Record<CardStatus | 'inReviewList', number>;

/** Addresses a card. Cards are grouped by book, so a lookup needs both ids. */
export type CardReference = Pick<Card, 'id' | 'bookId'>;

const NO_CARDS: Card[] = [];

export function getBookCards({ cards }: CardCollection, bookId: string): Card[] {
  return cards[bookId] ?? NO_CARDS;
}

export function getAllCards({ cards }: CardCollection): Card[] {
  return Object.values(cards).flat();
}

export function findCard(library: CardCollection, { id, bookId }: CardReference): Card | undefined {
  const hasId = (card: Card): boolean => card.id === id;
  // A merge can move the card to another book after the reference was made.
  return getBookCards(library, bookId).find(hasId) ?? getAllCards(library).find(hasId);
}

/** A null `scope` is the whole library. */
export function getScopeCards(library: CardCollection, scope: Scope | null): Card[] {
  if (!scope) return getAllCards(library);
  if (scope.type === 'book') return getBookCards(library, scope.id);
  return getAllCards(library).filter((card) => card.tagIds.includes(scope.id));
}

/** Returns undefined if the book or tag no longer exists. */
export function getScopeName({ books, tags }: Library, scope: Scope): string | undefined {
  if (scope.type === 'book') return books.find((book) => book.id === scope.id)?.title;
  return tags.find((tag) => tag.id === scope.id)?.name;
}

export function countCards({ cards }: CardCollection): number {
  return Object.values(cards).reduce((count, bookCards) => count + bookCards.length, 0);
}

export const countStatuses = memoizeByIdentity((cards: Card[]): StatusCounts => {
  const counts = { new: 0, reviewing: 0, mastered: 0, inReviewList: 0 };
  for (const card of cards) {
    counts[card.status] += 1;
    if (card.inReviewList) counts.inReviewList += 1;
  }
  return counts;
});

export function countScopeStatuses(library: CardCollection, scope: Scope | null): StatusCounts {
  if (scope) return countStatuses(getScopeCards(library, scope));
  const bookCounts = Object.values(library.cards).map(countStatuses);
  return {
    new: sumBy(bookCounts, 'new'),
    reviewing: sumBy(bookCounts, 'reviewing'),
    mastered: sumBy(bookCounts, 'mastered'),
    inReviewList: sumBy(bookCounts, 'inReviewList'),
  };
}
