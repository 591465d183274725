import { EMPTY_LIBRARY } from '../domain/library/emptyLibrary';
import { clearDirectory } from '../storage/files';
import { deleteCachedFiles } from './launch';
import type { AppThunk } from './types';
import { replaceLibrary } from './write';

/** Storage goes first: if the app stops after that, the next launch removes the files. */
export function deleteAllData(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services, snapshots }) => {
    await dispatch(replaceLibrary(() => EMPTY_LIBRARY));
    await snapshots.deleteSnapshots();
    await clearDirectory(services.files, 'exports');
    await deleteCachedFiles(services);
  };
}
