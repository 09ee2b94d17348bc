// Keeps the row that "Play all" has reached in view.

import type { LegendListRef } from '@legendapp/list/react-native';
import { useEffect, useRef, type RefObject } from 'react';

import { useIsMotionReduced } from '@/context/presentation-context';
import { useServices } from '@/context/services-context';

export function useFollowRecital(wordIds: readonly string[]): RefObject<LegendListRef | null> {
  const { speaker } = useServices();
  const list = useRef<LegendListRef>(null);
  const animated = !useIsMotionReduced();

  useEffect(
    () =>
      speaker.observable.subscribe(({ recitedWordId }, before) => {
        const index =
          recitedWordId && recitedWordId !== before.recitedWordId ? wordIds.indexOf(recitedWordId) : -1;
        if (index >= 0) {
          void list.current?.scrollToIndex({ index, viewPosition: 0.5, animated });
        }
      }),
    [speaker, wordIds, animated],
  );

  return list;
}
