import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { FieldErrorText } from '../../components/controls/FieldErrorText';
import { TextField, type TextFieldProps } from '../../components/controls/TextField';
import { TextInput } from '../../components/controls/TextInput';
import { Panel } from '../../components/layout/Panel';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { SPACING } from '../../theme/tokens';
import { StatusFields } from './StatusFields';
import { TagField } from './TagField';
import type { CardFormState } from './useCardForm';

type TextFieldName = 'location' | 'page' | 'comment' | 'citationNote';

interface CardEditorProps {
  form: CardFormState;
  header: ReactNode;
  bookRow: ReactNode;
  onSave: () => unknown;
}

export function CardEditor({
  form: { values, errors, isSaving, setValues },
  header,
  bookRow,
  onSave,
}: CardEditorProps): ReactNode {
  const { t } = useTranslation();

  function getFieldProps(name: TextFieldName): TextFieldProps {
    return {
      label: t(`card.${name}`),
      value: values[name],
      error: errors[name],
      onChangeText: (text) => setValues({ [name]: text }),
    };
  }

  return (
    <Screen header={header} footer={<Button label={t('common.save')} isBusy={isSaving} onPress={onSave} />}>
      <ScrollBody>
        <Panel style={styles.passage}>
          <View style={styles.excerpt}>
            <TextInput
              multiline
              scrollEnabled={false}
              autoFocus={values.excerpt === ''}
              variant="editorExcerpt"
              label={t('card.excerpt')}
              placeholder={t('card.excerptPlaceholder')}
              value={values.excerpt}
              onChangeText={(excerpt) => setValues({ excerpt })}
            />
            {errors.excerpt && <FieldErrorText error={errors.excerpt} />}
          </View>
          {bookRow}
        </Panel>
        <View style={styles.position}>
          <View style={styles.positionField}>
            <TextField
              {...getFieldProps('location')}
              keyboardType="numbers-and-punctuation"
              returnKeyType="done"
            />
          </View>
          <View style={styles.positionField}>
            <TextField {...getFieldProps('page')} keyboardType="number-pad" returnKeyType="done" />
          </View>
        </View>
        <TextField
          {...getFieldProps('comment')}
          multiline
          scrollEnabled={false}
          placeholder={t('card.commentPlaceholder')}
        />
        <TextField
          {...getFieldProps('citationNote')}
          multiline
          scrollEnabled={false}
          placeholder={t('card.citationNotePlaceholder')}
        />
        <TagField names={values.tagNames} onChange={(tagNames) => setValues({ tagNames })} />
        <StatusFields state={values} onChange={setValues} />
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  passage: { padding: 0 },
  excerpt: { paddingHorizontal: SPACING.panel, paddingTop: SPACING.panel },
  position: { flexDirection: 'row', gap: SPACING.sm },
  positionField: { flex: 1 },
});
