import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { SegmentedControl } from '../../components/controls/SegmentedControl';
import { Text } from '../../components/display/Text';
import { ShuffleIcon } from '../../components/icons';
import { Panel } from '../../components/layout/Panel';
import { REVIEW_POOLS, type ReviewPool, type Scope } from '../../domain/types';
import { SPACING } from '../../theme/tokens';

interface RandomModePanelProps {
  scope: Scope | null;
  defaultPool: ReviewPool;
}

export function RandomModePanel({ scope, defaultPool }: RandomModePanelProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [pool, setPool] = useState(defaultPool);
  return (
    <Panel style={styles.panel}>
      <View>
        <Text role="heading" variant="rowTitle">
          {t('review.randomRecall')}
        </Text>
        <Text variant="secondary">{t('review.randomMessage')}</Text>
      </View>
      <SegmentedControl
        label={t('review.pool')}
        values={REVIEW_POOLS}
        selectedValue={pool}
        getLabel={(value) => t(`review.pools.${value}`)}
        onSelect={setPool}
      />
      <Button
        variant="secondary"
        icon={ShuffleIcon}
        label={t('review.draw')}
        onPress={() => navigation.navigate('ReviewSession', { mode: 'random', pool, scope })}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({ panel: { gap: SPACING.md, padding: SPACING.gutter } });
