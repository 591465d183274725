import { mergeBooks } from '../../src/domain/library/books';
import { sortCardsByLocation } from '../../src/domain/library/cardOrder';
import { changeCardTags, editCard } from '../../src/domain/library/cards';
import { deleteLabel, ensureLabels } from '../../src/domain/library/labels';
import { getAllCards } from '../../src/domain/library/queries';
import { applyStatusEvent } from '../../src/domain/library/status';
import { sortSummaries, summarizeBooks } from '../../src/domain/library/summaries';
import {
  buildBook,
  buildCard,
  buildCardInput,
  buildCards,
  buildContext,
  buildLabel,
  buildLibrary,
  LISTED,
} from '../builders';

const context = buildContext();
const NEW = { status: 'new', inReviewList: false } as const;
const UNLISTED = { status: 'reviewing', inReviewList: false } as const;
const MASTERED = { status: 'mastered', inReviewList: false } as const;

describe('status transitions', () => {
  it.each([
    [NEW, 'addToList', LISTED],
    [NEW, 'markReviewing', UNLISTED],
    [NEW, 'markMastered', MASTERED],
    [LISTED, 'markMastered', MASTERED],
    [LISTED, 'markReviewing', LISTED],
    [LISTED, 'removeFromList', UNLISTED],
    [LISTED, 'markNew', NEW],
    [MASTERED, 'markReviewing', UNLISTED],
    [MASTERED, 'addToList', LISTED],
    [MASTERED, 'removeFromList', MASTERED],
  ] as const)('takes %j through %s to %j', (state, event, expectedState) => {
    expect(applyStatusEvent(state, event)).toEqual(expectedState);
  });
});

describe('location order', () => {
  it('sorts by numeric location, then page, then date, with cards that have none last', () => {
    const cards = [
      buildCard({ id: 'none' }),
      buildCard({ id: 'date', clippedAt: '2025-01-01T00:00:00.000Z' }),
      buildCard({ id: 'page', page: 3 }),
      buildCard({ id: '140', location: '140-142' }),
      buildCard({ id: '90', location: '90' }),
    ];

    expect(sortCardsByLocation(cards).map((card) => card.id)).toEqual(['90', '140', 'page', 'date', 'none']);
  });

  it('moves a card whose location is edited', () => {
    const cards = buildCards(2, { location: '50' });

    const library = editCard(buildLibrary({ cards }), cards[1], buildCardInput({ location: '7' }), context);

    expect(getAllCards(library).map((card) => card.id)).toEqual(['card-2', 'card-1']);
  });
});

describe('labels', () => {
  it('reuses a tag whose name differs only in case', () => {
    expect(
      ensureLabels(buildLibrary({ tags: [buildLabel('Ethics')] }), 'tags', ['ethics'], context).labelIds,
    ).toEqual(['Ethics']);
  });

  it('leaves other tags alone in a bulk change', () => {
    const cards = [buildCard({ tagIds: ['kept', 'old'] })];
    const library = buildLibrary({ cards, tags: ['kept', 'old', 'new'].map(buildLabel) });

    const changed = changeCardTags(library, cards, { addedNames: ['new'], removedNames: ['old'] }, context);

    expect(getAllCards(changed)[0].tagIds).toEqual(['kept', 'new']);
  });

  it('keeps the books of a deleted topic', () => {
    const library = buildLibrary({ books: [buildBook({ topics: ['Sea'] })], topics: [buildLabel('Sea')] });

    expect(deleteLabel(library, 'topics', 'Sea', context)).toMatchObject({
      topics: [],
      books: [{ topics: [] }],
    });
  });
});

describe('books', () => {
  const books = [
    buildBook({ topics: ['Sea'] }),
    buildBook({ id: 'book-2', title: 'Éclipse', topics: ['Sea', 'Sky'] }),
  ];

  it('gives a merged book the topics of both', () => {
    expect(mergeBooks(buildLibrary({ books }), 'book-2', 'book-1', context).books).toMatchObject([
      { topics: ['Sea', 'Sky'] },
    ]);
  });

  it('sorts accented titles with their base letters', () => {
    expect(sortSummaries(summarizeBooks(books, {}), 'name')[0].name).toBe('Éclipse');
  });

  it('breaks a tie in recency by the date clipped', () => {
    const { cards } = buildLibrary({
      cards: [
        buildCard({ clippedAt: '2020-01-01T00:00:00.000Z' }),
        buildCard({ bookId: 'book-2', clippedAt: '2024-01-01T00:00:00.000Z' }),
      ],
    });

    expect(sortSummaries(summarizeBooks(books, cards), 'recent')[0].key).toBe('book-2');
  });
});
