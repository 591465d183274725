import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { EmptyState } from '../../components/display/EmptyState';
import { ImportIcon } from '../../components/icons';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { countCards } from '../../domain/library/queries';
import type { Scope } from '../../domain/types';
import { useAppSelector } from '../../store/hooks';
import { selectLibrary } from '../../store/selectors';
import { BrowseCardsButton } from './BrowseCardsButton';

export function NothingToReview({ scope }: { scope: Scope | null }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasCards = useAppSelector((state) => countCards(selectLibrary(state)) > 0);
  return (
    <ScrollBody>
      <EmptyState
        title={t('review.emptyTitle')}
        message={hasCards ? t('review.emptyMessage') : t('review.noCardsMessage')}
      >
        {hasCards ? (
          <BrowseCardsButton scope={scope} />
        ) : (
          <Button icon={ImportIcon} label={t('import.title')} onPress={() => navigation.navigate('Import')} />
        )}
      </EmptyState>
    </ScrollBody>
  );
}
