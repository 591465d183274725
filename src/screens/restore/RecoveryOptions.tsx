import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { Caption } from '../../components/display/Caption';
import { ArchiveIcon, ArchiveRestoreIcon } from '../../components/icons';
import { ActionPanel } from '../../components/layout/ActionPanel';
import type { Backup } from '../../domain/backup/format';
import { countCards } from '../../domain/library/queries';
import { useRestoreFromFile } from '../../hooks/useRestoreFromFile';
import { formatDate, formatLibrarySize } from '../../i18n/formatting';
import { useAppDispatch } from '../../store/hooks';
import { readSnapshot } from '../../store/snapshots';
import { useConfirmedRestore } from './useConfirmedRestore';

export function RecoveryOptions(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const restoreFromFile = useRestoreFromFile();
  const [confirmRestore, isRestoring] = useConfirmedRestore();
  const [snapshot, setSnapshot] = useState<Backup | null | 'reading'>('reading');
  useEffect(() => void dispatch(readSnapshot()).then(setSnapshot), [dispatch]);

  if (snapshot === 'reading') return <Caption icon={ArchiveIcon}>{t('recovery.readingSnapshot')}</Caption>;
  return (
    <>
      {snapshot && (
        <ActionPanel
          icon={ArchiveRestoreIcon}
          title={t('recovery.snapshotFrom', { date: formatDate(snapshot.createdAt) })}
          message={formatLibrarySize(snapshot.library.books.length, countCards(snapshot.library))}
        >
          <Button
            label={t('recovery.recover')}
            isBusy={isRestoring}
            onPress={() => confirmRestore(snapshot)}
          />
        </ActionPanel>
      )}
      <Button variant="secondary" label={t('recovery.fromFile')} onPress={restoreFromFile} />
    </>
  );
}
