// Remembers the words untagged in an open list or its details, and gives each its date and run back if it is tagged again.

import { useRoute } from '@react-navigation/native';
import findLast from 'lodash/findLast';
import { useEffect, useState } from 'react';

import { useServices } from '@/context/services-context';
import { LIST_TAGS, type ListKind } from '@/models/word-lists';
import { changeWords, retagged, stateIn, type WordState } from '@/models/word-state';
import { useStack } from '@/navigation/routes';

/** Gives the last tagged state of each. */
export function useSlips(kind: ListKind): ReadonlyMap<string, WordState> {
  const { store } = useServices();
  const stack = useStack();
  const { key } = useRoute();
  const [slips] = useState(() => new Map<string, WordState>());

  useEffect(() => {
    const tag = LIST_TAGS[kind];
    if (!tag) {
      return undefined;
    }
    return store.observable.subscribe(({ wordStates }, before) => {
      if (wordStates === before.wordStates) {
        return;
      }
      const hasTag = (wordId: string): boolean => wordStates.get(wordId)?.[tag] === true;
      const isInList = findLast(stack.getState().routes, ({ name }) => name !== 'WordDetail')?.key === key;
      for (const state of isInList ? before.wordStates.values() : []) {
        if (state[tag] && !hasTag(state.wordId)) {
          slips.set(state.wordId, state);
        }
      }
      const back = new Map([...slips].filter(([wordId]) => hasTag(wordId)));
      if (back.size > 0) {
        back.forEach((_, wordId) => slips.delete(wordId));
        const restore = (state: WordState): WordState => retagged(state, tag, stateIn(back, state.wordId));
        store.set({ wordStates: changeWords(wordStates, back.keys(), restore) });
      }
    });
  }, [kind, key, slips, stack, store]);

  return slips;
}
