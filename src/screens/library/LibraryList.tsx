import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { renderBookRow } from '../../components/books/BookRow';
import { Chip } from '../../components/controls/Chip';
import { SegmentedControl } from '../../components/controls/SegmentedControl';
import { ArrowUpDownIcon } from '../../components/icons';
import { ScreenList } from '../../components/layout/ScreenList';
import { OptionSheet } from '../../components/pickers/OptionSheet';
import { LIBRARY_SORTS, sortSummaries, type LibrarySort } from '../../domain/library/summaries';
import { useFocusedSelector } from '../../hooks/useFocusedSelector';
import { useOpenOverlay } from '../../hooks/useOverlay';
import { selectAuthorSummaries, selectBookSummaries } from '../../store/selectors';
import { SPACING } from '../../theme/tokens';
import { renderAuthorRow } from './AuthorRow';

const MIN_GROUPING_WIDTH = 128;
const GROUPINGS = ['books', 'authors'] as const;
type Grouping = (typeof GROUPINGS)[number];

function BookList({ sort }: { sort: LibrarySort }): ReactNode {
  const summaries = useFocusedSelector(selectBookSummaries);
  const sortedSummaries = useMemo(() => sortSummaries(summaries, sort), [sort, summaries]);
  return <ScreenList data={sortedSummaries} renderItem={renderBookRow} />;
}

function AuthorList({ sort }: { sort: LibrarySort }): ReactNode {
  const summaries = useFocusedSelector(selectAuthorSummaries);
  const sortedSummaries = useMemo(() => sortSummaries(summaries, sort), [sort, summaries]);
  return <ScreenList data={sortedSummaries} renderItem={renderAuthorRow} />;
}

export function LibraryList(): ReactNode {
  const { t } = useTranslation();
  const openOverlay = useOpenOverlay();
  const { fontScale } = useWindowDimensions();
  const [grouping, setGrouping] = useState<Grouping>('books');
  const [sort, setSort] = useState<LibrarySort>('recent');

  function getSortLabel(value: LibrarySort): string {
    return value === 'name' ? t(`library.sortByName.${grouping}`) : t(`library.sorts.${value}`);
  }

  function pickSort(): void {
    const options = LIBRARY_SORTS.map((id) => ({ id, title: getSortLabel(id) }));
    void openOverlay(
      <OptionSheet title={t('library.sortBy')} options={options} selectedId={sort} onSelect={setSort} />,
    );
  }

  return (
    <>
      <View style={styles.controls}>
        <View style={[styles.grouping, { flexBasis: MIN_GROUPING_WIDTH * fontScale }]}>
          <SegmentedControl
            label={t('library.groupBy')}
            values={GROUPINGS}
            selectedValue={grouping}
            getLabel={(value) => t(`library.${value}`)}
            onSelect={setGrouping}
          />
        </View>
        <Chip
          leadingIcon={ArrowUpDownIcon}
          label={getSortLabel(sort)}
          accessibilityLabel={`${t('library.sortBy')}: ${getSortLabel(sort)}`}
          onPress={pickSort}
        />
      </View>
      {grouping === 'books' ? <BookList key={sort} sort={sort} /> : <AuthorList key={sort} sort={sort} />}
    </>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.gutter,
    paddingBottom: SPACING.stack,
  },
  grouping: { flexGrow: 1 },
});
