// The room that a question has on this screen.

import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTextScale } from '@/context/presentation-context';
import { useIsShort } from '@/hooks/use-screen-room';
import { CARD_INSET_PX } from '@/styles/spacing';

// The title bar, the progress bar, the footer and the gaps between the cards.
const AROUND_CARDS_PX = 190;
const LEAST_FOR_CARDS_PX = 340;
const LARGEST_SCALE_FOR_ALL = 1.4;

export type QuestionRoom = {
  /** The width of a card's text. */
  linePx: number;
  scale: number;
  isShort: boolean;
  /** The prompt and the choices share one screen. Otherwise each takes what it needs, and the page scrolls. */
  holdsAll: boolean;
};

export function useQuestionRoom(): QuestionRoom {
  const { width, height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const scale = useTextScale();
  const forCardsPx = height - top - bottom - AROUND_CARDS_PX;
  return {
    linePx: width - 2 * CARD_INSET_PX,
    scale,
    isShort: useIsShort(),
    holdsAll: scale <= LARGEST_SCALE_FOR_ALL && forCardsPx >= LEAST_FOR_CARDS_PX * scale,
  };
}
