// Fits a text to the width of a card.

import { useWindowDimensions } from 'react-native';

import { useTextScale } from '@/context/presentation-context';
import { fitText, type FittedSize } from '@/styles/fit-text';
import { CARD_INSET_PX } from '@/styles/spacing';

import type { LabelProps } from '../ui/Label';

/** `besidePx` is what other things take of the same line. */
export type Fitting = LabelProps & { size?: FittedSize; besidePx?: number };

type Fitted = { text: string; label: LabelProps };

export function useFittedText(whole: string, largest: FittedSize, besidePx = 0): Fitted {
  const linePx = useWindowDimensions().width - 2 * CARD_INSET_PX - besidePx;
  const { text, size } = fitText(whole, largest, linePx, useTextScale());
  // Android ignores soft hyphens unless hyphenation is on.
  return { text, label: { size, android_hyphenationFrequency: text === whole ? undefined : 'normal' } };
}
