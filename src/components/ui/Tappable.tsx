// Anything that can be tapped: a button by default, large enough for a thumb, and dimmed while pressed.

import type { ReactElement } from 'react';
import { Pressable, type PressableProps } from 'react-native';

export type TappableProps = Omit<PressableProps, 'onPress'> & { onPress: () => void };

export function Tappable({ className = '', onPress, ...pressable }: TappableProps): ReactElement {
  return (
    <Pressable
      role="button"
      className={`min-h-11 min-w-11 active:opacity-60 ${className}`}
      onPress={() => onPress()}
      {...pressable}
    />
  );
}
