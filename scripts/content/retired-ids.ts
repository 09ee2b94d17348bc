// The id of a deleted or merged word is never used again, and a merged word's progress goes to its heir.

import { checkRows, type Fault, findRepeats } from './fault';
import { allEntriesRead, type CellsOf, rowsOf, type Tables } from './tables';

type Retired = CellsOf<'retired'>;

export function idsOf(rows: { cells: { word_id: string } }[]): Set<string> {
  return new Set(rows.map(({ cells }) => cells.word_id));
}

/** From each merged id to the living id that stands for it. A word merged into a deleted one has none. */
export function toMergedIds(retired: Retired[]): Record<string, string> {
  const mergedInto = new Map(retired.map((word) => [word.word_id, word.merged_into]));
  const heirOf = (id: string, passed: string[]): string => {
    const next = mergedInto.get(id);
    if (next === undefined) {
      return id;
    }
    // Two copies of the project can merge the same pair in opposite directions.
    return passed.includes(id) ? '' : heirOf(next, [...passed, id]);
  };
  const pairs = retired.map(({ word_id: id }) => [id, heirOf(id, [])] as const);
  return Object.fromEntries(pairs.filter(([, heir]) => heir));
}

export function checkRetired(tables: Tables): Fault[] {
  const entries = rowsOf(tables.entries);
  const retiredIds = idsOf(tables.retired.rows);
  const knownIds = idsOf([...entries, ...tables.retired.rows, ...tables.released.rows]);
  return [
    ...checkRows(entries, ({ word_id: id }) => [
      retiredIds.has(id) &&
        `word_id ${id} is retired and never used again; delete the row, or empty the cell to be told a free id`,
    ]),
    ...findRepeats(
      tables.retired.rows,
      ({ cells }) => cells.word_id,
      ({ cells }) => `word_id ${cells.word_id}`,
    ),
    ...checkRows(allEntriesRead(tables) ? tables.retired.rows : [], ({ merged_into: heir }) => [
      heir !== '' && !knownIds.has(heir) && `merged_into ${heir} is in no lesson`,
    ]),
  ];
}
