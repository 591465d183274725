import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ButtonRow } from '../../components/controls/ButtonRow';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { summarizeImport } from '../../domain/import/plan/summarizeImport';
import type { ImportOptions } from '../../domain/import/plan/types';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useFailureToast } from '../../hooks/useFailureToast';
import { useToast } from '../../hooks/useToast';
import { useAppDispatch } from '../../store/hooks';
import { confirmImport, type ImportPreview } from '../../store/imports';
import { PreviewList } from './PreviewList';
import { PreviewSummary } from './PreviewSummary';

interface PreviewStepProps {
  preview: ImportPreview;
  /** Not null while the plan is being made again for changed options. */
  progress: number | null;
  onChangeOptions: (options: ImportOptions) => unknown;
  onCancel: () => void;
  onImported: () => void;
}

export function PreviewStep({
  preview,
  progress,
  onChangeOptions,
  onCancel,
  onImported,
}: PreviewStepProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const tryOperation = useFailureToast();
  const showToast = useToast();
  const [excludedKeys, setExcludedKeys] = useState<ReadonlySet<string>>(new Set());
  const summary = useMemo(() => summarizeImport(preview.plan, excludedKeys), [excludedKeys, preview.plan]);

  const [confirm, isSaving] = useExclusiveAction(async () => {
    const result = await tryOperation('save', dispatch(confirmImport(preview, excludedKeys)));
    if (!result) return;
    showToast(t('import.result', { addedCount: result.addedCount, count: result.duplicateCount }));
    onImported();
  });

  return (
    <Screen
      header={<StackHeader title={t('import.previewTitle')} onClose={navigation.goBack} />}
      footer={
        <ButtonRow
          secondary={{ label: t('common.cancel'), isDisabled: isSaving, onPress: onCancel }}
          primary={{
            label: t('import.confirm', { count: summary.addedCount }),
            isBusy: isSaving || progress !== null,
            isDisabled: progress !== null,
            onPress: confirm,
          }}
        />
      }
    >
      <PreviewList
        preview={preview}
        excludedKeys={excludedKeys}
        onChangeExcludedKeys={setExcludedKeys}
        header={<PreviewSummary preview={preview} summary={summary} onChangeOptions={onChangeOptions} />}
      />
    </Screen>
  );
}
