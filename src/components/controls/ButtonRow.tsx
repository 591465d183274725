import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/tokens';
import { Button, type ButtonProps } from './Button';

interface ButtonRowProps {
  secondary: ButtonProps;
  primary: ButtonProps;
}

/** Two buttons side by side, which stack when their labels do not fit. */
export function ButtonRow({ secondary, primary }: ButtonRowProps): ReactNode {
  return (
    <View style={styles.row}>
      <Button variant="secondary" style={styles.button} {...secondary} />
      <Button style={styles.button} {...primary} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1, paddingHorizontal: SPACING.sm },
});
