// Rules for the lists of books and lessons, and for the files that belong to them.

import { checkTitles } from './cell-rules';
import { checkRows, type Fault, faultAt, findRepeats } from './fault';
import { lessonFile, type Tables } from './tables';

/** Lesson ids are book * 100 + lesson, so the numbers end at 99. */
function checkNumber(column: string, value: string): string | false {
  return !/^(0?[1-9]|[1-9]\d)$/.test(value) && `${column} "${value}" is not a number from 1 to 99`;
}

function checkBooks({ books }: Tables): Fault[] {
  return [
    ...checkRows(books.rows, (cells) => [checkNumber('book', cells.book), ...checkTitles(cells)]),
    ...findRepeats(
      books.rows,
      ({ cells }) => String(Number(cells.book) || ''),
      ({ cells }) => `book ${cells.book}`,
    ),
  ];
}

function checkLessons({ dir, lessons }: Tables): Fault[] {
  return [
    ...checkRows(lessons.rows, (cells) => [
      checkNumber('book', cells.book),
      checkNumber('lesson', cells.lesson),
      ...checkTitles(cells),
    ]),
    ...findRepeats(
      lessons.rows,
      ({ cells }) => lessonFile(dir, cells),
      ({ cells }) => `lesson ${cells.book}.${cells.lesson}`,
    ),
  ];
}

function checkLinks({ dir, books, lessons, entries }: Tables): Fault[] {
  const listedBooks = new Set(books.rows.map(({ cells }) => Number(cells.book)));
  const booksWithLessons = new Set(lessons.rows.map(({ cells }) => Number(cells.book)));
  const listedFiles = new Set(lessons.rows.map(({ cells }) => lessonFile(dir, cells)));
  const foundFiles = new Set(entries.map(({ file }) => file));
  return [
    ...(books.rows.length === 0 ? [faultAt(books, 'the course has no book')] : []),
    ...checkRows(books.rows, ({ book }) => [
      !booksWithLessons.has(Number(book)) && `book ${book} has no lesson in ${lessons.file}`,
    ]),
    ...checkRows(lessons.rows, (cells) => [
      !listedBooks.has(Number(cells.book)) && `book ${cells.book} is not in ${books.file}`,
      !foundFiles.has(lessonFile(dir, cells)) && `the lesson has no file ${lessonFile(dir, cells)}`,
    ]),
    ...entries
      .filter(({ file }) => !listedFiles.has(file))
      .map((table) =>
        faultAt(table, `the file has no lesson in ${lessons.file} (files are named like lesson-07.tsv)`),
      ),
  ];
}

export function checkOutline(tables: Tables): Fault[] {
  const faults = [...checkBooks(tables), ...checkLessons(tables)];
  // One unreadable row would show up again as a broken link, and one unreadable table as dozens.
  const isSound = faults.length + tables.books.faults.length + tables.lessons.faults.length === 0;
  return isSound ? checkLinks(tables) : faults;
}
