import { areCardsInTheirBooks } from '../domain/backup/consistency';
import { EMPTY_LIBRARY } from '../domain/library/emptyLibrary';
import type { Library } from '../domain/types';
import { logError } from '../services/logError';
import type { Services } from '../services/types';
import { clearDirectory } from '../storage/files';
import { publishLibrary, setLoadFailure, type LoadFailure } from './librarySlice';
import type { AppThunk, Dependencies } from './types';

async function readLibrary({ storage, snapshots }: Dependencies): Promise<Library | LoadFailure> {
  const storageStatus = await storage.open();
  if (storageStatus === 'newer_version') return storageStatus;
  if (storageStatus === 'empty') return (await snapshots.findLatestFile()) ? 'missing' : EMPTY_LIBRARY;

  const library: Library = {
    books: await storage.load('books'),
    cards: await storage.load('cards'),
    tags: await storage.load('tags'),
    topics: await storage.load('topics'),
    importRuns: await storage.load('importRuns'),
    exportRecords: await storage.load('exportRecords'),
    tombstones: await storage.load('tombstones'),
    deletedBookHashes: await storage.load('deletedBookHashes'),
    settings: await storage.load('settings'),
  };
  return areCardsInTheirBooks(library) ? library : 'unreadable';
}

/** Removes the chunks and export files that an interrupted write left without a reference. */
async function removeUnreferencedData({ storage, services }: Dependencies, library: Library): Promise<void> {
  await storage.cleanUpInterruptedCommit();
  const exportPaths = library.exportRecords.map((record) => record.filePath);
  await clearDirectory(services.files, 'exports', exportPaths);
}

export async function deleteCachedFiles({ files, incomingFiles }: Services): Promise<void> {
  await incomingFiles.deleteAllCopies();
  await clearDirectory(files, 'temporary');
}

/** Loads the library. After a failure nothing is written until the reader chooses how to recover. */
export function loadLibrary(): AppThunk<Promise<void>> {
  return (dispatch, _getState, dependencies) =>
    dependencies.enqueueWrite(async () => {
      await deleteCachedFiles(dependencies.services).catch((error) => logError('deleteCachedFiles', error));
      const result = await readLibrary(dependencies).catch((error): LoadFailure => {
        logError('readLibrary', error);
        return 'unreadable';
      });
      if (typeof result === 'string') {
        dispatch(setLoadFailure(result));
        return;
      }
      dispatch(publishLibrary(result));
      await removeUnreferencedData(dependencies, result).catch((error) =>
        logError('removeUnreferencedData', error),
      );
    });
}
