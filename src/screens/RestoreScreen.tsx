import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/controls/Button';
import { EmptyState } from '../components/display/EmptyState';
import { TaskProgress } from '../components/display/TaskProgress';
import { TriangleAlertIcon } from '../components/icons';
import { Screen } from '../components/layout/Screen';
import { ScrollBody } from '../components/layout/ScrollBody';
import { StackHeader } from '../components/layout/StackHeader';
import { useRestoreFromFile } from '../hooks/useRestoreFromFile';
import type { StackScreenProps } from '../navigation/types';
import { RestorePreview } from './restore/RestorePreview';
import { useBackupFile } from './restore/useBackupFile';

export function RestoreScreen({ route, navigation }: StackScreenProps<'Restore'>): ReactNode {
  const { t } = useTranslation();
  const { file } = route.params;
  const state = useBackupFile(file);
  const restoreFromFile = useRestoreFromFile();

  if (state.status === 'valid') return <RestorePreview fileName={file.name} backup={state.backup} />;
  return (
    <Screen header={<StackHeader title={t('restore.title')} />}>
      {state.status === 'reading' ? (
        <TaskProgress title={t('restore.reading')} progress={state.progress} onCancel={navigation.goBack} />
      ) : (
        <ScrollBody>
          <EmptyState icon={TriangleAlertIcon} {...state.error}>
            <Button label={t('restore.chooseAnother')} onPress={restoreFromFile} />
          </EmptyState>
        </ScrollBody>
      )}
    </Screen>
  );
}
