import type { Card } from '../types';

export type ReviewState = Pick<Card, 'status' | 'inReviewList'>;

export type StatusEvent = 'markNew' | 'markReviewing' | 'markMastered' | 'addToList' | 'removeFromList';

/** The only status transition function. A card in the review list is always reviewing. */
export function applyStatusEvent({ status, inReviewList }: ReviewState, event: StatusEvent): ReviewState {
  switch (event) {
    case 'markNew':
      return { status: 'new', inReviewList: false };
    case 'markReviewing':
      return { status: 'reviewing', inReviewList };
    case 'markMastered':
      return { status: 'mastered', inReviewList: false };
    case 'addToList':
      return { status: 'reviewing', inReviewList: true };
    case 'removeFromList':
      return { status, inReviewList: false };
  }
}
