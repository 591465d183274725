import pick from 'lodash/pick';
import { randomUUID } from 'node:crypto';
import { ImportError, type ImportErrorCode } from '../src/domain/import/ImportError';
import { parseFileBytes } from '../src/domain/import/parseImport';
import type { ImportSummary } from '../src/domain/import/plan/summarizeImport';
import type { BookIdentity } from '../src/domain/library/bookIdentity';
import { EMPTY_LIBRARY } from '../src/domain/library/emptyLibrary';
import { getLabelNames } from '../src/domain/library/labels';
import { getBookCards } from '../src/domain/library/queries';
import { runTaskSync } from '../src/domain/task';
import type { Card, Library } from '../src/domain/types';
import { importParsedFile } from './importParsedFile';

const COUNT_NAMES = [
  'addedCount',
  'duplicateCount',
  'failedCount',
  'attachedNoteCount',
  'mergedVersionCount',
] as const;
const CARD_FIELDS = ['kind', 'excerpt', 'location', 'page', 'clippedAt', 'comment', 'citationNote'] as const;

type InspectedRun = Pick<ImportSummary, (typeof COUNT_NAMES)[number]> | { error: ImportErrorCode };

interface InspectedBook extends BookIdentity {
  cards: (Pick<Card, (typeof CARD_FIELDS)[number]> & { tags: string[] })[];
}

function describeBooks(library: Library): InspectedBook[] {
  return library.books.map(({ id, title, author }) => ({
    title,
    author,
    cards: getBookCards(library, id).map((card) => ({
      ...pick(card, CARD_FIELDS),
      tags: getLabelNames(library.tags, card.tagIds),
    })),
  }));
}

/** Imports `files` in order into an empty library, and reports each run and the result. */
export function inspectFiles(files: Uint8Array[]): { runs: InspectedRun[]; books: InspectedBook[] } {
  const context = { now: new Date().toISOString(), createId: randomUUID };
  const runs: InspectedRun[] = [];
  let library = EMPTY_LIBRARY;
  for (const bytes of files) {
    try {
      const result = importParsedFile(library, runTaskSync(parseFileBytes(bytes)), context);
      library = result.library;
      runs.push(pick(result.summary, COUNT_NAMES));
    } catch (error) {
      if (!(error instanceof ImportError)) throw error;
      runs.push({ error: error.code });
    }
  }
  return { runs, books: describeBooks(library) };
}
