// What each way of starting a quiz asks about.

import type { Lesson } from './content';
import { canQuiz, type QuizPlan } from './quiz';
import { sortedWordIds, type ListKind } from './word-lists';
import type { WordStates } from './word-state';

/** A plan that lacks the learner's direction, and their count unless it has its own. */
export type QuizScope = Omit<QuizPlan, 'direction' | 'count'> & { count?: number };

export function listScope(source: ListKind, states: WordStates, courseWordIds: Iterable<string>): QuizScope {
  return { source, lessonIds: [], wordIds: sortedWordIds(states, source, 'lesson', courseWordIds) };
}

export function lessonsScope(lessons: readonly Lesson[]): QuizScope {
  return {
    source: 'lessons',
    lessonIds: lessons.map((lesson) => lesson.id),
    wordIds: lessons.flatMap((lesson) => lesson.wordIds),
  };
}

/** A lesson with too few words for a quiz of its own gets one of its book so far. */
export function lessonScope(lesson: Lesson, bookLessons: readonly Lesson[]): QuizScope {
  return canQuiz(lesson.wordIds.length)
    ? { ...lessonsScope([lesson]), occasion: 'lesson' }
    : lessonsScope(bookLessons.filter(({ number }) => number <= lesson.number));
}

export function partScope(lessonId: number, wordIds: readonly string[]): QuizScope {
  return { source: 'lessons', lessonIds: [lessonId], wordIds, count: wordIds.length, occasion: 'part' };
}

export function reviewScope(dueIds: readonly string[], lessons: readonly Lesson[]): QuizScope {
  const due = new Set(dueIds);
  const touched = lessons.filter(({ wordIds }) => wordIds.some((wordId) => due.has(wordId)));
  return { ...lessonsScope(touched), wordIds: dueIds, occasion: 'review' };
}
