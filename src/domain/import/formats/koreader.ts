// KOReader's JSON export: one book, or several under `documents`.
import * as v from 'valibot';
import { visitItems, type Task } from '../../task';
import { ClippingCollector } from '../ClippingCollector';
import { ImportError } from '../ImportError';
import { parsePage } from '../page';
import type { Clipping, ParsedBook, ParsedFile } from '../types';

/** The last second of the year 9999, the latest time that fits the four-digit ISO form. */
const MAX_UNIX_SECONDS = 253_402_300_799;

const OptionalTextSchema = v.nullish(v.string(), '');
const DocumentSchema = v.object({
  title: OptionalTextSchema,
  author: OptionalTextSchema,
  // Lua writes an empty list as `{}`.
  entries: v.fallback(v.array(v.unknown()), []),
});
const FileSchema = v.union([v.object({ documents: v.array(DocumentSchema) }), DocumentSchema]);
const EntrySchema = v.object({
  text: OptionalTextSchema,
  note: OptionalTextSchema,
  page: v.fallback(v.union([v.number(), v.string()]), ''),
  time: v.fallback(v.nullable(v.pipe(v.number(), v.minValue(1), v.maxValue(MAX_UNIX_SECONDS))), null),
});

function addEntry(collector: ClippingCollector, book: ParsedBook, entry: unknown): void {
  const rawText = JSON.stringify(entry);
  const result = v.safeParse(EntrySchema, entry);
  if (!result.success) return collector.addUnparsedBlock('not_a_clipping', rawText);

  const { text, note, page, time } = result.output;
  const highlight: Clipping = {
    kind: 'highlight',
    text,
    location: null,
    page: parsePage(String(page).trim()),
    time: time === null ? null : time * 1000,
  };
  collector.addHighlightWithNote(book, highlight, note, rawText);
}

export function isKoreaderExport(text: string): boolean {
  return /^\{\s*"/.test(text) && text.includes('"entries"');
}

export function* parseKoreaderExport(json: string): Task<ParsedFile> {
  const result = v.safeParse(v.pipe(v.string(), v.parseJson(), FileSchema), json.trim());
  if (!result.success) throw new ImportError('damaged_file');

  const collector = new ClippingCollector();
  const documents = 'documents' in result.output ? result.output.documents : [result.output];
  const bookEntries = documents.flatMap(({ title, author, entries }) => {
    // KOReader puts each author on a line of its own.
    const book = collector.getBook({ title, author: author.trim().replaceAll('\n', ', ') });
    return entries.map((entry) => ({ book, entry }));
  });
  yield* visitItems(bookEntries, ({ book, entry }) => addEntry(collector, book, entry));
  return collector.getParsedFile('koreader');
}
