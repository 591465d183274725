import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ButtonRow } from '../components/controls/ButtonRow';
import { CheckMark } from '../components/controls/CheckMark';
import { TouchableRow } from '../components/controls/Row';
import { TextField } from '../components/controls/TextField';
import { Caption } from '../components/display/Caption';
import { Text } from '../components/display/Text';
import { CopyIcon, SendIcon, ShieldCheckIcon } from '../components/icons';
import { Screen } from '../components/layout/Screen';
import { ScrollBody } from '../components/layout/ScrollBody';
import { Section } from '../components/layout/Section';
import { StackHeader } from '../components/layout/StackHeader';
import { MAX_FEEDBACK_LENGTH } from '../domain/limits';
import { validateText } from '../domain/validation';
import { useServices } from '../hooks/useServices';
import { useTextSharing } from '../hooks/useTextSharing';
import { useUnsavedChangesGuard } from '../hooks/useUnsavedChangesGuard';
import { formatNumber } from '../i18n/formatting';

export function FeedbackScreen(): ReactNode {
  const { t } = useTranslation();
  const { appVersion } = useServices();
  const { copyText, shareText } = useTextSharing();
  const [text, setText] = useState('');
  const [includesVersion, setIncludesVersion] = useState(false);
  const [handledText, setHandledText] = useState('');
  const feedback = text.trim();
  useUnsavedChangesGuard(feedback !== '' && feedback !== handledText);

  const error = validateText(feedback, MAX_FEEDBACK_LENGTH);
  const isDisabled = feedback === '' || error !== undefined;

  async function outputFeedback(output: (message: string) => Promise<unknown>): Promise<void> {
    const message = includesVersion
      ? `${feedback}\n\n${t('settings.version', { version: appVersion })}`
      : feedback;
    if ((await output(message)) !== null) setHandledText(feedback);
  }

  return (
    <Screen
      header={<StackHeader title={t('feedback.title')} />}
      footer={
        <ButtonRow
          secondary={{
            icon: CopyIcon,
            label: t('feedback.copy'),
            isDisabled,
            onPress: () => outputFeedback(copyText),
          }}
          primary={{
            icon: SendIcon,
            label: t('feedback.send'),
            isDisabled,
            onPress: () => outputFeedback(shareText),
          }}
        />
      }
    >
      <ScrollBody>
        <TextField
          multiline
          scrollEnabled={false}
          label={t('feedback.label')}
          placeholder={t('feedback.placeholder')}
          value={text}
          error={error}
          onChangeText={setText}
          contentStyle={styles.input}
        />
        <Text variant="secondary" color={error ? 'error' : 'onSurfaceVariant'} style={styles.counter}>
          {formatNumber(feedback.length)} / {formatNumber(MAX_FEEDBACK_LENGTH)}
        </Text>
        <Section>
          <TouchableRow
            role="checkbox"
            aria-checked={includesVersion}
            leading={<CheckMark isChecked={includesVersion} />}
            title={t('feedback.attachVersion')}
            value={appVersion}
            onPress={() => setIncludesVersion(!includesVersion)}
          />
        </Section>
        <Caption icon={ShieldCheckIcon}>{t('feedback.note')}</Caption>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({ input: { minHeight: 190 }, counter: { textAlign: 'right' } });
