import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ButtonRow } from '../../components/controls/ButtonRow';
import { Caption } from '../../components/display/Caption';
import { ArchiveRestoreIcon, FileTextIcon } from '../../components/icons';
import { ActionPanel } from '../../components/layout/ActionPanel';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { StackHeader } from '../../components/layout/StackHeader';
import type { Backup } from '../../domain/backup/format';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { formatDate } from '../../i18n/formatting';
import { useAppSelector } from '../../store/hooks';
import { selectLibrary, selectLoadStatus } from '../../store/selectors';
import { LibraryComparison } from './LibraryComparison';
import { useConfirmedRestore } from './useConfirmedRestore';

interface RestorePreviewProps {
  fileName: string;
  backup: Backup;
}

export function RestorePreview({ fileName, backup }: RestorePreviewProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const library = useAppSelector(selectLibrary);
  const hasLibrary = useAppSelector(selectLoadStatus) === 'ready';
  const [confirmRestore, isRestoring] = useConfirmedRestore(useCloseScreen());

  return (
    <Screen
      header={<StackHeader title={t('restore.title')} />}
      footer={
        <ButtonRow
          secondary={{ label: t('common.cancel'), isDisabled: isRestoring, onPress: navigation.goBack }}
          primary={{ label: t('restore.start'), isBusy: isRestoring, onPress: () => confirmRestore(backup) }}
        />
      }
    >
      <ScrollBody>
        <Caption icon={FileTextIcon} numberOfLines={2}>
          {fileName}
        </Caption>
        <ActionPanel
          icon={ArchiveRestoreIcon}
          title={t('restore.backupFrom', { date: formatDate(backup.createdAt) })}
          message={t('restore.explanation')}
        />
        <LibraryComparison currentLibrary={hasLibrary ? library : null} backupLibrary={backup.library} />
      </ScrollBody>
    </Screen>
  );
}
