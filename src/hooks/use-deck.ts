// A flashcard session that saves each swipe at once, and can take the last one back.

import { useRef, useState } from 'react';

import { useServices } from '@/context/services-context';
import { dealDeck, swipeCard, takeBackSwipe, type Deck } from '@/models/deck';
import { withGrades, withWordAsBefore, type Progress } from '@/models/records';

type DeckControls = { deck: Deck; swipe: (knewIt: boolean) => void; canUndo: boolean; undo: () => void };
type BeforeSwipe = { deck: Deck; progress: Progress; gradedId?: string };

export function useDeck(wordIds: readonly string[]): DeckControls {
  const { store } = useServices();
  const [deck, setDeck] = useState(() => dealDeck(wordIds));
  const [before, setBefore] = useState<BeforeSwipe | null>(null);
  const lastSwipedTurn = useRef(-1);

  function swipe(knewIt: boolean): void {
    // A button can be pressed while a swiped card is still on its way out.
    if (lastSwipedTurn.current >= deck.turn) {
      return;
    }
    lastSwipedTurn.current = deck.turn;
    const progress = store.observable.getState();
    const { deck: rest, grade } = swipeCard(deck, knewIt);
    if (grade) {
      store.set(withGrades(progress, [grade], new Date()));
    }
    setBefore({ deck, progress, gradedId: grade?.wordId });
    setDeck(rest);
  }

  function undo(): void {
    if (!before) {
      return;
    }
    lastSwipedTurn.current = deck.turn;
    if (before.gradedId) {
      store.set(withWordAsBefore(store.observable.getState(), before.gradedId, before.progress));
    }
    setBefore(null);
    setDeck(takeBackSwipe(deck, before.deck));
  }

  return { deck, swipe, canUndo: before !== null, undo };
}
