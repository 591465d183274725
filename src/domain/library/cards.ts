import groupBy from 'lodash/groupBy';
import { hashText } from '../hash';
import { formatLocation, parseLocation } from '../location';
import { normalizeText } from '../text';
import type { Card, ChangeContext, Library, Tombstone } from '../types';
import { getBook } from './books';
import { sortCardsByLocation } from './cardOrder';
import { formatDedupeKey, getKeyText, parseDedupeKey } from './dedupeKey';
import { ensureLabels } from './labels';
import { findCard, getBookCards, type CardReference } from './queries';
import type { ReviewState } from './status';

/** The fields that the reader edits. Tags are given by name, and are created with the card. */
export interface CardInput extends ReviewState {
  excerpt: string;
  location: string | null;
  page: number | null;
  comment: string;
  citationNote: string;
  tagNames: string[];
}

/** Replaces the cards of each book that `references` touch with the result of `transform`. */
function transformBookCards(
  library: Library,
  references: CardReference[],
  transform: (bookCards: Card[], cardIds: Set<string>) => Card[],
): Library {
  const cards = { ...library.cards };
  for (const [bookId, bookReferences] of Object.entries(groupBy(references, 'bookId'))) {
    const cardIds = new Set(bookReferences.map((reference) => reference.id));
    const bookCards = transform(getBookCards(library, bookId), cardIds);
    if (bookCards.length > 0) cards[bookId] = bookCards;
    else delete cards[bookId];
  }
  return { ...library, cards };
}

/** Sets the fields that `getFields` returns on each referenced card. Does not reorder cards. */
export function updateCards(
  library: Library,
  references: CardReference[],
  getFields: (card: Card) => Partial<Card>,
  { now }: ChangeContext,
): Library {
  return transformBookCards(library, references, (bookCards, cardIds) =>
    bookCards.map((card) => (cardIds.has(card.id) ? { ...card, ...getFields(card), updatedAt: now } : card)),
  );
}

function sortBookCards(library: Library, reference: CardReference): Library {
  return transformBookCards(library, [reference], sortCardsByLocation);
}

export function addCard(library: Library, bookId: string, input: CardInput, context: ChangeContext): Library {
  const { tagNames, ...fields } = input;
  const result = ensureLabels(library, 'tags', tagNames, context);
  const keyText = getKeyText(normalizeText(fields.excerpt));
  const card: Card = {
    ...fields,
    id: context.createId(),
    bookId: getBook(library, bookId).id,
    kind: 'highlight',
    clippedAt: null,
    reviewCount: 0,
    lastReviewedAt: null,
    tagIds: result.labelIds,
    dedupeKey: formatDedupeKey({ bookId, location: fields.location, keyText }),
    source: {
      format: 'manual',
      kind: 'highlight',
      page: fields.page,
      textLength: fields.excerpt.length,
      notes: [],
      tagHashes: [],
    },
    createdAt: context.now,
    updatedAt: context.now,
  };
  return transformBookCards(result.library, [card], (bookCards) => sortCardsByLocation([...bookCards, card]));
}

export function editCard(
  library: Library,
  reference: CardReference,
  input: CardInput,
  context: ChangeContext,
): Library {
  const card = findCard(library, reference);
  if (!card) throw new Error(`No card has id ${reference.id} and bookId ${reference.bookId}`);
  const { tagNames, ...fields } = input;
  const result = ensureLabels(library, 'tags', tagNames, context);
  const editedLibrary = updateCards(
    result.library,
    [card],
    () => ({ ...fields, tagIds: result.labelIds }),
    context,
  );
  const hasMoved = fields.location !== card.location || fields.page !== card.page;
  return hasMoved ? sortBookCards(editedLibrary, card) : editedLibrary;
}

/** Adds the tags named `addedNames` to each referenced card, and removes those named `removedNames`. */
export function changeCardTags(
  library: Library,
  references: CardReference[],
  { addedNames, removedNames }: { addedNames: string[]; removedNames: string[] },
  context: ChangeContext,
): Library {
  const { library: libraryWithTags, labelIds: addedIds } = ensureLabels(library, 'tags', addedNames, context);
  const removedIds = library.tags.filter((tag) => removedNames.includes(tag.name)).map((tag) => tag.id);
  const isUnchanged = (tagId: string): boolean => !addedIds.includes(tagId) && !removedIds.includes(tagId);
  const getFields = (card: Card): Partial<Card> => ({
    tagIds: card.tagIds.filter(isUnchanged).concat(addedIds),
  });
  return updateCards(libraryWithTags, references, getFields, context);
}

function createTombstone({ bookId, dedupeKey, source }: Card): Tombstone {
  const { location, keyText } = parseDedupeKey(dedupeKey);
  // A typed location can be any text, and a tombstone keeps only its numbers.
  return {
    bookId,
    textHash: hashText(keyText),
    location: formatLocation(parseLocation(location ?? '')),
    source,
  };
}

export function deleteCards(library: Library, references: CardReference[]): Library {
  const tombstones = [...library.tombstones];
  const { cards } = transformBookCards(library, references, (bookCards, cardIds) => {
    for (const card of bookCards) if (cardIds.has(card.id)) tombstones.push(createTombstone(card));
    return bookCards.filter((card) => !cardIds.has(card.id));
  });
  return { ...library, cards, tombstones };
}
