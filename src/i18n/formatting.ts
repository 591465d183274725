import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import type { Card } from '../domain/types';
import { i18n } from './i18n';

const BYTES_PER_KILOBYTE = 1024;

export function formatNumber(value: number): string {
  return i18n.t('units.number', { value });
}

export function formatDate(time: string): string {
  return format(time, 'd MMM yyyy');
}

export function formatDaysAgo(time: string, currentTime: Date): string {
  const count = differenceInCalendarDays(currentTime, time);
  return count > 0 ? i18n.t('units.daysAgo', { count }) : i18n.t('units.today');
}

export function formatByteCount(byteCount: number): string {
  const kilobytes = Math.ceil(byteCount / BYTES_PER_KILOBYTE);
  if (kilobytes < BYTES_PER_KILOBYTE) return i18n.t('units.kilobytes', { value: kilobytes });
  return i18n.t('units.megabytes', { value: (kilobytes / BYTES_PER_KILOBYTE).toFixed(1) });
}

/** Joins the parts that are present, as in `48 cards · 19 mastered`. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** The page and the location of a card, as far as it has them. */
export function formatPositions({ page, location }: Card): string[] {
  const positions: string[] = [];
  if (page !== null) positions.push(i18n.t('units.page', { page }));
  if (location !== null) positions.push(i18n.t('units.location', { location: location.replace('-', '–') }));
  return positions;
}

export function formatLibrarySize(bookCount: number, cardCount: number): string {
  return joinDetails(
    i18n.t('units.books', { count: bookCount }),
    i18n.t('units.cards', { count: cardCount }),
  );
}
