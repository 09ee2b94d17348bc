// Sets each row of the tables beside what it held when the course was last built.

import isEqual from 'lodash/isEqual';

import type { Lesson, Word } from '@/models/content';
import { LANGS, type Localized } from '@/models/language';

import type { Course } from './course';
import type { Place } from './fault';
import { type CellsOf, COLUMNS, lessonFile, type Tables } from './tables';

type Cells = Record<string, string | undefined>;
type PresentRow = Place & { cells: Cells };

export type PairedRow = PresentRow & { former?: { cells: Cells; place: number } };

/** `keys` are the columns that say which row it is, and `columns` are the others. */
export type PairedTable = { file: string; keys: string[]; columns: string[]; rows: PairedRow[] };

type Pairer = (table: { file: string; rows: PresentRow[] }) => PairedTable;

function pairerOf(columns: readonly string[], keys: string[], formerRows: Cells[]): Pairer {
  const keyOf = (cells: Cells): string => keys.map((key) => cells[key]?.replace(/^0/, '')).join(' ');
  const formerByKey = new Map(formerRows.map((cells, place) => [keyOf(cells), { cells, place }]));
  return ({ file, rows }) => ({
    file,
    keys,
    columns: columns.filter((column) => !keys.includes(column)),
    rows: rows.map((row) => ({ ...row, former: formerByKey.get(keyOf(row.cells)) })),
  });
}

function wordCells({ id, arabic, pos, plural, present, kind, translations }: Word): Cells {
  return {
    word_id: id,
    arabic,
    pos,
    plural: plural?.arabic,
    present: present?.arabic,
    kind,
    ...translations,
  };
}

function noteCells(note: Localized): Cells {
  return Object.fromEntries(LANGS.map((lang) => [`note_${lang}`, note[lang]]));
}

/** To make room for a new lesson, a title may take another number, as long as its words go with it. */
function isRenumbered(cells: CellsOf<'lessons'>, { dir, entries }: Tables, built: Lesson[]): boolean {
  const table = entries.find(({ file }) => file === lessonFile(dir, cells));
  const wordIds = table?.rows.map((row) => row.cells.word_id);
  return built.some(
    (lesson) =>
      (lesson.bookId !== Number(cells.book) || lesson.number !== Number(cells.lesson)) &&
      lesson.titles.en === cells.en &&
      isEqual(lesson.wordIds, wordIds),
  );
}

export function pairWithFormerRows(tables: Tables, built: Course): PairedTable[] {
  const books = built.books.map(({ id, titles }) => ({ book: String(id), ...titles }));
  const lessons = built.lessons.map(({ bookId, number, titles }) => ({
    book: String(bookId),
    lesson: String(number),
    ...titles,
  }));
  const verbs = built.verbs.map(({ id, wordId, root, meaning, patternNote }) => ({
    verb_id: id,
    word_id: wordId,
    root,
    ...meaning,
    ...noteCells(patternNote),
  }));
  const forms = built.forms.map(({ verbId, tense, person, arabic }) => ({
    verb_id: verbId,
    tense,
    person,
    arabic,
  }));
  const stayingLessons = tables.lessons.rows.filter(
    ({ cells }) => !isRenumbered(cells, tables, built.lessons),
  );
  return [
    pairerOf(COLUMNS.books, ['book'], books)(tables.books),
    pairerOf(COLUMNS.lessons, ['book', 'lesson'], lessons)({ ...tables.lessons, rows: stayingLessons }),
    ...tables.entries.map(pairerOf(COLUMNS.entries, ['word_id'], built.words.map(wordCells))),
    pairerOf(COLUMNS.verbs, ['verb_id'], verbs)(tables.verbs),
    pairerOf(COLUMNS.forms, ['verb_id', 'tense', 'person'], forms)(tables.forms),
  ];
}
