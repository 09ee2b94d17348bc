// A small course in a temporary folder, for tests.

import { spawnSync, type SpawnSyncReturns } from 'node:child_process';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join, sep } from 'node:path';

import { checkTables } from './check-tables';
import { type Course, toCourse } from './course';
import { describeFaults } from './fault';
import { type CellsOf, COLUMNS, loadTables } from './tables';

/** Changes to the sample, by file name. Null leaves a file out. */
export type Files = Record<string, string | Buffer | null>;

export const LESSON = 'book-1/lesson-01.tsv';

export function tsv(...rows: (readonly string[])[]): string {
  return rows.map((cells) => `${cells.join('\t')}\n`).join('');
}

export function entry(cells: Partial<CellsOf<'entries'>> = {}): CellsOf<'entries'> {
  const translations = { en: 'house', de: 'Haus', tr: 'ev', fr: 'maison', id: 'rumah' };
  return {
    word_id: 'w0001',
    arabic: 'بَيْتٌ',
    pos: 'noun',
    plural: '',
    present: '',
    kind: '',
    ...translations,
    ...cells,
  };
}

export function lessonTable(...entries: Partial<CellsOf<'entries'>>[]): string {
  return tsv(
    COLUMNS.entries,
    ...entries.map((cells) => COLUMNS.entries.map((column) => entry(cells)[column])),
  );
}

export const SAMPLE: Files = {
  'books.tsv': tsv(COLUMNS.books, ['1', 'Book 1', 'Buch 1', '', '', '']),
  'lessons.tsv': tsv(COLUMNS.lessons, ['1', '1', 'This is', '', '', '', '']),
  [LESSON]: lessonTable({}),
  'verbs.tsv': tsv(COLUMNS.verbs),
  'conjugation.tsv': tsv(COLUMNS.forms),
};

export function withFiles<T>(files: Files, action: (dir: string) => T): T {
  const dir = mkdtempSync(join(tmpdir(), 'course-'));
  try {
    for (const [name, text] of Object.entries(files)) {
      if (text !== null) {
        mkdirSync(dirname(join(dir, name)), { recursive: true });
        writeFileSync(join(dir, name), text);
      }
    }
    return action(dir);
  } finally {
    rmSync(dir, { recursive: true });
  }
}

export function withCourse<T>(files: Files, action: (dir: string) => T): T {
  return withFiles({ ...SAMPLE, ...files }, action);
}

export function runScript(name: string, ...args: string[]): SpawnSyncReturns<string> {
  return spawnSync(process.execPath, ['--import', 'tsx', `scripts/${name}.ts`, ...args], {
    encoding: 'utf8',
  });
}

export function faultsOf(files: Files, built?: Course): string[] {
  return withCourse(files, (dir) =>
    describeFaults(checkTables(loadTables(dir), built)).map((line) =>
      line.replaceAll(dir + sep, '').replaceAll(sep, '/'),
    ),
  );
}

export function courseOf(files: Files): Course {
  const faults = faultsOf(files);
  if (faults.length > 0) {
    throw new Error(faults.join('\n'));
  }
  return withCourse(files, (dir) => toCourse(loadTables(dir)));
}
