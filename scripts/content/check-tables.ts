// Collects every fault of a course's tables.

import { checkConjugation } from './check-conjugation';
import { checkEntries } from './check-entries';
import { checkOutline } from './check-outline';
import type { Fault } from './fault';
import { findBrokenIds } from './released-ids';
import { checkRetired, idsOf } from './retired-ids';
import { readingFaults, rowsOf, type Tables } from './tables';

function checkReleased({ entries, released, retired }: Tables): Fault[] {
  const retiredIds = idsOf(retired.rows);
  const living = released.rows.filter(({ cells }) => !retiredIds.has(cells.word_id));
  return findBrokenIds(living, rowsOf(entries));
}

export function checkTables(tables: Tables): Fault[] {
  const faults = [
    ...readingFaults(tables),
    ...checkOutline(tables),
    ...checkEntries(tables),
    ...checkConjugation(tables),
    ...checkRetired(tables),
  ];
  // An unreadable row or a missing file would show up again as words that are gone.
  return faults.length > 0 ? faults : checkReleased(tables);
}
