// A quiz in progress: composes it, guards the ways out, and saves it with its last first answer.

import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useReducer, useState } from 'react';

import { useMenus } from '@/context/presentation-context';
import { useServices } from '@/context/services-context';
import { composeQuiz } from '@/models/compose-quiz';
import { knownAmong } from '@/models/progress';
import type { QuizPlan } from '@/models/quiz';
import {
  advanceSession,
  isFullyGraded,
  startSession,
  type Session,
  type SessionEvent,
} from '@/models/quiz-session';
import { withFinishedQuiz } from '@/models/records';
import { dayOf } from '@/models/schedule';
import { useStack } from '@/navigation/routes';

import { useConfirm } from './confirm/use-confirm';
import { useLexicon } from './use-lexicon';

type QuizControls = { session: Session; send: (event: SessionEvent) => void; pause: () => void };

export function useQuizSession(plan: QuizPlan): QuizControls {
  const { store, speaker } = useServices();
  const lexicon = useLexicon();
  const stack = useStack();
  const confirm = useConfirm();
  const { quiz, cancel } = useMenus();
  const [start] = useState(() => ({
    id: `${Date.now().toString(36)}-${Math.random().toString(36).slice(2)}`,
    statesAtStart: store.get('wordStates'),
    plan,
  }));
  const [session, send] = useReducer(advanceSession, plan, () =>
    startSession(composeQuiz(plan, store.observable.getState(), lexicon, dayOf(new Date()))),
  );
  const { status, answers } = session;
  const isGraded = isFullyGraded(session);

  function askToQuit(title: string, stay: string): void {
    speaker.stop();
    const message = isGraded ? quiz.exitKeeps : quiz.exitDiscards;
    confirm({ title, message, confirm: quiz.exit, cancel: stay }, () => send({ type: 'quit' }));
  }

  // Covers the close button, Android's Back and the edge swipe alike.
  usePreventRemove(status === 'running', () => askToQuit(quiz.exitTitle, cancel));

  useEffect(() => {
    if (isGraded) {
      store.set(withFinishedQuiz(store.observable.getState(), { ...start, answers }, new Date()));
    }
  }, [isGraded, start, answers, store]);

  useEffect(() => {
    if (status === 'discarded') {
      stack.goBack();
    }
    if (status === 'finished') {
      const askedIds = answers.map((answer) => answer.wordId);
      const knownBefore = knownAmong(start.statesAtStart, askedIds);
      stack.replace('QuizResult', { plan: start.plan, answers, knownBefore });
    }
  }, [status, start, answers, stack]);

  return { session, send, pause: () => askToQuit(quiz.pauseTitle, quiz.resume) };
}
