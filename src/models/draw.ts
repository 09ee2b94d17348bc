// Picks the words that a round asks.

import partition from 'lodash/partition';
import shuffle from 'lodash/shuffle';
import sortBy from 'lodash/sortBy';

import { questionCount, type QuizPlan } from './quiz';
import type { Progress } from './records';
import { isDue } from './schedule';
import { runIn } from './word-state';

const DUE_PLACES_IN_TEN = 3;

/** A few due words keep old lessons alive, while unknown ones go next so that a few rounds cover a lesson. */
function byNeed(wordIds: string[], count: number, progress: Progress, today: number): string[] {
  const [known, unknown] = partition(wordIds, (wordId) => progress.wordStates.get(wordId)?.known);
  const [due, rest] = partition(known, (wordId) => isDue(progress.schedules.get(wordId), today));
  const duePlaces = Math.floor((count * DUE_PLACES_IN_TEN) / 10);
  return [...due.slice(0, duePlaces), ...unknown, ...due.slice(duePlaces), ...rest];
}

export function drawWords(plan: QuizPlan, progress: Progress, today: number): string[] {
  const pool = shuffle(plan.round?.wordIds ?? plan.wordIds);
  if (plan.round?.kind === 'repeat') {
    return pool;
  }
  const count = questionCount(plan.count, pool.length);
  const inTurn =
    plan.source === 'marked'
      ? sortBy(pool, (wordId) => runIn(progress.wordStates, wordId))
      : byNeed(pool, count, progress, today);
  return shuffle(inTurn.slice(0, count));
}
