// Turns fully vowelled Arabic into sounds, for both the transliteration and the clips.

import { findConsonantFault, LONG_VOWEL_LETTERS } from './consonant-faults';
import { checkDaggerAlif, isSilent } from './irregular-spellings';
import { STROKE, withoutStrokes } from './joining-stroke';
import { type Letter, spellingError, splitLetters, type Vowel } from './letters';
import { readWordStart, type WordStart } from './word-start';

// prettier-ignore
export const CONSONANTS = [
  'ʾ', 'b', 't', 'th', 'j', 'ḥ', 'kh', 'd', 'dh', 'r', 'z', 's', 'sh', 'ṣ',
  'ḍ', 'ṭ', 'ẓ', 'ʿ', 'gh', 'f', 'q', 'k', 'l', 'm', 'n', 'h', 'w', 'y',
] as const;
export type Consonant = (typeof CONSONANTS)[number];

export type ConsonantSound = {
  kind: 'consonant';
  consonant: Consonant;
  doubled: boolean;
  endsArticle: boolean;
};
export type VowelSound = { kind: 'vowel'; vowel: Vowel; long: boolean; inAllah?: boolean };
export type Sound = ConsonantSound | VowelSound;

/** In the order of CONSONANTS. */
const ALPHABET = 'ءبتثجحخدذرزسشصضطظعغفقكلمنهوي';
/** A suffix such as ـِي is spoken alone, so it opens with a hamza as every vowel does. */
const HAMZA_SEATS = `أإؤئ${STROKE}`;

/**
 * Gives the sounds of each word as it is spoken in its phrase.
 * Throws, naming the word, the letter and the cause, unless the text is fully vowelled in house spelling.
 */
export function toSounds(arabic: string): Sound[][] {
  const words = arabic.normalize('NFC').split(' ');
  if (words.includes('')) {
    throw new Error(arabic.trim() ? `"${arabic}" has a stray space.` : 'The Arabic is empty.');
  }
  const spoken = words.map((word, index) => readWord(withoutStrokes(word), index === 0));
  return spoken.map(({ sounds, lastLetter }, index) =>
    spoken[index + 1]?.joinsPrevious ? joinToWasl(sounds, lastLetter) : sounds,
  );
}

type ReadWord = { sounds: Sound[]; lastLetter: Letter | undefined; joinsPrevious: boolean };

function readWord(word: string, opensEntry: boolean): ReadWord {
  const letters = splitLetters(word);
  checkDaggerAlif(word, letters);
  const start = readWordStart(letters, opensEntry);
  const sounds = letters.flatMap((letter) => {
    if (start.waslAlifs.includes(letter)) {
      return opensEntry && letter.index === 0 ? [consonant('ʾ'), vowel(letter.vowel ?? 'a')] : [];
    }
    return readLetter(letter, letters, start);
  });
  const [first] = letters;
  // Between two names, ibn is written without its alif.
  const isBn = !opensEntry && word.startsWith('بْن');
  if (first?.sukun && !isBn) {
    throw spellingError(first, 'opens the word with sukun');
  }
  return { sounds, lastLetter: letters.at(-1), joinsPrevious: isBn || start.waslAlifs[0] === first };
}

function readLetter(letter: Letter, letters: Letter[], start: WordStart): Sound[] {
  const previous = letters[letter.index - 1];
  if (letter.char === 'آ') {
    return [consonant('ʾ'), vowel('a', true)];
  }
  if (
    letter.bare &&
    (letter === start.articleLam || isSilent(letter, previous) || lengthens(letter, previous))
  ) {
    return [];
  }
  const spokenAs = toConsonant(letter);
  const fault = findConsonantFault(letter, letters);
  if (fault) {
    throw spellingError(letter, fault);
  }
  const next = letters[letter.index + 1];
  const isLong = next !== undefined && !start.waslAlifs.includes(next) && lengthens(next, letter);
  return [
    { ...consonant(spokenAs), doubled: letter.shadda, endsArticle: letter === start.articleEnd },
    ...(letter.dagger ? [{ ...vowel('a', true), inAllah: letter.char === 'ل' && letter.shadda }] : []),
    ...(letter.vowel ? [vowel(letter.vowel, isLong)] : []),
    ...(letter.tanwin ? [consonant('n')] : []),
  ];
}

function lengthens(letter: Letter, previous: Letter | undefined): boolean {
  if (!letter.bare || !previous?.vowel || isSilent(letter, previous)) {
    return false;
  }
  return LONG_VOWEL_LETTERS[letter.char] === previous.vowel && (letter.char !== 'ى' || letter.after === '');
}

function toConsonant(letter: Letter): Consonant {
  const char = HAMZA_SEATS.includes(letter.char) ? 'ء' : letter.char.replace('ة', 'ت');
  const found = CONSONANTS[ALPHABET.indexOf(char)];
  if (!found) {
    throw spellingError(letter, describeMisplacedAlif(letter));
  }
  return found;
}

function describeMisplacedAlif(alif: Letter): string {
  if (alif.char === 'ى') {
    return 'must end the word and follow fatha';
  }
  if (alif.index === 0) {
    return 'needs a hamza, or else a letter with sukun or shadda after it';
  }
  return alif.bare ? 'must follow fatha' : 'must carry no mark inside a word';
}

/** Before hamzat al-wasl a long vowel is shortened, and tanwin takes a helping kasra. */
function joinToWasl(sounds: Sound[], lastLetter: Letter | undefined): Sound[] {
  const last = sounds.at(-1);
  if (last?.kind === 'vowel') {
    return [...sounds.slice(0, -1), vowel(last.vowel)];
  }
  // The silent alif of a plural verb may hide the sukun.
  if (lastLetter && (lastLetter.sukun || last?.consonant !== 'n')) {
    throw spellingError(
      lastLetter,
      'stands before hamzat al-wasl, so the word must end in its helping vowel',
    );
  }
  return [...sounds, vowel('i')];
}

function consonant(sound: Consonant): ConsonantSound {
  return { kind: 'consonant', consonant: sound, doubled: false, endsArticle: false };
}

function vowel(sound: Vowel, long = false): VowelSound {
  return { kind: 'vowel', vowel: sound, long };
}
