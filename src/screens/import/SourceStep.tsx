import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/controls/Button';
import { TextField } from '../../components/controls/TextField';
import { ErrorNotice } from '../../components/display/ErrorNotice';
import { FileTextIcon, ImportIcon } from '../../components/icons';
import { ActionPanel } from '../../components/layout/ActionPanel';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { StackHeader } from '../../components/layout/StackHeader';
import { RecentImports } from './RecentImports';
import type { ImportFlow } from './useImportFlow';

interface SourceStepProps {
  flow: ImportFlow;
  pastedText: string;
  onChangePastedText: (text: string) => void;
}

export function SourceStep({ flow, pastedText, onChangePastedText }: SourceStepProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen
      header={<StackHeader title={t('import.title')} />}
      footer={
        pastedText.trim() !== '' && (
          <Button label={t('import.previewText')} onPress={() => flow.previewText(pastedText)} />
        )
      }
    >
      <ScrollBody>
        {flow.error && <ErrorNotice {...flow.error} />}
        <ActionPanel icon={FileTextIcon} title={t('import.fileTitle')} message={t('import.fileMessage')}>
          <Button icon={ImportIcon} label={t('import.chooseFile')} onPress={flow.pickFile} />
          <Button
            variant="text"
            label={t('importHelp.link')}
            onPress={() => navigation.navigate('ImportHelp')}
          />
        </ActionPanel>
        <TextField
          multiline
          label={t('import.pasteLabel')}
          placeholder={t('import.pastePlaceholder')}
          value={pastedText}
          onChangeText={onChangePastedText}
          autoCorrect={false}
          contentStyle={styles.pasteInput}
        />
        <RecentImports />
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({ pasteInput: { minHeight: 120, maxHeight: 200 } });
