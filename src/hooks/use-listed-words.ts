// The words of one of the learner's lists.

import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';

import { useServices } from '@/context/services-context';
import { sortedWordIds, type ListKind, type ListOrder } from '@/models/word-lists';
import { withoutProgress, type WordStates } from '@/models/word-state';

import { useChangeWords } from './use-change-words';

type ListedWords = {
  /** As they were on arrival, so that a word untagged by a slip stays in place to be tagged again. */
  shownIds: string[];
  currentIds: () => string[];
  removeDifficult: (wordId: string) => void;
};

export function useListedWords(kind: ListKind, order: ListOrder): ListedWords {
  const { store, catalog } = useServices();
  const changeWords = useChangeWords();
  const [shown, setShown] = useState<WordStates>(() => store.get('wordStates'));
  const refresh = useCallback(() => setShown(store.get('wordStates')), [store]);
  useFocusEffect(refresh);

  return {
    shownIds: useMemo(
      () => sortedWordIds(shown, kind, order, catalog.wordIds),
      [shown, kind, order, catalog],
    ),
    currentIds: () => sortedWordIds(store.get('wordStates'), kind, order, catalog.wordIds),
    removeDifficult: (wordId) => {
      changeWords([wordId], withoutProgress);
      refresh();
    },
  };
}
