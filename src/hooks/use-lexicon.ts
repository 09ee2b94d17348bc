// The course's words, for screens behind the LexiconGate.

import { useServices } from '@/context/services-context';
import type { Lexicon } from '@/course/lexicon';

export function useLexicon(): Lexicon {
  const lexicon = useServices().lexicon.getState();
  if (lexicon === null || lexicon instanceof Error) {
    throw lexicon ?? new Error('useLexicon needs a LexiconGate above it.');
  }
  return lexicon;
}
