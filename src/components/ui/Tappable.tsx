// Anything that can be tapped: a button by default, large enough for a thumb, and dimmed while pressed.

import { useContext, type ComponentProps, type ReactElement } from 'react';
import { Pressable } from 'react-native';

import { IsDraggedContext } from './drag-context';

export type TappableProps = Omit<ComponentProps<typeof Pressable>, 'onPress'> & { onPress: () => void };

export function Tappable({ className = '', onPress, ...pressable }: TappableProps): ReactElement {
  const isDragged = useContext(IsDraggedContext);
  return (
    <Pressable
      role="button"
      className={`min-h-11 min-w-11 active:opacity-60 ${className}`}
      onPress={() => !isDragged && onPress()}
      {...pressable}
    />
  );
}
