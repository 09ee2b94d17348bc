// The learner's own lists: who belongs to each, and in which order.

import groupBy from 'lodash/groupBy';

import { FULL_RUN, isDifficult, runIn, type Tag, type WordState, type WordStates } from './word-state';

export const LIST_KINDS = ['marked', 'favorites', 'difficult'] as const;
export type ListKind = (typeof LIST_KINDS)[number];

export const LIST_ORDERS = ['lesson', 'date'] as const;
export type ListOrder = (typeof LIST_ORDERS)[number];

/** The tag that puts a word on a list. */
export const LIST_TAGS: Partial<Record<ListKind, Tag>> = { marked: 'marked', favorites: 'favorite' };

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

/** The dates are all in UTC, so they sort as text, which a phone does many times faster than by a function. */
function newestFirst(listed: WordState[], since: Membership['since']): WordState[] {
  const byDate = groupBy(listed, (state) => since(state) ?? '');
  return Object.keys(byDate)
    .sort()
    .reverse()
    .flatMap((date) => byDate[date] ?? []);
}

/** By date, the newest comes first and ties keep course order. */
export function sortedWordIds(
  states: WordStates,
  kind: ListKind,
  order: ListOrder,
  courseWordIds: Iterable<string>,
): string[] {
  const { includes, since } = MEMBERSHIP[kind];
  const listed: WordState[] = [];
  for (const wordId of courseWordIds) {
    const state = states.get(wordId);
    if (state && includes(state)) {
      listed.push(state);
    }
  }
  return (order === 'date' ? newestFirst(listed, since) : listed).map((state) => state.wordId);
}

export function readyToUnmark(states: WordStates, wordIds: readonly string[]): string[] {
  return wordIds.filter((wordId) => runIn(states, wordId) === FULL_RUN);
}
