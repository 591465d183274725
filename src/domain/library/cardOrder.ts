import { parseLocation } from '../location';
import { compareStrings } from '../text';
import type { Card } from '../types';

/** Sort keys for missing values, which come last. */
const MISSING_NUMBER = Number.MAX_SAFE_INTEGER;
const MISSING_TIME = '~';

function getLocationStart(location: string | null): number {
  return parseLocation(location ?? '')?.start ?? MISSING_NUMBER;
}

/** Returns `cards` ordered by the start of the location, then page, progress and date clipped. */
export function sortCardsByLocation(cards: Card[]): Card[] {
  return cards
    .map((card) => ({ card, start: getLocationStart(card.location) }))
    .sort(
      (first, second) =>
        first.start - second.start ||
        (first.card.page ?? MISSING_NUMBER) - (second.card.page ?? MISSING_NUMBER) ||
        (first.card.progress ?? MISSING_NUMBER) - (second.card.progress ?? MISSING_NUMBER) ||
        compareStrings(first.card.clippedAt ?? MISSING_TIME, second.card.clippedAt ?? MISSING_TIME),
    )
    .map((entry) => entry.card);
}
