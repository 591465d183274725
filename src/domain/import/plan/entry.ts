import type { Clipping } from '../types';

/** A clipping with the links to other clippings that planning adds. */
export interface Entry {
  clipping: Clipping;
  /** Index among the book's clippings in the file. */
  index: number;
  normalizedText: string;
  /** The earlier entry of which this one is an identical repeat. */
  original: Entry | null;
  /** The later entry that replaces this one. */
  laterVersion: Entry | null;
  /** For a kept entry, its repeats and earlier versions. */
  supersededEntries: Entry[];
  /** For a kept highlight, the notes that join it. */
  notes: Entry[];
}

/** Follows `original` and `laterVersion` to the entry that is kept, which can be `entry` itself. */
export function findKeptEntry(entry: Entry): Entry {
  const earlierVersions: Entry[] = [];
  let current = entry.original ?? entry;
  for (; current.laterVersion; current = current.laterVersion) earlierVersions.push(current);
  // Path compression keeps a long chain of versions linear.
  for (const version of earlierVersions) version.laterVersion = current;
  return current;
}
