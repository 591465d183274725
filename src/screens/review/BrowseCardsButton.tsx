import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { BookmarkPlusIcon } from '../../components/icons';
import type { Scope } from '../../domain/types';

/** Leads to the cards of `scope`, where the reader can add some to the review list. */
export function BrowseCardsButton({ scope }: { scope: Scope | null }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function browseCards(): void {
    if (!scope) navigation.navigate('Tabs', { screen: 'Library' }, { pop: true });
    else if (scope.type === 'book') navigation.navigate('Book', { bookId: scope.id }, { pop: true });
    else navigation.navigate('Tag', { labelId: scope.id }, { pop: true });
  }

  return <Button icon={BookmarkPlusIcon} label={t('review.browse')} onPress={browseCards} />;
}
