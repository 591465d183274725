// A Kindle appends a block each time the reader resizes a highlight or saves a note, and keeps the old block.
import { areEqualLocations } from '../../location';
import type { Entry } from './entry';

const MIN_SHARED_NOTE_FRACTION = 0.8;
const MIN_AUTOSAVE_DELAY_MS = 1_000;
const MAX_AUTOSAVE_DELAY_MS = 10_000;

function isResizedHighlight(earlier: Entry, later: Entry): boolean {
  const earlierText = earlier.normalizedText;
  const laterText = later.normalizedText;
  if (laterText.includes(earlierText)) return true;
  return laterText.length * 2 >= earlierText.length && earlierText.includes(laterText);
}

/** The fraction of the shorter text that the common prefix and suffix cover. */
function getSharedFraction(first: string, second: string): number {
  const shorterLength = Math.min(first.length, second.length);
  let prefixLength = 0;
  while (prefixLength < shorterLength && first[prefixLength] === second[prefixLength]) prefixLength += 1;
  let suffixLength = 0;
  while (
    prefixLength + suffixLength < shorterLength &&
    first[first.length - 1 - suffixLength] === second[second.length - 1 - suffixLength]
  ) {
    suffixLength += 1;
  }
  return (prefixLength + suffixLength) / shorterLength;
}

function isAutosave({ clipping: earlier }: Entry, { clipping: later }: Entry): boolean {
  if (earlier.time === null || later.time === null) return false;
  const delay = later.time - earlier.time;
  return delay >= MIN_AUTOSAVE_DELAY_MS && delay <= MAX_AUTOSAVE_DELAY_MS;
}

function isRevisedNote(earlier: Entry, later: Entry): boolean {
  const { location, parent } = later.clipping;
  if (!location || !areEqualLocations(location, earlier.clipping.location)) return false;
  if (parent !== earlier.clipping.parent) return false;
  return (
    isAutosave(earlier, later) ||
    getSharedFraction(earlier.normalizedText, later.normalizedText) >= MIN_SHARED_NOTE_FRACTION
  );
}

/** Whether `later` replaces `earlier`. The two must be at overlapping positions. */
export function isLaterVersion(earlier: Entry, later: Entry): boolean {
  const { kind } = later.clipping;
  if (kind !== earlier.clipping.kind) return false;
  return kind === 'note' ? isRevisedNote(earlier, later) : isResizedHighlight(earlier, later);
}
