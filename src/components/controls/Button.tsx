import type { ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import { RADIUS, SIZE, SPACING } from '../../theme/tokens';
import { createStyleHook, useColors } from '../../theme/useColors';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';
import type { IconComponent } from '../icons';
import { Touchable } from './Touchable';

const CONTENT_COLORS = {
  primary: 'onPrimary',
  secondary: 'onSurface',
  destructive: 'onError',
  text: 'primary',
  muted: 'onSurfaceVariant',
} as const;

export interface ButtonProps {
  label: string;
  onPress: () => unknown;
  variant?: keyof typeof CONTENT_COLORS;
  icon?: IconComponent;
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isBusy = false,
  style,
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const color = CONTENT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, styles[variant], style]}
    >
      {isBusy ? <ActivityIndicator color={colors[color]} /> : icon && <Icon icon={icon} color={color} />}
      <Text variant="button" color={color} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    maxWidth: '100%',
    minHeight: SIZE.button,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.panel,
  },
  label: { flexShrink: 1, textAlign: 'center' },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.outlineVariant },
  destructive: { backgroundColor: colors.error },
  text: { minHeight: SIZE.touchTarget },
  muted: { minHeight: SIZE.touchTarget, paddingHorizontal: SPACING.xs },
}));
