// Lets its content be dragged sideways, and reports a swipe that goes far enough.

import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

export type SwipeSide = 'left' | 'right';

const START_PX = 12;
const SWIPE_PX = 90;
const FLICK_PX = 40;
const FLICK_PX_PER_SECOND = 800;

type SwipeableProps = PropsWithChildren<{
  onSwipe: (side: SwipeSide) => void;
  /** What a drag uncovers, to tell what letting go will do. */
  cues: Record<SwipeSide, ReactElement>;
}>;

export function Swipeable({ onSwipe, cues, children }: SwipeableProps): ReactElement {
  const offset = useSharedValue(0);
  const pan = Gesture.Pan()
    .activeOffsetX([-START_PX, START_PX])
    .failOffsetY([-START_PX * 2, START_PX * 2])
    .onUpdate(({ translationX }) => {
      offset.set(translationX);
    })
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      const isFlick = velocityX * Math.sign(translationX) > FLICK_PX_PER_SECOND;
      if (isCompleted && Math.abs(translationX) > (isFlick ? FLICK_PX : SWIPE_PX)) {
        scheduleOnRN(onSwipe, translationX > 0 ? 'right' : 'left');
      }
      offset.set(withTiming(0));
    });
  const dragged = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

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
        <Animated.View style={dragged}>{children}</Animated.View>
      </GestureDetector>
    </View>
  );
}
