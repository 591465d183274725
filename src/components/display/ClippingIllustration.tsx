import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACING } from '../../theme/tokens';
import { createStyleHook } from '../../theme/useColors';
import { QuoteIcon } from '../icons';
import { Panel } from '../layout/Panel';
import { Icon } from './Icon';

/** A highlighted passage on a small stack of cards. */
export function ClippingIllustration(): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.stack}>
      <View style={styles.backCard} />
      <Panel style={styles.frontCard}>
        <Icon icon={QuoteIcon} color="primary" size={22} />
        <View style={styles.line} />
        <View style={[styles.line, styles.longHighlight]} />
        <View style={[styles.line, styles.shortHighlight]} />
      </Panel>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  stack: { width: 164, height: 122, marginVertical: SPACING.sm },
  backCard: {
    position: 'absolute',
    inset: 0,
    borderRadius: RADIUS.panel,
    backgroundColor: colors.primaryContainer,
    transform: [{ rotate: '-7deg' }],
  },
  frontCard: { flex: 1, gap: SPACING.stack, transform: [{ rotate: '3deg' }] },
  line: { height: 9, borderRadius: RADIUS.pill, backgroundColor: colors.surfaceVariant },
  longHighlight: { width: '88%', backgroundColor: colors.searchMatch },
  shortHighlight: { width: '56%', backgroundColor: colors.searchMatch },
}));
