// How a clipping, its notes and its tags become card fields.
import union from 'lodash/union';
import { hashText } from '../../hash';
import { formatDedupeKey, getKeyText } from '../../library/dedupeKey';
import { MAX_COMMENT_LENGTH } from '../../limits';
import { formatLocation } from '../../location';
import type { Card, ChangeContext, NoteFingerprint, SourceFormat } from '../../types';
import { getPageNumber } from '../page';
import type { Entry } from './entry';

export function createImportedCard(
  { clipping, normalizedText }: Entry,
  bookId: string,
  format: SourceFormat,
  { now, createId }: ChangeContext,
): Card {
  const location = formatLocation(clipping.location);
  const page = getPageNumber(clipping);
  const card: Card = {
    id: createId(),
    bookId,
    kind: clipping.kind,
    excerpt: clipping.text,
    location,
    page,
    clippedAt: clipping.time === null ? null : new Date(clipping.time).toISOString(),
    comment: '',
    citationNote: typeof clipping.page === 'string' ? `Page ${clipping.page}` : '',
    status: 'new',
    inReviewList: false,
    reviewCount: 0,
    lastReviewedAt: null,
    tagIds: [],
    dedupeKey: formatDedupeKey({ bookId, location, keyText: getKeyText(normalizedText) }),
    source: { format, page, notes: [], tagHashes: [] },
    createdAt: now,
    updatedAt: now,
  };
  if (clipping.progress !== undefined) card.progress = clipping.progress;
  return card;
}

export function getNoteFingerprint({ clipping, normalizedText }: Entry): NoteFingerprint {
  return { textHash: hashText(normalizedText), location: formatLocation(clipping.location) };
}

/** Returns null if the comment would exceed MAX_COMMENT_LENGTH. */
export function appendImportedNote(card: Card, note: Entry): Card | null {
  const comment = card.comment === '' ? note.clipping.text : `${card.comment}\n\n${note.clipping.text}`;
  if (comment.length > MAX_COMMENT_LENGTH) return null;
  const notes = [...card.source.notes, getNoteFingerprint(note)];
  return { ...card, comment, source: { ...card.source, notes } };
}

export function addImportedTag(card: Card, tagId: string, tagHash: string): Card {
  const tagHashes = union(card.source.tagHashes, [tagHash]);
  return { ...card, tagIds: union(card.tagIds, [tagId]), source: { ...card.source, tagHashes } };
}
