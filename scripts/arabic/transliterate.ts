// Writes the sounds of vowelled Arabic in Latin letters.

import { STROKE } from './joining-stroke';
import type { Vowel } from './letters';
import { type Sound, toSounds } from './sounds';

const LONG_VOWELS: Record<Vowel, string> = { a: 'ā', i: 'ī', u: 'ū' };
/** With an h after them, these would read as one sound. */
const DIGRAPH_STARTS = ['s', 't', 'k', 'd'];

/** Throws what `toSounds` throws, so it also serves as the spelling check. */
export function transliterate(arabic: string): string {
  const written = arabic.split(' ');
  return toSounds(arabic)
    .map((sounds, index) => writeWord(sounds, written[index] ?? ''))
    .join(' ');
}

function writeWord(sounds: Sound[], written: string): string {
  const latin = sounds
    .map((sound, index) => writeSound(sound, sounds[index - 1], sounds[index + 1]))
    .join('');
  return (written.startsWith(STROKE) ? '-' : '') + latin + (written.endsWith(STROKE) ? '-' : '');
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
