import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import { getScopeCards } from '../library/queries';
import { foldText } from '../search/foldText';
import type { Book, Card, ExportFormat, Library, Scope } from '../types';
import { EXPORT_LAYOUTS, formatPosition } from './layouts';

export interface ExportOptions {
  format: ExportFormat;
  includesComments: boolean;
  includesCitationNotes: boolean;
  includesMastered: boolean;
}

export function getExportCards(library: Library, scope: Scope, options: ExportOptions): Card[] {
  return getScopeCards(library, scope).filter(
    (card) => options.includesMastered || card.status !== 'mastered',
  );
}

function renderCard(card: Card, options: ExportOptions): string {
  const { formatExcerpt, formatText, formatField } = EXPORT_LAYOUTS[options.format];
  const paragraphs = [
    formatExcerpt(card.excerpt),
    formatText(formatPosition(card)),
    options.includesComments && card.comment && formatField('Comment', card.comment),
    options.includesCitationNotes && card.citationNote && formatField('Citation note', card.citationNote),
  ];
  return paragraphs.filter(Boolean).join('\n\n');
}

/** Yields the text of the export file piece by piece, with books in title order. */
export function* renderExport(books: Book[], cards: Card[], options: ExportOptions): Generator<string> {
  const cardsByBookId = groupBy(cards, (card) => card.bookId);
  const exportedBooks = books.filter((book) => cardsByBookId[book.id]);
  for (const book of sortBy(exportedBooks, ({ title }) => foldText(title))) {
    yield `${EXPORT_LAYOUTS[options.format].formatHeading(book)}\n\n`;
    for (const card of cardsByBookId[book.id] ?? []) yield `${renderCard(card, options)}\n\n`;
  }
}
