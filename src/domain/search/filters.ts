import { getAuthorKey } from '../library/bookIdentity';
import type { Book, Card } from '../types';

export const FILTER_NAMES = ['book', 'author', 'tag', 'topic', 'status'] as const;
export type FilterName = (typeof FILTER_NAMES)[number];

/** Each value is a record id, except for `author`, an author key, and `status`, a `CardStatus`. */
export type SearchFilters = { [Name in FilterName]?: string | undefined };

export function passesBookFilters(book: Book, filters: SearchFilters): boolean {
  return (
    (!filters.book || book.id === filters.book) &&
    (!filters.topic || book.topics.includes(filters.topic)) &&
    (!filters.author || getAuthorKey(book) === filters.author)
  );
}

export function passesCardFilters(card: Card, { tag, status }: SearchFilters): boolean {
  return (!tag || card.tagIds.includes(tag)) && (!status || card.status === status);
}

export function hasFilters(filters: SearchFilters): boolean {
  return Object.values(filters).some(Boolean);
}
