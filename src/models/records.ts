// All that is stored about a learner.

import type { Answer, QuizRecord } from './quiz';
import { DEFAULT_SETTINGS, type Settings } from './settings';
import { changeWords, graded, type WordStates } from './word-state';

const KEPT_QUIZ_RECORDS = 200;

export type Records = { wordStates: WordStates; quizRecords: readonly QuizRecord[]; settings: Settings };

export const EMPTY_RECORDS: Records = { wordStates: new Map(), quizRecords: [], settings: DEFAULT_SETTINGS };

export type QuizProgress = Pick<Records, 'wordStates' | 'quizRecords'>;

/** Applies every grade and the record together. A quiz that is already recorded changes nothing. */
export function withFinishedQuiz(
  progress: QuizProgress,
  record: QuizRecord,
  answers: Answer[],
): QuizProgress {
  if (progress.quizRecords.some(({ id }) => id === record.id)) {
    return progress;
  }
  const missed = new Set(record.missedWordIds);
  return {
    wordStates: changeWords(
      progress.wordStates,
      answers.map((answer) => answer.wordId),
      (state) => graded(state, !missed.has(state.wordId), record.finishedAt),
    ),
    quizRecords: [...progress.quizRecords, record].slice(-KEPT_QUIZ_RECORDS),
  };
}
