import Papa from 'papaparse';
import type { Task } from '../../task';
import { normalizeLineEnds } from '../../text';

/** Each step copies the unread text, so the step count is fixed to keep the total time linear. */
const STEP_COUNT = 100;

export interface CsvRow {
  cells: string[];
  rawText: string;
  hasQuoteError: boolean;
}

/** Calls `visit` with each row of `text` that has a non-blank cell. */
export function* visitCsvRows(text: string, delimiter: string, visit: (row: CsvRow) => void): Task<void> {
  let rowStart = 0;
  while (rowStart < text.length) {
    const stepStart = rowStart;
    Papa.parse<string[]>(text.slice(stepStart), {
      delimiter,
      newline: '\n',
      fastMode: false,
      step({ data: cells, errors, meta }, parser) {
        const rowEnd = stepStart + meta.cursor;
        if (cells.some((cell) => cell.trim() !== '')) {
          visit({ cells, rawText: text.slice(rowStart, rowEnd).trim(), hasQuoteError: errors.length > 0 });
        }
        rowStart = rowEnd;
        if (meta.cursor >= text.length / STEP_COUNT) parser.abort();
      },
    });
    yield rowStart / text.length;
  }
}

export function parseCsvLine(line: string, delimiter: string): string[] {
  return Papa.parse<string[]>(line, { delimiter }).data[0] ?? [];
}

/** Papa takes one kind of line end, and shifts its offsets when its input starts with a byte order mark. */
export function cleanCsvText(text: string): string {
  return normalizeLineEnds(text).replaceAll('\ufeff', '');
}

/** Undoes a spreadsheet's number formats, such as `1 400` and `1.40E+03`. An error such as `#DIV/0!` gives ''. */
export function normalizeNumberCell(cell: string): string {
  const text = cell.normalize('NFKC').replace(/[\s']/g, '');
  if (text.startsWith('#')) return '';
  return /^[\d.,]+e\+?\d+$/i.test(text) ? String(Number(text.replace(',', '.'))) : text;
}
