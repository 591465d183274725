import { useIsFocused } from '@react-navigation/native';
import { useMemo } from 'react';
import { useAppSelector, useAppStore } from '../store/hooks';
import type { RootState } from '../store/librarySlice';

/** Like `useAppSelector`, but ignores changes while the screen is hidden, so that it adds no work to a write. */
export function useFocusedSelector<Result>(selector: (state: RootState) => Result): Result {
  const store = useAppStore();
  const isFocused = useIsFocused();
  const stateAtBlur = useMemo(() => (isFocused ? null : store.getState()), [isFocused, store]);
  return useAppSelector((state) => selector(stateAtBlur ?? state));
}
