// What the services do once the app is up, and when it leaves the foreground.

import { useEffect } from 'react';
import { AppState } from 'react-native';

import { afterDrawing } from '@/context/deferred';
import type { Services } from '@/context/services';

import { laterScreens } from './later';

export function useLifecycle({ lexicon, speaker, store }: Services): void {
  useEffect(() => lexicon.loadSoon(), [lexicon]);
  useEffect(() => laterScreens.loadSoon(), []);
  useEffect(() => afterDrawing(store.keepCopy), [store]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      speaker.setIsInForeground(state === 'active');
      // The system may end the app at any moment once it has left the foreground.
      if (state !== 'active') {
        store.flush();
      }
    });
    return () => subscription.remove();
  }, [speaker, store]);
}
