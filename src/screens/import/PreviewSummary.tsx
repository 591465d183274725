import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SwitchRow } from '../../components/controls/SwitchRow';
import { Caption } from '../../components/display/Caption';
import { StatisticPanel } from '../../components/display/StatisticPanel';
import { FileTextIcon, InfoIcon } from '../../components/icons';
import { Section } from '../../components/layout/Section';
import { countDeletedClippings, type ImportSummary } from '../../domain/import/plan/summarizeImport';
import type { ImportOptions } from '../../domain/import/plan/types';
import { formatByteCount, joinDetails } from '../../i18n/formatting';
import type { ImportPreview } from '../../store/imports';
import { SPACING } from '../../theme/tokens';

interface PreviewSummaryProps {
  preview: ImportPreview;
  summary: ImportSummary;
  onChangeOptions: (options: ImportOptions) => unknown;
}

export function PreviewSummary({ preview, summary, onChangeOptions }: PreviewSummaryProps): ReactNode {
  const { t } = useTranslation();
  const { source, plan } = preview;
  // The switches move at once, while the plan follows when it is ready.
  const [options, setOptions] = useState(preview.options);
  const { attachedNoteCount, mergedVersionCount, leftOutCount } = summary;
  const hasVersions = mergedVersionCount > 0 || !preview.options.shouldMergeVersions;
  const hasDeletedClippings = countDeletedClippings(plan) > 0 || preview.options.shouldRestoreDeleted;
  const details = joinDetails(
    attachedNoteCount > 0 && t('import.attachedNotes', { count: attachedNoteCount }),
    mergedVersionCount > 0 && t('import.mergedVersions', { count: mergedVersionCount }),
    leftOutCount > 0 && t('import.leftOut', { count: leftOutCount }),
  );

  function changeOptions(fields: Partial<ImportOptions>): void {
    setOptions({ ...options, ...fields });
    onChangeOptions({ ...options, ...fields });
  }

  return (
    <View style={styles.summary}>
      <Caption icon={FileTextIcon} numberOfLines={2}>
        {joinDetails(source.fileName, source.byteCount !== null && formatByteCount(source.byteCount))}
      </Caption>
      <StatisticPanel
        statistics={[
          { value: summary.parsedCount, label: t('import.parsed'), color: 'onSurface' },
          {
            value: summary.duplicateCount,
            label: t('import.duplicates', { count: summary.duplicateCount }),
            color: 'onSurfaceVariant',
          },
          { value: summary.failedCount, label: t('import.unparsed'), color: 'onReviewingContainer' },
        ]}
      />
      {details !== '' && <Caption icon={InfoIcon}>{details}</Caption>}
      <Section>
        {hasVersions && (
          <SwitchRow
            title={t('import.mergeTitle')}
            subtitle={t('import.mergeSubtitle')}
            isOn={options.shouldMergeVersions}
            onChange={(shouldMergeVersions) => changeOptions({ shouldMergeVersions })}
          />
        )}
        {hasDeletedClippings && (
          <SwitchRow
            title={t('import.restoreTitle')}
            subtitle={t('import.restoreSubtitle')}
            isOn={options.shouldRestoreDeleted}
            onChange={(shouldRestoreDeleted) => changeOptions({ shouldRestoreDeleted })}
          />
        )}
      </Section>
    </View>
  );
}

const styles = StyleSheet.create({ summary: { gap: SPACING.stack } });
