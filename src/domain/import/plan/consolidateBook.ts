// The planning rules that look only at the file: repeats, versions, and which highlight a note belongs to.
import { areEqualLocations } from '../../location';
import { scaleProgress, visitItems, type Task } from '../../task';
import { normalizeText } from '../../text';
import type { Clipping } from '../types';
import { findKeptEntry, type Entry } from './entry';
import { selectNoteTarget } from './noteTarget';
import { PositionIndex } from './PositionIndex';
import { isLaterVersion } from './versions';

export interface ConsolidatedBook {
  /** The entries that can become cards: highlights with their notes, and notes without a highlight. */
  entries: Entry[];
  repeatCount: number;
  mergedVersionCount: number;
}

function isRepeat(earlier: Entry, later: Entry): boolean {
  return (
    earlier.normalizedText === later.normalizedText &&
    earlier.clipping.kind === later.clipping.kind &&
    earlier.clipping.parent === later.clipping.parent &&
    areEqualLocations(earlier.clipping.location, later.clipping.location)
  );
}

export function* consolidateBook(
  clippings: Clipping[],
  shouldMergeVersions: boolean,
): Task<ConsolidatedBook> {
  const result: ConsolidatedBook = { entries: [], repeatCount: 0, mergedVersionCount: 0 };
  const entriesByClipping = new Map<Clipping, Entry>();
  const positionIndex = new PositionIndex();

  function addClipping(clipping: Clipping): void {
    const entry: Entry = {
      clipping,
      index: entriesByClipping.size,
      normalizedText: normalizeText(clipping.text),
      original: null,
      laterVersion: null,
      supersededEntries: [],
      notes: [],
    };
    entriesByClipping.set(clipping, entry);

    for (const earlier of positionIndex.findEntries(clipping)) {
      if (isRepeat(earlier, entry)) entry.original = earlier;
      else if (shouldMergeVersions && isLaterVersion(earlier, entry)) earlier.laterVersion = entry;
    }
    if (!entry.original) positionIndex.addEntry(entry);
  }

  function findHighlight(note: Entry): Entry | undefined {
    const { parent } = note.clipping;
    if (!parent) return selectNoteTarget(note, positionIndex.findEntries(note.clipping));
    const parentEntry = entriesByClipping.get(parent);
    return parentEntry && findKeptEntry(parentEntry);
  }

  function assignEntry(entry: Entry): void {
    const keptEntry = findKeptEntry(entry);
    if (keptEntry !== entry) {
      keptEntry.supersededEntries.push(entry);
      result[entry.original === keptEntry ? 'repeatCount' : 'mergedVersionCount'] += 1;
      return;
    }
    const highlight = entry.clipping.kind === 'note' ? findHighlight(entry) : undefined;
    if (highlight) highlight.notes.push(entry);
    else result.entries.push(entry);
  }

  yield* scaleProgress(visitItems(clippings, addClipping), 0, 0.9);
  yield* scaleProgress(visitItems([...entriesByClipping.values()], assignEntry), 0.9, 1);
  return result;
}
