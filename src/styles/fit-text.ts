// Sets a text so that no word of it breaks without a hyphen.

import { typographyAt } from './typography';

const FROM_THE_LARGEST = ['heading', 'title', 'body', 'caption'] as const;
export type FittedSize = (typeof FROM_THE_LARGEST)[number];

// A little over the mean width of a bold letter, as a share of the font size.
const LETTER_WIDTH = 0.6;

const SOFT_HYPHEN = '\u00ad';
const VOWELS = 'aeiouyäöüàâéèêëîïôûıāīū';
/** A syllable ends before the one consonant sound that starts the next, which suits all five languages. */
const SYLLABLE_END = new RegExp(
  `[${VOWELS}]+[^${VOWELS}]*?(?=(?:sch|ck|[cdgkpst]h|[bcfgp][lr]|[dt]r|[^${VOWELS}])[${VOWELS}].)`,
  'g',
);

export function longestWordPx(text: string, size: FittedSize, scale: number): number {
  const letters = Math.max(...text.split(/[ -]/).map((word) => word.length));
  return letters * LETTER_WIDTH * Number(typographyAt(scale).text[size].fontSize);
}

/** Takes the largest size at which every word fits the line. A word that fits at none may be hyphenated. */
export function fitText(
  text: string,
  largest: FittedSize,
  linePx: number,
  scale: number,
): { size: FittedSize; text: string } {
  const fits = (words: string, size: FittedSize): boolean => longestWordPx(words, size, scale) <= linePx;
  const size = FROM_THE_LARGEST.slice(FROM_THE_LARGEST.indexOf(largest)).find((each) => fits(text, each));
  if (size) {
    return { size, text };
  }
  const hyphenated = text.replace(/[^ -]+/g, (word) =>
    fits(word, 'caption') ? word : word.replace(SYLLABLE_END, `$&${SOFT_HYPHEN}`),
  );
  return { size: 'caption', text: hyphenated };
}
