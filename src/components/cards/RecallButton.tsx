import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Scope } from '../../domain/types';
import { IconButton } from '../controls/IconButton';
import { ShuffleIcon } from '../icons';

/** Starts random recall on the unmastered cards of one book or tag. */
export function RecallButton({ scope }: { scope: Scope }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon={ShuffleIcon}
      label={t('review.randomRecall')}
      onPress={() => navigation.navigate('ReviewSession', { mode: 'random', pool: 'all_unmastered', scope })}
    />
  );
}
