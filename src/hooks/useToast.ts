import { createContext } from 'react';
import type { CompletedWrite } from '../store/write';
import { useRequiredContext } from './useRequiredContext';

/** With `undoableWrite`, the toast has an Undo button. */
export type ShowToast = (message: string, undoableWrite?: CompletedWrite) => void;

export const ShowToastContext = createContext<ShowToast | null>(null);

export function useToast(): ShowToast {
  return useRequiredContext(ShowToastContext);
}
