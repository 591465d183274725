import { useCallback } from 'react';
import { useAppDispatch } from '../store/hooks';
import { writeLibrary, type LibraryChange } from '../store/write';
import { useFailureToast } from './useFailureToast';
import { useToast } from './useToast';

/** Resolves to whether `change` was stored. `undoMessage` is then shown in a toast with an Undo button. */
type SaveChange = (change: LibraryChange, undoMessage?: string) => Promise<boolean>;

export function useSaveChange(): SaveChange {
  const dispatch = useAppDispatch();
  const tryOperation = useFailureToast();
  const showToast = useToast();
  return useCallback(
    async (change, undoMessage) => {
      const write = await tryOperation('save', dispatch(writeLibrary(change)));
      if (write && undoMessage) showToast(undoMessage, write);
      return write !== null;
    },
    [dispatch, showToast, tryOperation],
  );
}
