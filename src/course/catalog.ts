// The course's outline: all that Home needs, and small enough to load at launch.

import memoize from 'lodash/memoize';

import type { Book, Lesson } from '@/models/content';

import { finder } from './finder';

export type Catalog = {
  books: readonly Book[];
  book: (bookId: number) => Book;
  lesson: (lessonId: number) => Lesson;
  lessonsOf: (bookId: number) => readonly Lesson[];
  wordIdsOf: (bookId: number) => readonly string[];
  wordIdsIn: (lessonIds: readonly number[]) => string[];
  /** Of the whole course, in its order. */
  wordIds: ReadonlySet<string>;
};

export function createCatalog(books: readonly Book[], lessons: readonly Lesson[]): Catalog {
  const lessonsOf = memoize((bookId: number) => lessons.filter((each) => each.bookId === bookId));
  const lesson = finder(lessons, 'lesson');
  return {
    books,
    book: finder(books, 'book'),
    lesson,
    lessonsOf,
    wordIdsOf: memoize((bookId: number) => lessonsOf(bookId).flatMap(({ wordIds }) => wordIds)),
    wordIdsIn: (lessonIds) => lessonIds.flatMap((lessonId) => lesson(lessonId).wordIds),
    wordIds: new Set(lessons.flatMap(({ wordIds }) => wordIds)),
  };
}
