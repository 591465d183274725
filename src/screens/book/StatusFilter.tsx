import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/controls/Chip';
import { ChipScroller } from '../../components/controls/ChipScroller';
import { countStatuses } from '../../domain/library/queries';
import { CARD_STATUSES, type Card, type CardStatus } from '../../domain/types';
import { formatNumber } from '../../i18n/formatting';
import { SPACING } from '../../theme/tokens';

interface StatusFilterProps {
  cards: Card[];
  selectedStatus: CardStatus | null;
  onSelect: (status: CardStatus | null) => void;
}

export function StatusFilter({ cards, selectedStatus, onSelect }: StatusFilterProps): ReactNode {
  const { t } = useTranslation();
  const counts = countStatuses(cards);
  return (
    <View style={styles.filter}>
      <ChipScroller>
        {[null, ...CARD_STATUSES].map((status) => (
          <Chip
            key={status}
            label={`${t(`status.${status ?? 'all'}`)} ${formatNumber(status ? counts[status] : cards.length)}`}
            isSelected={status === selectedStatus}
            onPress={() => onSelect(status)}
          />
        ))}
      </ChipScroller>
    </View>
  );
}

const styles = StyleSheet.create({ filter: { marginBottom: SPACING.sm } });
