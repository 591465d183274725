import sample from 'lodash/sample';
import sortBy from 'lodash/sortBy';
import type { Card, ReviewPool } from '../types';

export function getPoolCards(cards: Card[], pool: ReviewPool): Card[] {
  if (pool === 'review_list') return cards.filter((card) => card.inReviewList);
  return cards.filter((card) => card.status !== 'mastered');
}

/** The review-list cards among `cards`: never reviewed first, then oldest reviewed first. */
export function getListQueue(cards: Card[]): Card[] {
  return sortBy(getPoolCards(cards, 'review_list'), (card) => card.lastReviewedAt ?? '');
}

/** Draws uniformly, and repeats the previous card only if it is the whole pool. */
export function drawRandomCard(poolCards: Card[], previousCardId?: string): Card | undefined {
  return sample(poolCards.length > 1 ? poolCards.filter((card) => card.id !== previousCardId) : poolCards);
}
