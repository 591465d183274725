import { getAllCards } from '../../src/domain/library/queries';
import { answerCard, type Answer } from '../../src/domain/review/answers';
import { drawRandomCard, getListQueue } from '../../src/domain/review/pool';
import { buildCard, buildCards, buildContext, buildLibrary, LISTED } from '../builders';

const context = buildContext();

function getAnsweredCard(answer: Answer) {
  return getAllCards(answerCard(buildLibrary({ cards: [buildCard()] }), buildCard(), answer, context))[0];
}

it('counts Again as a review without listing the card', () => {
  expect(getAnsweredCard('again')).toMatchObject({
    status: 'reviewing',
    inReviewList: false,
    reviewCount: 1,
    lastReviewedAt: '2027-01-09T12:00:00.000Z',
  });
});

it('dates Mastered without incrementing the review count', () => {
  expect(getAnsweredCard('mastered')).toMatchObject({
    status: 'mastered',
    reviewCount: 0,
    lastReviewedAt: '2027-01-09T12:00:00.000Z',
  });
});

it('queues never-reviewed cards first, then the oldest reviewed', () => {
  const cards = [
    buildCard({ id: 'recent', ...LISTED, lastReviewedAt: '2026-06-01T00:00:00.000Z' }),
    buildCard({ id: 'old', ...LISTED, lastReviewedAt: '2025-06-01T00:00:00.000Z' }),
    buildCard({ id: 'unlisted' }),
    buildCard({ id: 'never', ...LISTED }),
  ];

  expect(getListQueue(cards).map((card) => card.id)).toEqual(['never', 'old', 'recent']);
});

it('draws every card except the previous one', () => {
  const cards = buildCards(3);

  const drawnIds = new Set(Array.from({ length: 200 }, () => drawRandomCard(cards, 'card-1')?.id));

  expect(drawnIds).toEqual(new Set(['card-2', 'card-3']));
});

it('draws the previous card again when it is the whole pool', () => {
  expect(drawRandomCard(buildCards(1), 'card-1')?.id).toBe('card-1');
});
