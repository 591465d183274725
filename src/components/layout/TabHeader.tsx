import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/tokens';
import { MAX_BAR_FONT_SCALE } from '../../theme/typography';
import { Text } from '../display/Text';

interface TabHeaderProps {
  title: string;
  subtitle?: string | undefined;
  /** The buttons at the end of the header. */
  children?: ReactNode;
}

export function TabHeader({ title, subtitle, children }: TabHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      <View style={styles.texts}>
        <Text role="heading" variant="tabTitle" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="secondary" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            {subtitle}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: 68,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.md,
  },
  texts: { flex: 1 },
});
