import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OPTION_SELECTORS } from '../../components/pickers/options';
import { OptionSheet } from '../../components/pickers/OptionSheet';
import { ScopeTypeControl } from '../../components/pickers/ScopeTypeControl';
import type { Scope, ScopeType } from '../../domain/types';
import { useAppSelector } from '../../store/hooks';

export function ScopePicker({ onSelect }: { onSelect: (scope: Scope) => void }): ReactNode {
  const { t } = useTranslation();
  const [type, setType] = useState<ScopeType>('book');
  const options = useAppSelector(OPTION_SELECTORS[type]);
  return (
    <OptionSheet title={t('review.limitTo')} options={options} onSelect={(id) => onSelect({ type, id })}>
      <ScopeTypeControl type={type} onSelect={setType} />
    </OptionSheet>
  );
}
