import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../components/controls/Button';
import { SegmentedControl } from '../components/controls/SegmentedControl';
import { SwitchRow } from '../components/controls/SwitchRow';
import { ErrorNotice } from '../components/display/ErrorNotice';
import { ShareIcon } from '../components/icons';
import { Screen } from '../components/layout/Screen';
import { ScrollBody } from '../components/layout/ScrollBody';
import { Section, SectionTitle } from '../components/layout/Section';
import { StackHeader } from '../components/layout/StackHeader';
import { getExportCards, type ExportOptions } from '../domain/export/renderExport';
import { getScopeCards } from '../domain/library/queries';
import { EXPORT_FORMATS } from '../domain/types';
import { useExclusiveAction } from '../hooks/useExclusiveAction';
import { useFailureToast } from '../hooks/useFailureToast';
import { useToast } from '../hooks/useToast';
import type { StackScreenProps } from '../navigation/types';
import { exportScope, shareExport } from '../store/exports';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectLibrary } from '../store/selectors';
import { ExportPreview } from './export/ExportPreview';
import { ScopeFields } from './export/ScopeFields';

const OPTION_NAMES = ['includesComments', 'includesCitationNotes', 'includesMastered'] as const;

export function ExportScreen({ route }: StackScreenProps<'Export'>): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const tryOperation = useFailureToast();
  const showToast = useToast();
  const library = useAppSelector(selectLibrary);
  const [scope, setScope] = useState(route.params?.scope ?? null);
  const [options, setOptions] = useState<ExportOptions>({
    format: library.settings.lastExportFormat,
    includesComments: true,
    includesCitationNotes: true,
    includesMastered: true,
  });
  const cards = useMemo(
    () => (scope ? getExportCards(library, scope, options) : []),
    [library, options, scope],
  );

  const [exportCards, isExporting] = useExclusiveAction(async () => {
    const record = scope && (await tryOperation('save', dispatch(exportScope(scope, options))));
    if (!record) return;
    showToast(t('export.saved'));
    await tryOperation('share', dispatch(shareExport(record)));
  });

  return (
    <Screen
      header={<StackHeader title={t('export.title')} />}
      footer={
        <Button
          icon={ShareIcon}
          label={t('export.confirm', { count: cards.length })}
          isDisabled={cards.length === 0}
          isBusy={isExporting}
          onPress={exportCards}
        />
      }
    >
      <ScrollBody>
        <ScopeFields scope={scope} onChange={setScope} />
        {scope && cards.length === 0 && (
          <ErrorNotice
            title={t('export.nothing')}
            message={
              getScopeCards(library, scope).length > 0
                ? t('export.allMastered')
                : t(`export.noCards.${scope.type}`)
            }
          />
        )}
        <View>
          <SectionTitle>{t('export.format')}</SectionTitle>
          <SegmentedControl
            label={t('export.format')}
            values={EXPORT_FORMATS}
            selectedValue={options.format}
            getLabel={(format) => t(`export.formats.${format}`)}
            onSelect={(format) => setOptions({ ...options, format })}
          />
        </View>
        <Section>
          {OPTION_NAMES.map((name) => (
            <SwitchRow
              key={name}
              title={t(`export.${name}`)}
              isOn={options[name]}
              onChange={(isOn) => setOptions({ ...options, [name]: isOn })}
            />
          ))}
        </Section>
        {scope && cards.length > 0 && <ExportPreview scope={scope} cards={cards} options={options} />}
      </ScrollBody>
    </Screen>
  );
}
