import { hashText } from '../../hash';
import { getKeyText, parseDedupeKey } from '../../library/dedupeKey';
import { areOverlapping, formatLocation, parseLocation } from '../../location';
import { appendValue } from '../../multimap';
import type { Card, CardSource, NoteFingerprint, SourceFormat, Tombstone } from '../../types';
import { getPageNumber } from '../page';
import type { Clipping } from '../types';
import type { Entry } from './entry';

/** A card, or the tombstone of one, as it was when it entered the library. */
export type KnownCard = { location: string | null; source: CardSource } & (
  { cardId: string; tombstone?: never } | { tombstone: Tombstone; cardId?: never }
);

/** Positions that cannot be compared, such as a page and a location, do not rule out a match. */
function canBeSamePosition(knownCard: KnownCard, clipping: Clipping): boolean {
  const knownLocation = parseLocation(knownCard.location ?? '');
  if (knownLocation && clipping.location) return areOverlapping(knownLocation, clipping.location);
  const page = getPageNumber(clipping);
  return page === null || knownCard.source.page === null || page === knownCard.source.page;
}

function getNoteKey({ location, textHash }: NoteFingerprint): string {
  return `${location} ${textHash}`;
}

/** Finds what one book already holds, or once held, of the clippings in a file. */
export class KnownCardIndex {
  private readonly cardsByKeyText = new Map<string, KnownCard[]>();
  private readonly tombstonesByTextHash = new Map<string, KnownCard[]>();
  private readonly noteKeys = new Set<string>();

  addCard({ id, dedupeKey, source }: Card): void {
    const { keyText, location } = parseDedupeKey(dedupeKey);
    appendValue(this.cardsByKeyText, keyText, { cardId: id, location, source });
    this.addNotes(source);
  }

  addTombstone(tombstone: Tombstone): void {
    const { textHash, location, source } = tombstone;
    appendValue(this.tombstonesByTextHash, textHash, { tombstone, location, source });
  }

  addNotes(source: CardSource): void {
    for (const note of source.notes) this.noteKeys.add(getNoteKey(note));
  }

  /** Within a format, matches by `dedupeKey`. Across formats, matches equal text at a compatible position. */
  findMatches({ clipping, normalizedText }: Entry, format: SourceFormat): KnownCard[] {
    const keyText = getKeyText(normalizedText);
    const cards = this.cardsByKeyText.get(keyText) ?? [];
    const hasTombstones = this.tombstonesByTextHash.size > 0;
    const tombstones = hasTombstones ? (this.tombstonesByTextHash.get(hashText(keyText)) ?? []) : [];
    return cards
      .concat(tombstones)
      .filter(
        (knownCard) =>
          knownCard.location === formatLocation(clipping.location) ||
          (knownCard.source.format !== format && canBeSamePosition(knownCard, clipping)),
      );
  }

  /** Whether a note with this text and location has joined any card of the book. */
  hasNote(note: NoteFingerprint): boolean {
    return note.location !== null && this.noteKeys.has(getNoteKey(note));
  }
}
