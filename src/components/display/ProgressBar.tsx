import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { RADIUS } from '../../theme/tokens';
import { createStyleHook, useColors } from '../../theme/useColors';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  progress: number;
  color?: ColorName;
}

export function ProgressBar({ label, progress, color = 'primary' }: ProgressBarProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const percent = Math.round(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  track: {
    alignSelf: 'stretch',
    height: 4,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.outlineVariant,
  },
  fill: { height: '100%', borderRadius: RADIUS.pill },
}));
