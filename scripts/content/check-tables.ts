// Collects every fault of a course's tables.

import { checkConjugation } from './check-conjugation';
import { checkEntries } from './check-entries';
import { checkOutline } from './check-outline';
import type { Fault } from './fault';
import type { Tables } from './tables';

export function checkTables(tables: Tables): Fault[] {
  const { books, lessons, entries, verbs, forms, released } = tables;
  return [
    ...[books, lessons, ...entries, verbs, forms, released].flatMap((table) => table.faults),
    ...checkOutline(tables),
    ...checkEntries(tables),
    ...checkConjugation(tables),
  ];
}
