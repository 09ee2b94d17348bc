// A quiz in progress, as a state machine.

import type { Word } from './content';
import type { Answer, Question } from './quiz';

export type Session = {
  status: 'running' | 'finished' | 'discarded';
  /** The graded questions, then one retry for each miss so far. */
  questions: Question[];
  gradedCount: number;
  step: number;
  /** Null until the question is answered. "I don't know" is a reply without a choice. */
  reply: { choice: Word | null } | null;
  /** First answers only: retries are practice. */
  answers: Answer[];
};

/** A tap names the step that it was aimed at, so that a late or repeated one cannot land on the next. */
export type SessionEvent =
  { type: 'pick'; step: number; choice: Word | null } | { type: 'next'; step: number } | { type: 'quit' };

export function startSession(questions: Question[]): Session {
  return { status: 'running', questions, gradedCount: questions.length, step: 0, reply: null, answers: [] };
}

export function currentQuestion({ questions, step }: Session): Question {
  const question = questions[step];
  if (!question) {
    throw new Error(`The quiz has no question ${step + 1}.`);
  }
  return question;
}

export function isRetry(session: Session): boolean {
  return session.step >= session.gradedCount;
}

export function isFullyGraded(session: Session): boolean {
  return session.answers.length === session.gradedCount;
}

export type Verdict = 'open' | 'right' | 'wrong' | 'passedOver';

export function verdictOn(choice: Word, session: Session): Verdict {
  if (!session.reply) {
    return 'open';
  }
  if (choice.id === currentQuestion(session).word.id) {
    return 'right';
  }
  return choice.id === session.reply.choice?.id ? 'wrong' : 'passedOver';
}

/** The place within the graded round, or within the retries. */
export function placeInRound(session: Session): { place: number; size: number } {
  const { step, gradedCount, questions } = session;
  return isRetry(session)
    ? { place: step - gradedCount + 1, size: questions.length - gradedCount }
    : { place: step + 1, size: gradedCount };
}

function pick(session: Session, choice: Word | null): Session {
  if (session.reply) {
    return session;
  }
  if (isRetry(session)) {
    return { ...session, reply: { choice } };
  }
  const question = currentQuestion(session);
  const isCorrect = choice?.id === question.word.id;
  return {
    ...session,
    reply: { choice },
    answers: [...session.answers, { wordId: question.word.id, isCorrect }],
    questions: isCorrect
      ? session.questions
      : [...session.questions, { ...question, choices: question.retryChoices }],
  };
}

function next(session: Session): Session {
  if (!session.reply) {
    return session;
  }
  const isLast = session.step === session.questions.length - 1;
  return isLast ? { ...session, status: 'finished' } : { ...session, step: session.step + 1, reply: null };
}

export function advanceSession(session: Session, event: SessionEvent): Session {
  if (session.status !== 'running') {
    return session;
  }
  if (event.type === 'quit') {
    return { ...session, status: isFullyGraded(session) ? 'finished' : 'discarded' };
  }
  if (event.step !== session.step) {
    return session;
  }
  return event.type === 'pick' ? pick(session, event.choice) : next(session);
}
