import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/controls/Button';
import { UndoIcon } from '../components/icons';
import { Screen } from '../components/layout/Screen';
import { StackHeader } from '../components/layout/StackHeader';
import type { StackScreenProps } from '../navigation/types';
import { NothingToReview } from './review/NothingToReview';
import { AnswerButtons } from './reviewSession/AnswerButtons';
import { ReviewCard } from './reviewSession/ReviewCard';
import { SessionHeader } from './reviewSession/SessionHeader';
import { SessionSummary } from './reviewSession/SessionSummary';
import { useReviewSession } from './reviewSession/useReviewSession';

export function ReviewSessionScreen({ route, navigation }: StackScreenProps<'ReviewSession'>): ReactNode {
  const { t } = useTranslation();
  const { session, card, giveAnswer, undoAnswer, finish } = useReviewSession(route.params);
  const answerCount = session.answeredCards.length;

  if (session.queue.length === 0 && answerCount === 0) {
    return (
      <Screen header={<StackHeader onClose={navigation.goBack} />}>
        <NothingToReview scope={route.params.scope} />
      </Screen>
    );
  }
  if (session.queue.length === 0 || session.isFinishedEarly) {
    return (
      <Screen header={<StackHeader onClose={navigation.goBack} />}>
        <SessionSummary answeredCards={session.answeredCards}>
          <Button label={t('common.done')} onPress={navigation.goBack} />
          <Button variant="muted" icon={UndoIcon} label={t('review.undoLast')} onPress={undoAnswer} />
        </SessionSummary>
      </Screen>
    );
  }
  return (
    <Screen
      header={<SessionHeader session={session} card={card} />}
      footer={
        <AnswerButtons
          hasAnswers={answerCount > 0}
          onAnswer={giveAnswer}
          onUndo={undoAnswer}
          onFinish={finish}
        />
      }
    >
      {card && <ReviewCard key={`${answerCount}-${card.id}`} card={card} onAnswer={giveAnswer} />}
    </Screen>
  );
}
