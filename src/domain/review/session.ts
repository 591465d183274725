import { findCard, getAllCards, getScopeCards, type CardReference } from '../library/queries';
import type { Card, Library, ReviewPool, Scope } from '../types';
import type { Answer } from './answers';
import { drawRandomCard, getListQueue, getPoolCards } from './pool';

export type SessionOptions = { scope: Scope | null } & (
  { mode: 'list' } | { mode: 'random'; pool: ReviewPool }
);

export interface AnsweredCard {
  /** The card as it was before the answer. */
  card: Card;
  answer: Answer;
}

export interface ReviewSession {
  options: SessionOptions;
  /** The current card first. In random mode it is the only one. Empty when no card is left. */
  queue: CardReference[];
  answeredCards: AnsweredCard[];
  isFinishedEarly: boolean;
}

function drawQueue(library: Library, scope: Scope | null, pool: ReviewPool, previousId?: string): Card[] {
  const card = drawRandomCard(getPoolCards(getScopeCards(library, scope), pool), previousId);
  return card ? [card] : [];
}

export function startSession(library: Library, options: SessionOptions): ReviewSession {
  const queue =
    options.mode === 'list'
      ? getListQueue(getScopeCards(library, options.scope))
      : drawQueue(library, options.scope, options.pool);
  return { options, queue, answeredCards: [], isFinishedEarly: false };
}

/** The reader can delete or master a queued card in the editor while a session is open. */
function isReviewable(library: Library, reference: CardReference): boolean {
  const card = findCard(library, reference);
  return card !== undefined && card.status !== 'mastered';
}

function getNextQueue({ options, queue }: ReviewSession, library: Library): CardReference[] {
  if (options.mode === 'random') return drawQueue(library, options.scope, options.pool, queue[0]?.id);
  const remainingQueue = queue.slice(1);
  if (!remainingQueue[0] || isReviewable(library, remainingQueue[0])) return remainingQueue;
  const reviewableIds = new Set(getPoolCards(getAllCards(library), 'all_unmastered').map((card) => card.id));
  return remainingQueue.filter((reference) => reviewableIds.has(reference.id));
}

/** `library` already holds the answer. */
export function advanceSession(
  session: ReviewSession,
  answeredCard: AnsweredCard,
  library: Library,
): ReviewSession {
  const answeredCards = [...session.answeredCards, answeredCard];
  return { ...session, answeredCards, queue: getNextQueue(session, library) };
}

/** Makes the last answered card current again. */
export function rewindSession({ options, queue, answeredCards }: ReviewSession): ReviewSession {
  const lastCards = answeredCards.slice(-1).map(({ card }) => card);
  const rewoundQueue = options.mode === 'list' ? [...lastCards, ...queue] : lastCards;
  return { options, queue: rewoundQueue, answeredCards: answeredCards.slice(0, -1), isFinishedEarly: false };
}

/** Moves past the current card if it can no longer be reviewed. */
export function dropUnreviewableCard(session: ReviewSession, library: Library): ReviewSession {
  const [current] = session.queue;
  if (!current || isReviewable(library, current)) return session;
  return { ...session, queue: getNextQueue(session, library) };
}
