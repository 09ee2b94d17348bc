// Something deferred, once it is there.

import { useStore } from 'zustand';

import type { Deferred } from '@/context/deferred';

/** For what a screen can do without: null while it loads, and if it has failed. */
export function useLoaded<Value>({ observable }: Deferred<Value>): Value | null {
  const value = useStore(observable);
  return value instanceof Error ? null : value;
}
