import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BookCover } from '../../components/books/BookCover';
import { Text } from '../../components/display/Text';
import type { Card } from '../../domain/types';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { formatPositions, joinDetails } from '../../i18n/formatting';
import { useAppSelector } from '../../store/hooks';
import { selectBook } from '../../store/selectors';
import { SPACING } from '../../theme/tokens';
import { createStyleHook } from '../../theme/useColors';

/** What a tap reveals: the source, the comment and the citation note. */
export function CardDetails({ card }: { card: Card }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const book = useAppSelector((state) => selectBook(state, card.bookId));
  const announcement = [book?.title, book?.author, card.comment, card.citationNote]
    .filter(Boolean)
    .join('. ');
  useAnnouncement(announcement);
  if (!book) return null;

  const fieldNames = (['comment', 'citationNote'] as const).filter((name) => card[name] !== '');
  return (
    <View style={styles.details}>
      <View style={styles.source}>
        <BookCover title={book.title} size="small" />
        <View style={styles.sourceTexts}>
          <Text variant="rowTitle">{book.title}</Text>
          <Text variant="secondary">{joinDetails(book.author, formatPositions(card)[0])}</Text>
        </View>
      </View>
      {fieldNames.map((name) => (
        <View key={name} style={styles.field}>
          <Text variant="overline">{t(`card.${name}`)}</Text>
          <Text>{card[name]}</Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  details: {
    gap: SPACING.gutter,
    marginHorizontal: SPACING.lg,
    paddingTop: SPACING.gutter,
    paddingBottom: SPACING.lg,
    borderTopWidth: 1,
    borderColor: colors.outlineVariant,
  },
  source: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  sourceTexts: { flex: 1 },
  field: { gap: SPACING.xs },
}));
