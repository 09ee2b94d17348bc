// Ties "Play all" to a list: it starts at the first row in view, and the list follows it.

import type { LegendListRef } from '@legendapp/list/react-native';
import { useEffect, useRef, useState } from 'react';
import type { ViewProps } from 'react-native';

import { createRecital, type Recital } from '@/audio/recital';
import { useIsMotionReduced } from '@/context/presentation-context';
import { useServices } from '@/context/services-context';
import { useLexicon } from '@/hooks/use-lexicon';
import { PAGE_SPACING } from '@/styles/spacing';

import type { ListWiring } from '../ui/ListPage';

import { watchHand } from './watch-hand';

type ListPlayer = { recital: Recital; playFromView: () => void; wiring: ListWiring; touchProps: ViewProps };

const MOSTLY = 0.5;
const WHOLLY = 0.95;

function shareInView(list: LegendListRef, headerPx: number, index: number): number {
  const { positionAtIndex, scroll, scrollLength, sizeAtIndex } = list.getState();
  const top = PAGE_SPACING.paddingTop + headerPx + positionAtIndex(index) - scroll;
  const height = sizeAtIndex(index) - PAGE_SPACING.gap;
  // A row that was never drawn has no size.
  return (Math.min(top + height, scrollLength) - Math.max(top, 0)) / height || 0;
}

export function useListPlayer(wordIds: readonly string[]): ListPlayer {
  const { speaker, store } = useServices();
  const lexicon = useLexicon();
  const animated = !useIsMotionReduced();
  const listRef = useRef<LegendListRef>(null);
  const headerPx = useRef(0);
  const [hand] = useState(watchHand);
  const [recital] = useState(() => createRecital(speaker, () => store.get('settings')));

  // When the list changes, it would go on in the old order, or with a word that is gone.
  useEffect(() => recital.close, [recital, wordIds]);

  useEffect(
    () =>
      recital.place.subscribe((place, before) => {
        const list = listRef.current;
        if (!list || !place || place.word === before?.word || hand.isOnList()) {
          return;
        }
        const index = list.getState().data.indexOf(place.word.id);
        // To the top, so that the list then stands still for a whole screen of words.
        if (shareInView(list, headerPx.current, index) < WHOLLY) {
          void list.scrollToIndex({ index, viewOffset: PAGE_SPACING.gap, animated });
        }
      }),
    [recital, hand, animated],
  );

  function playFromView(): void {
    const list = listRef.current;
    const firstId: unknown = list
      ?.getState()
      .data.find(
        (item, row) => typeof item === 'string' && shareInView(list, headerPx.current, row) > MOSTLY,
      );
    const index = wordIds.findIndex((wordId) => wordId === firstId);
    recital.start(wordIds.map(lexicon.word), Math.max(index, 0));
  }

  const wiring: ListWiring = {
    ref: listRef,
    onMetricsChange: ({ headerSize }) => (headerPx.current = headerSize),
    ...hand.dragProps,
  };
  return { recital, playFromView, wiring, touchProps: hand.touchProps };
}
