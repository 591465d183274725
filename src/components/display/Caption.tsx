import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SIZE, SPACING } from '../../theme/tokens';
import type { IconComponent } from '../icons';
import { Icon } from './Icon';
import { Text, type TextProps } from './Text';

/** A line of secondary text after a small icon. */
export function Caption({ icon, ...textProps }: TextProps & { icon: IconComponent }): ReactNode {
  return (
    <View style={styles.row}>
      <View style={styles.icon}>
        <Icon icon={icon} size={SIZE.smallIcon} />
      </View>
      <Text variant="secondary" style={styles.text} {...textProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  icon: { paddingTop: 2 },
  text: { flexShrink: 1 },
});
