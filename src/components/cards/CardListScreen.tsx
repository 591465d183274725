import { useNavigation } from '@react-navigation/native';
import { useCallback, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { SearchTerm } from '../../domain/search/query';
import type { Card } from '../../domain/types';
import { useCardActions } from '../../hooks/useCardActions';
import { TextButton } from '../controls/TextButton';
import { Screen, type ScreenProps } from '../layout/Screen';
import { ScreenList } from '../layout/ScreenList';
import { StackHeader } from '../layout/StackHeader';
import { CardRow } from './CardRow';
import { SelectionBar } from './SelectionBar';
import type { CardSelection } from './useCardSelection';

const NO_TERMS: SearchTerm[] = [];

interface CardListScreenProps extends Pick<ScreenProps, 'header' | 'floatingButton'> {
  cards: Card[];
  selection: CardSelection;
  listHeader: ReactElement | null;
  emptyState: ReactElement;
  /** The list returns to its top when this changes. */
  listKey?: string;
  terms?: SearchTerm[];
  showsBook?: boolean;
}

/** The card list of a book, a tag and Search. In selection mode it replaces the header and adds the bulk actions. */
export function CardListScreen({
  header,
  floatingButton,
  cards,
  selection: { selectedIds, selectCards, toggleCard, endSelection },
  listHeader,
  emptyState,
  listKey,
  terms = NO_TERMS,
  showsBook = false,
}: CardListScreenProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { toggleListed } = useCardActions();
  const openCard = useCallback(
    ({ id, bookId }: Card) => navigation.navigate('Card', { id, bookId }),
    [navigation],
  );

  const renderCard = useCallback(
    ({ item: card }: { item: Card }) => (
      <CardRow
        card={card}
        terms={terms}
        showsBook={showsBook}
        isSelecting={selectedIds !== null}
        isSelected={selectedIds?.has(card.id) ?? false}
        onOpen={openCard}
        onToggleSelected={toggleCard}
        onToggleListed={toggleListed}
      />
    ),
    [openCard, selectedIds, showsBook, terms, toggleCard, toggleListed],
  );

  function getSelectionFrame(ids: ReadonlySet<string>): Omit<ScreenProps, 'children'> {
    const selectedCards = cards.filter((card) => ids.has(card.id));
    const areAllSelected = selectedCards.length === cards.length;
    return {
      header: (
        <StackHeader title={t('cards.selected', { count: selectedCards.length })} onClose={endSelection}>
          <TextButton
            label={areAllSelected ? t('common.selectNone') : t('common.selectAll')}
            onPress={() => selectCards(areAllSelected ? [] : cards)}
          />
        </StackHeader>
      ),
      footer: <SelectionBar cards={selectedCards} onDone={endSelection} />,
    };
  }

  return (
    <Screen {...(selectedIds ? getSelectionFrame(selectedIds) : { header, floatingButton })}>
      <ScreenList
        key={listKey}
        data={cards}
        ListHeaderComponent={listHeader}
        ListEmptyComponent={emptyState}
        renderItem={renderCard}
      />
    </Screen>
  );
}
