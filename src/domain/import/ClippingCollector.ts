import { cleanBookIdentity, getBookKey, type BookIdentity } from '../library/bookIdentity';
import { MAX_AUTHOR_LENGTH, MAX_EXCERPT_LENGTH, MAX_TITLE_LENGTH } from '../limits';
import { normalizeLineEnds } from '../text';
import type { SourceFormat } from '../types';
import { removeLimitMarker } from './limitMarker';
import type { Clipping, ParsedBook, ParsedFile, UnparsedBlock, UnparsedReason } from './types';

/** Receives what a parser finds, applies the rules that all formats share, and groups clippings by book. */
export class ClippingCollector {
  private readonly booksByKey = new Map<string, ParsedBook>();
  private readonly booksByRawKey = new Map<string, ParsedBook>();
  private readonly unparsedBlocks: UnparsedBlock[] = [];

  getBook(rawIdentity: BookIdentity): ParsedBook {
    // Most records repeat a title and author exactly, and normalising them is slow on Hermes.
    const rawKey = `${rawIdentity.title}\0${rawIdentity.author}`;
    const knownBook = this.booksByRawKey.get(rawKey);
    if (knownBook) return knownBook;

    const identity = cleanBookIdentity(rawIdentity);
    const key = getBookKey(identity);
    const book = this.booksByKey.get(key) ?? { ...identity, clippings: [] };
    this.booksByKey.set(key, book);
    this.booksByRawKey.set(rawKey, book);
    return book;
  }

  /** Cleans `clipping.text` in place and adds the clipping to `book`, or records `rawText` as unparsed. */
  addClipping(book: ParsedBook, clipping: Clipping, rawText: string): void {
    const markedText = clipping.text.trim();
    if (markedText === '') return this.addUnparsedBlock('no_text', rawText);
    const text = removeLimitMarker(normalizeLineEnds(markedText));
    if (text === '') return this.addUnparsedBlock('clipping_limit', rawText);
    if (book.title === '') return this.addUnparsedBlock('not_a_clipping', rawText);
    const isTooLong =
      text.length > MAX_EXCERPT_LENGTH ||
      book.title.length > MAX_TITLE_LENGTH ||
      book.author.length > MAX_AUTHOR_LENGTH;
    if (isTooLong) return this.addUnparsedBlock('too_long', rawText);

    clipping.text = text;
    book.clippings.push(clipping);
  }

  /** Adds a record that holds both a highlight and its note. `noteText` may be blank. */
  addHighlightWithNote(book: ParsedBook, highlight: Clipping, noteText: string, rawText: string): void {
    const hasNote = noteText.trim() !== '';
    if (highlight.text.trim() !== '' || !hasNote) this.addClipping(book, highlight, rawText);
    if (!hasNote) return;
    this.addClipping(book, { ...highlight, kind: 'note', text: noteText, parent: highlight }, rawText);
  }

  addUnparsedBlock(reason: UnparsedReason, rawText: string): void {
    this.unparsedBlocks.push({ reason, rawText });
  }

  getParsedFile(format: SourceFormat): ParsedFile {
    const books = [...this.booksByKey.values()].filter((book) => book.clippings.length > 0);
    return { format, books, unparsedBlocks: this.unparsedBlocks };
  }
}
