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
