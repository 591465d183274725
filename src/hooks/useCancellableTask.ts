import { useCallback, useEffect, useRef, useState } from 'react';
import type { TaskOptions } from '../domain/task';

export interface CancellableTask {
  /** From 0 to 1, or null while nothing runs. */
  progress: number | null;
  /** Resolves to null if the work is cancelled, replaced by other work, or its component unmounts. */
  start: <Result>(work: (options: TaskOptions) => Promise<Result>) => Promise<Result | null>;
  cancel: () => void;
}

export function useCancellableTask(): CancellableTask {
  const [progress, setProgress] = useState<number | null>(null);
  const controllerRef = useRef<AbortController>(null);

  const cancel = useCallback(() => {
    controllerRef.current?.abort();
    setProgress(null);
  }, []);
  useEffect(() => cancel, [cancel]);

  async function start<Result>(work: (options: TaskOptions) => Promise<Result>): Promise<Result | null> {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    setProgress(0);
    try {
      const result = await work({ signal, onProgress: setProgress });
      return signal.aborted ? null : result;
    } catch (error) {
      if (signal.aborted) return null;
      throw error;
    } finally {
      if (!signal.aborted) setProgress(null);
    }
  }

  return { progress, start, cancel };
}
