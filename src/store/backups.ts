import { lightFormat } from 'date-fns/lightFormat';
import sortBy from 'lodash/sortBy';
import unionBy from 'lodash/unionBy';
import { BACKUP_HEADER_BYTE_COUNT, BackupError, hasBackupHeader, type Backup } from '../domain/backup/format';
import { parseBackup } from '../domain/backup/parseBackup';
import { serializeBackup } from '../domain/backup/serializeBackup';
import { updateSettings } from '../domain/library/settings';
import { runTask, type TaskOptions } from '../domain/task';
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
      return runTask(parseBackup(await incomingFiles.readBytes(file, file.byteCount)), taskOptions);
    });
}

/** Replaces the library. The export files on this phone keep their history records. */
export function restoreBackup({ library }: Backup): AppThunk<Promise<CompletedWrite>> {
  return replaceLibrary(({ exportRecords }) => ({
    ...library,
    exportRecords: sortBy(unionBy(exportRecords, library.exportRecords, 'filePath'), 'at'),
  }));
}
