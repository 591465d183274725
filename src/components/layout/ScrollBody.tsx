import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { SIZE, SPACING } from '../../theme/tokens';

/** Keeps the caret clear of a footer that sits on the keyboard. */
const CARET_CLEARANCE = SIZE.button + 2 * SPACING.md + SPACING.xl;

type ScrollBodyProps = Pick<ComponentProps<typeof KeyboardAwareScrollView>, 'ref' | 'children'>;

/** The scrolling content of a screen. It keeps the focused field above the keyboard. */
export function ScrollBody(props: ScrollBodyProps): ReactNode {
  return (
    <KeyboardAwareScrollView
      bottomOffset={CARET_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.stack, paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.lg },
});
