import { lightFormat } from 'date-fns/lightFormat';
import sortBy from 'lodash/sortBy';
import unionBy from 'lodash/unionBy';
import {
  BACKUP_HEADER_BYTE_COUNT,
  BackupError,
  hasBackupHeader,
  MAX_BACKUP_BYTES,
  type Backup,
} from '../domain/backup/format';
import { parseBackup } from '../domain/backup/parseBackup';
import { serializeBackup } from '../domain/backup/serializeBackup';
import { updateSettings } from '../domain/library/settings';
import { EXPORT_PATH_PATTERN } from '../domain/schema';
import { runTask, type TaskOptions } from '../domain/task';
import type { ChangeContext, ExportRecord } from '../domain/types';
import type { IncomingFile } from '../services/types';
import { consumeIncomingFile, writeFileAtomically } from '../storage/files';
import type { AppThunk } from './types';
import { replaceLibrary, type CompletedWrite } from './write';

export interface BackupFile {
  path: string;
  createdAt: string;
}

/**
 * Writes a backup for the share sheet. The file stays until the next launch, because on Android the
 * receiving app can read it after the sheet has closed.
 */
export function writeBackupFile(): AppThunk<Promise<BackupFile>> {
  return async (_dispatch, getState, { services: { files, getCurrentTime } }) => {
    const time = getCurrentTime();
    const createdAt = time.toISOString();
    const library = updateSettings(getState().library, { lastBackupAt: createdAt });
    const path = `temporary/Quotefold-backup-${lightFormat(time, 'yyyy-MM-dd')}.json`;
    await files.deleteFile(path);
    await writeFileAtomically(files, path, serializeBackup({ createdAt, library }));
    return { path, createdAt };
  };
}

/** Reads only the start of `file`. */
export function isBackupFile(file: IncomingFile): AppThunk<Promise<boolean>> {
  return async (_dispatch, _getState, { services }) =>
    hasBackupHeader(await services.incomingFiles.readBytes(file, BACKUP_HEADER_BYTE_COUNT));
}

/** Validates `file` and deletes its copy. Rejects with `BackupError`, or with the error of a failed read. */
export function readBackupFile(file: IncomingFile, taskOptions?: TaskOptions): AppThunk<Promise<Backup>> {
  return (dispatch, _getState, { services: { incomingFiles } }) =>
    consumeIncomingFile(incomingFiles, file, async () => {
      if (!(await dispatch(isBackupFile(file)))) throw new BackupError('foreign');
      if (file.byteCount > MAX_BACKUP_BYTES) throw new BackupError('too_large');
      return runTask(parseBackup(await incomingFiles.readBytes(file, file.byteCount)), taskOptions);
    });
}

/** A record for an export file whose own record was lost with the library. Its scope and size are unknown. */
function createRecoveredRecord(filePath: string, { now, createId }: ChangeContext): ExportRecord {
  const format = filePath.endsWith('.md') ? 'md' : 'txt';
  return { id: createId(), scopeType: 'book', scopeId: '', format, filePath, cardCount: 0, at: now };
}

/** Replaces the library. Every export file on this phone stays in the history. */
export function restoreBackup({ library }: Backup): AppThunk<Promise<CompletedWrite>> {
  return (dispatch, _getState, { services }) =>
    dispatch(
      replaceLibrary(async (currentLibrary, context) => {
        const paths = (await services.files.listFiles('exports')).filter((path) =>
          EXPORT_PATH_PATTERN.test(path),
        );
        const recoveredRecords = paths.map((path) => createRecoveredRecord(path, context));
        const records = unionBy(
          currentLibrary.exportRecords,
          library.exportRecords,
          recoveredRecords,
          'filePath',
        );
        return { ...library, exportRecords: sortBy(records, 'at') };
      }),
    );
}
