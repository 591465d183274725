import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/controls/IconButton';
import { ProgressBar } from '../../components/display/ProgressBar';
import { BookmarkCheckIcon, BookmarkPlusIcon, PencilIcon } from '../../components/icons';
import { StackHeader } from '../../components/layout/StackHeader';
import type { ReviewSession } from '../../domain/review/session';
import type { Card } from '../../domain/types';
import { useCardActions } from '../../hooks/useCardActions';
import { SPACING } from '../../theme/tokens';

interface SessionHeaderProps {
  session: ReviewSession;
  card: Card | undefined;
}

export function SessionHeader({
  session: { options, queue, answeredCards },
  card,
}: SessionHeaderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { toggleListed } = useCardActions();
  const position = answeredCards.length + 1;
  const total = answeredCards.length + queue.length;
  const title =
    options.mode === 'list' ? t('review.position', { position, total }) : t('review.randomRecall');

  return (
    <>
      <StackHeader title={title} onClose={navigation.goBack}>
        {card && (
          <>
            <IconButton
              icon={card.inReviewList ? BookmarkCheckIcon : BookmarkPlusIcon}
              color={card.inReviewList ? 'primary' : 'onSurface'}
              label={card.inReviewList ? t('cards.removeFromList') : t('cards.addToList')}
              onPress={() => toggleListed(card)}
            />
            <IconButton
              icon={PencilIcon}
              label={t('review.editCard')}
              onPress={() => navigation.navigate('Card', { id: card.id, bookId: card.bookId })}
            />
          </>
        )}
      </StackHeader>
      {options.mode === 'list' && (
        <View style={styles.progress}>
          <ProgressBar label={t('review.progress')} progress={position / total} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  progress: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.md },
});
