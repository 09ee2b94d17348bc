// Learners' progress is stored by word id, so a released id must stay, and stay with its word.

import intersection from 'lodash/intersection';
import sortBy from 'lodash/sortBy';

import { STROKE } from '../arabic/joining-stroke';
import { type Fault, faultAt } from './fault';
import { toTableText } from './table-line';
import { type CellsOf, COLUMNS, type RowOf } from './tables';

type Identity = CellsOf<'released'>;
type Listed = RowOf<'released'>;

function describe({ arabic, en }: Identity): string {
  return `${arabic} "${en}"`;
}

function isUnchanged(a: Identity, b: Identity): boolean {
  return a.arabic === b.arabic && a.en === b.en;
}

function sharesSense(a: Identity, b: Identity): boolean {
  return a.arabic === b.arabic && intersection(a.en.split(/, */), b.en.split(/, */)).length > 0;
}

/** A homonym or synonym that takes over an id changes one cell only, just as a correction does. */
function takeover(entry: Identity, own: Identity, released: Identity[]): string | undefined {
  const formerSelf =
    released.find((other) => isUnchanged(entry, other)) ??
    [own, ...released].find((other) => sharesSense(entry, other));
  if (!formerSelf || formerSelf === own) {
    return undefined;
  }
  return `${describe(entry)} was released as ${formerSelf.word_id}, and ${own.word_id} belongs to ${describe(own)}`;
}

function move(own: Identity, entries: Listed[]): string | undefined {
  const moved = entries.find(({ cells }) => isUnchanged(cells, own));
  return moved && `${own.word_id} belongs to ${describe(own)}, which now has the id ${moved.cells.word_id}`;
}

function replacement(entry: Identity, own: Identity): string | undefined {
  const isSameArabic = entry.arabic.replaceAll(STROKE, '') === own.arabic.replaceAll(STROKE, '');
  if (isSameArabic || entry.en === own.en) {
    return undefined;
  }
  return (
    `${own.word_id} was released as ${describe(own)} and is now ${describe(entry)}; another word needs a new id. ` +
    'To correct both the Arabic and the English, change one, run npm run content:release, then change the other'
  );
}

function disappearance(own: Identity): string {
  return (
    `${own.word_id} was released as ${describe(own)} and is in no lesson. Put its row back, or run ` +
    `npm run content:retire -- ${own.word_id}, with --into KEPT_ID if another word stands for it`
  );
}

/** A fault for each released id that is gone or now stands for another word. */
export function findBrokenIds(released: Listed[], entries: Listed[]): Fault[] {
  const entriesById = new Map(entries.map((row) => [row.cells.word_id, row]));
  const identities = released.map(({ cells }) => cells);
  return released.flatMap((row) => {
    const entry = entriesById.get(row.cells.word_id);
    if (!entry) {
      return [faultAt(row, disappearance(row.cells))];
    }
    if (isUnchanged(entry.cells, row.cells)) {
      return [];
    }
    const cause =
      takeover(entry.cells, row.cells, identities) ??
      move(row.cells, entries) ??
      replacement(entry.cells, row.cells);
    return cause ? [faultAt(entry, cause)] : [];
  });
}

export function findUnlisted(released: Listed[], entries: Listed[]): Listed[] {
  const listedIds = new Set(released.map(({ cells }) => cells.word_id));
  return entries.filter(({ cells }) => !listedIds.has(cells.word_id));
}

export function toReleasedList(entries: Listed[]): string {
  const words = entries.map(({ cells }) => cells);
  return toTableText(COLUMNS.released, sortBy(words, 'word_id'));
}
