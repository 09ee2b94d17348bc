// Asks in an action sheet before something that cannot be undone.

import { useActionSheet } from '@expo/react-native-action-sheet';
import { useRef } from 'react';
import { Alert, Platform } from 'react-native';

import { useIsMotionReduced } from '@/context/presentation-context';
import { tapGate } from '@/context/tap-gate';
import { DOUBLE_TAP_MS } from '@/models/tap-gate';

import { nameDialog } from './name-dialog';
import { useSheetLook } from './use-sheet-look';

type Confirmation = { title: string; message: string; confirm: string; cancel: string };

/** Taps on the system's dialog never pass the tap gate, so it opens once a double tap is over. */
function askInDialog(confirmation: Confirmation, onClose: (isConfirmed: boolean) => void): void {
  const { title, message, confirm, cancel } = confirmation;
  const onDismiss = (): void => onClose(false);
  const buttons = [
    { text: cancel, style: 'cancel' as const, onPress: onDismiss },
    { text: confirm, style: 'destructive' as const, onPress: () => onClose(true) },
  ];
  setTimeout(() => Alert.alert(title, message, buttons, { cancelable: true, onDismiss }), DOUBLE_TAP_MS);
}

export function useConfirm(): (confirmation: Confirmation, onConfirm: () => void) => void {
  const { showActionSheetWithOptions } = useActionSheet();
  const look = useSheetLook();
  const isMotionReduced = useIsMotionReduced();
  // The sheet would queue a second copy behind the first when Back is pressed twice.
  const isOpen = useRef(false);

  return (confirmation, onConfirm) => {
    if (isOpen.current) {
      return;
    }
    isOpen.current = true;
    tapGate.noteNewLayer();

    function close(isConfirmed: boolean): void {
      isOpen.current = false;
      tapGate.noteNewLayer();
      if (isConfirmed) {
        onConfirm();
      }
    }

    // The library's sheet always slides on phones. On the web, global.css stills it.
    if (isMotionReduced && Platform.OS !== 'web') {
      askInDialog(confirmation, close);
      return;
    }
    const { title, message, confirm, cancel } = confirmation;
    nameDialog(title);
    const buttons = { options: [confirm, cancel], destructiveButtonIndex: 0, cancelButtonIndex: 1 };
    showActionSheetWithOptions({ ...look, ...buttons, title, message, useModal: true }, (index) =>
      close(index === buttons.destructiveButtonIndex),
    );
  };
}
