import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/tokens';
import { Text } from './Text';

interface ListHeadingProps {
  leading: ReactNode;
  title: string;
  subtitle: string;
}

/** Names the author, tag or topic whose books or cards are listed below it. */
export function ListHeading({ leading, title, subtitle }: ListHeadingProps): ReactNode {
  return (
    <View style={styles.heading}>
      {leading}
      <View style={styles.texts}>
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Text variant="secondary">{subtitle}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.panel, marginBottom: SPACING.gutter },
  texts: { flex: 1 },
});
