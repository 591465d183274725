import { updateCards } from '../library/cards';
import { findCard, type CardReference } from '../library/queries';
import { applyStatusEvent } from '../library/status';
import type { Card, ChangeContext, Library } from '../types';

export type Answer = 'again' | 'mastered' | 'skip';

export function answerCard(
  library: Library,
  reference: CardReference,
  answer: Answer,
  context: ChangeContext,
): Library {
  if (answer === 'skip') return library;
  const getFields = (card: Card): Partial<Card> => ({
    ...applyStatusEvent(card, answer === 'again' ? 'markReviewing' : 'markMastered'),
    reviewCount: answer === 'again' ? card.reviewCount + 1 : card.reviewCount,
    lastReviewedAt: context.now,
  });
  return updateCards(library, [reference], getFields, context);
}

/** Restores the review fields of `originalCard`, the card as it was before `answer`. Keeps other edits. */
export function revertAnswer(
  library: Library,
  originalCard: Card,
  answer: Answer,
  context: ChangeContext,
): Library {
  if (answer === 'skip') return library;
  const { status, inReviewList, reviewCount, lastReviewedAt } = originalCard;
  const fields = { status, inReviewList, reviewCount, lastReviewedAt };
  return updateCards(library, [findCard(library, originalCard) ?? originalCard], () => fields, context);
}
