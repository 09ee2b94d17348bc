// How much room the screen has for the size of its text.

import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTextScale } from '@/context/presentation-context';
import { CARD_INSET_PX, WIDEST_PAGE_PX } from '@/styles/spacing';
import type { Line } from '@/styles/text-width';

const NARROWEST_ROOMY_WIDTH = 300;
const LOWEST_ROOMY_HEIGHT = 740;

/** A line of text on a card. */
export function useCardLine(): Line {
  const pagePx = Math.min(useWindowDimensions().width, WIDEST_PAGE_PX);
  return { linePx: pagePx - 2 * CARD_INSET_PX, scale: useTextScale() };
}

/** Larger text counts as a narrower screen. */
export function useIsNarrowerThan(widthPx: number): boolean {
  return useWindowDimensions().width / useTextScale() < widthPx;
}

/** Things side by side must stack. */
export function useIsCramped(): boolean {
  return useIsNarrowerThan(NARROWEST_ROOMY_WIDTH);
}

/** What should show without scrolling must be set smaller. */
export function useIsShort(): boolean {
  const { top, bottom } = useSafeAreaInsets();
  return (useWindowDimensions().height - top - bottom) / useTextScale() < LOWEST_ROOMY_HEIGHT;
}
