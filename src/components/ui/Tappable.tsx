// Anything that can be tapped: a button by default, large enough for a thumb, and dimmed while pressed.

import { useContext, useLayoutEffect, useRef, type ComponentProps, type ReactElement } from 'react';

import { tapGate } from '@/context/tap-gate';

import { IsDraggedContext } from './drag-context';
import { Pressable } from './styled';

export type TappableProps = Omit<ComponentProps<typeof Pressable>, 'onPress'> & {
  onPress: () => void;
  /** What a press does, and to what. When a press changes it, the second half of a double tap is ignored. */
  meaning?: string | number | boolean;
};

export function Tappable({ className = '', onPress, meaning, ...pressable }: TappableProps): ReactElement {
  const isDragged = useContext(IsDraggedContext);
  const identity = useRef(null);
  useLayoutEffect(() => () => tapGate.noteChange(identity), [meaning, pressable.disabled]);

  function press(): void {
    if (!isDragged) {
      tapGate.notePress(identity);
      onPress();
    }
  }

  return (
    <Pressable
      role="button"
      className={`min-h-11 min-w-11 active:opacity-60 ${className}`}
      onPress={press}
      {...pressable}
    />
  );
}
