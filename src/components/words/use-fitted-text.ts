// Fits a text to the width of a card.

import { useWindowDimensions, type TextProps } from 'react-native';

import { useTextScale } from '@/context/presentation-context';
import { fitText, type FittedSize } from '@/styles/fit-text';
import { CARD_INSET_PX } from '@/styles/spacing';

/** `besidePx` is what other things take of the same line. */
export type Fitting = { size?: FittedSize; besidePx?: number; className?: string };

type Fitted = { text: string; label: { size: FittedSize } & Pick<TextProps, 'android_hyphenationFrequency'> };

export function useFittedText(whole: string, largest: FittedSize, besidePx = 0): Fitted {
  const linePx = useWindowDimensions().width - 2 * CARD_INSET_PX - besidePx;
  const { text, size } = fitText(whole, largest, linePx, useTextScale());
  // Android ignores soft hyphens unless hyphenation is on.
  return { text, label: { size, android_hyphenationFrequency: text === whole ? undefined : 'normal' } };
}
