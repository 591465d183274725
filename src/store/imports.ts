import { ImportError } from '../domain/import/ImportError';
import { assertImportSize, parseFileBytes } from '../domain/import/parseImport';
import { applyImport } from '../domain/import/plan/applyImport';
import { planImport } from '../domain/import/plan/planImport';
import { summarizeImport, type ImportSummary } from '../domain/import/plan/summarizeImport';
import type { ImportOptions, ImportPlan } from '../domain/import/plan/types';
import type { ParsedFile } from '../domain/import/types';
import { runTask, type TaskOptions } from '../domain/task';
import type { Library } from '../domain/types';
import { logError } from '../services/logError';
import type { IncomingFile } from '../services/types';
import { consumeIncomingFile } from '../storage/files';
import type { AppThunk } from './types';
import { createChangeContext, writeLibrary } from './write';

export interface ImportSource {
  fileName: string;
  /** Null for pasted text. */
  byteCount: number | null;
  parsedFile: ParsedFile;
}

export interface ImportPreview {
  source: ImportSource;
  options: ImportOptions;
  plan: ImportPlan;
  /** The library that `plan` was made for. */
  library: Library;
}

/** Parses `file` and deletes its copy. Rejects with `ImportError`. */
export function readImportFile(
  file: IncomingFile,
  taskOptions?: TaskOptions,
): AppThunk<Promise<ImportSource>> {
  return (_dispatch, _getState, { services: { incomingFiles } }) =>
    consumeIncomingFile(incomingFiles, file, async () => {
      assertImportSize(file.byteCount);
      const bytes = await incomingFiles.readBytes(file, file.byteCount).catch((error) => {
        logError('readImportFile', error);
        throw new ImportError('unreadable_file');
      });
      const parsedFile = await runTask(parseFileBytes(bytes), taskOptions);
      return { fileName: file.name, byteCount: file.byteCount, parsedFile };
    });
}

export function previewImport(
  source: ImportSource,
  options: ImportOptions,
  taskOptions?: TaskOptions,
): AppThunk<Promise<ImportPreview>> {
  return async (_dispatch, getState, { services }) => {
    const { library } = getState();
    const task = planImport(library, source.parsedFile, options, createChangeContext(services));
    return { source, options, library, plan: await runTask(task, taskOptions) };
  };
}

export function confirmImport(
  preview: ImportPreview,
  excludedKeys: ReadonlySet<string>,
): AppThunk<Promise<ImportSummary>> {
  return async (dispatch) => {
    const { source, options } = preview;
    let { plan } = preview;
    await dispatch(
      writeLibrary(async (library, context) => {
        const isPlanStale = library !== preview.library;
        if (isPlanStale) plan = await runTask(planImport(library, source.parsedFile, options, context));
        return runTask(applyImport(library, { plan, fileName: source.fileName, excludedKeys }, context));
      }),
    );
    return summarizeImport(plan, excludedKeys);
  };
}
