// Asks in an action sheet before something that cannot be undone.

import { useActionSheet } from '@expo/react-native-action-sheet';
import { useRef } from 'react';
import { Alert, Platform } from 'react-native';

import { useIsMotionReduced } from '@/context/presentation-context';

import { nameDialog } from './name-dialog';
import { useSheetLook } from './use-sheet-look';

type Confirmation = { title: string; message: string; confirm: string; cancel: string };

export function useConfirm(): (confirmation: Confirmation, onConfirm: () => void) => void {
  const { showActionSheetWithOptions } = useActionSheet();
  const look = useSheetLook();
  const isMotionReduced = useIsMotionReduced();
  // The sheet would queue a second copy behind the first on a double tap.
  const isOpen = useRef(false);

  return ({ title, message, confirm, cancel }, onConfirm) => {
    // The library's sheet always slides. On iOS it is the system's, and global.css stills it on the web.
    if (isMotionReduced && Platform.OS === 'android') {
      const buttons = [{ text: cancel }, { text: confirm, onPress: onConfirm }];
      Alert.alert(title, message, buttons, { cancelable: true });
      return;
    }
    if (isOpen.current) {
      return;
    }
    isOpen.current = true;
    nameDialog(title);
    const buttons = { options: [confirm, cancel], destructiveButtonIndex: 0, cancelButtonIndex: 1 };
    showActionSheetWithOptions({ ...look, ...buttons, title, message, useModal: true }, (index) => {
      isOpen.current = false;
      if (index === buttons.destructiveButtonIndex) {
        onConfirm();
      }
    });
  };
}
