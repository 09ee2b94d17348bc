// How wide a text will be, so that its place can be laid out before it is drawn.

import { typographyAt, type ArabicSize, type TextSize } from './typography';

// As shares of the font size. With the allowance for a few wide letters, no entry of the course is wider.
const ARABIC_LETTER = 0.39;
const LATIN_LETTER = 0.5;
const ALLOWANCE = 1.6;

const ARABIC_PADDING_PX = 8;
const VOWEL_MARKS = /[\u064b-\u065f\u0670]/g;

export type Line = { linePx: number; scale: number };

export function arabicWidthPx(arabic: string, size: ArabicSize, scale: number): number {
  const letters = arabic.replace(VOWEL_MARKS, '').length;
  const fontPx = Number(typographyAt(scale).arabic[size].fontSize);
  return (letters * ARABIC_LETTER + ALLOWANCE) * fontPx + ARABIC_PADDING_PX;
}

export function textWidthPx(text: string, size: TextSize, scale: number): number {
  return (text.length * LATIN_LETTER + ALLOWANCE) * Number(typographyAt(scale).text[size].fontSize);
}

/** The first of the sizes at which the Arabic takes one line, or else the last. */
export function fitArabic(
  arabic: string,
  sizes: readonly [ArabicSize, ...ArabicSize[]],
  { linePx, scale }: Line,
): ArabicSize {
  return sizes.reduce((size, smaller) => (arabicWidthPx(arabic, size, scale) <= linePx ? size : smaller));
}
