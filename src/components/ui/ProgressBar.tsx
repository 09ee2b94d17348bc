// A bar that pictures a figure which stands beside it in words.

import { useEffect, useState, type ReactElement } from 'react';
import { Animated, Platform } from 'react-native';

import { useIsMotionReduced, usePalette } from '@/context/presentation-context';

import { View } from './styled';

const FILL_MS = 200;

function MovingFill({ percent }: { percent: number }): ReactElement {
  const [scaleX] = useState(() => new Animated.Value(percent / 100));
  const duration = useIsMotionReduced() ? 0 : FILL_MS;
  const { brand } = usePalette();
  useEffect(() => {
    const useNativeDriver = Platform.OS !== 'web';
    Animated.timing(scaleX, { toValue: percent / 100, duration, useNativeDriver }).start();
  }, [scaleX, percent, duration]);
  return (
    <Animated.View
      style={{ flex: 1, backgroundColor: brand, transformOrigin: 'left', transform: [{ scaleX }] }}
    />
  );
}

/** `isMoving` is for a bar that fills while the learner watches. */
export function ProgressBar({ percent, isMoving }: { percent: number; isMoving?: boolean }): ReactElement {
  return (
    <View aria-hidden className="h-1.5 overflow-hidden rounded-card bg-line">
      {isMoving ? (
        <MovingFill percent={percent} />
      ) : (
        <View className="h-full bg-brand" style={{ width: `${percent}%` }} />
      )}
    </View>
  );
}
