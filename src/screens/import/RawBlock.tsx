import type { ReactNode } from 'react';
import { Text } from '../../components/display/Text';
import type { UnparsedBlock } from '../../domain/import/types';
import { normalizeLineEnds, takeCodeUnits } from '../../domain/text';
import { RADIUS, SPACING } from '../../theme/tokens';
import { createStyleHook } from '../../theme/useColors';

/** A block can be megabytes long, and its start is enough to recognise it. */
const MAX_VISIBLE_LENGTH = 600;

export function RawBlock({ block: { rawText } }: { block: UnparsedBlock }): ReactNode {
  const styles = useStyles();
  return (
    <Text selectable variant="code" color="onSurfaceVariant" style={styles.block}>
      {normalizeLineEnds(takeCodeUnits(rawText, MAX_VISIBLE_LENGTH))}
      {rawText.length > MAX_VISIBLE_LENGTH && '…'}
    </Text>
  );
}

const useStyles = createStyleHook((colors) => ({
  block: {
    margin: SPACING.sm,
    padding: SPACING.stack,
    borderRadius: RADIUS.small,
    backgroundColor: colors.surfaceVariant,
  },
}));
