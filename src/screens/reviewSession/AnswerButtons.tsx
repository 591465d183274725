import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { ButtonRow } from '../../components/controls/ButtonRow';
import { CheckIcon, RotateCcwIcon } from '../../components/icons';
import type { Answer } from '../../domain/review/answers';
import { SPACING } from '../../theme/tokens';

interface AnswerButtonsProps {
  hasAnswers: boolean;
  onAnswer: (answer: Answer) => unknown;
  onUndo: () => unknown;
  onFinish: () => void;
}

export function AnswerButtons({ hasAnswers, onAnswer, onUndo, onFinish }: AnswerButtonsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <ButtonRow
        secondary={{
          icon: RotateCcwIcon,
          label: t('review.answers.again'),
          onPress: () => onAnswer('again'),
        }}
        primary={{
          icon: CheckIcon,
          label: t('review.answers.mastered'),
          onPress: () => onAnswer('mastered'),
        }}
      />
      <View style={styles.secondaryRow}>
        <Button
          variant="muted"
          label={t('review.undo')}
          isDisabled={!hasAnswers}
          onPress={onUndo}
          style={styles.button}
        />
        <Button
          variant="muted"
          label={t('review.answers.skip')}
          onPress={() => onAnswer('skip')}
          style={styles.button}
        />
        <Button
          variant="muted"
          label={t('review.finish')}
          isDisabled={!hasAnswers}
          onPress={onFinish}
          style={styles.button}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  secondaryRow: { flexDirection: 'row', marginTop: SPACING.xs, marginBottom: -SPACING.sm },
  button: { flex: 1 },
});
