// Whether text is so large for the screen that things side by side must stack.

import { useWindowDimensions } from 'react-native';

import { useTextScale } from '@/context/presentation-context';

const NARROWEST_ROOMY_WIDTH = 300;

export function useIsCramped(): boolean {
  return useWindowDimensions().width / useTextScale() < NARROWEST_ROOMY_WIDTH;
}
