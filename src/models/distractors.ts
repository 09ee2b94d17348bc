// Picks the wrong choices of a question.

import groupBy from 'lodash/groupBy';
import memoize from 'lodash/memoize';
import shuffle from 'lodash/shuffle';

import type { Word } from './content';
import type { FairPair } from './fairness';
import { haveOneShape, lookOf } from './look';
import { CHOICE_COUNT } from './quiz';

// A third would show the same four choices in every question of a small set.
const MOST_FROM_FAMILIAR_SETS = 2;

type Terms = {
  isFairPair: FairPair;
  /** Sets of word ids that the learner could tell the answer by, if it were the only choice from them. */
  familiarSets: readonly ReadonlySet<string>[];
  textOf: (word: Word) => string;
};

type Test = (word: Word) => boolean;

const any: Test = () => true;
const classOf = (word: Word): string => `${word.pos} ${lookOf(word)}`;
const classesIn = memoize((book: readonly Word[]) => groupBy(book, classOf));

export function pickDistractors(answer: Word, book: readonly Word[], terms: Terms): Word[] {
  const { isFairPair, familiarSets, textOf } = terms;
  const peers = classesIn(book)[classOf(answer)] ?? [];
  // Lesson ids rise with lesson numbers.
  const inLesson: Test = (word) => word.lessonId === answer.lessonId;
  const isEarlier: Test = (word) => word.lessonId < answer.lessonId;
  const hasShape: Test = (word) => haveOneShape(textOf(word), textOf(answer));
  const chosen = [answer];

  /** `fits` is the costly test, so it is put only to the words that are drawn. */
  function fillTo(count: number, words: readonly Word[], isOffered: Test, fits = any): void {
    for (const word of chosen.length < count ? shuffle(words.filter(isOffered)) : []) {
      if (fits(word) && chosen.every((other) => isFairPair(other, word)) && chosen.push(word) === count) {
        return;
      }
    }
  }

  for (const set of familiarSets) {
    const familiar = peers.filter((word) => set.has(word.id));
    for (const isOffered of [inLesson, any]) {
      fillTo(1 + MOST_FROM_FAMILIAR_SETS, familiar, isOffered, hasShape);
      fillTo(1 + MOST_FROM_FAMILIAR_SETS, familiar, isOffered);
    }
  }

  // From the most to the least plausible.
  fillTo(CHOICE_COUNT, peers, inLesson, hasShape);
  fillTo(CHOICE_COUNT, peers, inLesson);
  fillTo(CHOICE_COUNT, peers, isEarlier, hasShape);
  fillTo(CHOICE_COUNT, peers, any, hasShape);
  fillTo(CHOICE_COUNT, peers, isEarlier);
  fillTo(CHOICE_COUNT, peers, any);
  fillTo(CHOICE_COUNT, book, (word) => lookOf(word) === lookOf(answer), inLesson);
  fillTo(CHOICE_COUNT, book, (word) => lookOf(word) === lookOf(answer));
  fillTo(CHOICE_COUNT, book, inLesson);
  fillTo(CHOICE_COUNT, book, any);

  if (chosen.length < CHOICE_COUNT) {
    throw new Error(`The book of ${answer.id} has too few distinct words for a question.`);
  }
  return chosen.slice(1);
}
