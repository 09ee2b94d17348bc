// A flashcard session.

import shuffle from 'lodash/shuffle';

import type { Answer } from './quiz';

export type Deck = {
  queue: readonly string[];
  size: number;
  /** Cards that got "Again" at least once. */
  repeated: ReadonlySet<string>;
  /** Counts swipes and undos, which tells two showings of one card apart. */
  turn: number;
};

export function dealDeck(wordIds: readonly string[]): Deck {
  return { queue: shuffle(wordIds), size: wordIds.length, repeated: new Set(), turn: 0 };
}

/** "I knew it" is graded only on a card's first showing, or it would cancel each "Again". */
export function swipeCard(deck: Deck, knewIt: boolean): { deck: Deck; grade?: Answer } {
  const [wordId, ...rest] = deck.queue;
  if (wordId === undefined) {
    return { deck };
  }
  const turn = deck.turn + 1;
  const grade = { wordId, isCorrect: knewIt };
  if (knewIt) {
    return { deck: { ...deck, queue: rest, turn }, grade: deck.repeated.has(wordId) ? undefined : grade };
  }
  return {
    deck: { ...deck, queue: [...rest, wordId], repeated: new Set(deck.repeated).add(wordId), turn },
    grade,
  };
}

export function takeBackSwipe(deck: Deck, before: Deck): Deck {
  return { ...before, turn: deck.turn + 1 };
}

export function deckSummary(deck: Deck): { known: number; again: number } {
  return { known: deck.size - deck.repeated.size, again: deck.repeated.size };
}
