import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { deleteCards, updateCards } from '../domain/library/cards';
import { applyStatusEvent } from '../domain/library/status';
import type { Card } from '../domain/types';
import { useConfirm } from './useConfirm';
import { useSaveChange } from './useSaveChange';
import { useServices } from './useServices';

/** Each action shows a toast with Undo, and resolves to whether it was stored. */
interface CardActions {
  changeStatus: (cards: Card[], event: 'addToList' | 'removeFromList' | 'markMastered') => Promise<boolean>;
  toggleListed: (card: Card) => Promise<boolean>;
  confirmDeletion: (cards: Card[]) => Promise<boolean>;
}

export function useCardActions(): CardActions {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const confirm = useConfirm();
  const saveChange = useSaveChange();

  const changeStatus = useCallback<CardActions['changeStatus']>(
    (cards, event) =>
      saveChange(
        (library, context) => updateCards(library, cards, (card) => applyStatusEvent(card, event), context),
        t(`cards.done.${event}`, { count: cards.length }),
      ),
    [saveChange, t],
  );

  const toggleListed = useCallback(
    (card: Card) => {
      haptics.playSelection();
      return changeStatus([card], card.inReviewList ? 'removeFromList' : 'addToList');
    },
    [changeStatus, haptics],
  );

  async function confirmDeletion(cards: Card[]): Promise<boolean> {
    const count = cards.length;
    const isConfirmed = await confirm({
      title: t('cards.deleteTitle', { count }),
      message: t('cards.deleteMessage', { count }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    return (
      isConfirmed && saveChange((library) => deleteCards(library, cards), t('cards.done.delete', { count }))
    );
  }

  return { changeStatus, toggleListed, confirmDeletion };
}
