// Takes the touches that the tap gate refuses, before any control, sheet or tab sees them.

import type { PropsWithChildren, ReactElement } from 'react';
import { type GestureResponderEvent } from 'react-native';

import { View } from '@/components/ui/styled';
import { tapGate } from '@/context/tap-gate';

function isRefused({ nativeEvent }: GestureResponderEvent): boolean {
  return !tapGate.admit({ x: nativeEvent.pageX, y: nativeEvent.pageY, time: nativeEvent.timestamp });
}

export function TapFilter({ children }: PropsWithChildren): ReactElement {
  return (
    <View
      className="flex-1"
      onStartShouldSetResponderCapture={isRefused}
      onTouchEnd={({ nativeEvent }) => tapGate.noteRelease(nativeEvent.timestamp)}
    >
      {children}
    </View>
  );
}
