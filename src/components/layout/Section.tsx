import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/tokens';
import { Text } from '../display/Text';
import { Panel } from './Panel';

export function SectionTitle({ children }: { children: string }): ReactNode {
  return (
    <Text role="heading" variant="overline" style={styles.title}>
      {children}
    </Text>
  );
}

interface SectionItemProps {
  index: number;
  itemCount: number;
  children: ReactNode;
}

/** One row's part of a section's panel, so that a virtualised list can draw a section row by row. */
export function SectionItem({ index, itemCount, children }: SectionItemProps): ReactNode {
  return (
    <Panel
      style={[styles.item, index > 0 && styles.joinedAbove, index < itemCount - 1 && styles.joinedBelow]}
    >
      {children}
    </Panel>
  );
}

/** A panel of rows with dividers between them. */
export function Section({ title, children }: { title?: string; children: ReactNode }): ReactNode {
  const rows = Children.toArray(children);
  return (
    <View>
      {title !== undefined && <SectionTitle>{title}</SectionTitle>}
      {Children.map(rows, (row, index) => (
        <SectionItem index={index} itemCount={rows.length}>
          {row}
        </SectionItem>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  title: { paddingTop: SPACING.md, paddingBottom: SPACING.sm, paddingHorizontal: 2 },
  item: { padding: 0 },
  joinedAbove: { borderTopWidth: 0, borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  joinedBelow: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
});
