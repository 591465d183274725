import type { Entry } from './entry';

function getEndRank(note: Entry, highlight: Entry): number {
  return highlight.clipping.location?.end === note.clipping.location?.end ? 0 : 1;
}

function getTimeDistance({ clipping: note }: Entry, { clipping: highlight }: Entry): number {
  if (note.time === null || highlight.time === null) return Number.MAX_SAFE_INTEGER;
  return Math.abs(note.time - highlight.time);
}

function coversNote({ clipping: highlight }: Entry, { clipping: note }: Entry): boolean {
  if (!highlight.location || !note.location) return true;
  return highlight.location.start <= note.location.start && note.location.end <= highlight.location.end;
}

/**
 * Selects the highlight that `note` joins, out of the entries at its position. Prefers a range that ends at
 * the note, then the nearest in time, then the nearest block.
 */
export function selectNoteTarget(note: Entry, candidates: Entry[]): Entry | undefined {
  return candidates
    .filter((candidate) => candidate.clipping.kind === 'highlight' && coversNote(candidate, note))
    .sort(
      (first, second) =>
        getEndRank(note, first) - getEndRank(note, second) ||
        getTimeDistance(note, first) - getTimeDistance(note, second) ||
        Math.abs(note.index - first.index) - Math.abs(note.index - second.index) ||
        first.index - second.index,
    )[0];
}
