// Reads a tab-separated table into clean cells, whatever editor or spreadsheet saved it.

import { existsSync, readFileSync } from 'node:fs';

import { CsvError, parse } from 'csv-parse/sync';
import difference from 'lodash/difference';
import zipObject from 'lodash/zipObject';

import type { Fault } from './fault';

export type Row<Column extends string> = {
  file: string;
  line: number;
  lastLine: number;
  cells: Record<Column, string>;
};

export type Table<Column extends string> = {
  file: string;
  text: string;
  /** The rows that could be read. With faults, some may be missing. */
  rows: Row<Column>[];
  faults: Fault[];
};

type Line = { line: number; lastLine: number; cells: string[] };

// French sets these marks off by a space, at which a line must not break.
const SPACE_AT_MARK = / (?=[?!:;»])|(?<=«) /g;

/** NFC also puts a vowel and its shadda in one order. \p{Cf} holds direction marks, and an emoji's joiner. */
function clean(cell: string): string {
  return cell
    .replace(/(?!\u200D\p{Extended_Pictographic})\p{Cf}/gu, '')
    .replace(/\p{Zs}+/gu, ' ')
    .trim()
    .replace(SPACE_AT_MARK, '\u00A0')
    .normalize('NFC');
}

function splitLines(file: string, text: string): { lines: Line[]; faults: Fault[] } {
  const lines: Line[] = [];
  let line = 1;
  try {
    parse(text, {
      bom: true,
      delimiter: '\t',
      relax_column_count: true,
      relax_quotes: true,
      on_record: (cells: string[], info) => {
        lines.push({ line, lastLine: info.lines, cells: cells.map(clean) });
        line = info.lines + 1;
        return null;
      },
    });
  } catch (error) {
    if (!(error instanceof CsvError)) {
      throw error;
    }
    return {
      lines,
      faults: [{ file, line, cause: 'a cell opens a quotation mark (") and never closes it' }],
    };
  }
  return { lines, faults: [] };
}

function headerCause(
  header: string[],
  columns: readonly string[],
  optional: readonly string[],
): string | undefined {
  const required = difference(columns, optional);
  const missing = difference(required, header);
  const found =
    header
      .filter(Boolean)
      .map((name) => `"${name}"`)
      .join(', ') || 'nothing';
  if (missing.length === required.length) {
    return `the first row must be the header ${required.join(', ')}, separated by tabs, but it has ${found}`;
  }
  if (missing.length > 0) {
    return `the header lacks ${missing.join(', ')}; it has ${found}`;
  }
  const repeated = columns.find((name) => header.indexOf(name) !== header.lastIndexOf(name));
  return repeated && `the header has ${repeated} twice; rename or delete one of the two columns`;
}

function shapeCause(cells: string[], header: string[], columns: readonly string[]): string | undefined {
  const readCells = cells.filter((_, index) => columns.includes(header[index] ?? ''));
  // A note may have several lines, but a tab in it is the sign of a swallowed row.
  if (cells.some((cell) => cell.includes('\t')) || readCells.some((cell) => cell.includes('\n'))) {
    return 'a cell holds a line break or a tab, or opens a quotation mark (") that a later cell closes';
  }
  if (readCells.some((cell) => /\p{Cc}/u.test(cell))) {
    return 'a cell holds an invisible control character; type it again';
  }
  if (cells.length !== header.length) {
    return `the row has ${cells.length} cells, but the header has ${header.length} (an empty cell needs its tab)`;
  }
  const stray = cells.find((cell, index) => cell && !header[index]);
  return stray && `"${stray}" stands in a column without a name; if it is a note, head the column "notes"`;
}

/** An optional column that the table lacks is read as empty cells. Any further column holds the editor's notes. */
export function readTable<Column extends string>(
  file: string,
  columns: readonly Column[],
  optional: readonly Column[] = [],
): Table<Column> {
  if (!existsSync(file)) {
    return { file, text: '', rows: [], faults: [{ file, cause: 'the file is missing' }] };
  }
  // csv-parse counts a CRLF inside quotes as two lines.
  const text = readFileSync(file, 'utf8').replace(/\r\n?/g, '\n');
  const refuse = (line: number, cause: string): Table<Column> => ({
    file,
    text,
    rows: [],
    faults: [{ file, line, cause }],
  });

  const undecoded = text.split('\n').findIndex((line) => /[\uFFFD\0]/.test(line));
  if (undecoded >= 0) {
    return refuse(undecoded + 1, 'the text is not UTF-8; save the file as tab-separated text in UTF-8');
  }

  const { lines, faults } = splitLines(file, text);
  const [header = { line: 1, cells: [] }, ...body] = lines.filter(({ cells }) => cells.some(Boolean));
  const names = header.cells.map((name) => name.toLowerCase().replaceAll(' ', '_'));
  const wrongHeader = headerCause(names, columns, optional);
  if (wrongHeader) {
    return refuse(header.line, wrongHeader);
  }

  const rows: Row<Column>[] = [];
  for (const { line, lastLine, cells } of body) {
    const cause = shapeCause(cells, names, columns);
    const values = columns.map((column) => cells[names.indexOf(column)] ?? '');
    if (cause) {
      faults.push({ file, line, cause });
    } else if (values.some(Boolean)) {
      rows.push({ file, line, lastLine, cells: zipObject(columns, values) as Record<Column, string> });
    }
  }
  return { file, text, rows, faults };
}
