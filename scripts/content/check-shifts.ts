// Refuses cells that have left their row or column since the last build. Each one alone looks right.

import { LANGS } from '@/models/language';

import type { Course } from './course';
import { type Fault, faultAt } from './fault';
import { type PairedRow, type PairedTable, pairWithFormerRows } from './former-rows';
import { type Cell, findChoiceShift, findTextShift } from './shift';
import type { Tables } from './tables';

const CHOICE_COLUMNS = ['pos', 'kind'];
const MAX_CLEARED_CELLS = 2;
const ADVICE = 'If you meant it, change one cell at a time and run npm run content after each';

function cellOf({ cells, former }: PairedRow, column: string): Cell {
  return { is: cells[column] ?? '', was: former && (former.cells[column] ?? ''), formerPlace: former?.place };
}

function findShiftedColumns({ file, keys, columns, rows }: PairedTable): Fault | undefined {
  const shifts = columns.flatMap((column) => {
    const findShift = CHOICE_COLUMNS.includes(column) ? findChoiceShift : findTextShift;
    const move = findShift(rows.map((row) => cellOf(row, column)));
    return move ? [{ column, ...move }] : [];
  });
  const [first] = shifts;
  if (!first) {
    return undefined;
  }
  const names = shifts.map(({ column }) => column).join(', ');
  return faultAt(
    { file, line: rows[first.to]?.line },
    `${shifts.length === 1 ? `the column ${names} has` : `the columns ${names} have`} shifted against ${keys.join(', ')}: ` +
      `"${first.value}" belongs on line ${rows[first.from]?.line}. Undo the sort, or the inserted or deleted cell. ${ADVICE}`,
  );
}

function findShiftedLanguages({ rows }: PairedTable): Fault | undefined {
  for (const row of rows) {
    const move = findTextShift(LANGS.map((lang) => cellOf(row, lang)));
    if (move) {
      return faultAt(
        row,
        `"${move.value}" has shifted from the column ${LANGS[move.from]} to ${LANGS[move.to]}. Put it back. ${ADVICE}`,
      );
    }
  }
  return undefined;
}

function findClearedColumn({ file, columns, rows }: PairedTable): Fault | undefined {
  const cleared = columns.find((column) => {
    const cells = rows.map((row) => cellOf(row, column));
    return cells.every(({ is }) => !is) && cells.filter(({ was }) => was).length > MAX_CLEARED_CELLS;
  });
  return cleared
    ? faultAt({ file }, `the column ${cleared} has lost all its values. Put them back. ${ADVICE}`)
    : undefined;
}

/** At most one fault a table, since one slip moves many cells. */
export function checkShifts(tables: Tables, built: Course): Fault[] {
  return pairWithFormerRows(tables, built).flatMap(
    (table) => findShiftedColumns(table) ?? findShiftedLanguages(table) ?? findClearedColumn(table) ?? [],
  );
}
