// The words that one of the learner's lists shows while it is open.

import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { useServices } from '@/context/services-context';
import { sortedWordIds, type ListKind, type ListOrder } from '@/models/word-lists';
import { stateIn, withoutDifficulty, withProgressOf } from '@/models/word-state';

import { useChangeWords, type WordRule } from './use-change-words';
import { useSlips } from './use-slips';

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
    setShownIds((shown) => (shown.join() === listed.join() ? shown : listed));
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
