import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkRow } from '../../components/controls/LinkRow';
import { ShuffleIcon, SunMoonIcon, type IconComponent } from '../../components/icons';
import { Section } from '../../components/layout/Section';
import { OptionSheet } from '../../components/pickers/OptionSheet';
import { updateSettings } from '../../domain/library/settings';
import { APPEARANCES, REVIEW_POOLS, type Settings } from '../../domain/types';
import { useOpenOverlay } from '../../hooks/useOverlay';
import { useSaveChange } from '../../hooks/useSaveChange';
import { useAppSelector } from '../../store/hooks';
import { selectSettings } from '../../store/selectors';

interface PreferenceRowProps<Value> {
  icon: IconComponent;
  title: string;
  values: readonly Value[];
  selectedValue: Value;
  getLabel: (value: Value) => string;
  onSelect: (value: Value) => unknown;
}

function PreferenceRow<Value extends string>({
  icon,
  title,
  values,
  selectedValue,
  getLabel,
  onSelect,
}: PreferenceRowProps<Value>): ReactNode {
  const openOverlay = useOpenOverlay();
  const options = values.map((id) => ({ id, title: getLabel(id) }));
  return (
    <LinkRow
      icon={icon}
      title={title}
      value={getLabel(selectedValue)}
      onPress={() =>
        openOverlay(
          <OptionSheet title={title} options={options} selectedId={selectedValue} onSelect={onSelect} />,
        )
      }
    />
  );
}

export function PreferencesSection(): ReactNode {
  const { t } = useTranslation();
  const settings = useAppSelector(selectSettings);
  const saveChange = useSaveChange();
  const saveSettings = (fields: Partial<Settings>): Promise<boolean> =>
    saveChange((library) => updateSettings(library, fields));
  return (
    <Section title={t('settings.preferences')}>
      <PreferenceRow
        icon={ShuffleIcon}
        title={t('settings.reviewPool')}
        values={REVIEW_POOLS}
        selectedValue={settings.reviewPool}
        getLabel={(pool) => t(`review.pools.${pool}`)}
        onSelect={(reviewPool) => saveSettings({ reviewPool })}
      />
      <PreferenceRow
        icon={SunMoonIcon}
        title={t('settings.appearance')}
        values={APPEARANCES}
        selectedValue={settings.appearance}
        getLabel={(appearance) => t(`settings.appearances.${appearance}`)}
        onSelect={(appearance) => saveSettings({ appearance })}
      />
    </Section>
  );
}
