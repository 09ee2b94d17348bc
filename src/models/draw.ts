// Picks the words that a round asks.

import groupBy from 'lodash/groupBy';
import partition from 'lodash/partition';
import sampleSize from 'lodash/sampleSize';
import shuffle from 'lodash/shuffle';

import { questionCount, type QuizPlan } from './quiz';
import type { Progress } from './records';
import { isDue } from './schedule';
import { runIn } from './word-state';

const DUE_PLACES_IN_TEN = 3;

type Steps = string[][];

/** A few due words keep old lessons alive, while unknown ones go next so that a few rounds cover a lesson. */
function byNeed(wordIds: readonly string[], count: number, progress: Progress, today: number): Steps {
  const [known, unknown] = partition(wordIds, (wordId) => progress.wordStates.get(wordId)?.known);
  const [allDue, rest] = partition(known, (wordId) => isDue(progress.schedules.get(wordId), today));
  const due = sampleSize(allDue, count);
  const duePlaces = Math.floor((count * DUE_PLACES_IN_TEN) / 10);
  return [due.slice(0, duePlaces), unknown, due.slice(duePlaces), rest];
}

/** An object lists its whole-number keys from the lowest. */
function byRun(wordIds: readonly string[], { wordStates }: Progress): Steps {
  return Object.values(groupBy(wordIds, (wordId) => runIn(wordStates, wordId)));
}

export function drawWords(plan: QuizPlan, progress: Progress, today: number): string[] {
  const pool = plan.round?.wordIds ?? plan.wordIds;
  if (plan.round?.kind === 'repeat') {
    return shuffle(pool);
  }
  const count = questionCount(plan.count, pool.length);
  const steps = plan.source === 'marked' ? byRun(pool, progress) : byNeed(pool, count, progress, today);
  return shuffle(steps.flatMap((step) => sampleSize(step, count)).slice(0, count));
}
