import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { findCard } from '../../domain/library/queries';
import { answerCard, revertAnswer, type Answer } from '../../domain/review/answers';
import {
  advanceSession,
  dropUnreviewableCard,
  rewindSession,
  startSession,
  type ReviewSession,
  type SessionOptions,
} from '../../domain/review/session';
import type { Card } from '../../domain/types';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useSaveChange } from '../../hooks/useSaveChange';
import { useServices } from '../../hooks/useServices';
import { useAppSelector, useAppStore } from '../../store/hooks';
import { selectLibrary } from '../../store/selectors';

/** A second tap within this time belongs to the card that the first tap answered. */
const DOUBLE_TAP_INTERVAL_MS = 350;

interface ReviewSessionControls {
  session: ReviewSession;
  /** The stored version of the current card. */
  card: Card | undefined;
  giveAnswer: (answer: Answer) => unknown;
  undoAnswer: () => unknown;
  finish: () => void;
}

export function useReviewSession(options: SessionOptions): ReviewSessionControls {
  const store = useAppStore();
  const { haptics, getCurrentTime } = useServices();
  const saveChange = useSaveChange();
  const getLibrary = useCallback(() => selectLibrary(store.getState()), [store]);
  const [session, setSession] = useState(() => startSession(getLibrary(), options));
  const [reference] = session.queue;
  const card = useAppSelector((state) => reference && findCard(selectLibrary(state), reference));
  const lastStepTimeRef = useRef(-Infinity);

  useFocusEffect(
    useCallback(() => setSession((current) => dropUnreviewableCard(current, getLibrary())), [getLibrary]),
  );

  const [runStep] = useExclusiveAction(async (step: () => Promise<void>) => {
    const time = getCurrentTime().getTime();
    if (Math.abs(time - lastStepTimeRef.current) < DOUBLE_TAP_INTERVAL_MS) return;
    lastStepTimeRef.current = time;
    await step();
  });

  async function saveAnswer(answer: Answer): Promise<void> {
    if (!card || !(await saveChange((library, context) => answerCard(library, card, answer, context))))
      return;
    if (answer === 'mastered') haptics.playSuccess();
    else haptics.playSelection();
    setSession(advanceSession(session, { card, answer }, getLibrary()));
  }

  async function revertLastAnswer(): Promise<void> {
    const last = session.answeredCards[session.answeredCards.length - 1];
    if (
      !last ||
      !(await saveChange((library, context) => revertAnswer(library, last.card, last.answer, context)))
    )
      return;
    setSession(dropUnreviewableCard(rewindSession(session), getLibrary()));
  }

  return {
    session,
    card,
    giveAnswer: (answer) => runStep(() => saveAnswer(answer)),
    undoAnswer: () => runStep(revertLastAnswer),
    finish: () => setSession({ ...session, isFinishedEarly: true }),
  };
}
