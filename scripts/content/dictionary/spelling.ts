// Compares our fully vowelled words with those of dictionaries, which leave marks out and spell differently.

const FATHA = '\u064E';
const DAMMA = '\u064F';
const KASRA = '\u0650';
const SHADDA = '\u0651';
const SUKUN = '\u0652';
const VOWELS = [FATHA, DAMMA, KASRA, SUKUN];

type Letter = { letter: string; vowel?: string; isDoubled: boolean };

/** Evens out conventions: dagger alif, marks typed after lam-alif, the seat of hamza, and endings. */
function fold(word: string): string {
  return word
    .normalize('NFC')
    .replace(/\u0640/g, '')
    .replace(/\u0670/g, FATHA)
    .replace(/لا(\p{M}+)/gu, 'ل$1ا')
    .replace(/آ/g, 'ءَا')
    .replace(/[أإؤئ]/g, 'ء')
    .replace(/مِاء/, 'مِء')
    .replace(/\u064B(\u0651?[اى])$/, `${FATHA}$1`)
    .replace(/\u064D(\u0651?)$/, `${KASRA}$1ي`);
}

function split(word: string): Letter[] {
  return [...fold(word).matchAll(/(\p{L})(\p{M}*)/gu)].map(([, letter = '', marks = '']) => ({
    letter,
    vowel: VOWELS.find((vowel) => marks.includes(vowel)),
    isDoubled: marks.includes(SHADDA),
  }));
}

export function lettersOf(word: string): string {
  return fold(word).replace(/\p{M}/gu, '');
}

function marksAgree(ours: Letter, theirs: Letter, isLast: boolean): boolean {
  // A dictionary that writes a letter's vowel writes its shadda too.
  const showsDoubling = theirs.isDoubled || theirs.vowel !== undefined;
  if (showsDoubling && ours.isDoubled !== theirs.isDoubled) {
    return false;
  }
  // The last vowel is the case ending, and the vowel of a bare alif depends on the word before.
  return isLast || ours.letter === 'ا' || !theirs.vowel || theirs.vowel === (ours.vowel ?? SUKUN);
}

/** A mark that the dictionary leaves out is no disagreement. A different one is. */
export function agrees(ours: string, theirs: string): boolean {
  if (lettersOf(ours) !== lettersOf(theirs)) {
    return false;
  }
  const theirLetters = split(theirs);
  return split(ours).every((letter, index) =>
    marksAgree(letter, theirLetters[index] ?? letter, index === theirLetters.length - 1),
  );
}
