import type { Clipping } from '../types';

/** A clipping on its way through planning. */
export interface Entry {
  clipping: Clipping;
  /** Position among the book's clippings in the file. */
  index: number;
  normalizedText: string;
  /** The later version that replaces this entry, or the earlier entry that it repeats. */
  replacement: Entry | null;
  /** For a highlight, the notes that join it. */
  notes: Entry[];
}

/** Follows `replacement` to the entry that stands in for `entry`. */
export function resolveEntry(entry: Entry): Entry {
  let current = entry;
  while (current.replacement) current = current.replacement;
  return current;
}
