import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TaskProgress } from '../components/display/TaskProgress';
import { Screen } from '../components/layout/Screen';
import { StackHeader } from '../components/layout/StackHeader';
import { useUnsavedChangesGuard } from '../hooks/useUnsavedChangesGuard';
import type { StackScreenProps } from '../navigation/types';
import { PreviewStep } from './import/PreviewStep';
import { SourceStep } from './import/SourceStep';
import { useImportFlow } from './import/useImportFlow';

export function ImportScreen({ route }: StackScreenProps<'Import'>): ReactNode {
  const { t } = useTranslation();
  const flow = useImportFlow(route.params?.file);
  const [pastedText, setPastedText] = useState('');
  const closeScreen = useUnsavedChangesGuard(pastedText.trim() !== '');

  if (flow.preview) {
    return (
      <PreviewStep
        preview={flow.preview}
        progress={flow.progress}
        onChangeOptions={flow.changeOptions}
        onCancel={flow.cancel}
        onImported={closeScreen}
      />
    );
  }
  if (flow.progress !== null) {
    return (
      <Screen header={<StackHeader title={t('import.title')} />}>
        <TaskProgress title={t('import.reading')} progress={flow.progress} onCancel={flow.cancel} />
      </Screen>
    );
  }
  return <SourceStep flow={flow} pastedText={pastedText} onChangePastedText={setPastedText} />;
}
