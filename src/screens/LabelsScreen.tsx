import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../components/controls/Button';
import { IconButton } from '../components/controls/IconButton';
import { SegmentedControl } from '../components/controls/SegmentedControl';
import { EmptyState } from '../components/display/EmptyState';
import { PlusIcon } from '../components/icons';
import { Screen } from '../components/layout/Screen';
import { ScreenList } from '../components/layout/ScreenList';
import { SectionItem } from '../components/layout/Section';
import { TabHeader } from '../components/layout/TabHeader';
import { LABEL_ICONS } from '../components/pickers/options';
import type { LabelKind } from '../domain/types';
import { useFocusedSelector } from '../hooks/useFocusedSelector';
import { useOpenOverlay } from '../hooks/useOverlay';
import { formatNumber } from '../i18n/formatting';
import { selectLabelUsage, selectTags, selectTopics } from '../store/selectors';
import { SPACING } from '../theme/tokens';
import { LabelNameDialog } from './labels/LabelNameDialog';
import { LabelRow } from './labels/LabelRow';

const LABEL_KINDS: LabelKind[] = ['tags', 'topics'];

export function LabelsScreen(): ReactNode {
  const { t } = useTranslation();
  const openOverlay = useOpenOverlay();
  const [kind, setKind] = useState<LabelKind>('tags');
  const labels = useFocusedSelector((state) => selectLabelUsage(state, kind));
  const labelsByKind = { tags: useFocusedSelector(selectTags), topics: useFocusedSelector(selectTopics) };
  const createLabel = (): Promise<void> => openOverlay(<LabelNameDialog kind={kind} />);

  return (
    <Screen
      header={
        <TabHeader title={t('labels.title')}>
          <IconButton isOutlined icon={PlusIcon} label={t(`labels.${kind}.new`)} onPress={createLabel} />
        </TabHeader>
      }
    >
      <View style={styles.switcher}>
        <SegmentedControl
          label={t('labels.title')}
          values={LABEL_KINDS}
          selectedValue={kind}
          getLabel={(value) => `${t(`labels.${value}.title`)} ${formatNumber(labelsByKind[value].length)}`}
          onSelect={setKind}
        />
      </View>
      <ScreenList
        key={kind}
        data={labels}
        initialNumToRender={14}
        renderItem={({ item, index }) => (
          <SectionItem index={index} itemCount={labels.length}>
            <LabelRow kind={kind} {...item} />
          </SectionItem>
        )}
        ListEmptyComponent={
          <EmptyState
            icon={LABEL_ICONS[kind]}
            title={t(`labels.${kind}.emptyTitle`)}
            message={t(`labels.${kind}.emptyMessage`)}
          >
            <Button icon={PlusIcon} label={t(`labels.${kind}.create`)} onPress={createLabel} />
          </EmptyState>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  switcher: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.stack },
});
