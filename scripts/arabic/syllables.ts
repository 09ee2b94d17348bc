// Divides the sounds of a word into syllables, and weighs each.

import sumBy from 'lodash/sumBy';

import type { Sound } from './sounds';

export type Syllable = {
  /** The place of its vowel among the word's sounds. */
  vowelIndex: number;
  weight: 'light' | 'heavy' | 'superheavy';
};

export function toSyllables(word: Sound[]): Syllable[] {
  const vowelIndexes = word.flatMap((sound, index) => (sound.kind === 'vowel' ? [index] : []));
  return vowelIndexes.map((vowelIndex, index) => {
    const nextVowelIndex = vowelIndexes[index + 1];
    // One consonant, or half a doubled one, opens the next syllable and adds no weight to this one.
    const opensNext = nextVowelIndex === undefined ? 0 : 1;
    const beats = sumBy(word.slice(vowelIndex, nextVowelIndex), beatsOf) - opensNext;
    return { vowelIndex, weight: weigh(beats) };
  });
}

function beatsOf(sound: Sound): number {
  return (sound.kind === 'vowel' ? sound.long : sound.doubled) ? 2 : 1;
}

function weigh(beats: number): Syllable['weight'] {
  if (beats > 2) {
    return 'superheavy';
  }
  return beats === 2 ? 'heavy' : 'light';
}
