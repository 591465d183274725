import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/display/Text';
import { Panel } from '../../components/layout/Panel';
import { SectionTitle } from '../../components/layout/Section';
import type { StatusCounts } from '../../domain/library/queries';
import { formatNumber } from '../../i18n/formatting';
import { RADIUS, SPACING } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';

const SEGMENTS = [
  { status: 'mastered', color: 'mastered' },
  { status: 'reviewing', color: 'reviewing' },
  { status: 'new', color: 'outlineVariant' },
] as const;

export function ProgressPanel({ counts }: { counts: StatusCounts }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View>
      <SectionTitle>{t('review.progress')}</SectionTitle>
      <Panel style={styles.panel}>
        <View style={styles.bar}>
          {SEGMENTS.filter(({ status }) => counts[status] > 0).map(({ status, color }) => (
            <View
              key={status}
              style={[styles.segment, { flexGrow: counts[status], backgroundColor: colors[color] }]}
            />
          ))}
        </View>
        <View style={styles.legend}>
          {SEGMENTS.map(({ status, color }) => (
            <View
              key={status}
              accessible
              aria-label={`${formatNumber(counts[status])} ${t(`status.${status}`)}`}
              style={styles.entry}
            >
              <Text variant="header">{formatNumber(counts[status])}</Text>
              <View style={styles.label}>
                <View style={[styles.dot, { backgroundColor: colors[color] }]} />
                <Text variant="secondary">{t(`status.${status}`)}</Text>
              </View>
            </View>
          ))}
        </View>
      </Panel>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.md, padding: SPACING.gutter },
  bar: { flexDirection: 'row', gap: 2, height: 10, overflow: 'hidden', borderRadius: RADIUS.pill },
  segment: { minWidth: SPACING.xs },
  legend: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  entry: { flexGrow: 1 },
  label: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  dot: { width: SPACING.sm, height: SPACING.sm, borderRadius: RADIUS.pill },
});
