// Applies a rule to words and saves the result.

import { useServices } from '@/context/services-context';
import { changeWords, type WordState } from '@/models/word-state';

export type WordRule = (state: WordState, now: string) => WordState;

export function useChangeWords(): (wordIds: Iterable<string>, rule: WordRule) => void {
  const { store } = useServices();
  return (wordIds, rule) => {
    const now = new Date().toISOString();
    store.set({ wordStates: changeWords(store.get('wordStates'), wordIds, (state) => rule(state, now)) });
  };
}
