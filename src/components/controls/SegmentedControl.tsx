import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS, SHADOW, SIZE, SPACING } from '../../theme/tokens';
import { createStyleHook } from '../../theme/useColors';
import { Text } from '../display/Text';
import { Touchable } from './Touchable';

const TRACK_PADDING = 3;

interface SegmentedControlProps<Value> {
  label: string;
  values: readonly Value[];
  selectedValue: Value;
  getLabel: (value: Value) => string;
  onSelect: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  values,
  selectedValue,
  getLabel,
  onSelect,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {values.map((value) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={value}
            role="radio"
            aria-checked={isSelected}
            hitSlop={TRACK_PADDING}
            onPress={() => onSelect(value)}
            // Segments share the width equally, and wrap when large text needs more.
            style={[styles.segment, { minWidth: `${90 / values.length}%` }, isSelected && styles.selected]}
          >
            <Text variant="control" color={isSelected ? 'onSurface' : 'onSurfaceVariant'}>
              {getLabel(value)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: TRACK_PADDING,
    borderRadius: SIZE.touchTarget / 2,
    backgroundColor: colors.surfaceVariant,
  },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: SIZE.touchTarget - 2 * TRACK_PADDING,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.pill,
  },
  selected: { backgroundColor: colors.surfaceRaised, boxShadow: SHADOW.raised },
}));
