// Splits a written word into letters with their marks, and refuses marks that no spelling allows.

import { opensWithVowelOnStroke, STROKE } from './joining-stroke';

export type Vowel = 'a' | 'i' | 'u';

export type Letter = {
  char: string;
  /** The letter with its marks. */
  text: string;
  word: string;
  index: number;
  /** The word's text on either side of this letter. */
  before: string;
  after: string;
  /** Of a vowel mark or of tanwin. */
  vowel?: Vowel;
  tanwin: boolean;
  sukun: boolean;
  shadda: boolean;
  dagger: boolean;
  bare: boolean;
};

const SHORT_VOWELS: Record<string, Vowel> = { '\u064e': 'a', '\u0650': 'i', '\u064f': 'u' };
const TANWINS: Record<string, Vowel> = { '\u064b': 'a', '\u064d': 'i', '\u064c': 'u' };
const SHADDA = '\u0651';
const SUKUN = '\u0652';
const DAGGER_ALIF = '\u0670';

const LETTER = /[\u0621-\u063a\u0641-\u064a]/u;
const MARK = /[\u064b-\u0652\u0670]/u;
const LETTER_WITH_MARKS = new RegExp(`(?:${LETTER.source}|${STROKE})${MARK.source}*`, 'gu');
const PRESENTATION_FORM = /[\ufb50-\ufdff\ufe70-\ufefc]/u;

/** What other keyboards and copied verses bring, and what to type for each. */
const LOOK_ALIKES: Record<string, string> = {
  '\u06cc': 'ي (U+064A), or ى (U+0649) for a final ā,',
  '\u06d2': 'ي (U+064A)',
  '\u06a9': 'ك (U+0643)',
  '\u06aa': 'ك (U+0643)',
  '\u06be': 'ه (U+0647)',
  '\u06c1': 'ه (U+0647)',
  '\u06d5': 'ه (U+0647)',
  '\u06c3': 'ة (U+0629)',
  '\u0671': 'ا (U+0627)',
  '\u06e1': 'a sukun (U+0652)',
};

export function spellingError(letter: Letter, cause: string): Error {
  return new Error(`In "${letter.word}", letter ${letter.index + 1} (${letter.char}) ${cause}.`);
}

export function splitLetters(word: string): Letter[] {
  checkCharacters(word);
  const letters = [...word.matchAll(LETTER_WITH_MARKS)].map((match, index) =>
    toLetter(word, match[0], match.index, index),
  );
  letters.forEach(checkMarks);
  return letters;
}

function checkCharacters(word: string): void {
  [...word].forEach((char, position) => {
    if (LETTER.test(char) || (position > 0 ? MARK.test(char) : opensWithVowelOnStroke(word))) {
      return;
    }
    const code = char.codePointAt(0)?.toString(16).toUpperCase().padStart(4, '0');
    throw new Error(`In "${word}", ${JSON.stringify(char)} (U+${code}) ${describeStray(char)}.`);
  });
}

function describeStray(char: string): string {
  if (char === STROKE) {
    return 'is a tatweel, of which only one may open a suffix or close a prefix: remove it';
  }
  if (char in LOOK_ALIKES) {
    return `belongs to Persian, Urdu or Quranic writing: type ${LOOK_ALIKES[char]} instead`;
  }
  if (PRESENTATION_FORM.test(char)) {
    return 'is a presentation form: type the plain letters';
  }
  return MARK.test(char) ? 'is a mark without a letter' : 'is not an Arabic letter or vowel mark';
}

function toLetter(word: string, text: string, offset: number, index: number): Letter {
  const marks = [...text.slice(1)];
  return {
    char: text.charAt(0),
    text,
    word,
    index,
    before: word.slice(0, offset),
    after: word.slice(offset + text.length),
    vowel: marks.map((mark) => SHORT_VOWELS[mark] ?? TANWINS[mark]).find(Boolean),
    tanwin: marks.some((mark) => mark in TANWINS),
    sukun: marks.includes(SUKUN),
    shadda: marks.includes(SHADDA),
    dagger: marks.includes(DAGGER_ALIF),
    bare: marks.length === 0,
  };
}

function checkMarks(letter: Letter): void {
  const cause = findMarkFault(letter);
  if (cause) {
    throw spellingError(letter, cause);
  }
}

function findMarkFault(letter: Letter): string | undefined {
  const { char, vowel, tanwin, shadda, sukun, dagger, bare } = letter;
  const marksBesideShadda = letter.text.length - 1 - Number(shadda);
  if (dagger && vowel === 'a') {
    return 'has both fatha and dagger alif: keep the dagger alif alone';
  }
  if (marksBesideShadda > 1) {
    return 'has two vowel marks';
  }
  if (shadda && sukun) {
    return 'has shadda with sukun: a doubled letter carries a vowel';
  }
  if ('اى'.includes(char) && tanwin) {
    return 'carries tanwin, which belongs on the consonant before it';
  }
  if ('آى'.includes(char) && !bare) {
    return 'must carry no mark';
  }
  if (char === 'إ' && vowel !== 'i') {
    return 'must carry kasra';
  }
  if (char === 'أ' && vowel === 'i' && letter.index === 0) {
    return 'carries kasra, so its hamza goes below the alif';
  }
  return undefined;
}
