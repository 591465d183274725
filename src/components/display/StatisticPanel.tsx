import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatNumber } from '../../i18n/formatting';
import type { ColorName } from '../../theme/colors';
import { SPACING } from '../../theme/tokens';
import { Panel } from '../layout/Panel';
import { Text } from './Text';

interface Statistic {
  value: number;
  label: string;
  color: ColorName;
}

export function StatisticPanel({ statistics }: { statistics: Statistic[] }): ReactNode {
  return (
    <Panel style={styles.panel}>
      {statistics.map(({ value, label, color }) => (
        <View key={label} accessible aria-label={`${formatNumber(value)} ${label}`} style={styles.statistic}>
          <Text variant="tabTitle" color={value === 0 ? 'onSurfaceVariant' : color}>
            {formatNumber(value)}
          </Text>
          <Text variant="secondary">{label}</Text>
        </View>
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs, paddingHorizontal: SPACING.xs },
  statistic: { flexGrow: 1, alignItems: 'center' },
});
