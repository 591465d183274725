import { createContext, useCallback, useEffect, useState, type ReactNode } from 'react';
import { announceMessage } from '../../hooks/useAnnouncement';
import { ShowToastContext, type ShowToast } from '../../hooks/useToast';
import type { CompletedWrite } from '../../store/write';

const MESSAGE_DURATION_MS = 4_000;
const UNDO_DURATION_MS = 10_000;

interface ActiveToast {
  message: string;
  undoableWrite: CompletedWrite | undefined;
  dismiss: () => void;
}

export const ActiveToastContext = createContext<ActiveToast | null>(null);

/** Holds the current toast, so that it outlives the screen that showed it. `Toast` renders it. */
export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const [toast, setToast] = useState<ActiveToast | null>(null);

  const showToast = useCallback<ShowToast>((message, undoableWrite) => {
    announceMessage(message);
    setToast({ message, undoableWrite, dismiss: () => setToast(null) });
  }, []);

  useEffect(() => {
    if (!toast) return undefined;
    const timer = setTimeout(toast.dismiss, toast.undoableWrite ? UNDO_DURATION_MS : MESSAGE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ShowToastContext value={showToast}>
      <ActiveToastContext value={toast}>{children}</ActiveToastContext>
    </ShowToastContext>
  );
}
