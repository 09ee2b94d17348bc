// Decides which words may share a question, so that exactly one choice is right.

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
  // A Map, as thousands of keys on a plain object would delay the start of every quiz.
  const twins = new Map<string, Word[]>();
  for (const word of courseWords) {
    const key = appearance(word);
    twins.set(key, [...(twins.get(key) ?? []), word]);
  }
  const meanings = memoize(
    (word: Word) => new Set((twins.get(appearance(word)) ?? [word]).flatMap(senseKeys)),
  );

  // Twins have the same meanings, so this keeps them apart too.
  return (one, other) => ![...meanings(one)].some((sense) => meanings(other).has(sense));
}
