import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

/** The height between the status bar and the keyboard or, without one, the bottom of the screen. */
export function useVisibleHeight(): number {
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  return useSafeAreaFrame().height - useSafeAreaInsets().top - keyboardHeight;
}
