// The words that one of the learner's lists shows while it is open.

import { useFocusEffect, useRoute } from '@react-navigation/native';
import findLast from 'lodash/findLast';
import isEqual from 'lodash/isEqual';
import { useCallback, useEffect, useState } from 'react';

import { useServices } from '@/context/services-context';
import { LIST_TAGS, sortedWordIds, type ListKind, type ListOrder } from '@/models/word-lists';
import {
  changeWords,
  retagged,
  stateIn,
  withoutDifficulty,
  withProgressOf,
  type WordState,
} from '@/models/word-state';
import { useStack } from '@/navigation/routes';

import { useChangeWords, type WordRule } from './use-change-words';

/** The last tagged state of each word untagged in the list or its details. Tagged again, a word gets it back. */
function useSlips(kind: ListKind): ReadonlyMap<string, WordState> {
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

type ListedWords = {
  /** With any that were untagged by a slip, which stay in place to be tagged again. */
  shownIds: readonly string[];
  currentIds: () => string[];
  removeDifficult: (wordId: string) => void;
};

export function useListedWords(kind: ListKind, order: ListOrder): ListedWords {
  const { store, catalog, notify } = useServices();
  const change = useChangeWords();
  const slips = useSlips(kind);
  const listNow = useCallback(() => {
    const states = store.get('wordStates');
    return sortedWordIds(
      slips.size > 0 ? new Map([...states, ...slips]) : states,
      kind,
      order,
      catalog.wordIds,
    );
  }, [store, slips, kind, order, catalog]);

  const [shownIds, setShownIds] = useState(listNow);
  const refresh = useCallback(() => {
    const listed = listNow();
    setShownIds((shown) => (isEqual(shown, listed) ? shown : listed));
  }, [listNow]);
  useFocusEffect(refresh);

  function removeDifficult(wordId: string): void {
    const before = stateIn(store.get('wordStates'), wordId);
    function apply(rule: WordRule): void {
      change([wordId], rule);
      refresh();
    }
    apply(withoutDifficulty);
    notify('removedFromDifficult', () => apply((state) => withProgressOf(state, before)));
  }

  return {
    shownIds,
    currentIds: () => sortedWordIds(store.get('wordStates'), kind, order, catalog.wordIds),
    removeDifficult,
  };
}
