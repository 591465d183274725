import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Chip as PaperChip } from 'react-native-paper';
import type { ColorName } from '../../theme/colors';
import { RADIUS, SIZE, SPACING } from '../../theme/tokens';
import { TYPOGRAPHY } from '../../theme/typography';
import { createStyleHook, useColors } from '../../theme/useColors';
import { Icon } from '../display/Icon';
import type { IconComponent } from '../icons';

/** Extends the 36-point chip to a 44-point touch target. */
const HIT_SLOP = { top: SPACING.xs, bottom: SPACING.xs };
const ICON_INSET = 30;

interface ChipProps {
  label: string;
  onPress: () => unknown;
  accessibilityLabel?: string;
  isSelected?: boolean;
  color?: ColorName;
  leadingIcon?: IconComponent;
  trailingIcon?: IconComponent;
}

/** The icons lie over the chip, because Paper's own close icon would be a second, much smaller touch target. */
export function Chip({
  label,
  onPress,
  accessibilityLabel = label,
  isSelected = false,
  color = isSelected ? 'onPrimaryContainer' : 'onSurface',
  leadingIcon,
  trailingIcon,
}: ChipProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const labelStyle = {
    color: colors[color],
    marginLeft: leadingIcon ? ICON_INSET : SPACING.md,
    marginRight: trailingIcon ? ICON_INSET : SPACING.md,
  };
  return (
    <View style={styles.container}>
      <PaperChip
        accessibilityLabel={accessibilityLabel}
        selected={isSelected}
        showSelectedCheck={false}
        hitSlop={HIT_SLOP}
        onPress={() => void onPress()}
        style={[styles.chip, isSelected && styles.selected]}
        textStyle={[styles.label, labelStyle]}
      >
        {label}
      </PaperChip>
      <View style={styles.icons}>
        <View>{leadingIcon && <Icon icon={leadingIcon} color={color} size={SIZE.smallIcon} />}</View>
        <View>{trailingIcon && <Icon icon={trailingIcon} color={color} size={SIZE.smallIcon} />}</View>
      </View>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  container: { flexShrink: 1, maxWidth: 260 },
  chip: { borderRadius: RADIUS.pill, borderColor: colors.outlineVariant, backgroundColor: colors.surface },
  selected: { borderColor: colors.primaryContainer, backgroundColor: colors.primaryContainer },
  label: { ...TYPOGRAPHY.secondaryStrong, marginVertical: SPACING.sm },
  icons: {
    position: 'absolute',
    inset: 0,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: 11,
    pointerEvents: 'none',
  },
}));
