import union from 'lodash/union';
import { hashText } from '../hash';
import type { Book, Card, Tombstone } from '../types';
import { hashBookIdentity } from './bookIdentity';
import { parseDedupeKey } from './dedupeKey';

/** A typed location can be any text, which a tombstone must not hold. */
const NUMERIC_LOCATION = /^\d+(-\d+)?$/;

export function createTombstones(book: Book, cards: Card[]): Tombstone[] {
  const bookHashes = union(book.sourceHashes, [hashBookIdentity(book)]);
  return cards.map((card) => {
    const { location, keyText } = parseDedupeKey(card.dedupeKey);
    return {
      bookHashes,
      textHash: hashText(keyText),
      location: location !== null && NUMERIC_LOCATION.test(location) ? location : null,
      source: card.source,
    };
  });
}
