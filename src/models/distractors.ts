// Picks the wrong choices of a question.

import shuffle from 'lodash/shuffle';

import type { Word } from './content';
import type { FairPair } from './fairness';
import { CHOICE_COUNT } from './quiz';

/** From the most to the least plausible. Lesson ids rise with lesson numbers. */
const PREFERENCES: ((candidate: Word, answer: Word) => boolean)[] = [
  (candidate, answer) => candidate.lessonId === answer.lessonId && candidate.pos === answer.pos,
  (candidate, answer) => candidate.lessonId < answer.lessonId && candidate.pos === answer.pos,
  (candidate, answer) => candidate.lessonId > answer.lessonId && candidate.pos === answer.pos,
  (candidate, answer) => candidate.lessonId === answer.lessonId,
  () => true,
];

export function pickDistractors(answer: Word, bookWords: readonly Word[], isFairPair: FairPair): Word[] {
  const chosen = [answer];
  for (const isPreferred of PREFERENCES) {
    for (const candidate of shuffle(bookWords.filter((word) => isPreferred(word, answer)))) {
      if (chosen.every((word) => isFairPair(word, candidate))) {
        chosen.push(candidate);
      }
      if (chosen.length === CHOICE_COUNT) {
        return chosen.slice(1);
      }
    }
  }
  throw new Error(`The book of ${answer.id} has too few distinct words for a question.`);
}
