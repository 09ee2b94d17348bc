import { clips } from '@/assets/content/clips';
import { lessonScope } from '@/models/quiz-scopes';
import { idsOf } from '@/testing/sample-course';

import { bundledCatalog } from './bundled-catalog';
import { bundledLexicon } from './bundled-lexicon';

const { words } = bundledLexicon;

test('the outline and the words agree on order, books and lessons', () => {
  const inBooks = bundledCatalog.books.flatMap((book) => bundledCatalog.wordIdsOf(book.id));
  expect(inBooks).toEqual(idsOf(words));
  expect([...bundledCatalog.wordIds]).toEqual(inBooks);
  expect(bundledCatalog.wordIdsIn([101, 203])).toEqual(
    idsOf(words.filter(({ lessonId }) => lessonId === 101 || lessonId === 203)),
  );
});

test('مِنْ and مَنْ are shipped as two words with two clips', () => {
  const files = ['مِنْ', 'مَنْ'].map((arabic) => words.find((word) => word.arabic === arabic).audioFile);
  expect(files[0]).not.toBe(files[1]);
  expect(Object.keys(clips)).toEqual(expect.arrayContaining(files));
});

test('every lesson has a quiz, and that of a review covers its book so far', () => {
  const quizOf = (lesson) => lessonScope(lesson, bundledCatalog.lessonsOf(lesson.bookId));
  expect(bundledCatalog.lessons.filter((lesson) => quizOf(lesson).wordIds.length < 4)).toEqual([]);
  expect(quizOf(bundledCatalog.lesson(208)).lessonIds).toEqual([201, 202, 203, 204, 205, 206, 207, 208]);
  expect(quizOf(bundledCatalog.lesson(207))).toMatchObject({ lessonIds: [207], occasion: 'lesson' });
});

test('an unknown id is an error that names it', () => {
  expect(() => bundledCatalog.lesson(999)).toThrow('The course has no lesson 999.');
  expect(() => bundledLexicon.word('gone')).toThrow('The course has no word gone.');
});
