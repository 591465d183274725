import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { MOTION_DURATION_MS, RADIUS } from '../../theme/tokens';
import { createStyleHook } from '../../theme/useColors';
import { TouchableRow } from './Row';

const THUMB_TRAVEL = 18;

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => unknown;
}

export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactNode {
  const styles = useStyles();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: MOTION_DURATION_MS }) }],
  }));
  return (
    <TouchableRow
      {...rowProps}
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={
        <View style={[styles.track, isOn && styles.activeTrack]}>
          <Animated.View style={[styles.thumb, isOn && styles.activeThumb, thumbPosition]} />
        </View>
      }
    />
  );
}

const useStyles = createStyleHook((colors) => ({
  track: {
    width: 46,
    height: 28,
    padding: 3,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.outlineVariant,
  },
  activeTrack: { backgroundColor: colors.primary },
  thumb: { width: 22, height: 22, borderRadius: RADIUS.pill, backgroundColor: colors.outline },
  activeThumb: { backgroundColor: colors.onPrimary },
}));
