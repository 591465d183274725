import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { TYPOGRAPHY, type TextVariant } from '../../theme/typography';
import { useColors } from '../../theme/useColors';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
}

const MUTED_VARIANTS: TextVariant[] = ['secondary', 'overline'];

export function Text({ variant = 'body', color, style, ...props }: TextProps): ReactNode {
  const colors = useColors();
  const colorName = color ?? (MUTED_VARIANTS.includes(variant) ? 'onSurfaceVariant' : 'onSurface');
  return <NativeText {...props} style={[TYPOGRAPHY[variant], { color: colors[colorName] }, style]} />;
}
