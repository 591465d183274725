import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { RADIUS, SPACING } from '../../theme/tokens';
import { createStyleHook } from '../../theme/useColors';

/** A bordered surface. */
export function Panel({ style, ...props }: ViewProps): ReactNode {
  const styles = useStyles();
  return <View {...props} style={[styles.panel, style]} />;
}

const useStyles = createStyleHook((colors) => ({
  panel: {
    padding: SPACING.panel,
    borderRadius: RADIUS.panel,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
}));
