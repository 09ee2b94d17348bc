// Tells a run of cells that was sorted or slid from one that was corrected.
// A correction brings new values. A shift hands the old ones on from cell to cell.

import range from 'lodash/range';
import sortBy from 'lodash/sortBy';
import sortedUniq from 'lodash/sortedUniq';
import uniq from 'lodash/uniq';

/** The cell of a new row has neither a former value nor a former place. */
export type Cell = { is: string; was?: string; formerPlace?: number };

/** The cell at `from` gave up the value, and the one at `to` gained it. */
export type Move = { value: string; from: number; to: number };

/** Rewording near-synonyms can hand a few translations on. */
const MAX_CHANCE_MOVES = 3;

function isChanged({ is, was }: Cell): boolean {
  return is !== was;
}

function findMoves(cells: Cell[]): Move[] {
  const givenUp = cells.map((cell) => (isChanged(cell) ? cell.was : undefined));
  return cells.flatMap((cell, to) => {
    const from = isChanged(cell) ? givenUp.indexOf(cell.is) : -1;
    if (from < 0) {
      return [];
    }
    givenUp[from] = undefined;
    return [{ value: cell.is, from, to }];
  });
}

/** As in a swap or a slide: one value gives way to another that came just as far. */
function pushes(first: Move, second: Move): boolean {
  return first.to === second.from && Math.abs(first.to - first.from) === Math.abs(second.to - second.from);
}

/** For cells of free text. Gives a move that shows the shift, if there is one. */
export function findTextShift(cells: Cell[]): Move | undefined {
  const moves = findMoves(cells).filter(({ value }) => value);
  const isShifted =
    moves.length > MAX_CHANCE_MOVES ||
    moves.length === cells.filter(isChanged).length ||
    moves.some((move) => cells[move.from]?.is === '' || moves.some((other) => pushes(move, other)));
  return isShifted ? moves[0] : undefined;
}

/** Equal values stand together, whatever the language and direction of the sort. */
function isSorted(cells: Cell[]): boolean {
  const values = cells.map(({ is }) => is);
  return sortedUniq(values).length === uniq(values).length;
}

/** The rows were sorted without this column. */
function stayedBehind(cells: Cell[]): boolean {
  return sortBy(cells, 'formerPlace').every(
    ({ was }, index) => was === undefined || was === cells[index]?.is,
  );
}

/** Cells were inserted or deleted, and all below them followed. A gap of one may have been filled in since. */
function hasSlid(cells: Cell[]): boolean {
  const below = cells.slice(cells.findIndex(isChanged));
  return range(1 - below.length, below.length).some((distance) =>
    below.every(({ is }, index) => {
      const arrived = below[index - distance]?.was;
      return arrived === undefined ? is === '' || Math.abs(distance) === 1 : is === arrived;
    }),
  );
}

/** For cells with a few fixed values, where two opposite corrections already look like a swap. */
export function findChoiceShift(cells: Cell[]): Move | undefined {
  const moves = findMoves(cells);
  const isScrambled = moves.length > Math.max(2 * MAX_CHANCE_MOVES, cells.length / 4);
  const isShifted =
    moves.length > 1 && (isScrambled || isSorted(cells) || stayedBehind(cells) || hasSlid(cells));
  return isShifted ? moves.find(({ value }) => value) : undefined;
}
