// Collects every fault of a course's tables.

import { checkConjugation } from './check-conjugation';
import { checkEntries } from './check-entries';
import { checkOutline } from './check-outline';
import { checkShifts } from './check-shifts';
import type { Course } from './course';
import type { Fault } from './fault';
import { findBrokenIds } from './released-ids';
import { checkRetired, idsOf } from './retired-ids';
import { readingFaults, rowsOf, type Tables } from './tables';

function checkReleased({ entries, released, retired }: Tables): Fault[] {
  const retiredIds = idsOf(retired.rows);
  const living = released.rows.filter(({ cells }) => !retiredIds.has(cells.word_id));
  return findBrokenIds(living, rowsOf(entries));
}

/** `built` is the course as it was last built, if it ever was. */
export function checkTables(tables: Tables, built?: Course): Fault[] {
  const faults = [
    ...readingFaults(tables),
    ...checkOutline(tables),
    ...checkEntries(tables),
    ...checkConjugation(tables),
    ...checkRetired(tables),
    ...(built ? checkShifts(tables, built) : []),
  ];
  // An unreadable row or a shifted column would show up again as words that are gone or replaced.
  return faults.length > 0 ? faults : checkReleased(tables);
}
