// Lets its content be dragged sideways on the UI thread, and reports a swipe that goes far enough.

import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useIsMotionReduced } from '@/context/presentation-context';

import { IsDraggedContext } from './drag-context';
import { View } from './styled';

export { GestureHandlerRootView as SwipeRoot } from 'react-native-gesture-handler';

type SwipeSide = 'left' | 'right';

const START_PX = 12;
const SWIPE_PX = 90;
const FLICK_PX = 40;
const FLICK_PX_PER_SECOND = 800;
const MOVE_MS = 160;
const SETTLE_MS = 200;
const FILL = { flex: 1 };

export type SwipeProps = PropsWithChildren<{
  onSwipe: (side: SwipeSide) => void;
  /** What a drag uncovers, to tell what letting go will do. */
  cues: Record<SwipeSide, ReactElement>;
  /** A card fills its space. A row closes as it leaves. */
  kind: 'card' | 'row';
}>;

export function SwipeGesture({ onSwipe, cues, kind, children }: SwipeProps): ReactElement {
  const { width } = useWindowDimensions();
  const timing = { duration: useIsMotionReduced() ? 0 : MOVE_MS };
  const [isDragged, setIsDragged] = useState(false);
  const offset = useSharedValue(0);
  const height = useSharedValue(0);
  const closedPx = useSharedValue(0);
  const sliding = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  const closing = useAnimatedStyle(() => ({ marginBottom: -closedPx.get() }));

  function settle(): void {
    setTimeout(() => setIsDragged(false), SETTLE_MS);
  }

  function leave(side: SwipeSide): void {
    onSwipe(side);
    // A list may keep the row out of sight, and show it again after an Undo.
    setTimeout(() => [offset, closedPx].forEach((distance) => distance.set(0)), SETTLE_MS);
  }

  const pan = Gesture.Pan()
    .activeOffsetX([-START_PX, START_PX])
    .failOffsetY([-START_PX * 2, START_PX * 2])
    .onStart(() => {
      'worklet';
      scheduleOnRN(setIsDragged, true);
    })
    .onUpdate(({ translationX }) => {
      'worklet';
      offset.set(translationX);
    })
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      'worklet';
      scheduleOnRN(settle);
      const way = Math.sign(translationX);
      const needed = velocityX * way > FLICK_PX_PER_SECOND ? FLICK_PX : SWIPE_PX;
      if (!isCompleted || Math.abs(translationX) <= needed) {
        offset.set(withTiming(0, timing));
        return;
      }
      closedPx.set(withTiming(height.get(), timing));
      offset.set(withTiming(way * width, timing, () => scheduleOnRN(leave, way > 0 ? 'right' : 'left')));
    });

  return (
    <View testID="swipeable" className={kind === 'card' ? 'flex-1' : 'overflow-hidden'}>
      <View
        aria-hidden
        style={StyleSheet.absoluteFill}
        className="flex-row items-center justify-between px-5"
      >
        {cues.right}
        {cues.left}
      </View>
      <GestureDetector gesture={pan} touchAction="pan-y">
        <Animated.View
          style={[sliding, kind === 'card' ? FILL : closing]}
          onLayout={({ nativeEvent }) => height.set(nativeEvent.layout.height)}
        >
          <IsDraggedContext value={isDragged}>{children}</IsDraggedContext>
        </Animated.View>
      </GestureDetector>
    </View>
  );
}
