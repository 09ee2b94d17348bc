// Scrolls a page just far enough to show one of its children.

import { useEffect, useRef, type RefObject } from 'react';
import type { ScrollView, View } from 'react-native';

import { useIsMotionReduced } from '@/context/presentation-context';

const MARGIN_PX = 10;

type Wiring = {
  pageProps: ScrollView['props'] & { ref: RefObject<ScrollView | null> };
  childRef: RefObject<View | null>;
};

export function useScrollIntoView(isDue: boolean): Wiring {
  const animated = !useIsMotionReduced();
  const pageRef = useRef<ScrollView>(null);
  const childRef = useRef<View>(null);
  const inView = useRef({ top: 0, height: 0 });

  useEffect(() => {
    if (!isDue) {
      return;
    }
    childRef.current?.measure((_left, top, _width, height) => {
      const showsItsEnd = Math.max(inView.current.top, top + height + MARGIN_PX - inView.current.height);
      pageRef.current?.scrollTo({ y: Math.min(showsItsEnd, top - MARGIN_PX), animated });
    });
  }, [isDue, animated]);

  return {
    childRef,
    pageProps: {
      ref: pageRef,
      scrollEventThrottle: 16,
      onScroll: ({ nativeEvent }) => (inView.current.top = nativeEvent.contentOffset.y),
      onLayout: ({ nativeEvent }) => (inView.current.height = nativeEvent.layout.height),
    },
  };
}
