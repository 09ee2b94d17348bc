// Whether the screen is small for the size of its text.

import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTextScale } from '@/context/presentation-context';

const NARROWEST_ROOMY_WIDTH = 300;
const LOWEST_ROOMY_HEIGHT = 740;

/** Things side by side must stack. */
export function useIsCramped(): boolean {
  return useWindowDimensions().width / useTextScale() < NARROWEST_ROOMY_WIDTH;
}

/** What should show without scrolling must be set smaller. */
export function useIsShort(): boolean {
  const { top, bottom } = useSafeAreaInsets();
  return (useWindowDimensions().height - top - bottom) / useTextScale() < LOWEST_ROOMY_HEIGHT;
}
