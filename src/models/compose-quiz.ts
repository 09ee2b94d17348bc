// Turns a plan into questions.

import partition from 'lodash/partition';
import sampleSize from 'lodash/sampleSize';
import shuffle from 'lodash/shuffle';

import type { Word } from './content';
import { pickDistractors } from './distractors';
import { fairPairing } from './fairness';
import type { Question, QuizPlan } from './quiz';
import type { WordStates } from './word-state';

export type WordLookup = {
  words: readonly Word[];
  word: (wordId: string) => Word;
  wordsInBookOf: (word: Word) => readonly Word[];
};

/** Unknown words go first, so that a few rounds cover a whole lesson. */
function draw({ wordIds, count }: QuizPlan, states: WordStates): string[] {
  const [known, unknown] = partition(wordIds, (wordId) => states.get(wordId)?.known);
  const drawn = sampleSize(unknown, count);
  return shuffle([...drawn, ...sampleSize(known, count - drawn.length)]);
}

function inAnotherOrder(choices: Word[]): Word[] {
  const shuffled = shuffle(choices);
  return shuffled.every((choice, place) => choice === choices[place]) ? inAnotherOrder(choices) : shuffled;
}

export function composeQuiz(plan: QuizPlan, states: WordStates, lookup: WordLookup): Question[] {
  const isFairPair = fairPairing(lookup.words, plan.direction);
  return draw(plan, states).map((wordId) => {
    const word = lookup.word(wordId);
    const choices = shuffle([word, ...pickDistractors(word, lookup.wordsInBookOf(word), isFairPair)]);
    return { word, choices, retryChoices: inAnotherOrder(choices) };
  });
}
