// The terms and limits of a quiz.

import type { Word } from './content';
import { LIST_KINDS } from './word-lists';

export const DIRECTIONS = ['ar2tr', 'tr2ar', 'audio2tr'] as const;
export type Direction = (typeof DIRECTIONS)[number];

export const QUIZ_SOURCES = ['lessons', ...LIST_KINDS] as const;
export type QuizSource = (typeof QUIZ_SOURCES)[number];

export const CHOICE_COUNT = 4;
const MIN_SOURCE_WORDS = 4;
export const MIN_ASKED = 5;
export const MAX_ASKED = 50;
const USUAL_COUNTS = [5, 10, 20];

/** Everything that is fixed when the learner presses Start. */
export type QuizPlan = {
  source: QuizSource;
  lessonIds: number[];
  wordIds: string[];
  direction: Direction;
  count: number;
};

export type Question = {
  word: Word;
  choices: Word[];
  /** The same choices in another order, for the retry after a miss. */
  retryChoices: Word[];
};

export type Answer = { wordId: string; isCorrect: boolean };

export type QuizRecord = {
  id: string;
  source: QuizSource;
  lessonIds: number[];
  direction: Direction;
  total: number;
  correct: number;
  missedWordIds: string[];
  finishedAt: string;
};

export function canQuiz(sourceSize: number): boolean {
  return sourceSize >= MIN_SOURCE_WORDS;
}

export function questionCount(asked: number, sourceSize: number): number {
  return Math.min(asked, sourceSize);
}

/** What the builder offers. Until there is a source to quiz, nothing caps the count. */
export function countChoices(
  asked: number,
  sourceSize: number,
): { count: number; most: number; shortcuts: number[] } {
  const most = canQuiz(sourceSize) ? questionCount(MAX_ASKED, sourceSize) : MAX_ASKED;
  return {
    count: questionCount(asked, most),
    most,
    shortcuts: [...USUAL_COUNTS.filter((count) => count < most), most],
  };
}

export function recordOf(plan: QuizPlan, answers: Answer[], id: string, finishedAt: string): QuizRecord {
  const { source, lessonIds, direction } = plan;
  const missedWordIds = answers.filter((answer) => !answer.isCorrect).map((answer) => answer.wordId);
  const total = answers.length;
  return {
    id,
    source,
    lessonIds,
    direction,
    total,
    correct: total - missedWordIds.length,
    missedWordIds,
    finishedAt,
  };
}

export function planToRepeatMissed({ source, lessonIds, direction, missedWordIds }: QuizRecord): QuizPlan {
  return { source, lessonIds, direction, wordIds: missedWordIds, count: missedWordIds.length };
}
