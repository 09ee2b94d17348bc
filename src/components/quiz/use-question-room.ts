// The room that a question has on this screen.

import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useCardLine, useIsShort } from '@/hooks/use-screen-room';
import type { Line } from '@/styles/text-width';

// The title bar, the progress bar, the footer and the gaps between the cards.
const AROUND_CARDS_PX = 190;
const LEAST_FOR_CARDS_PX = 340;
const LARGEST_SCALE_FOR_ALL = 1.4;

export type QuestionRoom = Line & {
  isShort: boolean;
  /** The prompt and the choices share one screen. Otherwise each takes what it needs, and the page scrolls. */
  holdsAll: boolean;
};

export function useQuestionRoom(): QuestionRoom {
  const { height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const { linePx, scale } = useCardLine();
  const forCardsPx = height - top - bottom - AROUND_CARDS_PX;
  return {
    linePx,
    scale,
    isShort: useIsShort(),
    holdsAll: scale <= LARGEST_SCALE_FOR_ALL && forCardsPx >= LEAST_FOR_CARDS_PX * scale,
  };
}
