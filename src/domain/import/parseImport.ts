import { decodeUtf8 } from '../decodeUtf8';
import { MAX_IMPORT_BYTES } from '../limits';
import { scaleProgress, type Task } from '../task';
import { parseKindleClippings } from './formats/kindleClippings';
import { isKindleNotebook, parseKindleNotebook } from './formats/kindleNotebook';
import { isKoboAnnotations, parseKoboAnnotations } from './formats/kobo';
import { isKoreaderExport, parseKoreaderExport } from './formats/koreader';
import { isReadwiseExport, parseReadwiseExport } from './formats/readwise';
import { ImportError } from './ImportError';
import { BLOCK_SEPARATOR } from './kindle/blocks';
import type { ParsedFile } from './types';

type Parser = (text: string) => Task<ParsedFile>;

/** A PDF, a ZIP archive such as an EPUB, or a file with zero padding and no UTF-16 byte order mark. */
const BINARY_SIGNATURE = /^%PDF|^PK|^(?!\xff\xfe|\xfe\xff).*\0\0/s;
const SIGNATURE_BYTE_COUNT = 128;
const DECODING_PROGRESS = 0.6;

function selectParser(rawText: string): Parser {
  const text = rawText.trimStart();
  if (isKoreaderExport(text)) return parseKoreaderExport;
  if (isKoboAnnotations(text)) return parseKoboAnnotations;
  if (isKindleNotebook(text)) return parseKindleNotebook;
  return isReadwiseExport(text) ? parseReadwiseExport : parseKindleClippings;
}

function* parseText(text: string): Task<ParsedFile> {
  const parsedFile = yield* selectParser(text)(text);
  if (parsedFile.books.length === 0) throw new ImportError('no_clippings');
  return parsedFile;
}

export function assertImportSize(byteCount: number): void {
  if (byteCount > MAX_IMPORT_BYTES) throw new ImportError('file_too_large');
}

/** Recognises the format of a file by its content and parses it. Throws `ImportError`. */
export function* parseFileBytes(bytes: Uint8Array): Task<ParsedFile> {
  assertImportSize(bytes.length);
  const text = yield* scaleProgress(decodeUtf8(bytes), 0, DECODING_PROGRESS);
  if (text === null) {
    const isBinary = BINARY_SIGNATURE.test(String.fromCharCode(...bytes.subarray(0, SIGNATURE_BYTE_COUNT)));
    throw new ImportError(isBinary ? 'no_clippings' : 'invalid_encoding');
  }
  return yield* scaleProgress(parseText(text), DECODING_PROGRESS, 1);
}

/** Like `parseFileBytes`, except that a single Kindle block needs no separator. */
export function* parsePastedText(text: string): Task<ParsedFile> {
  // A character takes at least one byte.
  assertImportSize(text.length);
  const isKindleText = selectParser(text) === parseKindleClippings;
  return yield* parseText(isKindleText ? `${text}\n${BLOCK_SEPARATOR}` : text);
}
