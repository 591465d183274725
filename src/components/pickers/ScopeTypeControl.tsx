import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SCOPE_TYPES, type ScopeType } from '../../domain/types';
import { SegmentedControl } from '../controls/SegmentedControl';

interface ScopeTypeControlProps {
  type: ScopeType;
  onSelect: (type: ScopeType) => void;
}

export function ScopeTypeControl({ type, onSelect }: ScopeTypeControlProps): ReactNode {
  const { t } = useTranslation();
  return (
    <SegmentedControl
      label={t('picker.scope')}
      values={SCOPE_TYPES}
      selectedValue={type}
      getLabel={(value) => t(`filters.${value}`)}
      onSelect={onSelect}
    />
  );
}
