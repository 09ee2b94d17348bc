// Works out how the tables change when a word is deleted, or merged into another.

import sortBy from 'lodash/sortBy';
import unionBy from 'lodash/unionBy';

import { checkShifts } from './check-shifts';
import type { Course } from './course';
import { describePlace, type Fault, findRepeats, stopOnFaults } from './fault';
import { idsOf } from './retired-ids';
import { toTableText } from './table-line';
import { type CellsOf, COLUMNS, readingFaults, rowsOf, type TableOf, type Tables } from './tables';

export type Retirement = {
  word: CellsOf<'retired'>;
  /** The new text of each table that changes, by its path. */
  texts: Record<string, string>;
};

function checkHeir({ entries, retired }: Tables, id: string, heir: string): void {
  if (id === heir) {
    throw new Error(`${heir} cannot be merged into itself.`);
  }
  if (idsOf(retired.rows).has(heir)) {
    throw new Error(`--into ${heir} is retired. Name a word that stays.`);
  }
  if (!idsOf(rowsOf(entries)).has(heir)) {
    throw new Error(`--into ${heir} is in no lesson. Name a word that stays.`);
  }
}

function toRetired(tables: Tables, id: string, heir: string | undefined): CellsOf<'retired'> {
  const hasId = ({ cells }: { cells: { word_id: string } }): boolean => cells.word_id === id;
  const earlier = tables.retired.rows.find(hasId);
  const known = earlier ?? rowsOf(tables.entries).find(hasId) ?? tables.released.rows.find(hasId);
  if (!known) {
    throw new Error(`${id} is in no lesson and was never released, so there is nothing to retire.`);
  }
  const verb = tables.verbs.rows.find(hasId);
  if (verb) {
    throw new Error(`${describePlace(verb)}: an example verb is linked to ${id}. Change its word_id first.`);
  }
  const { arabic, en } = known.cells;
  return { word_id: id, arabic, en, merged_into: heir ?? earlier?.cells.merged_into ?? '' };
}

/** Cuts lines out of the text, so that a teacher's notes and order of columns stay. */
function withoutRows({ text, rows }: TableOf<'entries'>, id: string): string {
  const leaving = rows.filter(({ cells }) => cells.word_id === id);
  return text
    .split('\n')
    .filter((_, index) => !leaving.some(({ line, lastLine }) => line <= index + 1 && index < lastLine))
    .join('\n');
}

/** In such a table, the row that goes could hold the cells of another word. */
function findUnsafeRows(tables: Tables, id: string, built: Course | undefined): Fault[] {
  const ownRows = rowsOf(tables.entries).filter(({ cells }) => cells.word_id === id);
  return [
    ...readingFaults(tables),
    ...findRepeats(
      ownRows,
      () => id,
      () => `word_id ${id}`,
    ),
    ...(built ? checkShifts(tables, built) : []),
  ];
}

/** Throws if the id cannot be retired. An id that is already retired may be given another heir. */
export function planRetirement(tables: Tables, id: string, heir?: string, built?: Course): Retirement {
  stopOnFaults(findUnsafeRows(tables, id, built));
  if (heir !== undefined) {
    checkHeir(tables, id, heir);
  }
  const word = toRetired(tables, id, heir);
  const earlier = tables.retired.rows.map(({ cells }) => cells);
  const lessons = tables.entries.filter(({ rows }) => idsOf(rows).has(id));
  return {
    word,
    texts: {
      // First, so that a run that is cut short never loses a row without a record of it.
      [tables.retired.file]: toTableText(
        COLUMNS.retired,
        sortBy(unionBy([word], earlier, 'word_id'), 'word_id'),
      ),
      ...Object.fromEntries(lessons.map((table) => [table.file, withoutRows(table, id)])),
    },
  };
}
