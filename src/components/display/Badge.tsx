import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import type { IconComponent } from '../icons';
import { Icon } from './Icon';
import { Text } from './Text';

const TONES = {
  new: { background: 'surfaceVariant', content: 'onSurfaceVariant' },
  reviewing: { background: 'reviewingContainer', content: 'onReviewingContainer' },
  mastered: { background: 'masteredContainer', content: 'onMasteredContainer' },
  primary: { background: 'primaryContainer', content: 'onPrimaryContainer' },
} as const;

interface BadgeProps {
  label: string;
  tone?: keyof typeof TONES;
  icon?: IconComponent | undefined;
}

/** A chip that cannot be pressed. */
export function Badge({ label, tone = 'primary', icon }: BadgeProps): ReactNode {
  const colors = useColors();
  const { background, content } = TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      {icon && <Icon icon={icon} color={content} size={13} />}
      <Text variant="badge" color={content} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    maxWidth: '100%',
    paddingHorizontal: 9,
    paddingVertical: 3,
    borderRadius: RADIUS.pill,
  },
  label: { flexShrink: 1 },
});
