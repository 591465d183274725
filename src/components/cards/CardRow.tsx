import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { SearchTerm } from '../../domain/search/query';
import type { Card } from '../../domain/types';
import { useAppSelector } from '../../store/hooks';
import { selectBook } from '../../store/selectors';
import { SPACING } from '../../theme/tokens';
import { createStyleHook } from '../../theme/useColors';
import { CheckMark } from '../controls/CheckMark';
import { SwipeView } from '../controls/SwipeView';
import { Touchable } from '../controls/Touchable';
import { BookmarkMinusIcon, BookmarkPlusIcon } from '../icons';
import { Panel } from '../layout/Panel';
import { CardPreview } from './CardPreview';

interface CardRowProps {
  card: Card;
  terms: SearchTerm[];
  showsBook: boolean;
  isSelecting: boolean;
  isSelected: boolean;
  onOpen: (card: Card) => void;
  onToggleSelected: (card: Card) => void;
  onToggleListed: (card: Card) => void;
}

export const CardRow = memo(function CardRow({
  card,
  terms,
  showsBook,
  isSelecting,
  isSelected,
  onOpen,
  onToggleSelected,
  onToggleListed,
}: CardRowProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const book = useAppSelector((state) => (showsBook ? selectBook(state, card.bookId) : undefined));
  return (
    <SwipeView
      testID={`swipe-${card.id}`}
      isEnabled={!isSelecting}
      leftSwipe={{
        icon: card.inReviewList ? BookmarkMinusIcon : BookmarkPlusIcon,
        label: card.inReviewList ? t('cards.removeFromList') : t('cards.addToList'),
        color: 'primary',
        onSwipe: () => onToggleListed(card),
      }}
    >
      {(isDragging) => (
        <Touchable
          role={isSelecting ? 'checkbox' : 'button'}
          aria-checked={isSelecting ? isSelected : undefined}
          accessibilityHint={card.inReviewList ? t('card.inReviewList') : undefined}
          onPress={() => !isDragging && (isSelecting ? onToggleSelected(card) : onOpen(card))}
          onLongPress={() => !isDragging && onToggleSelected(card)}
          style={styles.row}
        >
          <Panel style={[styles.panel, isSelected && styles.selected]}>
            {isSelecting && <CheckMark isChecked={isSelected} />}
            <CardPreview card={card} book={book} terms={terms} />
          </Panel>
        </Touchable>
      )}
    </SwipeView>
  );
});

const useStyles = createStyleHook((colors) => ({
  row: { marginBottom: SPACING.stack },
  panel: { flexDirection: 'row', gap: SPACING.md },
  selected: { borderColor: colors.primary },
}));
