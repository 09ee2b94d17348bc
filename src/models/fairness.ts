// Decides which words may share a question, so that exactly one choice is right.

import groupBy from 'lodash/groupBy';
import memoize from 'lodash/memoize';

import type { Word } from './content';
import { senseKeys, soundKey } from './likeness';
import type { Direction } from './quiz';

export type FairPair = (one: Word, other: Word) => boolean;

/**
 * A question shows only a word's spelling or sound, so the word counts as meaning all that its twins
 * in the course mean: "spring" is no distractor for the عَيْنٌ that was taught as "eye".
 */
export function fairPairing(courseWords: readonly Word[], direction: Direction): FairPair {
  const appearance = direction === 'audio2tr' ? soundKey : (word: Word): string => word.arabic;
  const twins = groupBy(courseWords, appearance);
  const meanings = memoize((word: Word) => new Set((twins[appearance(word)] ?? [word]).flatMap(senseKeys)));

  // Twins have the same meanings, so this keeps them apart too.
  return (one, other) => ![...meanings(one)].some((sense) => meanings(other).has(sense));
}
