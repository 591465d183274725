import { hashText } from '../../hash';
import { getKeyText, parseDedupeKey } from '../../library/dedupeKey';
import { areOverlapping, formatLocation, parseLocation } from '../../location';
import { appendValue } from '../../multimap';
import type { Card, CardSource, NoteFingerprint, SourceFormat, Tombstone } from '../../types';
import { getPageNumber } from '../page';
import type { Clipping } from '../types';
import type { Entry } from './entry';

/** A card, or the tombstone of one, as it was when it entered the library. */
export type CardFingerprint = { location: string | null; source: CardSource } & (
  { cardId: string; tombstone?: never } | { tombstone: Tombstone; cardId?: never }
);

/** Positions that cannot be compared, such as a page and a location, do not rule out a match. */
function canBeSamePosition({ location, source }: CardFingerprint, clipping: Clipping): boolean {
  const range = parseLocation(location ?? '');
  if (range && clipping.location) return areOverlapping(range, clipping.location);
  const page = getPageNumber(clipping);
  return page === null || source.page === null || page === source.page;
}

function joinKey(position: string | null, textKey: string): string {
  return `${position}\n${textKey}`;
}

/**
 * Finds the stored and deleted cards of one book that a clipping duplicates. The text key of a card is the
 * text of its `dedupeKey`, and that of a tombstone is the hash of that text.
 */
export class DuplicateIndex {
  private readonly fingerprintsByLocationAndText = new Map<string, CardFingerprint[]>();
  private readonly otherFormatFingerprintsByText = new Map<string, CardFingerprint[]>();
  private readonly noteKeys = new Set<string>();
  private readonly importFormat: SourceFormat;
  private hasTombstones = false;

  constructor(importFormat: SourceFormat) {
    this.importFormat = importFormat;
  }

  addCard({ id, dedupeKey, source }: Card): void {
    const { keyText, location } = parseDedupeKey(dedupeKey);
    this.addFingerprint(keyText, { cardId: id, location, source });
    this.addNotes(source);
  }

  addTombstone(tombstone: Tombstone): void {
    const { textHash, location, source } = tombstone;
    this.addFingerprint(textHash, { tombstone, location, source });
    this.hasTombstones = true;
  }

  addNotes(source: CardSource): void {
    for (const { position, textHash } of source.notes) this.noteKeys.add(joinKey(position, textHash));
  }

  /** Within a format, matches by `dedupeKey`. Across formats, matches equal text at a compatible position. */
  findMatches({ clipping, normalizedText }: Entry): CardFingerprint[] {
    const keyText = getKeyText(normalizedText);
    const matches = this.findByTextKey(keyText, clipping);
    return this.hasTombstones ? matches.concat(this.findByTextKey(hashText(keyText), clipping)) : matches;
  }

  /** Whether a note with this text and position was appended to any card of the book. */
  hasNote({ position, textHash }: NoteFingerprint): boolean {
    return position !== null && this.noteKeys.has(joinKey(position, textHash));
  }

  private addFingerprint(textKey: string, fingerprint: CardFingerprint): void {
    appendValue(this.fingerprintsByLocationAndText, joinKey(fingerprint.location, textKey), fingerprint);
    if (fingerprint.source.format === this.importFormat) return;
    appendValue(this.otherFormatFingerprintsByText, textKey, fingerprint);
  }

  private findByTextKey(textKey: string, clipping: Clipping): CardFingerprint[] {
    const exactMatches =
      this.fingerprintsByLocationAndText.get(joinKey(formatLocation(clipping.location), textKey)) ?? [];
    const candidates = this.otherFormatFingerprintsByText.get(textKey) ?? [];
    const matches = exactMatches.concat(
      candidates.filter((candidate) => canBeSamePosition(candidate, clipping)),
    );
    // A note that quotes its highlight is not a duplicate of it.
    return matches.filter(({ source }) => source.kind === clipping.kind);
  }
}
