// The joining stroke (tatweel), which shows the side on which a prefix or suffix meets its word.

export const STROKE = '\u0640';

const STROKE_AT_EDGE = /^\u0640(?=[^\u0640\p{M}])|(?<=[^\u0640])\u0640$/gu;

/** Leaves a stroke that carries a suffix's first vowel, as in ـِي, and any that is out of place. */
export function withoutStrokes(word: string): string {
  return word.replace(STROKE_AT_EDGE, '');
}

export function opensWithVowelOnStroke(word: string): boolean {
  return /^\u0640[\u064b-\u0650]/u.test(word);
}
