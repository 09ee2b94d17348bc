// A flashcard session that saves each swipe at once.

import { useRef, useState } from 'react';

import { dealDeck, swipeCard, type Deck } from '@/models/deck';
import { graded } from '@/models/word-state';

import { useChangeWords } from './use-change-words';

export function useDeck(wordIds: readonly string[]): { deck: Deck; swipe: (knewIt: boolean) => void } {
  const changeWords = useChangeWords();
  const [deck, setDeck] = useState(() => dealDeck(wordIds));
  const lastSwipedTurn = useRef(-1);

  function swipe(knewIt: boolean): void {
    if (lastSwipedTurn.current >= deck.turn) {
      return;
    }
    lastSwipedTurn.current = deck.turn;
    const { deck: rest, grade } = swipeCard(deck, knewIt);
    if (grade) {
      changeWords([grade.wordId], (state, now) => graded(state, grade.isCorrect, now));
    }
    setDeck(rest);
  }

  return { deck, swipe };
}
