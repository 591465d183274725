import uniqueId from 'lodash/uniqueId';
import { createTimeSlicer } from '../domain/task';
import { logError } from '../services/logError';
import type { AppDirectory, FileService, IncomingFile, IncomingFileService } from '../services/types';

const MIN_APPEND_LENGTH = 256 * 1024;

async function appendPieces(files: FileService, path: string, pieces: Iterable<string>): Promise<void> {
  const pauseIfDue = createTimeSlicer();
  let buffer = '';
  for (const piece of pieces) {
    buffer += piece;
    if (buffer.length < MIN_APPEND_LENGTH) continue;
    await files.appendText(path, buffer);
    buffer = '';
    await pauseIfDue();
  }
  await files.appendText(path, buffer);
}

/** Logs a failure and does not reject, so that a cleanup cannot hide the error that caused it. */
export function tryDeleteFile(files: FileService, path: string): Promise<void> {
  return files.deleteFile(path).catch((error) => logError('deleteFile', error));
}

/** Writes `pieces` without blocking the screen. `path` must not exist, and is created only when complete. */
export async function writeFileAtomically(
  files: FileService,
  path: string,
  pieces: Iterable<string>,
): Promise<void> {
  const partialPath = `temporary/${uniqueId('partial-')}`;
  try {
    await files.deleteFile(partialPath);
    await appendPieces(files, partialPath, pieces);
    await files.moveFile(partialPath, path);
  } catch (error) {
    await tryDeleteFile(files, partialPath);
    throw error;
  }
}

export async function clearDirectory(
  files: FileService,
  directory: AppDirectory,
  keptPaths: string[] = [],
): Promise<void> {
  for (const path of await files.listFiles(directory)) {
    if (!keptPaths.includes(path)) await files.deleteFile(path);
  }
}

/** Runs `read`, then deletes the copy of `file`, whether or not `read` succeeded. */
export async function consumeIncomingFile<Result>(
  incomingFiles: IncomingFileService,
  file: IncomingFile,
  read: () => Promise<Result>,
): Promise<Result> {
  try {
    return await read();
  } finally {
    await incomingFiles.deleteCopy(file).catch((error) => logError('deleteCopy', error));
  }
}

/** Deletes the records first, so that an interruption leaves only unreferenced files, which a launch removes. */
export async function deleteRecordsAndFiles(
  deleteRecords: () => Promise<unknown>,
  deleteFiles: () => Promise<void>,
): Promise<void> {
  // Deleting records is a write, which on a full disk succeeds only after the files are gone.
  await deleteRecords().catch(() => deleteFiles().then(deleteRecords));
  await deleteFiles();
}
