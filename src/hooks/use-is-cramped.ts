// Whether text is so large for the screen that things side by side must stack.

import { useWindowDimensions } from 'react-native';

import { MANUAL_TEXT_SCALE } from '@/styles/text-scale';

const NARROWEST_ROOMY_WIDTH = 300;

export function useIsCramped(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / (fontScale * MANUAL_TEXT_SCALE) < NARROWEST_ROOMY_WIDTH;
}
