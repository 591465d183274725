// A collection is stored as segments: short JSON arrays of records. A save rewrites only those that changed.
import chunk from 'lodash/chunk';
import difference from 'lodash/difference';
import { createTimeSlicer } from '../domain/task';
import type { ChunkIds, ChunkStore } from './ChunkStore';

const RECORDS_PER_SEGMENT = 50;
/** Bounds the memory and the time that one native call takes. */
const SEGMENTS_PER_CALL = 40;

export interface Segment {
  records: unknown[];
  chunkIds: ChunkIds;
}

/** The segments of each record list in a collection, by the identity of the list. */
export type SegmentsByList = Map<unknown[], Segment[]>;

export async function readSegments(chunkStore: ChunkStore, chunkIdLists: ChunkIds[]): Promise<Segment[]> {
  const segments: Segment[] = [];
  for (const batch of chunk(chunkIdLists, SEGMENTS_PER_CALL)) {
    const texts = await chunkStore.readTexts(batch);
    batch.forEach((chunkIds, index) => {
      const records: unknown = JSON.parse(texts[index] ?? '');
      if (!Array.isArray(records)) throw new Error(`The segment in chunkIds ${chunkIds} is not an array`);
      segments.push({ records, chunkIds });
    });
  }
  return segments;
}

function hasSameRecords(segment: Segment, records: unknown[]): boolean {
  return (
    segment.records.length === records.length &&
    records.every((record, index) => record === segment.records[index])
  );
}

/** Splits `lists` into segments, and writes those that `storedSegments` lacks. */
export async function writeSegments(
  chunkStore: ChunkStore,
  lists: unknown[][],
  storedSegments: SegmentsByList = new Map(),
): Promise<SegmentsByList> {
  const segmentsByFirstRecord = new Map<unknown, Segment>();
  for (const list of difference([...storedSegments.keys()], lists)) {
    for (const segment of storedSegments.get(list) ?? [])
      segmentsByFirstRecord.set(segment.records[0], segment);
  }

  const newSegments: Segment[] = [];
  function getSegment(records: unknown[]): Segment {
    const storedSegment = segmentsByFirstRecord.get(records[0]);
    if (storedSegment && hasSameRecords(storedSegment, records)) return storedSegment;
    const segment = { records, chunkIds: [] };
    newSegments.push(segment);
    return segment;
  }
  const segmentsByList: SegmentsByList = new Map();
  for (const list of lists) {
    segmentsByList.set(list, storedSegments.get(list) ?? chunk(list, RECORDS_PER_SEGMENT).map(getSegment));
  }

  const pauseIfDue = createTimeSlicer();
  for (const batch of chunk(newSegments, SEGMENTS_PER_CALL)) {
    const chunkIdLists = await chunkStore.writeTexts(batch.map(({ records }) => JSON.stringify(records)));
    batch.forEach((segment, index) => (segment.chunkIds = chunkIdLists[index] ?? []));
    await pauseIfDue();
  }
  return segmentsByList;
}
