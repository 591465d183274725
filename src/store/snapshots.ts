import type { Backup } from '../domain/backup/format';
import { logError } from '../services/logError';
import type { AppThunk } from './types';

/** Writes a snapshot unless the latest one is current. Never runs before the library has loaded. */
export function updateSnapshot(): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { services, storage, snapshots, enqueueWrite }) => {
    // The queue guarantees that `library` and `revision` come from the same commit.
    const { loadStatus, library, revision } = await enqueueWrite(async () => ({
      ...getState(),
      revision: storage.getRevision(),
    }));
    if (loadStatus !== 'ready') return;
    const createdAt = services.getCurrentTime().toISOString();
    await snapshots
      .writeSnapshot({ createdAt, library }, revision)
      .catch((error) => logError('writeSnapshot', error));
  };
}

/** Resolves to null if there is no readable snapshot. */
export function readSnapshot(): AppThunk<Promise<Backup | null>> {
  return (_dispatch, _getState, { snapshots }) =>
    snapshots.readSnapshot().catch((error) => {
      logError('readSnapshot', error);
      return null;
    });
}
