import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { SearchTerm } from '../../domain/search/query';
import { containsAnyTerm } from '../../domain/search/snippet';
import type { Book, Card } from '../../domain/types';
import { formatPositions, joinDetails } from '../../i18n/formatting';
import { SPACING } from '../../theme/tokens';
import { Caption } from '../display/Caption';
import { Text } from '../display/Text';
import { MessageSquareTextIcon, QuoteIcon } from '../icons';
import { CardBadges } from './CardBadges';
import { Snippet } from './Snippet';

// Short enough that a match stays within the visible lines on a narrow phone, also in Chinese.
const EXCERPT_LEAD_LENGTH = 28;
const LINE_LEAD_LENGTH = 10;

interface CardPreviewProps {
  card: Card;
  /** Given in lists that mix books. */
  book: Book | undefined;
  terms: SearchTerm[];
}

function describeSource({ card, book, terms }: CardPreviewProps): string {
  const positions = formatPositions(card);
  if (!book) return joinDetails(...positions);
  return joinDetails(containsAnyTerm(book.author, terms) && book.author, book.title, positions[0]);
}

export function CardPreview(props: CardPreviewProps): ReactNode {
  const { t } = useTranslation();
  const { card, terms } = props;
  const details = joinDetails(describeSource(props), card.kind === 'note' && t('card.note'));
  return (
    <View style={styles.preview}>
      <Text variant="rowExcerpt" numberOfLines={3}>
        <Snippet text={card.excerpt} terms={terms} leadLength={EXCERPT_LEAD_LENGTH} />
      </Text>
      {card.comment !== '' && (
        <Caption icon={MessageSquareTextIcon} numberOfLines={1}>
          <Snippet text={card.comment} terms={terms} leadLength={LINE_LEAD_LENGTH} />
        </Caption>
      )}
      {containsAnyTerm(card.citationNote, terms) && (
        <Caption icon={QuoteIcon} numberOfLines={1}>
          <Snippet text={card.citationNote} terms={terms} leadLength={LINE_LEAD_LENGTH} />
        </Caption>
      )}
      <View style={styles.footer}>
        <Text variant="secondary" numberOfLines={1} style={styles.details}>
          <Snippet text={details} terms={terms} leadLength={LINE_LEAD_LENGTH} />
        </Text>
        <CardBadges card={card} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { flex: 1, gap: SPACING.sm },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  details: { flexShrink: 1 },
});
