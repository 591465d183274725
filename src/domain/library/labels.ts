// Tags go on cards and topics go on books. In every other respect the two are the same: a label.
import mapValues from 'lodash/mapValues';
import uniq from 'lodash/uniq';
import without from 'lodash/without';
import { collapseWhitespace, normalizeText } from '../text';
import type { Card, ChangeContext, Label, LabelKind, Library } from '../types';

interface LabelResolver {
  /** Returns the id of the label named `name`. A name that is not in use gets a label in `newLabels`. */
  getLabelId: (name: string) => string;
  newLabels: Label[];
}

export function createLabelResolver(labels: Label[], { now, createId }: ChangeContext): LabelResolver {
  const idsByName = new Map(labels.map((label) => [normalizeText(label.name), label.id]));
  const newLabels: Label[] = [];

  function getLabelId(name: string): string {
    const normalizedName = normalizeText(name);
    const existingId = idsByName.get(normalizedName);
    if (existingId) return existingId;
    const label = { id: createId(), name: collapseWhitespace(name), createdAt: now };
    newLabels.push(label);
    idsByName.set(normalizedName, label.id);
    return label.id;
  }

  return { getLabelId, newLabels };
}

/** Returns the ids of the labels named `names`, and a library in which all of them exist. */
export function ensureLabels(
  library: Library,
  kind: LabelKind,
  names: string[],
  context: ChangeContext,
): { library: Library; labelIds: string[] } {
  const { getLabelId, newLabels } = createLabelResolver(library[kind], context);
  const labelIds = uniq(names.map(getLabelId));
  if (newLabels.length === 0) return { library, labelIds };
  return { library: { ...library, [kind]: [...library[kind], ...newLabels] }, labelIds };
}

export function getLabelNames(labels: Label[], labelIds: string[]): string[] {
  return labelIds.flatMap((id) => labels.find((label) => label.id === id)?.name ?? []);
}

export function renameLabel(library: Library, kind: LabelKind, labelId: string, name: string): Library {
  const labels = library[kind].map((label) =>
    label.id === labelId ? { ...label, name: collapseWhitespace(name) } : label,
  );
  return { ...library, [kind]: labels };
}

function removeTagFromCards(library: Library, tagId: string, now: string): Library {
  const hasTag = (card: Card): boolean => card.tagIds.includes(tagId);
  const removeTag = (card: Card): Card =>
    hasTag(card) ? { ...card, tagIds: without(card.tagIds, tagId), updatedAt: now } : card;
  const cards = mapValues(library.cards, (bookCards) =>
    bookCards.some(hasTag) ? bookCards.map(removeTag) : bookCards,
  );
  return { ...library, cards };
}

function removeTopicFromBooks(library: Library, topicId: string, now: string): Library {
  const books = library.books.map((book) =>
    book.topics.includes(topicId) ? { ...book, topics: without(book.topics, topicId), updatedAt: now } : book,
  );
  return { ...library, books };
}

export function deleteLabel(
  library: Library,
  kind: LabelKind,
  labelId: string,
  { now }: ChangeContext,
): Library {
  const removeReferences = kind === 'tags' ? removeTagFromCards : removeTopicFromBooks;
  const labels = library[kind].filter((label) => label.id !== labelId);
  return { ...removeReferences(library, labelId, now), [kind]: labels };
}
