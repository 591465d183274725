import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { Text } from '../../components/display/Text';
import { ListOrderedIcon } from '../../components/icons';
import { Panel } from '../../components/layout/Panel';
import type { Scope } from '../../domain/types';
import { formatNumber } from '../../i18n/formatting';
import { SPACING } from '../../theme/tokens';
import { BrowseCardsButton } from './BrowseCardsButton';

interface ListModePanelProps {
  scope: Scope | null;
  listCount: number;
}

export function ListModePanel({ scope, listCount }: ListModePanelProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const countLabel = t('review.listCount', { count: listCount });
  return (
    <Panel style={styles.panel}>
      <View accessible aria-label={`${formatNumber(listCount)} ${countLabel}`}>
        <Text variant="display">{formatNumber(listCount)}</Text>
        <Text color="onSurfaceVariant">{countLabel}</Text>
      </View>
      {listCount > 0 ? (
        <>
          <Button
            icon={ListOrderedIcon}
            label={t('review.startList')}
            onPress={() => navigation.navigate('ReviewSession', { mode: 'list', scope })}
          />
          <Text variant="secondary" style={styles.hint}>
            {t('review.listOrder')}
          </Text>
        </>
      ) : (
        <>
          <Text variant="bodyStrong">{t('review.emptyTitle')}</Text>
          <BrowseCardsButton scope={scope} />
        </>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.md, padding: SPACING.gutter },
  hint: { textAlign: 'center' },
});
