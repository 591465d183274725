import { takeCodeUnits } from '../text';

const KEY_TEXT_LENGTH = 200;
/** Occurs in no part of a key: a location is one line, and normalised text has no line breaks. */
const SEPARATOR = '\n';

interface DedupeKeyParts {
  bookId: string;
  location: string | null;
  /** The result of `getKeyText`. */
  keyText: string;
}

export function getKeyText(normalizedExcerpt: string): string {
  return takeCodeUnits(normalizedExcerpt, KEY_TEXT_LENGTH);
}

export function formatDedupeKey({ bookId, location, keyText }: DedupeKeyParts): string {
  return `${bookId}${SEPARATOR}${location ?? ''}${SEPARATOR}${keyText}`;
}

export function parseDedupeKey(dedupeKey: string): DedupeKeyParts {
  const [bookId = '', location, keyText = ''] = dedupeKey.split(SEPARATOR);
  return { bookId, location: location || null, keyText };
}
