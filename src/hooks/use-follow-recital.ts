// Keeps the row that "Play all" has reached in view.

import { useEffect, useRef, type RefObject } from 'react';
import type { FlatList, FlatListProps } from 'react-native';

import { useIsMotionReduced } from '@/context/presentation-context';
import { useServices } from '@/context/services-context';

type Following = Pick<FlatListProps<string>, 'onScrollToIndexFailed'> & {
  ref: RefObject<FlatList<string> | null>;
};

export function useFollowRecital(wordIds: readonly string[]): Following {
  const { speaker } = useServices();
  const ref = useRef<FlatList<string>>(null);
  const animated = !useIsMotionReduced();

  useEffect(
    () =>
      speaker.observable.subscribe(({ recitedWordId }, before) => {
        const index =
          recitedWordId && recitedWordId !== before.recitedWordId ? wordIds.indexOf(recitedWordId) : -1;
        if (index >= 0) {
          ref.current?.scrollToIndex({ index, viewPosition: 0.5, animated });
        }
      }),
    [speaker, wordIds, animated],
  );

  return {
    ref,
    // The row is not measured yet. Going near it renders it, and the next word lands exactly.
    onScrollToIndexFailed: ({ index, averageItemLength }) =>
      ref.current?.scrollToOffset({ offset: index * averageItemLength, animated }),
  };
}
