// Decides which words may share a question, so that exactly one choice is right.

import mapValues from 'lodash/mapValues';
import memoize from 'lodash/memoize';

import { spokenFormsOf, type Spoken, type Word } from './content';
import { DIRECTION_RULES, type Direction } from './directions';
import { senseKeys, soundKey, spellingKey } from './likeness';

export type FairPair = (one: Word, other: Word) => boolean;

/**
 * A question shows only a spelling or a sound, so a word counts as meaning all that its twins in the
 * course mean: "spring" is no distractor for the عَيْنٌ that was taught as "eye". Plurals and presents make
 * twins too, which keeps a word from the entry for its own plural.
 */
function pairingBy(appearance: (form: Spoken) => string, courseWords: readonly Word[]): FairPair {
  // A Map, as thousands of keys on a plain object would delay the start of a quiz.
  const twins = new Map<string, Word[]>();
  for (const word of courseWords) {
    for (const form of spokenFormsOf(word)) {
      const key = appearance(form);
      twins.set(key, twins.get(key)?.concat(word) ?? [word]);
    }
  }
  const meanings = memoize((word: Word) => {
    const alike = new Set(spokenFormsOf(word).flatMap((form) => twins.get(appearance(form)) ?? [word]));
    return new Set([...alike].flatMap(senseKeys));
  });

  // Twins have each other's meanings, so this keeps them apart too.
  return (one, other) => ![...meanings(one)].some((sense) => meanings(other).has(sense));
}

const PAIRINGS = mapValues({ spelling: spellingKey, sound: soundKey }, (appearance) =>
  memoize((courseWords: readonly Word[]) => pairingBy(appearance, courseWords)),
);

export function fairPairing(courseWords: readonly Word[], direction: Direction): FairPair {
  return PAIRINGS[DIRECTION_RULES[direction].twinsBy](courseWords);
}
