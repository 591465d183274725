import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CardListScreen } from '../components/cards/CardListScreen';
import { ScopeHeader } from '../components/cards/ScopeHeader';
import { useCardSelection } from '../components/cards/useCardSelection';
import { FloatingButton } from '../components/controls/FloatingButton';
import { EmptyState } from '../components/display/EmptyState';
import { LayersIcon, ListChecksIcon, MergeIcon, PencilIcon, PlusIcon, TrashIcon } from '../components/icons';
import { MenuItem, MenuSheet } from '../components/overlays/MenuSheet';
import { getBookCards } from '../domain/library/queries';
import type { CardStatus, Scope } from '../domain/types';
import { useScreenRecord } from '../hooks/useScreenRecord';
import type { StackScreenProps } from '../navigation/types';
import { useAppSelector } from '../store/hooks';
import { selectBook, selectLibrary } from '../store/selectors';
import { BookHeading } from './book/BookHeading';
import { StatusFilter } from './book/StatusFilter';
import { useBookActions } from './book/useBookActions';

export function BookScreen({ route, navigation }: StackScreenProps<'Book'>): ReactNode {
  const { t } = useTranslation();
  const { bookId } = route.params;
  const book = useScreenRecord(useAppSelector((state) => selectBook(state, bookId)));
  const cards = useAppSelector((state) => getBookCards(selectLibrary(state), bookId));
  const selection = useCardSelection();
  const actions = useBookActions(bookId, (shownBookId) => navigation.setParams({ bookId: shownBookId }));
  const [status, setStatus] = useState<CardStatus | null>(null);
  const visibleCards = useMemo(
    () => cards.filter((card) => !status || card.status === status),
    [cards, status],
  );
  if (!book) return null;

  const scope: Scope = { type: 'book', id: bookId };
  const menu = (
    <MenuSheet title={book.title}>
      {cards.length > 0 && (
        <MenuItem icon={ListChecksIcon} title={t('cards.select')} onPress={() => selection.selectCards([])} />
      )}
      <MenuItem icon={PencilIcon} title={t('book.edit')} onPress={actions.editIdentity} />
      <MenuItem icon={MergeIcon} title={t('book.merge')} onPress={actions.pickMergeTarget} />
      <MenuItem isDestructive icon={TrashIcon} title={t('book.delete')} onPress={actions.confirmDeletion} />
    </MenuSheet>
  );

  return (
    <CardListScreen
      cards={visibleCards}
      selection={selection}
      header={<ScopeHeader scope={scope} hasCards={cards.length > 0} menu={menu} />}
      floatingButton={
        <FloatingButton
          icon={PlusIcon}
          label={t('book.addCard')}
          onPress={() => navigation.navigate('NewCard', { bookId })}
        />
      }
      listHeader={
        <>
          <BookHeading book={book} onEditTopics={actions.editTopics} />
          {cards.length > 0 && <StatusFilter cards={cards} selectedStatus={status} onSelect={setStatus} />}
        </>
      }
      emptyState={
        cards.length > 0 && status ? (
          <EmptyState
            icon={LayersIcon}
            title={t(`book.noCardsWithStatus.${status}`)}
            message={t('book.filterHint')}
          />
        ) : (
          <EmptyState title={t('book.emptyTitle')} message={t('book.emptyMessage')} />
        )
      }
    />
  );
}
