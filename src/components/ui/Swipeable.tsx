// Sideways swipes. Their libraries are heavy, so they load once a screen that swipes has been drawn.

import { useEffect, type PropsWithChildren, type ReactNode } from 'react';

import { deferred } from '@/context/deferred';
import { useLoaded } from '@/hooks/use-loaded';

import type { SwipeProps } from './SwipeGesture';

const swipes = deferred('swipes', () => import('./SwipeGesture'));

/** Goes around every Swipeable, and around the list that scrolls them, or Android's scrolling ends a swipe. */
export function SwipeArea({ children }: PropsWithChildren): ReactNode {
  const loaded = useLoaded(swipes);
  useEffect(() => swipes.loadSoon(), []);
  return loaded ? <loaded.SwipeRoot>{children}</loaded.SwipeRoot> : children;
}

export function Swipeable(props: SwipeProps): ReactNode {
  const loaded = useLoaded(swipes);
  return loaded ? <loaded.SwipeGesture {...props} /> : props.children;
}
