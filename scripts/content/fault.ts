// What is wrong in a table, where, and how it is shown.

import sortBy from 'lodash/sortBy';

/** Without a line, the place is the whole file. */
export type Place = { file: string; line?: number };
export type Fault = Place & { cause: string };

export function faultAt({ file, line }: Place, cause: string): Fault {
  return { file, line, cause };
}

export function describePlace({ file, line }: Place): string {
  return line === undefined ? file : `${file}:${line}`;
}

/** One line for each fault, in the order of the files. */
export function describeFaults(faults: Fault[]): string[] {
  return sortBy(faults, 'file', 'line').map((fault) => `${describePlace(fault)}: ${fault.cause}`);
}

/** A fault for each row whose key an earlier row has. A row with an empty key repeats nothing. */
export function findRepeats<T extends Place>(
  rows: T[],
  keyOf: (row: T) => string,
  nameOf: (row: T) => string,
): Fault[] {
  const firstRows = new Map<string, T>();
  return rows.flatMap((row) => {
    const key = keyOf(row);
    const first = firstRows.get(key);
    if (first) {
      return [faultAt(row, `${nameOf(row)} is already at ${describePlace(first)}`)];
    }
    if (key) {
      firstRows.set(key, row);
    }
    return [];
  });
}

/** Runs a rule on each row. The rule lists its causes, with false for each check that passed. */
export function checkRows<Cells>(
  rows: (Place & { cells: Cells })[],
  rule: (cells: Cells) => (string | false)[],
): Fault[] {
  return rows.flatMap((row) => rule(row.cells).flatMap((cause) => (cause ? [faultAt(row, cause)] : [])));
}

export function stopOnFaults(faults: Fault[]): void {
  if (faults.length === 0) {
    return;
  }
  const count = faults.length === 1 ? '1 fault' : `${faults.length} faults`;
  throw new Error([...describeFaults(faults), `${count}. Nothing was written.`].join('\n'));
}
