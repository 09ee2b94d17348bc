// Picks a text size at which no word breaks in the middle.

import { typographyAt } from './typography';

const FROM_THE_LARGEST = ['heading', 'title', 'body', 'caption'] as const;
export type FittedSize = (typeof FROM_THE_LARGEST)[number];

// A little over the mean width of a bold letter, as a share of the font size.
const LETTER_WIDTH = 0.6;

export function sizeToFit(text: string, largest: FittedSize, linePx: number, scale: number): FittedSize {
  const letters = Math.max(...text.split(/[ -]/).map((word) => word.length));
  const fits = (size: FittedSize): boolean =>
    letters * LETTER_WIDTH * Number(typographyAt(scale).text[size].fontSize) <= linePx;
  return FROM_THE_LARGEST.slice(FROM_THE_LARGEST.indexOf(largest)).find(fits) ?? 'caption';
}
