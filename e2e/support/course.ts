// The shipped course, so that tests name no word or count of their own.

import type { Lesson, Word } from '@/models/content';
import { localize, type Lang } from '@/models/language';
import { partsOf } from '@/models/parts';

import { shippedCourse } from '../../scripts/content/read-course';

export const { books, lessons, words, verbs, forms } = shippedCourse();

export function required<Item>(item: Item | undefined | null, what: string): Item {
  if (item === undefined || item === null) {
    throw new Error(`Found no ${what}.`);
  }
  return item;
}

export function lessonWhere(fits: (lesson: Lesson) => boolean): Lesson {
  return required(lessons.find(fits), `lesson for ${fits}`);
}

export function wordWhere(fits: (word: Word) => unknown): Word {
  return required(words.find(fits), `word for ${fits}`);
}

export const firstLesson = lessonWhere(({ bookId, number }) => bookId === 1 && number === 1);

export const lessonsOf = (bookId: number): Lesson[] => lessons.filter((lesson) => lesson.bookId === bookId);
export const lessonOf = (word: Word): Lesson => lessonWhere(({ id }) => id === word.lessonId);
export const wordsOf = (lesson: Lesson): Word[] => words.filter((word) => word.lessonId === lesson.id);
export const wordsOfBook = (bookId: number): Word[] => lessonsOf(bookId).flatMap(wordsOf);
export const meaningOf = (word: Word, lang: Lang = 'en'): string => localize(word.translations, lang).text;
export const idsOf = (some: Word[]): string[] => some.map((word) => word.id).sort();

export function lessonName({ bookId, number }: Lesson): RegExp {
  return new RegExp(`${books.find(({ id }) => id === bookId)?.titles.en}\\W+Lesson ${number}(?!\\d)`);
}

/** Its quiz asks every word, at the default count. */
export const shortLesson = lessonWhere(({ wordIds }) => wordIds.length >= 5 && wordIds.length <= 9);

/** It has at least three parts, and fills several screens. */
export const longLesson = lessonWhere(({ wordIds }) => partsOf(wordIds).length >= 3);

export function wordsByPart({ wordIds }: Lesson): Word[][] {
  return partsOf(wordIds).map((part) => part.map((wordId) => wordWhere(({ id }) => id === wordId)));
}
