// When a graded word is due again. Days are those of the learner's own calendar, counted from 1970.

import once from 'lodash/once';
import { createEmptyCard, fsrs, Rating, State, type Card } from 'ts-fsrs';

const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;

/** `stability` and `difficulty` are the scheduler's own figures, and not a WordState's difficulty. */
export type Schedule = {
  wordId: string;
  stability: number;
  difficulty: number;
  answeredOn: number;
  dueOn: number;
};

export type Schedules = ReadonlyMap<string, Schedule>;

const scheduler = once(() => fsrs({ enable_short_term: false }));

export function dayOf(moment: Date): number {
  return Math.floor((moment.getTime() - moment.getTimezoneOffset() * MINUTE_MS) / DAY_MS);
}

/** A flight west can take the calendar back one day. More than that means that a clock was wrong. */
function isAheadOfClock({ answeredOn }: Schedule, today: number): boolean {
  return answeredOn > today + 1;
}

/** A word answered by a clock that ran ahead is due, or it could be gone from review for years. */
export function isDue(schedule: Schedule | undefined, today: number): boolean {
  return schedule !== undefined && (schedule.dueOn <= today || isAheadOfClock(schedule, today));
}

export function dueWordIds(schedules: Schedules, today: number): string[] {
  const due: string[] = [];
  schedules.forEach((schedule, wordId) => isDue(schedule, today) && due.push(wordId));
  return due;
}

function cardOf(schedule: Schedule | undefined, today: number): Card {
  const card = createEmptyCard(today * DAY_MS);
  if (!schedule) {
    return card;
  }
  const { stability, difficulty, answeredOn } = schedule;
  const lastReview = new Date(Math.min(answeredOn, today) * DAY_MS);
  return { ...card, state: State.Review, stability, difficulty, last_review: lastReview };
}

/** Only a word's first answer of a day counts. */
export function rescheduled(
  before: Schedule | undefined,
  { wordId, isCorrect }: { wordId: string; isCorrect: boolean },
  today: number,
): Schedule {
  if (before && before.answeredOn >= today && !isAheadOfClock(before, today)) {
    return before;
  }
  const rating = isCorrect ? Rating.Good : Rating.Again;
  const { card } = scheduler().next(cardOf(before, today), today * DAY_MS, rating);
  const { stability, difficulty } = card;
  return { wordId, stability, difficulty, answeredOn: today, dueOn: today + card.scheduled_days };
}
