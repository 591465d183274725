// Reads ISO 8601 dates, and the numeric forms in which spreadsheets save them again.
import { parseISO } from 'date-fns/parseISO';
import { getHourOfDay } from './hourOfDay';

const DATE_TIME_PATTERN =
  /^([\d/.-]{8,10})(?:[T,\s]+(\d\d?)(:\d\d(?::\d\d(?:[.,]\d+)?)?)\s*(?:([ap])m)?\s*(Z|[+-]\d\d(?::?\d\d)?)?)?$/i;
const YEAR_FIRST_PATTERN = /^(\d{4})[/.-](\d\d?)[/.-](\d\d?)$/;
const YEAR_LAST_PATTERN = /^(\d\d?)[/.-](\d\d?)[/.-](\d{4})$/;
const MONTH_COUNT = 12;

function padNumber(value: string | number): string {
  return String(value).padStart(2, '0');
}

/** Returns `yyyy-mm-dd`, or null if the order of day and month cannot be known. */
function formatIsoDay(dayText: string): string | null {
  const [, leadingYear, month = '', day = ''] = YEAR_FIRST_PATTERN.exec(dayText) ?? [];
  if (leadingYear) return `${leadingYear}-${padNumber(month)}-${padNumber(day)}`;

  const [, first = '', second = '', year] = YEAR_LAST_PATTERN.exec(dayText) ?? [];
  if (!year) return null;
  // No locale writes the month first with dots.
  const isDayFirst = dayText.includes('.') || Number(first) > MONTH_COUNT || Number(first) === Number(second);
  if (isDayFirst) return `${year}-${padNumber(second)}-${padNumber(first)}`;
  return Number(second) > MONTH_COUNT ? `${year}-${padNumber(first)}-${padNumber(second)}` : null;
}

/** Returns milliseconds since the epoch, or null if `text` is invalid or ambiguous. Without a zone it is local. */
export function parseNumericDate(text: string): number | null {
  const [, dayText = '', clockHour = '0', minutesAndSeconds = ':00', meridiem, zone = ''] =
    DATE_TIME_PATTERN.exec(text.trim()) ?? [];
  const isoDay = formatIsoDay(dayText);
  if (!isoDay) return null;
  const hour = padNumber(getHourOfDay(Number(clockHour), meridiem));
  const time = parseISO(`${isoDay}T${hour}${minutesAndSeconds}${zone.toUpperCase()}`).getTime();
  return Number.isNaN(time) ? null : time;
}
