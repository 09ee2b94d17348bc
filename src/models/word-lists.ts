// The learner's own lists: who belongs to each, and in which order.

import sortBy from 'lodash/sortBy';

import { isDifficult, type WordState, type WordStates } from './word-state';

export const LIST_KINDS = ['marked', 'favorites', 'difficult'] as const;
export type ListKind = (typeof LIST_KINDS)[number];

export const LIST_ORDERS = ['lesson', 'date'] as const;
export type ListOrder = (typeof LIST_ORDERS)[number];

type Membership = {
  includes: (state: WordState) => boolean;
  since: (state: WordState) => string | undefined;
};

const MEMBERSHIP: Record<ListKind, Membership> = {
  marked: { includes: (state) => state.marked, since: (state) => state.markedAt },
  favorites: { includes: (state) => state.favorite, since: (state) => state.favoritedAt },
  difficult: { includes: isDifficult, since: (state) => state.difficultAt },
};

function members(states: WordStates, kind: ListKind): WordState[] {
  return [...states.values()].filter(MEMBERSHIP[kind].includes);
}

export function listSize(states: WordStates, kind: ListKind): number {
  return members(states, kind).length;
}

export function listedWordIds(states: WordStates, kind: ListKind): string[] {
  return members(states, kind).map((state) => state.wordId);
}

/** By date, the newest comes first and ties keep course order. */
export function sortedWordIds(
  states: WordStates,
  kind: ListKind,
  order: ListOrder,
  courseWordIds: Iterable<string>,
): string[] {
  const { includes, since } = MEMBERSHIP[kind];
  const byLesson: WordState[] = [];
  for (const wordId of courseWordIds) {
    const state = states.get(wordId);
    if (state && includes(state)) {
      byLesson.push(state);
    }
  }
  const newestFirst = (state: WordState): number => -new Date(since(state) ?? 0).getTime();
  return (order === 'date' ? sortBy(byLesson, newestFirst) : byLesson).map((state) => state.wordId);
}
