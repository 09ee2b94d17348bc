// Unmarks chosen words whose run is full, and can put their flags back with their dates and runs.

import { useState } from 'react';

import { useChangeWords } from '@/hooks/use-change-words';
import { useWordStates } from '@/hooks/use-records';
import { MAX_ASKED } from '@/models/quiz';
import { toggleGroup } from '@/models/selection';
import { readyToUnmark } from '@/models/word-lists';
import { retagged, stateIn, untagged, type WordStates } from '@/models/word-state';

type Unmarking = {
  offeredIds: string[];
  chosenIds: string[];
  toggle: (wordId: string) => void;
  unmark: () => void;
  unmarkedCount: number;
  undo: () => void;
};

export function useUnmarking(wordIds: readonly string[]): Unmarking {
  const states = useWordStates();
  const changeWords = useChangeWords();
  const [kept, setKept] = useState<ReadonlySet<string>>(new Set());
  const [unmarked, setUnmarked] = useState<WordStates>(new Map());
  // No more at a time than a quiz asks. The rest move up as these go.
  const offeredIds = readyToUnmark(states, wordIds).slice(0, MAX_ASKED);
  const chosenIds = offeredIds.filter((wordId) => !kept.has(wordId));

  function unmark(): void {
    setUnmarked(
      new Map([...unmarked, ...chosenIds.map((wordId) => [wordId, stateIn(states, wordId)] as const)]),
    );
    changeWords(chosenIds, (state) => untagged(state, 'marked'));
  }

  function undo(): void {
    changeWords(unmarked.keys(), (state) => retagged(state, 'marked', stateIn(unmarked, state.wordId)));
    setUnmarked(new Map());
  }

  return {
    offeredIds,
    chosenIds,
    toggle: (wordId) => setKept((before) => toggleGroup(before, [wordId])),
    unmark,
    unmarkedCount: unmarked.size,
    undo,
  };
}
