// Says what is wrong with the marks of a spoken consonant, given its neighbours.

import { isSilent } from './irregular-spellings';
import type { Letter } from './letters';

export const LONG_VOWEL_LETTERS: Record<string, Letter['vowel']> = { ا: 'a', ى: 'a', ي: 'i', و: 'u' };

export function findConsonantFault(letter: Letter, letters: Letter[]): string | undefined {
  const previous = letters[letter.index - 1];
  const next = letters[letter.index + 1];
  if (!letter.vowel && !letter.sukun && !letter.dagger) {
    return next ? 'has no vowel or sukun' : 'is the last letter and has no vowel, tanwin or sukun';
  }
  if (letter.shadda && (!previous || previous.sukun)) {
    return 'has shadda but no vowel before it';
  }
  if (letter.sukun && previous?.vowel && previous.vowel === LONG_VOWEL_LETTERS[letter.char]) {
    return 'is a long vowel, which carries no sukun';
  }
  if (letter.char === 'ة') {
    return findTaMarbutaFault(letter, previous, next);
  }
  return letter.tanwin ? findTanwinFault(letter, next) : undefined;
}

function findTaMarbutaFault(letter: Letter, previous?: Letter, next?: Letter): string | undefined {
  if (next) {
    return 'can only end a word';
  }
  if (!letter.vowel) {
    return 'needs its case ending';
  }
  const followsA = previous && (previous.vowel === 'a' || 'اآ'.includes(previous.char));
  return followsA ? undefined : 'must follow fatha or alif';
}

function findTanwinFault(letter: Letter, next?: Letter): string | undefined {
  if (next) {
    const endsInSilentLetter = next.bare && next.after === '' && isSilent(next, letter);
    return endsInSilentLetter ? undefined : 'has tanwin before the end of the word';
  }
  return letter.vowel === 'a' && !'ءأ'.includes(letter.char)
    ? 'has fathatan but no alif after it'
    : undefined;
}
