import { areOverlapping } from '../../location';
import { appendValue } from '../../multimap';
import type { Clipping } from '../types';
import type { Entry } from './entry';

const LOCATIONS_PER_BUCKET = 8;
// No real book reaches these two bounds. They keep planning linear for a file with a damaged range, or with
// thousands of clippings at one position, where only the latest entries are compared.
const MAX_BUCKETS_PER_RANGE = 64;
const MAX_ENTRIES_PER_BUCKET = 100;

type BucketKey = number | string;

function getLocationKeys({ location }: Clipping): BucketKey[] {
  if (!location) return [];
  const firstKey = Math.floor(location.start / LOCATIONS_PER_BUCKET);
  const keyCount = Math.floor(location.end / LOCATIONS_PER_BUCKET) - firstKey + 1;
  const keys: BucketKey[] = [];
  for (let offset = 0; offset < keyCount && offset < MAX_BUCKETS_PER_RANGE; offset += 1) {
    keys.push(firstKey + offset);
  }
  return keys;
}

function getBucketKeys(clipping: Clipping): BucketKey[] {
  const hasOnlyPage = clipping.location === null && clipping.page !== null;
  return hasOnlyPage ? [`page ${clipping.page}`] : getLocationKeys(clipping);
}

/** Finds the entries whose locations overlap a clipping's or, without locations, that are on its page. */
export class PositionIndex {
  private readonly buckets = new Map<BucketKey, Entry[]>();

  addEntry(entry: Entry): void {
    for (const key of getBucketKeys(entry.clipping)) appendValue(this.buckets, key, entry);
  }

  /** Leaves out replaced entries. An entry that spans several buckets can occur more than once. */
  findEntries(clipping: Clipping): Entry[] {
    const { location } = clipping;
    const entries: Entry[] = [];
    for (const key of getBucketKeys(clipping)) {
      for (const entry of this.buckets.get(key)?.slice(-MAX_ENTRIES_PER_BUCKET) ?? []) {
        const entryLocation = entry.clipping.location;
        const isAtPosition = !location || !entryLocation || areOverlapping(location, entryLocation);
        if (isAtPosition && !entry.laterVersion) entries.push(entry);
      }
    }
    return entries;
  }
}
