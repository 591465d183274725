import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../components/controls/Button';
import { Text } from '../components/display/Text';
import { ArchiveIcon, ArchiveRestoreIcon, ShareIcon } from '../components/icons';
import { ActionPanel } from '../components/layout/ActionPanel';
import { Screen } from '../components/layout/Screen';
import { ScrollBody } from '../components/layout/ScrollBody';
import { StackHeader } from '../components/layout/StackHeader';
import { updateSettings } from '../domain/library/settings';
import { useConfirm } from '../hooks/useConfirm';
import { useExclusiveAction } from '../hooks/useExclusiveAction';
import { useFailureToast } from '../hooks/useFailureToast';
import { useRestoreFromFile } from '../hooks/useRestoreFromFile';
import { useSaveChange } from '../hooks/useSaveChange';
import { useServices } from '../hooks/useServices';
import { formatDate, formatDaysAgo } from '../i18n/formatting';
import { writeBackupFile } from '../store/backups';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectSettings } from '../store/selectors';

export function BackupScreen(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { share, getCurrentTime } = useServices();
  const { lastBackupAt } = useAppSelector(selectSettings);
  const tryOperation = useFailureToast();
  const confirm = useConfirm();
  const saveChange = useSaveChange();
  const restoreFromFile = useRestoreFromFile();

  const [backUp, isBackingUp] = useExclusiveAction(async () => {
    const file = await tryOperation('save', dispatch(writeBackupFile()));
    if (!file || (await tryOperation('share', share.shareFile(file.path, 'application/json'))) === null)
      return;
    // The share sheet reports a cancellation and a success alike.
    const isSaved = await confirm({
      title: t('backup.savedTitle'),
      message: t('backup.savedMessage'),
      confirmLabel: t('backup.saved'),
      cancelLabel: t('backup.notSaved'),
    });
    if (isSaved) await saveChange((library) => updateSettings(library, { lastBackupAt: file.createdAt }));
  });

  return (
    <Screen header={<StackHeader title={t('backup.title')} />}>
      <ScrollBody>
        <ActionPanel icon={ArchiveIcon} title={t('backup.backUpTitle')} message={t('backup.backUpMessage')}>
          <Button icon={ShareIcon} label={t('backup.backUp')} isBusy={isBackingUp} onPress={backUp} />
          <Text variant="secondary" style={styles.lastBackup}>
            {lastBackupAt
              ? t('backup.last', {
                  date: formatDate(lastBackupAt),
                  age: formatDaysAgo(lastBackupAt, getCurrentTime()),
                })
              : t('backup.none')}
          </Text>
        </ActionPanel>
        <ActionPanel
          icon={ArchiveRestoreIcon}
          title={t('restore.title')}
          message={t('backup.restoreMessage')}
        >
          <Button variant="secondary" label={t('backup.chooseFile')} onPress={restoreFromFile} />
        </ActionPanel>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({ lastBackup: { textAlign: 'center' } });
