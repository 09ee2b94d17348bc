// Asks in an action sheet before something that cannot be undone.

import { useActionSheet } from '@expo/react-native-action-sheet';
import { useRef } from 'react';
import { AccessibilityInfo, Alert, Platform } from 'react-native';

import { useIsMotionReduced } from '@/context/presentation-context';
import { tapGate } from '@/context/tap-gate';
import { DOUBLE_TAP_MS } from '@/models/tap-gate';

import { nameDialog } from './name-dialog';
import { useSheetLook } from './use-sheet-look';

type Confirmation = { title: string; message: string; confirm: string; cancel: string };
type OnClose = (isConfirmed: boolean) => void;

/** On phones the library's sheet always slides, and VoiceOver cannot reach its buttons. */
async function needsDialog(isMotionReduced: boolean): Promise<boolean> {
  return Platform.OS !== 'web' && (isMotionReduced || AccessibilityInfo.isScreenReaderEnabled());
}

/** Taps on the system's dialog never pass the tap gate, so it opens once a double tap is over. */
function askInDialog(confirmation: Confirmation, onClose: OnClose): void {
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

  function askInSheet({ title, message, confirm, cancel }: Confirmation, onClose: OnClose): void {
    nameDialog(title);
    const buttons = { options: [confirm, cancel], destructiveButtonIndex: 0, cancelButtonIndex: 1 };
    showActionSheetWithOptions({ ...look, ...buttons, title, message, useModal: true }, (index) =>
      onClose(index === buttons.destructiveButtonIndex),
    );
  }

  return (confirmation, onConfirm) => {
    if (isOpen.current) {
      return;
    }
    isOpen.current = true;
    tapGate.noteShift();

    function close(isConfirmed: boolean): void {
      isOpen.current = false;
      tapGate.noteShift();
      if (isConfirmed) {
        onConfirm();
      }
    }

    void needsDialog(isMotionReduced).then((isNeeded) =>
      (isNeeded ? askInDialog : askInSheet)(confirmation, close),
    );
  };
}
