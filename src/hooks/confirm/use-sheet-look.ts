// The colours and text sizes of the action sheet.

import type { ActionSheetOptions } from '@expo/react-native-action-sheet';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePalette, useScheme, useTypography } from '@/context/presentation-context';
import type { TextSize } from '@/styles/typography';

// The sheet's options have a fixed height, which holds two lines of this size.
const MAX_OPTION_PX = 21;

export function useSheetLook(): Partial<ActionSheetOptions> {
  const palette = usePalette();
  const { text } = useTypography();
  const { bottom } = useSafeAreaInsets();
  // The phone enlarges the sheet's text by itself.
  const { fontScale } = useWindowDimensions();
  const sized = (size: TextSize, max = Infinity): number =>
    Math.min(Number(text[size].fontSize), max) / fontScale;

  return {
    userInterfaceStyle: useScheme(),
    destructiveColor: palette.bad,
    containerStyle: {
      backgroundColor: palette.surface,
      paddingBottom: bottom,
      borderTopLeftRadius: 16,
      borderTopRightRadius: 16,
    },
    titleTextStyle: { fontSize: sized('title'), color: palette.ink, fontWeight: 'bold' },
    messageTextStyle: { fontSize: sized('body'), color: palette.soft },
    textStyle: { fontSize: sized('body', MAX_OPTION_PX), color: palette.ink, flexShrink: 1 },
  };
}
