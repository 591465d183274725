import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { SIZE } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import type { IconComponent } from '../icons';

interface IconProps {
  icon: IconComponent;
  color?: ColorName;
  size?: number;
}

export function Icon({ icon: Glyph, color = 'onSurfaceVariant', size = SIZE.icon }: IconProps): ReactNode {
  const colors = useColors();
  return <Glyph aria-hidden color={colors[color]} size={size} style={styles.icon} />;
}

const styles = StyleSheet.create({ icon: { flexShrink: 0 } });
