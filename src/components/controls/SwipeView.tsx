import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { ColorName } from '../../theme/colors';
import { MOTION_DURATION_MS, SPACING } from '../../theme/tokens';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';
import type { IconComponent } from '../icons';

const ACTIVATION_DISTANCE = 16;
const TRIGGER_DISTANCE = 96;
const UNREACHABLE_DISTANCE = 100_000;

interface SwipeAction {
  icon: IconComponent;
  label: string;
  color: ColorName;
  onSwipe: () => unknown;
}

interface SwipeViewProps {
  leftSwipe: SwipeAction;
  /** Without it, a swipe to the right is left to the iOS back gesture. */
  rightSwipe?: SwipeAction;
  isEnabled?: boolean;
  testID: string;
  style?: StyleProp<ViewStyle>;
  /** `isDragging` lasts until the content is back in position. */
  children: (isDragging: boolean) => ReactNode;
}

function SwipeHint({ action }: { action: SwipeAction }): ReactNode {
  return (
    <View style={styles.hint}>
      <Icon icon={action.icon} color={action.color} size={24} />
      <Text variant="badge" color={action.color} style={styles.hintLabel}>
        {action.label}
      </Text>
    </View>
  );
}

/** Follows a sideways drag, shows the action behind it, and triggers the action on release. */
export function SwipeView({
  leftSwipe,
  rightSwipe,
  isEnabled = true,
  testID,
  style,
  children,
}: SwipeViewProps): ReactNode {
  const [isDragging, setIsDragging] = useState(false);
  const offset = useSharedValue(0);
  const position = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  const maxOffset = rightSwipe ? UNREACHABLE_DISTANCE : 0;

  function triggerAction(distance: number): void {
    if (distance <= -TRIGGER_DISTANCE) leftSwipe.onSwipe();
    if (distance >= TRIGGER_DISTANCE) rightSwipe?.onSwipe();
  }

  const gesture = Gesture.Pan()
    .withTestId(testID)
    .enabled(isEnabled)
    .activeOffsetX([-ACTIVATION_DISTANCE, rightSwipe ? ACTIVATION_DISTANCE : UNREACHABLE_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onStart(() => scheduleOnRN(setIsDragging, true))
    .onUpdate(({ translationX }) => offset.set(Math.min(translationX, maxOffset)))
    .onEnd(({ translationX }, isReleased) => {
      offset.set(withTiming(0, { duration: MOTION_DURATION_MS }, () => scheduleOnRN(setIsDragging, false)));
      if (isReleased) scheduleOnRN(triggerAction, translationX);
    });

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={style}>
        {isDragging && (
          <View aria-hidden style={styles.hints}>
            <SwipeHint action={leftSwipe} />
            {rightSwipe && <SwipeHint action={rightSwipe} />}
          </View>
        )}
        <Animated.View style={[style, position]}>{children(isDragging)}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  hints: {
    position: 'absolute',
    inset: 0,
    flexDirection: 'row-reverse',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  hint: { width: TRIGGER_DISTANCE, alignItems: 'center', gap: SPACING.xs, padding: SPACING.sm },
  hintLabel: { textAlign: 'center' },
});
