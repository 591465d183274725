// The write path. A screen never shows what is not stored, and a failed save leaves the state as it was.
import { COLLECTION_KEYS } from '../domain/schema';
import type { ChangeContext, Library } from '../domain/types';
import type { Services } from '../services/types';
import { publishLibrary, type LoadStatus } from './librarySlice';
import type { AppThunk } from './types';

export type LibraryChange = (library: Library, context: ChangeContext) => Library | Promise<Library>;

export interface CompletedWrite {
  before: Library;
  after: Library;
}

export function createChangeContext({ getCurrentTime, createId }: Services): ChangeContext {
  return { now: getCurrentTime().toISOString(), createId };
}

/** Queues `change`, saves its result, and only then publishes it. Rejects if the save fails. */
export function writeLibrary(
  change: LibraryChange,
  allowedStatuses: LoadStatus[] = ['ready'],
): AppThunk<Promise<CompletedWrite>> {
  return (dispatch, getState, { services, storage, enqueueWrite }) =>
    enqueueWrite(async () => {
      const { loadStatus, library: before } = getState();
      if (!allowedStatuses.includes(loadStatus)) {
        throw new Error(`Writes are blocked while loadStatus is ${loadStatus}`);
      }
      const after = await change(before, createChangeContext(services));
      if (after === before && loadStatus === 'ready') return { before, after };

      await storage.commit(services.createId(), async (save) => {
        for (const key of COLLECTION_KEYS) await save(key, after[key]);
      });
      dispatch(publishLibrary(after));
      return { before, after };
    });
}

/** A write that the reader confirmed as a replacement of everything, so it may also replace unreadable data. */
export function replaceLibrary(change: LibraryChange): AppThunk<Promise<CompletedWrite>> {
  return writeLibrary(change, ['ready', 'unreadable', 'missing']);
}

/** Reverts `write` if it is still the latest write. Otherwise changes nothing. */
export function undoWrite({ before, after }: CompletedWrite): AppThunk<Promise<CompletedWrite>> {
  return writeLibrary((library) => (library === after ? before : library));
}
