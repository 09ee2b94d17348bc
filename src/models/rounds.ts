// What can follow a round of a quiz: its misses again, or the words that are left to learn.

import union from 'lodash/union';

import type { QuizPlan } from './quiz';
import type { Progress } from './records';
import { isDue } from './schedule';
import { FULL_RUN, stateIn } from './word-state';

export type RoundEnd = { plan: QuizPlan; missedIds: readonly string[] };

function missedSoFar({ plan, missedIds }: RoundEnd): string[] {
  return union(plan.round?.missedIds, missedIds);
}

export function leftToLearn(end: RoundEnd, { wordStates, schedules }: Progress, today: number): string[] {
  const { source, occasion, wordIds } = end.plan;
  const missed = new Set(missedSoFar(end));
  return wordIds.filter((wordId) => {
    const { known, marked, run = 0 } = stateIn(wordStates, wordId);
    if (source === 'marked') {
      return marked && run < FULL_RUN;
    }
    if (occasion === 'review') {
      return isDue(schedules.get(wordId), today) || (missed.has(wordId) && !known);
    }
    return !known;
  });
}

export function planNextRound(end: RoundEnd, wordIds: readonly string[]): QuizPlan {
  return { ...end.plan, round: { kind: 'next', wordIds, missedIds: missedSoFar(end) } };
}

export function planToRepeatMissed(end: RoundEnd): QuizPlan {
  return { ...end.plan, round: { kind: 'repeat', wordIds: end.missedIds, missedIds: missedSoFar(end) } };
}
