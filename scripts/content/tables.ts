// The tables of a course folder: their names, their columns and how they are loaded.

import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';

import mapValues from 'lodash/mapValues';

import { LANGS } from '@/models/language';

import type { Fault } from './fault';
import { readTable, type Row, type Table } from './table';

export const CONTENT_DIR = 'content';

export const COLUMNS = {
  books: ['book', ...LANGS],
  lessons: ['book', 'lesson', ...LANGS],
  entries: ['word_id', 'arabic', 'pos', 'plural', 'present', ...LANGS, 'kind'],
  verbs: ['verb_id', 'word_id', 'root', ...LANGS, ...LANGS.map((lang) => `note_${lang}` as const)],
  forms: ['verb_id', 'tense', 'person', 'arabic'],
  released: ['word_id', 'arabic', 'en'],
  retired: ['word_id', 'arabic', 'en', 'merged_into'],
} as const;

/** A spreadsheet capitalizes what is typed, which changes nothing in these. */
const CODE_COLUMNS = ['word_id', 'pos', 'kind', 'verb_id', 'tense', 'person'];

type Kind = keyof typeof COLUMNS;
export type RowOf<K extends Kind> = Row<(typeof COLUMNS)[K][number]>;
export type TableOf<K extends Kind> = Table<(typeof COLUMNS)[K][number]>;
export type CellsOf<K extends Kind> = RowOf<K>['cells'];

export type Tables = {
  dir: string;
  books: TableOf<'books'>;
  lessons: TableOf<'lessons'>;
  /** One table for each file in the books' folders. */
  entries: TableOf<'entries'>[];
  verbs: TableOf<'verbs'>;
  forms: TableOf<'forms'>;
  released: TableOf<'released'>;
  retired: TableOf<'retired'>;
};

// A lesson saved as .csv or .txt is read too, so that the build can say that it is misnamed.
// Names that start with a dot or a tilde are the lock files of editors.
const TABLE_NAME = /^[^.~].*\.(tsv|csv|txt)$/i;

export function lessonFile(dir: string, { book, lesson }: CellsOf<'lessons'>): string {
  return join(dir, `book-${Number(book)}`, `lesson-${String(Number(lesson)).padStart(2, '0')}.tsv`);
}

/** Names a form, and its clip. */
export function formKey({ verb_id, tense, person }: Omit<CellsOf<'forms'>, 'arabic'>): string {
  return `${verb_id}_${tense}_${person}`;
}

function findLessonFiles(dir: string): string[] {
  if (!existsSync(dir)) {
    return [];
  }
  return readdirSync(dir, { withFileTypes: true })
    .filter((folder) => folder.isDirectory() && folder.name.startsWith('book-'))
    .flatMap(({ name: folder }) =>
      readdirSync(join(dir, folder))
        .filter((name) => TABLE_NAME.test(name))
        .map((name) => join(dir, folder, name)),
    )
    .sort();
}

function withLowerCaseCodes<Column extends string>(table: Table<Column>): Table<Column> {
  const rows = table.rows.map((row) => ({
    ...row,
    cells: mapValues(row.cells, (text, column) =>
      CODE_COLUMNS.includes(column) ? text.toLowerCase() : text,
    ),
  }));
  return { ...table, rows };
}

export function loadEntries(dir: string): TableOf<'entries'>[] {
  return findLessonFiles(dir).map((file) => withLowerCaseCodes(readTable(file, COLUMNS.entries, ['kind'])));
}

/** A list of ids has no file until a command first writes it. */
function loadIdList<Column extends string>(file: string, columns: readonly Column[]): Table<Column> {
  return existsSync(file) ? readTable(file, columns) : { file, text: '', rows: [], faults: [] };
}

export function loadTables(dir: string): Tables {
  return {
    dir,
    books: readTable(join(dir, 'books.tsv'), COLUMNS.books),
    lessons: readTable(join(dir, 'lessons.tsv'), COLUMNS.lessons),
    entries: loadEntries(dir),
    verbs: withLowerCaseCodes(readTable(join(dir, 'verbs.tsv'), COLUMNS.verbs)),
    forms: withLowerCaseCodes(readTable(join(dir, 'conjugation.tsv'), COLUMNS.forms)),
    released: loadIdList(join(dir, 'released-ids.tsv'), COLUMNS.released),
    retired: loadIdList(join(dir, 'retired-ids.tsv'), COLUMNS.retired),
  };
}

export function rowsOf(entries: TableOf<'entries'>[]): RowOf<'entries'>[] {
  return entries.flatMap((table) => table.rows);
}

export function readingFaults({ books, lessons, entries, verbs, forms, released, retired }: Tables): Fault[] {
  return [books, lessons, ...entries, verbs, forms, released, retired].flatMap((table) => table.faults);
}

/** If not, a word that seems to be in no lesson may only be unreadable. */
export function allEntriesRead({ entries }: Tables): boolean {
  return entries.every(({ faults }) => faults.length === 0);
}
