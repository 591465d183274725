import type { ReactNode } from 'react';
import { FlatList, StyleSheet, type FlatListProps } from 'react-native';
import { LIST_PADDING } from '../../theme/tokens';

/** The virtualised content of a screen. Small batches keep each render short while the list scrolls. */
export function ScreenList<Item>(props: FlatListProps<Item>): ReactNode {
  return (
    <FlatList
      initialNumToRender={6}
      maxToRenderPerBatch={2}
      updateCellsBatchingPeriod={16}
      windowSize={7}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ content: { ...LIST_PADDING, flexGrow: 1 } });
