// Reads a local time from text such as `Added on Monday, 3 March 2025 10:14:02`.
import { millisecondsInDay } from 'date-fns/constants';
import { getHourOfDay } from '../hourOfDay';
import { parseDay } from './day';

/** `21:05:09`, `9:05 PM`, `9:05:09 p. m.`, `21h05min09s` or `22H46'`. What follows is not a real time zone. */
const TIME_PATTERN = /(\d\d?)[:hH](\d\d)(?:(?::|min)(\d\d))?(?:\s([aApP])\.?\s?[mM])?/;

interface Day {
  /** Everything before the time. */
  text: string;
  midnight: number | null;
  hasClockChange: boolean;
  /** `a` or `p`, for Chinese, which writes it before the time. */
  meridiem: string | undefined;
}

function findChineseMeridiem(text: string): string | undefined {
  if (text.includes('上午')) return 'a';
  return text.includes('下午') ? 'p' : undefined;
}

function readDay(text: string): Day {
  const midnight = parseDay(text)?.getTime() ?? null;
  const hasClockChange =
    midnight !== null && new Date(midnight).setHours(24) !== midnight + millisecondsInDay;
  return { text, midnight, hasClockChange, meridiem: findChineseMeridiem(text) };
}

/** Creates a parser for the dates of one file. It returns milliseconds since the epoch, or null. */
export function createDateParser(): (text: string) => number | null {
  // A file is in time order, so most blocks repeat the previous block's day.
  let day = readDay('');

  return (text) => {
    const isSameDay = day.midnight !== null && text.startsWith(day.text);
    const searchStart = isSameDay ? day.text.length : 0;
    const match = TIME_PATTERN.exec(text.slice(searchStart));
    if (!match) return null;
    if (!isSameDay || match.index > 0) day = readDay(text.slice(0, searchStart + match.index));

    const hour = getHourOfDay(Number(match[1]), match[4] ?? day.meridiem);
    const minute = Number(match[2]);
    const second = Number(match[3] ?? 0);
    if (day.midnight === null || hour > 23 || minute > 59 || second > 59) return null;
    if (day.hasClockChange) return new Date(day.midnight).setHours(hour, minute, second);
    return day.midnight + ((hour * 60 + minute) * 60 + second) * 1000;
  };
}
