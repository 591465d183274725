import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { parsePastedText } from '../../domain/import/parseImport';
import { DEFAULT_IMPORT_OPTIONS, type ImportOptions } from '../../domain/import/plan/types';
import { runTask, type TaskOptions } from '../../domain/task';
import { useCancellableTask } from '../../hooks/useCancellableTask';
import { useFailureToast } from '../../hooks/useFailureToast';
import { useServices } from '../../hooks/useServices';
import { describeImportError, type ErrorMessage } from '../../i18n/errorMessages';
import type { IncomingFile } from '../../services/types';
import { isBackupFile } from '../../store/backups';
import { useAppDispatch } from '../../store/hooks';
import { previewImport, readImportFile, type ImportPreview, type ImportSource } from '../../store/imports';

export interface ImportFlow {
  preview: ImportPreview | null;
  error: ErrorMessage | null;
  progress: number | null;
  pickFile: () => Promise<void>;
  previewText: (text: string) => Promise<void>;
  changeOptions: (options: ImportOptions) => Promise<void>;
  cancel: () => void;
}

/** Reading fills the first half of the progress bar, and planning the second. */
function getHalfProgressOptions(taskOptions: TaskOptions, halfIndex: 0 | 1): TaskOptions {
  return { ...taskOptions, onProgress: (progress) => taskOptions.onProgress?.((halfIndex + progress) / 2) };
}

/** Takes a file or pasted text as far as the preview. Nothing here stores anything. */
export function useImportFlow(sharedFile: IncomingFile | undefined): ImportFlow {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { picker } = useServices();
  const tryOperation = useFailureToast();
  const task = useCancellableTask();
  const [preview, setPreview] = useState<ImportPreview | null>(null);
  const [error, setError] = useState<ErrorMessage | null>(null);

  async function showPreview(
    readSource: (taskOptions: TaskOptions) => Promise<ImportSource>,
    options = DEFAULT_IMPORT_OPTIONS,
  ): Promise<void> {
    setError(null);
    try {
      const nextPreview = await task.start(async (taskOptions) => {
        const source = await readSource(getHalfProgressOptions(taskOptions, 0));
        return dispatch(previewImport(source, options, getHalfProgressOptions(taskOptions, 1)));
      });
      if (nextPreview) setPreview(nextPreview);
    } catch (importError) {
      setPreview(null);
      setError(describeImportError(importError));
    }
  }

  function openFile(file: IncomingFile): Promise<void> {
    const openRestore = (): void => navigation.dispatch(StackActions.replace('Restore', { file }));
    const previewFile = (): Promise<void> =>
      showPreview((taskOptions) => dispatch(readImportFile(file, taskOptions)));
    // An unreadable file fails again in previewFile, which reports it.
    return dispatch(isBackupFile(file)).then(
      (isBackup) => (isBackup ? openRestore() : previewFile()),
      previewFile,
    );
  }

  const openSharedFile = useEffectEvent(openFile);
  useEffect(() => {
    if (sharedFile) void openSharedFile(sharedFile);
  }, [sharedFile]);

  return {
    preview,
    error,
    progress: task.progress,
    async pickFile() {
      const file = await tryOperation('pickFile', picker.pickFile());
      if (file) await openFile(file);
    },
    previewText: (text) =>
      showPreview(async (taskOptions) => ({
        fileName: t('import.pastedText'),
        byteCount: null,
        parsedFile: await runTask(parsePastedText(text), taskOptions),
      })),
    async changeOptions(options) {
      if (preview) await showPreview(async () => preview.source, options);
    },
    cancel() {
      task.cancel();
      setPreview(null);
    },
  };
}
