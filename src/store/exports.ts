import { createExportPath } from '../domain/export/exportPath';
import { EXPORT_LAYOUTS } from '../domain/export/layouts';
import { getExportCards, renderExport, type ExportOptions } from '../domain/export/renderExport';
import { getScopeName } from '../domain/library/queries';
import { updateSettings } from '../domain/library/settings';
import type { ExportRecord, Library, Scope } from '../domain/types';
import { deleteRecordsAndFiles, tryDeleteFile, writeFileAtomically } from '../storage/files';
import type { AppThunk } from './types';
import { writeLibrary } from './write';

function addExportRecord(library: Library, record: ExportRecord): Library {
  const exportRecords = [...library.exportRecords, record];
  return updateSettings({ ...library, exportRecords }, { lastExportFormat: record.format });
}

/** Writes the file and its history record, or neither. */
export function exportScope(scope: Scope, options: ExportOptions): AppThunk<Promise<ExportRecord>> {
  return async (dispatch, getState, { services: { files, createId, getCurrentTime } }) => {
    const { library } = getState();
    const cards = getExportCards(library, scope, options);
    const scopeName = getScopeName(library, scope);
    if (!scopeName || cards.length === 0)
      throw new Error(`The ${scope.type} with id ${scope.id} is missing or has no cards`);

    const time = getCurrentTime();
    const usedPaths = library.exportRecords
      .map((record) => record.filePath)
      .concat(await files.listFiles('exports'));
    const record: ExportRecord = {
      id: createId(),
      scopeType: scope.type,
      scopeId: scope.id,
      format: options.format,
      filePath: createExportPath(scopeName, options.format, time, usedPaths),
      cardCount: cards.length,
      at: time.toISOString(),
    };
    await writeFileAtomically(files, record.filePath, renderExport(library.books, cards, options));
    try {
      await dispatch(writeLibrary((currentLibrary) => addExportRecord(currentLibrary, record)));
    } catch (error) {
      await tryDeleteFile(files, record.filePath);
      throw error;
    }
    return record;
  };
}

/** Opens the share sheet. Resolves to false if the file is missing. */
export function shareExport({ filePath, format }: ExportRecord): AppThunk<Promise<boolean>> {
  return async (_dispatch, _getState, { services: { files, share } }) => {
    const hasFile = (await files.listFiles('exports')).includes(filePath);
    if (hasFile) await share.shareFile(filePath, EXPORT_LAYOUTS[format].mimeType);
    return hasFile;
  };
}

export function deleteExport({ id, filePath }: ExportRecord): AppThunk<Promise<void>> {
  const removeRecord = writeLibrary((library) => ({
    ...library,
    exportRecords: library.exportRecords.filter((record) => record.id !== id),
  }));
  return (dispatch, _getState, { services }) =>
    deleteRecordsAndFiles(
      () => dispatch(removeRecord),
      () => services.files.deleteFile(filePath),
    );
}
