// How a clipping, its notes and its tags become card fields.
import difference from 'lodash/difference';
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
  const { kind, text, time } = clipping;
  const location = formatLocation(clipping.location);
  const page = getPageNumber(clipping);
  const card: Card = {
    id: createId(),
    bookId,
    kind,
    excerpt: text,
    location,
    page,
    clippedAt: time === null ? null : new Date(time).toISOString(),
    comment: '',
    citationNote: typeof clipping.page === 'string' ? `Page ${clipping.page}` : '',
    status: 'new',
    inReviewList: false,
    reviewCount: 0,
    lastReviewedAt: null,
    tagIds: [],
    dedupeKey: formatDedupeKey({ bookId, location, keyText: getKeyText(normalizedText) }),
    source: { format, kind, page, textLength: text.length, notes: [], tagHashes: [] },
    createdAt: now,
    updatedAt: now,
  };
  if (clipping.progress !== undefined) card.progress = clipping.progress;
  return card;
}

/** Whether `card` was imported from `entry` and still has its text and location. */
export function isUneditedImport(card: Card, { clipping }: Entry): boolean {
  return (
    card.excerpt === clipping.text &&
    card.source.textLength === clipping.text.length &&
    card.location === formatLocation(clipping.location)
  );
}

/** Gives `card` the passage of `laterVersion`, and keeps everything that the reader added. */
export function replacePassage(card: Card, laterVersion: Card): Card {
  const { excerpt, location, clippedAt, dedupeKey } = laterVersion;
  return {
    ...card,
    excerpt,
    location,
    clippedAt,
    dedupeKey,
    source: { ...card.source, textLength: excerpt.length },
  };
}

export function getNoteFingerprint({ clipping: { location, page }, normalizedText }: Entry): NoteFingerprint {
  const pagePosition = page === null ? null : `page ${page}`;
  return { textHash: hashText(normalizedText), position: formatLocation(location) ?? pagePosition };
}

/** Removes unedited drafts of `note` from the comment. Returns null if the result exceeds MAX_COMMENT_LENGTH. */
export function appendImportedNote(card: Card, note: Entry): Card | null {
  const draftTexts = note.supersededEntries.map((draft) => draft.clipping.text);
  const paragraphs = card.comment === '' ? [] : difference(card.comment.split('\n\n'), draftTexts);
  const comment = [...paragraphs, note.clipping.text].join('\n\n');
  if (comment.length > MAX_COMMENT_LENGTH) return null;
  const notes = [...card.source.notes, getNoteFingerprint(note)];
  return { ...card, comment, source: { ...card.source, notes } };
}

export function addImportedTag(card: Card, tagId: string, tagHash: string): Card {
  const tagHashes = union(card.source.tagHashes, [tagHash]);
  return { ...card, tagIds: union(card.tagIds, [tagId]), source: { ...card.source, tagHashes } };
}
