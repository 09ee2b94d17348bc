// Cuts a conjugated form into pieces that can be coloured without coming apart.

import type { Tense } from './content';

export type RootPlace = 0 | 1 | 2;
export type FormPiece = { text: string; rootPlace?: RootPlace };

const ROOT_PLACES = [0, 1, 2] as const;
const JOINER = '\u200d';
/** A letter with its marks. Lam and a following alif make one glyph, so they stay together. */
const LETTER = /ل[\u064b-\u0652]*[اأإآ][\u064b-\u0652]*|[^\u064b-\u0652\u0670][\u064b-\u0652\u0670]*/g;
const ENDS_UNJOINED = /[اأإآدذرزوؤءةى][\u064b-\u0652\u0670]*$/;

function joins(before: FormPiece | undefined, after: FormPiece | undefined): boolean {
  return before !== undefined && after !== undefined && !ENDS_UNJOINED.test(before.text);
}

/** The root by itself, as separate letters. */
export function rootPieces(root: string): FormPiece[] {
  return root.split(' ').map((letter, index) => ({ text: `${letter} `, rootPlace: ROOT_PLACES[index] }));
}

/** Goes by position, as an ending can repeat a root letter: the second ت of كَتَبْتُ is not the root's. */
export function splitAtRoot(arabic: string, tense: Tense): FormPiece[] {
  const letters: string[] = arabic.match(LETTER) ?? [];
  const rootStart = tense === 'present' ? 1 : 0;
  const pieces: FormPiece[] = [
    { text: letters.slice(0, rootStart).join('') },
    ...ROOT_PLACES.map((rootPlace) => ({ text: letters[rootStart + rootPlace] ?? '', rootPlace })),
    { text: letters.slice(rootStart + ROOT_PLACES.length).join('') },
  ].filter((piece) => piece.text);

  // Android shapes each coloured span by itself, so both sides of a cut must ask for the join.
  return pieces.map((piece, index) => ({
    ...piece,
    text: `${joins(pieces[index - 1], piece) ? JOINER : ''}${piece.text}${joins(piece, pieces[index + 1]) ? JOINER : ''}`,
  }));
}
