// Unmarks those of a quiz's words that are now known, and can put their flags back with their dates.

import { useState } from 'react';

import { useServices } from '@/context/services-context';
import { useChangeWords } from '@/hooks/use-change-words';
import { useRecords } from '@/hooks/use-records';
import { knownAndMarked, tagged, untagged, type WordStates } from '@/models/word-state';

type UnmarkKnown = { knownCount: number; unmarkedCount: number; unmark: () => void; undo: () => void };

export function useUnmarkKnown(wordIds: readonly string[]): UnmarkKnown {
  const { store } = useServices();
  const changeWords = useChangeWords();
  const [unmarked, setUnmarked] = useState<WordStates>(new Map());
  const knownCount = useRecords(({ wordStates }) => knownAndMarked(wordStates, wordIds).size);

  function unmark(): void {
    const known = knownAndMarked(store.get('wordStates'), wordIds);
    setUnmarked((before) => new Map([...before, ...known]));
    changeWords(known.keys(), (state) => untagged(state, 'marked'));
  }

  function undo(): void {
    changeWords(unmarked.keys(), (state) => tagged(state, 'marked', unmarked.get(state.wordId)?.markedAt));
    setUnmarked(new Map());
  }

  return { knownCount, unmarkedCount: unmarked.size, unmark, undo };
}
