import { importParsedFile } from '../dev/importParsedFile';
import { parseFileBytes } from '../src/domain/import/parseImport';
import { DEFAULT_IMPORT_OPTIONS, type ImportOptions } from '../src/domain/import/plan/types';
import { EMPTY_LIBRARY } from '../src/domain/library/emptyLibrary';
import { getAllCards } from '../src/domain/library/queries';
import { runTaskSync } from '../src/domain/task';
import { buildContext } from './builders';

interface BlockFields {
  titleLine?: string;
  label?: string;
  time?: string;
  text?: string;
}

/** Builds one block of a Kindle file, with its separator. */
export function buildBlock({
  titleLine = 'The Quiet Orchard (Mara Linde)',
  label = 'Highlight on Location 10-12',
  time = '10:14:02',
  text = 'Trees remember the winters they survived.',
}: BlockFields = {}) {
  return `${titleLine}\n- Your ${label} | Added on Monday, 3 March 2025 ${time}\n\n${text}\n==========\n`;
}

/** Three highlights from two books. */
export const THREE_BLOCKS =
  buildBlock() +
  buildBlock({ label: 'Highlight on Location 20-21', text: 'Nobody plants a walnut for themselves.' }) +
  buildBlock({
    titleLine: 'A Grammar of Tides (Tomás Ferreira)',
    text: 'A harbour is a pause that someone built.',
  });

export function parseContent(content: string | Uint8Array) {
  return runTaskSync(parseFileBytes(Buffer.from(content)));
}

export function importText(text: string, library = EMPTY_LIBRARY, options: Partial<ImportOptions> = {}) {
  const result = importParsedFile(library, parseContent(text), buildContext(), {
    ...DEFAULT_IMPORT_OPTIONS,
    ...options,
  });
  return { ...result, cards: getAllCards(result.library) };
}
