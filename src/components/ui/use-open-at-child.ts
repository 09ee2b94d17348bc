// Opens a page at one of its children, as soon as that child's place is known.

import { useRef, type RefObject } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';

import { PAGE_SPACING } from '@/styles/spacing';

type Wiring = { pageRef: RefObject<ScrollView | null>; openAtChild: (event: LayoutChangeEvent) => void };

export function useOpenAtChild(): Wiring {
  const pageRef = useRef<ScrollView>(null);
  const hasOpened = useRef(false);

  function openAtChild({ nativeEvent }: LayoutChangeEvent): void {
    if (!hasOpened.current) {
      hasOpened.current = true;
      pageRef.current?.scrollTo({ y: nativeEvent.layout.y - PAGE_SPACING.gap, animated: false });
    }
  }

  return { pageRef, openAtChild };
}
