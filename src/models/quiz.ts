// The terms and limits of a quiz.

import type { OtherForm, Word } from './content';
import type { Direction } from './directions';
import { LIST_KINDS } from './word-lists';

export const QUIZ_SOURCES = ['lessons', ...LIST_KINDS] as const;
export type QuizSource = (typeof QUIZ_SOURCES)[number];

export const CHOICE_COUNT = 4;
export const MIN_SOURCE_WORDS = 4;
export const MIN_ASKED = 5;
export const MAX_ASKED = 50;
const USUAL_COUNTS = [5, 10, 20];

/** Everything that is fixed when the learner presses Start. Later rounds keep it, and add `round`. */
export type QuizPlan = {
  source: QuizSource;
  lessonIds: number[];
  wordIds: readonly string[];
  direction: Direction;
  count: number;
  /** Marks a lessons quiz that is one lesson's own, a part's, or the review of due words. */
  occasion?: 'lesson' | 'part' | 'review';
  round?: {
    kind: 'next' | 'repeat';
    wordIds: readonly string[];
    /** In all rounds before it. */
    missedIds: readonly string[];
  };
};

export type Question = {
  word: Word;
  /** What the prompt shows, if not the word as it is listed. */
  form?: OtherForm;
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

/** The counts on offer. Until there is a source to quiz, nothing caps them. */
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

/** Picking all of a small source is no wish for shorter quizzes. */
export function countToRemember(asked: number, picked: number, sourceSize: number): number {
  return picked === sourceSize ? Math.max(asked, picked) : picked;
}

/** The lesson whose own quiz this is, whole or in part. */
export function ownLessonId({ occasion, lessonIds }: QuizPlan): number | undefined {
  return occasion === 'lesson' || occasion === 'part' ? lessonIds[0] : undefined;
}

export function missedIn(answers: readonly Answer[]): string[] {
  return answers.filter((answer) => !answer.isCorrect).map((answer) => answer.wordId);
}

export function recordOf(plan: QuizPlan, answers: Answer[], id: string, finishedAt: string): QuizRecord {
  const { source, lessonIds, direction } = plan;
  const missedWordIds = missedIn(answers);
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
