import { hashText } from '../hash';
import { collapseWhitespace, normalizeText } from '../text';
import type { Book } from '../types';

export const UNKNOWN_AUTHOR = 'Unknown author';

export type BookIdentity = Pick<Book, 'title' | 'author'>;

export function cleanBookIdentity({ title, author }: BookIdentity): BookIdentity {
  return { title: collapseWhitespace(title), author: collapseWhitespace(author) || UNKNOWN_AUTHOR };
}

/** Two books are the same book when their keys are equal. */
export function getBookKey({ title, author }: BookIdentity): string {
  return `${normalizeText(title)}\n${normalizeText(author)}`;
}

export function hashBookIdentity(identity: BookIdentity): string {
  return hashText(getBookKey(identity));
}

/** Two books have the same author when their author keys are equal. */
export function getAuthorKey({ author }: BookIdentity): string {
  return normalizeText(author);
}
