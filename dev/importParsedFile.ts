import { applyImport } from '../src/domain/import/plan/applyImport';
import { planImport } from '../src/domain/import/plan/planImport';
import { summarizeImport, type ImportSummary } from '../src/domain/import/plan/summarizeImport';
import { DEFAULT_IMPORT_OPTIONS, type ImportOptions } from '../src/domain/import/plan/types';
import type { ParsedFile } from '../src/domain/import/types';
import { runTaskSync } from '../src/domain/task';
import type { ChangeContext, Library } from '../src/domain/types';

export interface ImportResult {
  library: Library;
  summary: ImportSummary;
}

/** Plans and applies an import in one step, as the Import screen does with every book checked. */
export function importParsedFile(
  library: Library,
  parsedFile: ParsedFile,
  context: ChangeContext,
  options: ImportOptions = DEFAULT_IMPORT_OPTIONS,
): ImportResult {
  const plan = runTaskSync(planImport(library, parsedFile, options, context));
  const excludedKeys = new Set<string>();
  return {
    library: runTaskSync(applyImport(library, { plan, fileName: 'My Clippings.txt', excludedKeys }, context)),
    summary: summarizeImport(plan, excludedKeys),
  };
}
