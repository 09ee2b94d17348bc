// What the services do once the app is up, and when it leaves the foreground.

import { useEffect } from 'react';
import { AppState } from 'react-native';

import type { Services } from '@/context/services';

// Evaluating the words blocks the thread, so the first screen is drawn before it.
const LEXICON_DELAY_MS = 100;

export function useLifecycle({ loadLexicon, speaker, store }: Services): void {
  useEffect(() => {
    const timer = setTimeout(loadLexicon, LEXICON_DELAY_MS);
    // The system may end the app at any moment once it has left the foreground.
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') {
        speaker.stop();
        store.flush();
      }
    });
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [loadLexicon, speaker, store]);
}
