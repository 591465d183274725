// Reads a local time from text such as `Added on Monday, 3 March 2025 10:14:02`.
import { memoizeByText } from '../../memoize';
import { getHourOfDay } from '../hourOfDay';
import { parseDay } from './day';

// The time is `21:05:09`, `9:05 PM`, `9:05:09 p. m.`, `21h05min09s` or `22H46'`. A zone after it is not real.
const HOUR_PATTERN = /\d\d?[:hH](?=\d)/;
const AFTER_HOUR_PATTERN = /^(\d\d)(?:(?::|min)(\d\d))?(?:\s?([aApP])\.?\s?[mM])?/;

interface TimeInHour {
  milliseconds: number;
  meridiem: string | undefined;
}

function parseTimeInHour(text: string): TimeInHour | null {
  const match = AFTER_HOUR_PATTERN.exec(text);
  if (!match) return null;
  const minute = Number(match[1]);
  const second = Number(match[2] ?? 0);
  return minute < 60 && second < 60
    ? { milliseconds: (minute * 60 + second) * 1000, meridiem: match[3] }
    : null;
}

/** Chinese and Japanese write the meridiem before the hour. */
function findLeadingMeridiem(text: string): string | undefined {
  if (/上午|午前/.test(text)) return 'a';
  return /下午|午後/.test(text) ? 'p' : undefined;
}

function parseHourStart(dayText: string, clockHour: number, meridiem: string | undefined): number | null {
  const date = parseDay(dayText);
  const hour = getHourOfDay(clockHour, meridiem ?? findLeadingMeridiem(dayText));
  return date && hour < 24 ? new Date(date.year, date.monthIndex, date.day, hour).getTime() : null;
}

/** Creates a parser for the dates of one file. It returns milliseconds since the epoch, or null. */
export function createDateParser(): (text: string) => number | null {
  const getTimeInHour = memoizeByText(parseTimeInHour);
  // A file is in time order, so most blocks repeat the previous block's text up to the minutes.
  let lastHour: { text: string; meridiem: string | undefined; start: number } | undefined;

  return (text) => {
    if (lastHour && text.startsWith(lastHour.text)) {
      const time = getTimeInHour(text.slice(lastHour.text.length));
      if (time && time.meridiem === lastHour.meridiem) return lastHour.start + time.milliseconds;
    }

    const match = HOUR_PATTERN.exec(text);
    if (!match) return null;
    const hourEnd = match.index + match[0].length;
    const time = getTimeInHour(text.slice(hourEnd));
    const start = time && parseHourStart(text.slice(0, match.index), parseInt(match[0], 10), time.meridiem);
    if (!time || start === null) return null;
    lastHour = { text: text.slice(0, hourEnd), meridiem: time.meridiem, start };
    return start + time.milliseconds;
  };
}
