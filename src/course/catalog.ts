// The course's outline: all that Home needs, and small enough to load at launch.

import memoize from 'lodash/memoize';

import type { Book, Lesson } from '@/models/content';
import type { CourseIds } from '@/models/withdrawn-words';

import { finder } from './finder';

export type Catalog = CourseIds & {
  books: readonly Book[];
  lessons: readonly Lesson[];
  book: (bookId: number) => Book;
  lesson: (lessonId: number) => Lesson;
  lessonsOf: (bookId: number) => readonly Lesson[];
  wordIdsOf: (bookId: number) => readonly string[];
  wordIdsIn: (lessonIds: readonly number[]) => string[];
};

export function createCatalog(
  books: readonly Book[],
  lessons: readonly Lesson[],
  mergedIds: CourseIds['mergedIds'] = {},
): Catalog {
  const lessonsOf = memoize((bookId: number) => lessons.filter((each) => each.bookId === bookId));
  const lesson = finder(lessons, 'lesson');
  return {
    books,
    lessons,
    book: finder(books, 'book'),
    lesson,
    lessonsOf,
    wordIdsOf: memoize((bookId: number) => lessonsOf(bookId).flatMap(({ wordIds }) => wordIds)),
    wordIdsIn: (lessonIds) => lessonIds.flatMap((lessonId) => lesson(lessonId).wordIds),
    wordIds: new Set(lessons.flatMap(({ wordIds }) => wordIds)),
    mergedIds,
  };
}
