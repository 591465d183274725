import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Scope } from '../../domain/types';
import { useOpenOverlay } from '../../hooks/useOverlay';
import { IconButton } from '../controls/IconButton';
import { EllipsisVerticalIcon, ShareIcon, ShuffleIcon } from '../icons';
import { StackHeader } from '../layout/StackHeader';

interface ScopeHeaderProps {
  scope: Scope;
  hasCards: boolean;
  /** The sheet behind the More button. */
  menu: ReactNode;
}

/** The header of a book or a tag: random recall, export and a menu. */
export function ScopeHeader({ scope, hasCards, menu }: ScopeHeaderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openOverlay = useOpenOverlay();
  return (
    <StackHeader>
      {hasCards && (
        <IconButton
          icon={ShuffleIcon}
          label={t('review.randomRecall')}
          onPress={() =>
            navigation.navigate('ReviewSession', { mode: 'random', pool: 'all_unmastered', scope })
          }
        />
      )}
      <IconButton
        icon={ShareIcon}
        label={t(`export.open.${scope.type}`)}
        onPress={() => navigation.navigate('Export', { scope })}
      />
      <IconButton icon={EllipsisVerticalIcon} label={t('common.more')} onPress={() => openOverlay(menu)} />
    </StackHeader>
  );
}
