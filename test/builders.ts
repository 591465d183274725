import groupBy from 'lodash/groupBy';
import type { ExportOptions } from '../src/domain/export/renderExport';
import type { CardInput } from '../src/domain/library/cards';
import { formatDedupeKey, getKeyText } from '../src/domain/library/dedupeKey';
import { EMPTY_LIBRARY } from '../src/domain/library/emptyLibrary';
import { normalizeText } from '../src/domain/text';
import type { Book, Card, ChangeContext, Label, Library } from '../src/domain/types';

const CREATED_AT = '2025-03-03T10:00:00.000Z';

export function buildBook(overrides: Partial<Book> = {}): Book {
  return {
    id: 'book-1',
    title: 'The Quiet Orchard',
    author: 'Mara Linde',
    topics: [],
    sourceHashes: [],
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    ...overrides,
  };
}

export function buildCard(overrides: Partial<Card> = {}): Card {
  const {
    bookId = 'book-1',
    excerpt = 'Trees remember the winters they survived.',
    location = null,
  } = overrides;
  return {
    id: 'card-1',
    bookId,
    kind: 'highlight',
    excerpt,
    location,
    page: null,
    clippedAt: null,
    comment: '',
    citationNote: '',
    status: 'new',
    inReviewList: false,
    reviewCount: 0,
    lastReviewedAt: null,
    tagIds: [],
    dedupeKey: formatDedupeKey({ bookId, location, keyText: getKeyText(normalizeText(excerpt)) }),
    source: {
      format: 'manual',
      kind: 'highlight',
      page: null,
      textLength: excerpt.length,
      notes: [],
      tagHashes: [],
    },
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    ...overrides,
  };
}

/** Builds cards with the ids `card-1`, `card-2`, ... and the excerpts `Passage 1`, `Passage 2`, ... */
export function buildCards(count: number, overrides: Partial<Card> = {}): Card[] {
  return Array.from({ length: count }, (_, index) =>
    buildCard({ id: `card-${index + 1}`, excerpt: `Passage ${index + 1}`, ...overrides }),
  );
}

/** Builds a tag or topic whose id equals its name. */
export function buildLabel(name: string): Label {
  return { id: name, name, createdAt: CREATED_AT };
}

/** Builds a library from a flat list of cards. Without `books`, it holds the default book. */
export function buildLibrary({
  cards = [],
  ...overrides
}: Partial<Omit<Library, 'cards'>> & { cards?: Card[] } = {}): Library {
  return { ...EMPTY_LIBRARY, books: [buildBook()], cards: groupBy(cards, 'bookId'), ...overrides };
}

let nextIdNumber = 1;

export function buildContext(overrides: Partial<ChangeContext> = {}): ChangeContext {
  return { now: '2027-01-09T12:00:00.000Z', createId: () => `id-${nextIdNumber++}`, ...overrides };
}

/** The fields of a card that is in the review list. */
export const LISTED = { status: 'reviewing', inReviewList: true } as const;

export function buildCardInput(overrides: Partial<CardInput> = {}): CardInput {
  const { excerpt, location, page, comment, citationNote, status, inReviewList } = buildCard();
  return { excerpt, location, page, comment, citationNote, status, inReviewList, tagNames: [], ...overrides };
}

export function buildExportOptions(overrides: Partial<ExportOptions> = {}): ExportOptions {
  return {
    format: 'md',
    includesComments: true,
    includesCitationNotes: true,
    includesMastered: true,
    ...overrides,
  };
}
