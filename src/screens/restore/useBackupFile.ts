import { useEffect, useState } from 'react';
import type { Backup } from '../../domain/backup/format';
import { describeBackupError, type ErrorMessage } from '../../i18n/errorMessages';
import type { IncomingFile } from '../../services/types';
import { readBackupFile } from '../../store/backups';
import { useAppDispatch } from '../../store/hooks';

type BackupFileState =
  | { status: 'reading'; progress: number }
  | { status: 'valid'; backup: Backup }
  | { status: 'refused'; error: ErrorMessage };

/** Reads and validates `file`, and stops if the screen closes first. */
export function useBackupFile(file: IncomingFile): BackupFileState {
  const dispatch = useAppDispatch();
  const [state, setState] = useState<BackupFileState>({ status: 'reading', progress: 0 });

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    const onProgress = (progress: number): void => setState({ status: 'reading', progress });
    dispatch(readBackupFile(file, { signal, onProgress })).then(
      (backup) => setState({ status: 'valid', backup }),
      (error) => {
        if (!signal.aborted) setState({ status: 'refused', error: describeBackupError(error) });
      },
    );
    return () => controller.abort();
  }, [dispatch, file]);

  return state;
}
