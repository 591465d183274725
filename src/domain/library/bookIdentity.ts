import { hashText } from '../hash';
import { normalizeText } from '../text';
import type { Book } from '../types';

export const UNKNOWN_AUTHOR = 'Unknown author';

export type BookIdentity = Pick<Book, 'title' | 'author'>;

/** Two books are the same book when their keys are equal. */
export function getBookKey({ title, author }: BookIdentity): string {
  return `${normalizeText(title)}\n${normalizeText(author)}`;
}

export function hashBookIdentity(identity: BookIdentity): string {
  return hashText(getBookKey(identity));
}
