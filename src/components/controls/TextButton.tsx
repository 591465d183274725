import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SIZE, SPACING } from '../../theme/tokens';
import { MAX_BAR_FONT_SCALE } from '../../theme/typography';
import { Text } from '../display/Text';
import { Touchable } from './Touchable';

/** A compact action at the end of a header or a heading. */
export function TextButton({ label, onPress }: { label: string; onPress: () => void }): ReactNode {
  return (
    <Touchable onPress={onPress} style={styles.button}>
      <Text variant="control" color="primary" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexShrink: 1,
    justifyContent: 'center',
    minHeight: SIZE.touchTarget,
    paddingHorizontal: SPACING.sm,
  },
});
