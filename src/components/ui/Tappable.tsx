// Anything that can be tapped: a button by default, large enough for a thumb, and dimmed while pressed.

import { useContext, useLayoutEffect, useRef, type ComponentProps, type ReactElement } from 'react';
import { Pressable, StyleSheet, type ViewProps } from 'react-native';

import { tapGate } from '@/context/tap-gate';
import { CONTROL_PX } from '@/styles/spacing';

import { IsDraggedContext } from './drag-context';
import { withClasses } from './styled';

const STYLES = StyleSheet.create({
  thumbSized: { minHeight: CONTROL_PX, minWidth: CONTROL_PX },
  pressed: { opacity: 0.6 },
});

export type TappableProps = Omit<ComponentProps<typeof Pressable>, 'onPress' | 'style'> & {
  style?: ViewProps['style'];
  onPress: () => void;
  /** What a press does, and to what. When a press changes it, the second half of a double tap is ignored. */
  meaning?: string | number | boolean;
};

function PlainTappable({ style, onPress, meaning, ...pressable }: TappableProps): ReactElement {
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
      style={({ pressed }) => [STYLES.thumbSized, style, pressed && STYLES.pressed]}
      onPress={press}
      {...pressable}
    />
  );
}

const TappableWithClasses = withClasses(PlainTappable);

/** One that never has a `className` is spared the cost of classes. */
export function Tappable(props: TappableProps): ReactElement {
  return props.className === undefined ? <PlainTappable {...props} /> : <TappableWithClasses {...props} />;
}
