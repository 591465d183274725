import type { ReactNode } from 'react';
import type { ColorName } from '../../theme/colors';
import { RADIUS, SIZE } from '../../theme/tokens';
import { createStyleHook } from '../../theme/useColors';
import { Icon } from '../display/Icon';
import type { IconComponent } from '../icons';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconComponent;
  label: string;
  onPress: () => unknown;
  color?: ColorName;
  isOutlined?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'onSurface',
  isOutlined,
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={onPress} style={[styles.button, isOutlined && styles.outlined]}>
      <Icon icon={icon} color={color} size={21} />
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  button: {
    width: SIZE.touchTarget,
    height: SIZE.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  outlined: {
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
}));
