import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/display/Text';
import { Section } from '../../components/layout/Section';
import { countCards, countScopeStatuses, getAllCards } from '../../domain/library/queries';
import type { Library } from '../../domain/types';
import { formatNumber } from '../../i18n/formatting';
import { SPACING } from '../../theme/tokens';

const MEASURES = [
  { name: 'books', getCount: (library: Library) => library.books.length },
  { name: 'cards', getCount: countCards },
  {
    name: 'comments',
    getCount: (library: Library) => getAllCards(library).filter((card) => card.comment).length,
  },
  { name: 'mastered', getCount: (library: Library) => countScopeStatuses(library, null).mastered },
  { name: 'tags', getCount: (library: Library) => library.tags.length },
  { name: 'topics', getCount: (library: Library) => library.topics.length },
] as const;

interface LibraryComparisonProps {
  /** Null if the library on this phone could not be loaded. */
  currentLibrary: Library | null;
  backupLibrary: Library;
}

export const LibraryComparison = memo(function LibraryComparison({
  currentLibrary,
  backupLibrary,
}: LibraryComparisonProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Section>
      <View aria-hidden style={styles.row}>
        <View style={styles.name} />
        <Text variant="overline" style={styles.count}>
          {t('restore.now')}
        </Text>
        <Text variant="overline" style={styles.count}>
          {t('restore.inBackup')}
        </Text>
      </View>
      {MEASURES.map(({ name, getCount }) => {
        const label = t(`restore.measures.${name}`);
        const currentCount = currentLibrary ? formatNumber(getCount(currentLibrary)) : '?';
        const backupCount = formatNumber(getCount(backupLibrary));
        return (
          <View
            key={name}
            accessible
            aria-label={t('restore.comparison', { label, currentCount, backupCount })}
            style={styles.row}
          >
            <Text style={styles.name}>{label}</Text>
            <Text color="onSurfaceVariant" style={styles.count}>
              {currentCount}
            </Text>
            <Text variant="button" style={styles.count}>
              {backupCount}
            </Text>
          </View>
        );
      })}
    </Section>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    paddingHorizontal: SPACING.panel,
    paddingVertical: SPACING.md,
  },
  name: { flexGrow: 1 },
  count: { minWidth: '25%', paddingLeft: SPACING.sm, textAlign: 'right' },
});
