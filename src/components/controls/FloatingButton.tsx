import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS, SHADOW, SIZE, SPACING } from '../../theme/tokens';
import { Button, type ButtonProps } from './Button';

export function FloatingButton(props: ButtonProps): ReactNode {
  return <Button {...props} style={styles.button} />;
}

const styles = StyleSheet.create({
  button: {
    alignSelf: 'flex-end',
    maxWidth: '88%',
    minHeight: SIZE.floatingButton,
    marginHorizontal: SPACING.gutter,
    marginBottom: SPACING.gutter,
    paddingHorizontal: 20,
    borderRadius: RADIUS.pill,
    boxShadow: SHADOW.floating,
  },
});
