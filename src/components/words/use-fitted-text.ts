// Fits a text to the width of a card.

import { useCardLine } from '@/hooks/use-screen-room';
import { fitText, type FittedSize } from '@/styles/fit-text';

import type { LabelProps } from '../ui/Label';

/** `besidePx` is what other things take of the same line. */
export type Fitting = LabelProps & { size?: FittedSize; besidePx?: number };

type Fitted = { text: string; label: LabelProps };

export function useFittedText(whole: string, largest: FittedSize, besidePx = 0): Fitted {
  const { linePx, scale } = useCardLine();
  const { text, size } = fitText(whole, largest, linePx - besidePx, scale);
  // Android ignores soft hyphens unless hyphenation is on.
  return { text, label: { size, android_hyphenationFrequency: text === whole ? undefined : 'normal' } };
}
