import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { joinDetails } from '../../i18n/formatting';
import { SPACING } from '../../theme/tokens';
import { Touchable } from '../controls/Touchable';
import { ProgressBar } from '../display/ProgressBar';
import { Text } from '../display/Text';
import { Panel } from '../layout/Panel';

interface SummaryRowProps {
  title: string;
  subtitle: string;
  cardCount: number;
  masteredCount: number;
  leading: ReactNode;
  onPress: () => void;
}

/** A book or an author, with the number of cards and how many of them are mastered. */
export function SummaryRow({
  title,
  subtitle,
  cardCount,
  masteredCount,
  leading,
  onPress,
}: SummaryRowProps): ReactNode {
  const { t } = useTranslation();
  const counts = joinDetails(
    t('units.cards', { count: cardCount }),
    t('units.mastered', { count: masteredCount }),
  );
  return (
    <Touchable aria-label={`${title}, ${subtitle}, ${counts}`} onPress={onPress} style={styles.row}>
      <Panel style={styles.panel}>
        {leading}
        <View style={styles.texts}>
          <Text variant="rowTitle" numberOfLines={2} style={styles.name}>
            {title}
          </Text>
          <Text variant="secondary" numberOfLines={1} style={styles.name}>
            {subtitle}
          </Text>
          <View style={styles.footer}>
            <Text variant="secondary" style={styles.counts}>
              {counts}
            </Text>
            <View aria-hidden style={styles.progress}>
              <ProgressBar
                label={counts}
                progress={masteredCount / Math.max(cardCount, 1)}
                color="mastered"
              />
            </View>
          </View>
        </View>
      </Panel>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { marginBottom: SPACING.stack },
  panel: { flexDirection: 'row', alignItems: 'center', gap: SPACING.panel, paddingVertical: SPACING.md },
  texts: { flex: 1 },
  name: { textAlign: 'left' },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    marginTop: SPACING.sm,
  },
  counts: { flexShrink: 1 },
  progress: { flexGrow: 1, minWidth: 24, maxWidth: 72 },
});
