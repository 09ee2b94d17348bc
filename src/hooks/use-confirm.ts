// Asks in an action sheet before something that cannot be undone.

import { useActionSheet } from '@expo/react-native-action-sheet';
import { useRef } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePalette, useScheme, useTypography } from '@/context/presentation-context';
import type { TextSize } from '@/styles/typography';

import { nameDialog } from './name-dialog';

// The sheet's options have a fixed height, which holds two lines of this size.
const MAX_OPTION_PX = 21;

export type Confirmation = { title: string; message: string; confirm: string; cancel: string };

export function useConfirm(): (confirmation: Confirmation, onConfirm: () => void) => void {
  const { showActionSheetWithOptions } = useActionSheet();
  const palette = usePalette();
  const scheme = useScheme();
  const { text } = useTypography();
  // The phone enlarges the sheet's text by itself.
  const { fontScale } = useWindowDimensions();
  const sized = (size: TextSize, max = Infinity): number =>
    Math.min(Number(text[size].fontSize), max) / fontScale;
  const { bottom } = useSafeAreaInsets();
  // The sheet would queue a second copy behind the first on a double tap.
  const isOpen = useRef(false);

  return ({ title, message, confirm, cancel }, onConfirm) => {
    if (isOpen.current) {
      return;
    }
    isOpen.current = true;
    nameDialog(title);
    showActionSheetWithOptions(
      {
        title,
        message,
        options: [confirm, cancel],
        destructiveButtonIndex: 0,
        cancelButtonIndex: 1,
        useModal: true,
        userInterfaceStyle: scheme,
        destructiveColor: palette.bad,
        containerStyle: { backgroundColor: palette.surface, paddingBottom: bottom },
        titleTextStyle: { fontSize: sized('title'), color: palette.ink, fontWeight: 'bold' },
        messageTextStyle: { fontSize: sized('body'), color: palette.soft },
        textStyle: { fontSize: sized('body', MAX_OPTION_PX), color: palette.ink, flexShrink: 1 },
      },
      (index) => {
        isOpen.current = false;
        if (index === 0) {
          onConfirm();
        }
      },
    );
  };
}
