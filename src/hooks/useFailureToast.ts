import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { BackupError } from '../domain/backup/format';
import { describeBackupError } from '../i18n/errorMessages';
import { logError } from '../services/logError';
import { useToast } from './useToast';

type Operation = 'save' | 'share' | 'copy' | 'pickFile';
type TryOperation = <Result>(operation: Operation, promise: Promise<Result>) => Promise<Result | null>;

/** Returns a function that awaits `promise`. If that rejects, it shows a toast and resolves to null. */
export function useFailureToast(): TryOperation {
  const { t } = useTranslation();
  const showToast = useToast();
  return useCallback(
    (operation, promise) =>
      promise.catch((error) => {
        logError(operation, error);
        showToast(
          error instanceof BackupError ? describeBackupError(error).title : t(`failures.${operation}`),
        );
        return null;
      }),
    [showToast, t],
  );
}
