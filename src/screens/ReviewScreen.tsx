import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../components/controls/Chip';
import { ChevronDownIcon, XIcon } from '../components/icons';
import { Screen } from '../components/layout/Screen';
import { ScrollBody } from '../components/layout/ScrollBody';
import { TabHeader } from '../components/layout/TabHeader';
import { countCards, countScopeStatuses, getScopeName } from '../domain/library/queries';
import type { Scope } from '../domain/types';
import { useFocusedSelector } from '../hooks/useFocusedSelector';
import { useOpenOverlay } from '../hooks/useOverlay';
import { selectLibrary } from '../store/selectors';
import { ListModePanel } from './review/ListModePanel';
import { NothingToReview } from './review/NothingToReview';
import { ProgressPanel } from './review/ProgressPanel';
import { RandomModePanel } from './review/RandomModePanel';
import { ScopePicker } from './review/ScopePicker';

export function ReviewScreen(): ReactNode {
  const { t } = useTranslation();
  const openOverlay = useOpenOverlay();
  const library = useFocusedSelector(selectLibrary);
  const [pickedScope, setPickedScope] = useState<Scope | null>(null);
  const scopeName = pickedScope && getScopeName(library, pickedScope);
  const scope = scopeName ? pickedScope : null;
  const counts = useMemo(() => countScopeStatuses(library, scope), [library, scope]);

  if (countCards(library) === 0) {
    return (
      <Screen header={<TabHeader title={t('review.title')} />}>
        <NothingToReview scope={null} />
      </Screen>
    );
  }

  const scopeChip = scopeName ? (
    <Chip
      isSelected
      label={scopeName}
      accessibilityLabel={t('search.removeFilter', { name: scopeName })}
      trailingIcon={XIcon}
      onPress={() => setPickedScope(null)}
    />
  ) : (
    <Chip
      label={t('review.wholeLibrary')}
      trailingIcon={ChevronDownIcon}
      onPress={() => openOverlay(<ScopePicker onSelect={setPickedScope} />)}
    />
  );
  return (
    <Screen
      header={
        <TabHeader title={t('review.title')}>
          <View style={styles.scope}>{scopeChip}</View>
        </TabHeader>
      }
    >
      <ScrollBody>
        <ListModePanel scope={scope} listCount={counts.inReviewList} />
        <RandomModePanel
          key={library.settings.reviewPool}
          scope={scope}
          defaultPool={library.settings.reviewPool}
        />
        <ProgressPanel counts={counts} />
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({ scope: { maxWidth: '54%' } });
