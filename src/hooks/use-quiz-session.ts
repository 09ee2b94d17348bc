// A quiz in progress: composes it, guards the ways out, and saves it when it reaches its result.

import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useReducer, useState } from 'react';

import { useMenus } from '@/context/presentation-context';
import { useServices } from '@/context/services-context';
import { composeQuiz } from '@/models/compose-quiz';
import { recordOf, type QuizPlan } from '@/models/quiz';
import {
  advanceSession,
  isFullyGraded,
  startSession,
  type Session,
  type SessionEvent,
} from '@/models/quiz-session';
import { withFinishedQuiz } from '@/models/records';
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
  const [recordId] = useState(() => `${Date.now().toString(36)}-${Math.random().toString(36).slice(2)}`);
  const [session, send] = useReducer(advanceSession, plan, () =>
    startSession(composeQuiz(plan, store.get('wordStates'), lexicon)),
  );
  const { status, answers } = session;

  function askToQuit(title: string, stay: string): void {
    speaker.stop();
    const message = isFullyGraded(session) ? quiz.exitKeeps : quiz.exitDiscards;
    confirm({ title, message, confirm: quiz.exit, cancel: stay }, () => send({ type: 'quit' }));
  }

  // Covers the close button, Android's Back and the edge swipe alike.
  usePreventRemove(status === 'running', () => askToQuit(quiz.exitTitle, cancel));

  useEffect(() => {
    if (status === 'discarded') {
      stack.goBack();
    }
    if (status === 'finished') {
      const record = recordOf(plan, answers, recordId, new Date().toISOString());
      store.set(withFinishedQuiz(store.observable.getState(), record, answers));
      stack.replace('QuizResult', { record, askedWordIds: answers.map((answer) => answer.wordId) });
    }
  }, [status, answers, plan, recordId, stack, store]);

  return { session, send, pause: () => askToQuit(quiz.pauseTitle, quiz.resume) };
}
