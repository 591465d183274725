import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CardListScreen } from '../components/cards/CardListScreen';
import { useCardSelection } from '../components/cards/useCardSelection';
import { Button } from '../components/controls/Button';
import { TextButton } from '../components/controls/TextButton';
import { EmptyState } from '../components/display/EmptyState';
import { Text } from '../components/display/Text';
import { SearchIcon, SearchXIcon } from '../components/icons';
import { hasFilters, type SearchFilters } from '../domain/search/filters';
import { parseQuery } from '../domain/search/query';
import type { TabScreenProps } from '../navigation/types';
import { SIZE, SPACING } from '../theme/tokens';
import { FilterChips } from './search/FilterChips';
import { QueryField } from './search/QueryField';
import { useSearchResults } from './search/useSearchResults';

export function SearchScreen({ route }: TabScreenProps<'Search'>): ReactNode {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const [filters, setFilters] = useState<SearchFilters>({});
  const terms = useMemo(() => parseQuery(query), [query]);
  const cards = useSearchResults(terms, filters);
  const selection = useCardSelection();
  const focusRequestId = route.params?.focusRequestId;

  return (
    <CardListScreen
      showsBook
      cards={cards ?? []}
      terms={terms}
      selection={selection}
      listKey={query + JSON.stringify(filters)}
      header={
        <View style={styles.header}>
          <QueryField
            key={focusRequestId}
            autoFocus={focusRequestId !== undefined}
            initialQuery={query}
            onChangeQuery={setQuery}
          />
          <FilterChips filters={filters} onChange={setFilters} />
        </View>
      }
      listHeader={
        cards?.length ? (
          <View style={styles.resultBar}>
            <Text aria-live="polite" variant="secondary">
              {t('units.cards', { count: cards.length })}
            </Text>
            {!selection.selectedIds && (
              <TextButton label={t('cards.select')} onPress={() => selection.selectCards([])} />
            )}
          </View>
        ) : null
      }
      emptyState={
        cards ? (
          <EmptyState icon={SearchXIcon} title={t('search.noMatches')} message={t('search.noMatchesMessage')}>
            {hasFilters(filters) && (
              <Button variant="secondary" label={t('search.clearFilters')} onPress={() => setFilters({})} />
            )}
          </EmptyState>
        ) : (
          <EmptyState icon={SearchIcon} title={t('search.idleTitle')} message={t('search.idleMessage')} />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm, paddingHorizontal: SPACING.gutter, paddingTop: SPACING.md },
  resultBar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: SIZE.touchTarget,
  },
});
