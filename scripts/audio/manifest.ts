// The record of what each clip was made from.

import { appendFileSync, existsSync } from 'node:fs';
import { basename, dirname } from 'node:path';

import sortBy from 'lodash/sortBy';

import { describeFaults } from '../content/fault';
import { readTable } from '../content/table';
import { toTableLine } from '../content/table-line';
import { writeFiles } from '../shared/write-files';

const COLUMNS = ['file', 'says', 'source', 'fingerprint', 'hash', 'phone_ms'] as const;

/**
 * `fingerprint` stands for what went into the clip, `hash` for the file that came out.
 * `phone_ms` has the length of each phone, so that the check finds them without the voice.
 */
export type ManifestRow = Record<(typeof COLUMNS)[number], string>;
export type Manifest = Map<string, ManifestRow>;

/** Of two rows for one file, as an interrupted run leaves them, the later counts. */
export function readManifest(path: string): Manifest {
  if (!existsSync(path)) {
    return new Map();
  }
  const { rows, faults } = readTable(path, COLUMNS);
  if (faults.length > 0) {
    throw new Error(describeFaults(faults).join('\n'));
  }
  return new Map(rows.map(({ cells }) => [cells.file, cells]));
}

export function writeManifest(path: string, rows: ManifestRow[]): void {
  const lines = [toTableLine(COLUMNS), ...sortBy(rows, 'file').map(toLine)];
  writeFiles(dirname(path), { [basename(path)]: lines.join('') });
}

export function appendToManifest(path: string, row: ManifestRow): void {
  appendFileSync(path, toLine(row));
}

function toLine(row: ManifestRow): string {
  return toTableLine(COLUMNS.map((column) => row[column]));
}
