// Readwise's CSV export: a whole library, one highlight a row.
import partition from 'lodash/partition';
import { MAX_LABEL_NAME_LENGTH } from '../../limits';
import { parseLocation } from '../../location';
import type { Task } from '../../task';
import { collapseWhitespace } from '../../text';
import { ClippingCollector } from '../ClippingCollector';
import { parseNumericDate } from '../numericDate';
import { parsePage } from '../page';
import type { Clipping, ParsedFile } from '../types';
import { cleanCsvText, normalizeNumberCell, parseCsvLine, visitCsvRows, type CsvRow } from './csv';

const DELIMITERS = [',', ';', '\t', '|'];
/** A spreadsheet can put a title and blank rows above the header. */
const HEADER_SEARCH_LENGTH = 4096;

interface Header {
  /** In lower case, with only their letters. */
  columnNames: string[];
  delimiter: string;
  line: string;
}

function findHeader(text: string): Header | null {
  const lines = text.slice(0, HEADER_SEARCH_LENGTH).split(/[\r\n]/);
  for (const line of lines.filter((candidate) => /highlight/i.test(candidate) && /title/i.test(candidate))) {
    for (const delimiter of DELIMITERS) {
      const columnNames = parseCsvLine(line, delimiter).map((cell) =>
        cell.toLowerCase().replace(/[^a-z]/g, ''),
      );
      if (columnNames.includes('highlight') && columnNames.includes('booktitle')) {
        return { columnNames, delimiter, line };
      }
    }
  }
  return null;
}

function addRow(
  collector: ClippingCollector,
  header: Header,
  { cells, rawText, hasQuoteError }: CsvRow,
): void {
  if (rawText === header.line.trim()) return;
  const hasExtraCells = cells.slice(header.columnNames.length).some((cell) => cell.trim() !== '');
  if (hasQuoteError || hasExtraCells) return collector.addUnparsedBlock('not_a_clipping', rawText);

  const getCell = (columnName: string): string => cells[header.columnNames.indexOf(columnName)]?.trim() ?? '';
  const locationType = getCell('locationtype').toLowerCase();
  const position = normalizeNumberCell(getCell('location'));
  const tagNames = getCell('tags').split(',').map(collapseWhitespace).filter(Boolean);
  // A name that is too long for a tag is kept in the note.
  const [tags, longNames] = partition(tagNames, (name) => name.length <= MAX_LABEL_NAME_LENGTH);
  const noteText = [getCell('note'), ...longNames].join('\n\n');
  const highlight: Clipping = {
    kind: 'highlight',
    text: getCell('highlight'),
    location: locationType === 'location' ? parseLocation(position) : null,
    page: locationType === 'page' ? parsePage(position) : null,
    time: parseNumericDate(getCell('highlightedat')),
    tags,
  };
  const book = collector.getBook({ title: getCell('booktitle'), author: getCell('bookauthor') });
  collector.addHighlightWithNote(book, highlight, noteText, rawText);
}

export function isReadwiseExport(text: string): boolean {
  return findHeader(text) !== null;
}

export function* parseReadwiseExport(rawText: string): Task<ParsedFile> {
  const collector = new ClippingCollector();
  const text = cleanCsvText(rawText);
  const header = findHeader(text);
  if (header) {
    const tableText = text.slice(text.indexOf(header.line));
    yield* visitCsvRows(tableText, header.delimiter, (row) => addRow(collector, header, row));
  }
  return collector.getParsedFile('readwise');
}
