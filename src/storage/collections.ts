// Converts between a collection's value and its record lists. Cards form one list per book.
import groupBy from 'lodash/groupBy';
import mapValues from 'lodash/mapValues';
import * as v from 'valibot';
import { COLLECTION_SCHEMAS } from '../domain/schema';
import type { CollectionKey, Library } from '../domain/types';
import type { Segment, SegmentsByList } from './segments';

export interface StoredCollection<Value = unknown> {
  value: Value;
  segmentsByList: SegmentsByList;
}

export function getRecordLists(key: CollectionKey, value: Library[CollectionKey]): unknown[][] {
  if (key === 'cards') return Object.values(value);
  return [Array.isArray(value) ? value : [value]];
}

/** Throws if the records do not have the shape of the collection `key`. */
export function assembleCollection<Key extends CollectionKey>(
  key: Key,
  segments: Segment[],
): StoredCollection<Library[Key]> {
  const segmentsByList: SegmentsByList = new Map();

  function assembleList(listSegments: Segment[]): unknown[] {
    const list = listSegments.flatMap((segment) => segment.records);
    segmentsByList.set(list, listSegments);
    return list;
  }

  function assembleValue(): unknown {
    if (key === 'cards') return mapValues(groupBy(segments, 'records[0].bookId'), assembleList);
    return key === 'settings' ? assembleList(segments)[0] : assembleList(segments);
  }

  const value = assembleValue();
  const schema: v.GenericSchema<Library[Key]> = COLLECTION_SCHEMAS[key];
  v.assert(schema, value);
  return { value, segmentsByList };
}
