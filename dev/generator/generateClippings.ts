// A seeded Kindle file of any size, for the benchmark and for tests of large libraries.
import { MAX_EXCERPT_LENGTH } from '../../src/domain/limits';
import { generateProse, type Language } from './prose';
import { createRandom, drawLogNormal } from './random';

const MEDIAN_EXCERPT_LENGTH = 145;
const PERCENTILE_99_EXCERPT_LENGTH = 1_350;
const LARGEST_BOOK_SHARE = 0.25;
const MAX_HIGHLIGHTS_PER_BOOK = 120;
const MEAN_HIGHLIGHTS_PER_DAY = 10;
const NOTE_RATE = 0.08;
const MILLISECONDS_PER_DAY = 86_400_000;
const MONTHS = 'January February March April May June July August September October November December'.split(
  ' ',
);
const WEEKDAYS = 'Sunday Monday Tuesday Wednesday Thursday Friday Saturday'.split(' ');

interface ClippingsOptions {
  highlightCount: number;
  isEnglishOnly?: boolean;
  /** The share of all highlights that the first book holds. */
  largestBookShare?: number;
}

function formatKindleDate(date: Date): string {
  const hour = date.getUTCHours();
  const day = `${WEEKDAYS[date.getUTCDay()]}, ${MONTHS[date.getUTCMonth()]} ${date.getUTCDate()}`;
  const minutesAndSeconds = date.toISOString().slice(14, 19);
  return `${day}, ${date.getUTCFullYear()} ${hour % 12 || 12}:${minutesAndSeconds} ${hour < 12 ? 'AM' : 'PM'}`;
}

function getBookLanguage(bookNumber: number): Language {
  if (bookNumber % 20 === 0) return 'chinese';
  return bookNumber % 10 === 5 ? 'french' : 'english';
}

export function generateClippings({
  highlightCount,
  isEnglishOnly = false,
  largestBookShare = LARGEST_BOOK_SHARE,
}: ClippingsOptions): string {
  const random = createRandom(20_250_303);
  const blocks: string[] = [];
  let time = Date.UTC(2008, 0, 1);

  function addBook(bookNumber: number, count: number): void {
    const language = isEnglishOnly ? 'english' : getBookLanguage(bookNumber);
    const titleLine = `${generateProse(random, language, 16)} ${bookNumber} (${generateProse(random, language, 12)})`;
    const addBlock = (label: string, text: string): number =>
      blocks.push(
        `${titleLine}\r\n- Your ${label} | Added on ${formatKindleDate(new Date(time))}\r\n\r\n${text}\r\n==========\r\n`,
      );

    let end = 0;
    for (let index = 0; index < count; index += 1) {
      time += random() * 600_000 + (random() < 1 / MEAN_HIGHLIGHTS_PER_DAY ? MILLISECONDS_PER_DAY : 0);
      const length = Math.min(
        drawLogNormal(random, MEDIAN_EXCERPT_LENGTH, PERCENTILE_99_EXCERPT_LENGTH),
        MAX_EXCERPT_LENGTH / 2,
      );
      const start = end + Math.ceil(random() * 12);
      end = start + Math.ceil(length / 150);
      const page = Math.ceil(start / 15);
      addBlock(
        `Highlight on page ${page} | Location ${start}-${end}`,
        `${generateProse(random, language, length)}.`,
      );
      if (random() < NOTE_RATE)
        addBlock(`Note on page ${page} | Location ${end}`, generateProse(random, language, 50));
    }
  }

  let remainingCount = highlightCount;
  for (let bookNumber = 1; remainingCount > 0; bookNumber += 1) {
    const bookSize =
      bookNumber === 1 ? highlightCount * largestBookShare : random() * MAX_HIGHLIGHTS_PER_BOOK;
    const count = Math.min(remainingCount, Math.ceil(bookSize));
    addBook(bookNumber, count);
    remainingCount -= count;
  }
  return blocks.join('');
}
