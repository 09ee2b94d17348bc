// Knows the words that write a letter which is not spoken, or speak an ā which is not written.

import { type Letter, spellingError } from './letters';

const AFTER_SILENT_WAW = /^(?:لُو|لِي|لَات.|لَاءِ|لٰئِك.+)$/u;
const AMR = /عَمْر.$/u;

const ANY_PREFIXES = '(?:أَ)?(?:وَ|فَ)?(?:بِ|كَ|لِ)?';
/** Common words as they are often misspelt, with a fatha that would be spoken short. */
const FATHA_FOR_DAGGER_ALIF = [
  'هَ(?=ذَا$|ذِهِ$|ذَانِ$|ذَيْنِ$|ؤُلَاءِ$|كَذَا$)',
  'ذَ(?=لِك)',
  'لَ(?=كِنْ$|كِنِ$|كِنّ|كِن.ّ)',
  'أُولَ(?=ئِك)',
  '(?:الْ)?إِلَ(?=ه.$)',
  '(?:الرَّ|رَ)حْمَ(?=ن.$)',
  '(?:ال|لِ)لَّ(?=ه.$|هُمَّ$)',
].map((spelling) => new RegExp(`^${ANY_PREFIXES}${spelling}`, 'u'));

/** Takes a letter without marks. */
export function isSilent(letter: Letter, previous: Letter | undefined): boolean {
  const isLast = letter.after === '';
  if (letter.char === 'و') {
    return (
      (previous?.text === 'أُ' && AFTER_SILENT_WAW.test(letter.after)) || (isLast && AMR.test(letter.before))
    );
  }
  if (isLast && previous?.tanwin && previous.vowel === 'a') {
    return 'اى'.includes(letter.char);
  }
  const endsPluralVerb = isLast && previous?.char === 'و' && previous.vowel !== 'a' && !previous.tanwin;
  const isInHundred = previous?.text === 'مِ' && letter.after.startsWith('ئَ');
  return letter.char === 'ا' && (endsPluralVerb || isInHundred);
}

export function checkDaggerAlif(word: string, letters: Letter[]): void {
  const upToFatha = FATHA_FOR_DAGGER_ALIF.map((pattern) => pattern.exec(word)?.[0]).find(Boolean);
  const letter = letters.find(({ before, text }) => before + text === upToFatha);
  if (letter) {
    throw spellingError(letter, 'is spoken with a long ā in this word: write a dagger alif for its fatha');
  }
}
