import { EMPTY_LIBRARY } from '../domain/library/emptyLibrary';
import { clearDirectory, deleteRecordsAndFiles } from '../storage/files';
import { deleteCachedFiles } from './launch';
import type { AppThunk } from './types';
import { replaceLibrary } from './write';

export function deleteAllData(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services, snapshots, storage, enqueueWrite }) => {
    async function deleteFiles(): Promise<void> {
      await snapshots.deleteSnapshots();
      await clearDirectory(services.files, 'exports');
      await deleteCachedFiles(services);
    }

    await deleteRecordsAndFiles(() => dispatch(replaceLibrary(() => EMPTY_LIBRARY)), deleteFiles);
    const hasOldChunks = await enqueueWrite(() => storage.hasUnreferencedChunks());
    if (hasOldChunks) throw new Error('The chunks of the deleted library could not be removed');
  };
}
