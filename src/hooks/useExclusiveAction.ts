import { useRef, useState } from 'react';

/** Wraps `action` so that calls are ignored while it runs. Also returns whether it is running. */
export function useExclusiveAction<Arguments extends unknown[], Result>(
  action: (...values: Arguments) => Promise<Result>,
): [(...values: Arguments) => Promise<Result | undefined>, boolean] {
  // State alone would let through a second tap that arrives before the next render.
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  async function runAction(...values: Arguments): Promise<Result | undefined> {
    if (isRunningRef.current) return undefined;
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      return await action(...values);
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return [runAction, isRunning];
}
