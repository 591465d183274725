import { useTranslation } from 'react-i18next';
import type { Backup } from '../../domain/backup/format';
import { countCards } from '../../domain/library/queries';
import { useConfirm } from '../../hooks/useConfirm';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useFailureToast } from '../../hooks/useFailureToast';
import { useToast } from '../../hooks/useToast';
import { formatDate, formatLibrarySize } from '../../i18n/formatting';
import { restoreBackup } from '../../store/backups';
import { useAppDispatch } from '../../store/hooks';

/** Returns a function that asks and then replaces the library with a backup, and whether it is running. */
export function useConfirmedRestore(onRestored?: () => void): [(backup: Backup) => Promise<void>, boolean] {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const tryOperation = useFailureToast();
  const showToast = useToast();

  return useExclusiveAction(async (backup: Backup) => {
    const size = formatLibrarySize(backup.library.books.length, countCards(backup.library));
    const isConfirmed = await confirm({
      title: t('restore.confirmTitle'),
      message: t('restore.confirmMessage', { date: formatDate(backup.createdAt) }),
      confirmLabel: t('restore.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed || !(await tryOperation('save', dispatch(restoreBackup(backup))))) return;
    showToast(t('restore.done', { size }));
    onRestored?.();
  });
}
