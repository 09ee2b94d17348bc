// How much the learner has enlarged the phone's text.

import { useWindowDimensions } from 'react-native';

export function useSystemTextScale(): number {
  return useWindowDimensions().fontScale;
}
