import uniqueId from 'lodash/uniqueId';
import { useCallback, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  CloseOverlayContext,
  HasOverlayContext,
  OpenOverlayContext,
  type OpenOverlay,
} from '../../hooks/useOverlay';
import { MOTION_DURATION_MS } from '../../theme/tokens';
import { Toast } from './Toast';

interface OverlayEntry {
  key: string;
  content: ReactNode;
  close: () => void;
}

/** Renders open sheets and dialogs above `children` and above the keyboard. Only the top one is accessible. */
export function OverlayProvider({ children }: { children: ReactNode }): ReactNode {
  const { top } = useSafeAreaInsets();
  const [entries, setEntries] = useState<OverlayEntry[]>([]);
  const hasOverlay = entries.length > 0;

  const openOverlay = useCallback<OpenOverlay>((content) => {
    Keyboard.dismiss();
    return new Promise((resolve) => {
      const key = uniqueId();
      function close(): void {
        setEntries((openEntries) => openEntries.filter((entry) => entry.key !== key));
        resolve();
      }
      setEntries((openEntries) => [...openEntries, { key, content, close }]);
    });
  }, []);

  return (
    <OpenOverlayContext value={openOverlay}>
      <View aria-hidden={hasOverlay} collapsable={false} style={styles.fill}>
        <HasOverlayContext value={hasOverlay}>{children}</HasOverlayContext>
      </View>
      {entries.map(({ key, content, close }, index) => (
        <KeyboardAvoidingView key={key} behavior="padding" style={StyleSheet.absoluteFill}>
          <Animated.View
            aria-hidden={index < entries.length - 1}
            entering={FadeIn.duration(MOTION_DURATION_MS)}
            style={styles.fill}
          >
            <CloseOverlayContext value={close}>{content}</CloseOverlayContext>
          </Animated.View>
        </KeyboardAvoidingView>
      ))}
      {hasOverlay && (
        <View style={[styles.toast, { top }]}>
          <Toast />
        </View>
      )}
    </OpenOverlayContext>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  toast: { position: 'absolute', left: 0, right: 0 },
});
