import debounce from 'lodash/debounce';
import { startTransition, useEffect, useMemo, useState } from 'react';

/** Follows `value` after `delayMs` without a change. The update is a transition, so typing can interrupt it. */
export function useDebouncedValue<Value>(value: Value, delayMs: number): Value {
  const [debouncedValue, setDebouncedValue] = useState(value);
  const scheduleUpdate = useMemo(
    () => debounce((nextValue: Value) => startTransition(() => setDebouncedValue(nextValue)), delayMs),
    [delayMs],
  );

  useEffect(() => {
    if (value !== debouncedValue) scheduleUpdate(value);
    return scheduleUpdate.cancel;
  }, [debouncedValue, scheduleUpdate, value]);

  return debouncedValue;
}
