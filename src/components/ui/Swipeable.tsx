// Lets its content be dragged sideways, and reports a swipe that goes far enough.

import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { useIsMotionReduced } from '@/context/presentation-context';

import { IsDraggedContext } from './drag-context';

type SwipeSide = 'left' | 'right';

const START_PX = 12;
const SWIPE_PX = 90;
const FLICK_PX = 40;
const FLICK_PX_PER_SECOND = 800;
const RETURN_MS = 200;

type SwipeableProps = PropsWithChildren<{
  onSwipe: (side: SwipeSide) => void;
  /** What a drag uncovers, to tell what letting go will do. */
  cues: Record<SwipeSide, ReactElement>;
}>;

export function Swipeable({ onSwipe, cues, children }: SwipeableProps): ReactElement {
  const [offset] = useState(() => new Animated.Value(0));
  const [isDragged, setIsDragged] = useState(false);
  const duration = useIsMotionReduced() ? 0 : RETURN_MS;
  const pan = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-START_PX, START_PX])
    .failOffsetY([-START_PX * 2, START_PX * 2])
    .onStart(() => setIsDragged(true))
    .onUpdate(({ translationX }) => {
      offset.setValue(translationX);
    })
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      const isFlick = velocityX * Math.sign(translationX) > FLICK_PX_PER_SECOND;
      if (isCompleted && Math.abs(translationX) > (isFlick ? FLICK_PX : SWIPE_PX)) {
        onSwipe(translationX > 0 ? 'right' : 'left');
      }
      Animated.timing(offset, { toValue: 0, duration, useNativeDriver: false }).start();
      setTimeout(() => setIsDragged(false), RETURN_MS);
    });

  return (
    <View className="overflow-hidden rounded-card">
      <View
        aria-hidden
        style={StyleSheet.absoluteFill}
        className="flex-row items-center justify-between px-5"
      >
        {cues.right}
        {cues.left}
      </View>
      <GestureDetector gesture={pan} touchAction="pan-y">
        <Animated.View style={{ transform: [{ translateX: offset }] }}>
          <IsDraggedContext value={isDragged}>{children}</IsDraggedContext>
        </Animated.View>
      </GestureDetector>
    </View>
  );
}
