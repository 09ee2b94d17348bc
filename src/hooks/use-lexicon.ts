// The course's words, on a screen that has waited for them.

import { useServices } from '@/context/services-context';
import type { Lexicon } from '@/course/lexicon';

export function useLexicon(): Lexicon {
  const lexicon = useServices().lexicon.observable.getState();
  if (lexicon === null || lexicon instanceof Error) {
    throw lexicon ?? new Error('useLexicon is for screens that wait for the words.');
  }
  return lexicon;
}
