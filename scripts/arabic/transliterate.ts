// Writes the sounds of vowelled Arabic in Latin letters.

import type { Vowel } from './letters';
import { type Sound, toSounds } from './sounds';

const LONG_VOWELS: Record<Vowel, string> = { a: 'ā', i: 'ī', u: 'ū' };
/** With an h after them, these would read as one sound. */
const DIGRAPH_STARTS = ['s', 't', 'k', 'd'];

/** Throws what `toSounds` throws, so it also serves as the spelling check. */
export function transliterate(arabic: string): string {
  return toSounds(arabic)
    .map((word) => word.map((sound, index) => writeSound(sound, word[index - 1], word[index + 1])).join(''))
    .join(' ');
}

function writeSound(sound: Sound, previous: Sound | undefined, next: Sound | undefined): string {
  if (sound.kind === 'vowel') {
    return sound.long ? LONG_VOWELS[sound.vowel] : sound.vowel;
  }
  const { consonant, doubled, endsArticle } = sound;
  const before = previous?.kind === 'consonant' ? previous : undefined;
  if (consonant === 'ʾ' && (!previous || before?.endsArticle)) {
    return '';
  }
  const dot = consonant === 'h' && before && DIGRAPH_STARTS.includes(before.consonant) ? '·' : '';
  const hyphen = endsArticle && next ? '-' : '';
  return dot + consonant + hyphen + (doubled ? consonant : '');
}
