import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { BackHandler, Keyboard, Platform } from 'react-native';
import { toggleMember } from '../../domain/sets';
import type { Card } from '../../domain/types';
import { useServices } from '../../hooks/useServices';

export interface CardSelection {
  /** Null while the list is not in selection mode. */
  selectedIds: ReadonlySet<string> | null;
  selectCards: (cards: Card[]) => void;
  toggleCard: (card: Card) => void;
  endSelection: () => void;
}

export function useCardSelection(): CardSelection {
  const { haptics } = useServices();
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);
  const isSelecting = selectedIds !== null;

  useFocusEffect(
    useCallback(() => {
      if (!isSelecting) return undefined;
      Keyboard.dismiss();
      if (Platform.OS !== 'android') return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setSelectedIds(null);
        return true;
      });
      return () => subscription.remove();
    }, [isSelecting]),
  );

  const toggleCard = useCallback(
    (card: Card) => {
      haptics.playSelection();
      setSelectedIds((ids) => toggleMember(ids ?? new Set(), card.id));
    },
    [haptics],
  );

  return {
    selectedIds,
    toggleCard,
    selectCards: (cards) => setSelectedIds(new Set(cards.map((card) => card.id))),
    endSelection: () => setSelectedIds(null),
  };
}
