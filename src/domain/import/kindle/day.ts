// Reads the calendar day from text such as `Added on Monday, 3 March 2025`.
import { isValid } from 'date-fns/isValid';
import { de } from 'date-fns/locale/de';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import { fr } from 'date-fns/locale/fr';
import { it } from 'date-fns/locale/it';
import { nl } from 'date-fns/locale/nl';
import { ptBR } from 'date-fns/locale/pt-BR';
import { ru } from 'date-fns/locale/ru';
import { parse } from 'date-fns/parse';
import { memoizeByText } from '../../memoize';

const LOCALES = [enUS, de, es, fr, it, nl, ptBR, ru];
const REFERENCE_DATE = new Date(2000, 0, 1);

const MONTH_DAY_YEAR = /\s([^\s\d,]+)\s(\d\d?),\s(\d{4})/;
const DAY_MONTH_YEAR = /(\d\d?)(?:\.|er)?\s(?:de\s)?([^\s\d,]+),?\s(?:de\s)?(\d{4}|\d\d)/;
const YEAR_MONTH_DAY = /(\d{4})年(\d\d?)月(\d\d?)日/;

const getMonthIndex = memoizeByText((monthName) => {
  for (const locale of LOCALES) {
    const date = parse(monthName.normalize('NFC'), 'MMMM', REFERENCE_DATE, { locale });
    if (isValid(date)) return date.getMonth();
  }
  return NaN;
});

interface CalendarDay {
  year: number;
  monthIndex: number;
  day: number;
}

function createDay(yearText: string, monthIndex: number, dayText: string): CalendarDay | null {
  const year = Number(yearText.length === 2 ? `20${yearText}` : yearText);
  const day = Number(dayText);
  const isExistingDay = day >= 1 && Date.UTC(year, monthIndex, day) < Date.UTC(year, monthIndex + 1);
  return isExistingDay ? { year, monthIndex, day } : null;
}

/** Returns null if `text` names no valid day. */
export function parseDay(text: string): CalendarDay | null {
  const monthFirstMatch = MONTH_DAY_YEAR.exec(text);
  if (monthFirstMatch) {
    const [, monthName = '', day = '', year = ''] = monthFirstMatch;
    return createDay(year, getMonthIndex(monthName), day);
  }
  const dayFirstMatch = DAY_MONTH_YEAR.exec(text);
  if (dayFirstMatch) {
    const [, day = '', monthName = '', year = ''] = dayFirstMatch;
    return createDay(year, getMonthIndex(monthName), day);
  }
  const [, year, month, day = ''] = YEAR_MONTH_DAY.exec(text) ?? [];
  return year ? createDay(year, Number(month) - 1, day) : null;
}
