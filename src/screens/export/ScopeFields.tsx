import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkRow } from '../../components/controls/LinkRow';
import { TouchableRow } from '../../components/controls/Row';
import { Icon } from '../../components/display/Icon';
import { BookOpenIcon, ChevronDownIcon, HashIcon } from '../../components/icons';
import { Section } from '../../components/layout/Section';
import { OPTION_SELECTORS } from '../../components/pickers/options';
import { OptionSheet } from '../../components/pickers/OptionSheet';
import { ScopeTypeControl } from '../../components/pickers/ScopeTypeControl';
import type { Scope, ScopeType } from '../../domain/types';
import { useOpenOverlay } from '../../hooks/useOverlay';
import { useAppSelector } from '../../store/hooks';

interface ScopeFieldsProps {
  scope: Scope | null;
  onChange: (scope: Scope | null) => void;
}

export function ScopeFields({ scope, onChange }: ScopeFieldsProps): ReactNode {
  const { t } = useTranslation();
  const openOverlay = useOpenOverlay();
  const [type, setType] = useState(scope?.type ?? 'book');
  const options = useAppSelector(OPTION_SELECTORS[type]);
  const selectedOption = options.find((option) => option.id === scope?.id);
  const prompt = t(`export.choose.${type}`);

  function changeType(newType: ScopeType): void {
    setType(newType);
    if (newType !== type) onChange(null);
  }

  function pickScope(): void {
    void openOverlay(
      <OptionSheet
        title={prompt}
        options={options}
        selectedId={scope?.id}
        onSelect={(id) => onChange({ type, id })}
      />,
    );
  }

  return (
    <>
      <ScopeTypeControl type={type} onSelect={changeType} />
      <Section>
        {selectedOption ? (
          <TouchableRow
            {...selectedOption}
            titleVariant="rowTitle"
            maxLineCount={2}
            trailing={<Icon icon={ChevronDownIcon} />}
            onPress={pickScope}
          />
        ) : (
          <LinkRow
            icon={type === 'book' ? BookOpenIcon : HashIcon}
            title={prompt}
            titleColor="primary"
            onPress={pickScope}
          />
        )}
      </Section>
    </>
  );
}
