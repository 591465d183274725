import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/tokens';

interface RowWithActionsProps {
  children: ReactNode;
  actions: ReactNode;
}

/** Puts buttons beside a row and not inside it, where a screen reader could not reach them. */
export function RowWithActions({ children, actions }: RowWithActionsProps): ReactNode {
  return (
    <View style={styles.container}>
      <View style={styles.row}>{children}</View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.xs },
  row: { flex: 1, marginRight: -SPACING.sm },
});
