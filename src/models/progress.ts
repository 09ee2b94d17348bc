// How much of a lesson or a book is known.

import sumBy from 'lodash/sumBy';

import type { WordStates } from './word-state';

export function countKnown(states: WordStates, wordIds: readonly string[]): number {
  return sumBy(wordIds, (wordId) => (states.get(wordId)?.known ? 1 : 0));
}

/** Multiplies first: in floating point, 29 / 50 * 100 is just under 58. */
export function percent(part: number, whole: number): number {
  return whole === 0 ? 0 : Math.floor((part * 100) / whole);
}
