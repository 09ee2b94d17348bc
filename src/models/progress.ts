// How much of a lesson or a book is known.

import type { WordStates } from './word-state';

export function knownAmong(states: WordStates, wordIds: readonly string[]): string[] {
  return wordIds.filter((wordId) => states.get(wordId)?.known);
}

export function countKnown(states: WordStates, wordIds: readonly string[]): number {
  return knownAmong(states, wordIds).length;
}

/** Multiplies first: in floating point, 29 / 50 * 100 is just under 58. */
export function percent(part: number, whole: number): number {
  return whole === 0 ? 0 : Math.floor((part * 100) / whole);
}
