import type { Book, Label, Library } from '../types';
import { sortByName } from './summaries';

export interface LabelUsage extends Label {
  /** The number of cards with the tag, or of books with the topic. */
  usageCount: number;
}

function countUsage(labels: Label[], usedIds: string[]): LabelUsage[] {
  const countsById = new Map<string, number>();
  for (const id of usedIds) countsById.set(id, (countsById.get(id) ?? 0) + 1);
  return sortByName(labels).map((label) => ({ ...label, usageCount: countsById.get(label.id) ?? 0 }));
}

export function countTagUsage(tags: Label[], cards: Library['cards']): LabelUsage[] {
  const usedIds = Object.values(cards).flatMap((bookCards) => bookCards.flatMap((card) => card.tagIds));
  return countUsage(tags, usedIds);
}

export function countTopicUsage(topics: Label[], books: Book[]): LabelUsage[] {
  const usedIds = books.flatMap((book) => book.topics);
  return countUsage(topics, usedIds);
}
