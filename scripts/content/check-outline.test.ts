import { faultsOf, LESSON, lessonTable, tsv } from './sample-course';
import { COLUMNS } from './tables';

const books = (...numbers) => ({
  'books.tsv': tsv(COLUMNS.books, ...numbers.map((book) => [book, 'Book', '', '', '', ''])),
});
const lessons = (...rows) => ({
  'lessons.tsv': tsv(COLUMNS.lessons, ...rows.map((cells) => [...cells, '', '', '', ''])),
});
const first = ['1', '1', 'This is'];

test.each([
  [{ [LESSON]: null }, `lessons.tsv:2: the lesson has no file ${LESSON}`],
  [{ 'book-1/lesson-02.tsv': lessonTable() }, 'book-1/lesson-02.tsv: the file has no lesson in lessons.tsv'],
  [{ 'book-1/lesson-01.txt': lessonTable() }, 'book-1/lesson-01.txt: the file has no lesson in lessons.tsv'],
  [books('1', '2'), 'books.tsv:3: book 2 has no lesson'],
  [books('1', '1'), 'books.tsv:3: book 1 is already at books.tsv:2'],
  [books('one'), 'books.tsv:2: book "one" is not a number'],
  [lessons(first, ['1', '01', 'Again']), 'lessons.tsv:3: lesson 1.01 is already at lessons.tsv:2'],
  [lessons(first, ['1', '100', 'Far']), 'lessons.tsv:3: lesson "100" is not a number from 1 to 99'],
  [lessons(['1', '1', '']), 'lessons.tsv:2: en is empty'],
  [
    { ...lessons(first, ['2', '1', 'Other']), 'book-2/lesson-01.tsv': lessonTable() },
    'lessons.tsv:3: book 2 is not in books.tsv',
  ],
  [{ ...books(), ...lessons(), [LESSON]: null }, 'books.tsv: the course has no book'],
])('case %# is refused', (files, message) => {
  expect(faultsOf(files)).toEqual([expect.stringContaining(message)]);
});

test('the lock files of an open spreadsheet are no lessons', () => {
  expect(faultsOf({ 'book-1/.~lock.lesson-01.tsv#': 'x', 'book-1/~$lesson-01.tsv': 'x' })).toEqual([]);
});
