// What the learner has done with a word, and the rules that change it.

export const MAX_DIFFICULTY = 5;
const DIFFICULT_FROM = 2;
export const FULL_RUN = 2;

export type WordState = {
  wordId: string;
  favorite: boolean;
  favoritedAt?: string;
  marked: boolean;
  markedAt?: string;
  /** A marked word's right quiz answers in a row. Left out at 0. */
  run?: number;
  difficulty: number;
  difficultAt?: string;
  known: boolean;
  lastSeenAt?: string;
};

export type WordStates = ReadonlyMap<string, WordState>;

/** The star and the flag. */
export type Tag = 'favorite' | 'marked';

const TAG_DATES = { favorite: 'favoritedAt', marked: 'markedAt' } as const;

export function stateIn(states: WordStates, wordId: string): WordState {
  return states.get(wordId) ?? { wordId, favorite: false, marked: false, difficulty: 0, known: false };
}

export function runIn(states: WordStates, wordId: string): number {
  return states.get(wordId)?.run ?? 0;
}

export function isAtDefaults(state: WordState): boolean {
  return !state.favorite && !state.marked && state.difficulty === 0 && !state.known;
}

export function isDifficult(state: Pick<WordState, 'difficulty'>): boolean {
  return state.difficulty >= DIFFICULT_FROM;
}

/** Creates a state on a word's first change and deletes it once it is back at its defaults. */
export function changeWords(
  states: WordStates,
  wordIds: Iterable<string>,
  change: (state: WordState) => WordState,
): WordStates {
  const changed = new Map(states);
  for (const wordId of wordIds) {
    const state = change(stateIn(changed, wordId));
    if (isAtDefaults(state)) {
      changed.delete(wordId);
    } else {
      changed.set(wordId, state);
    }
  }
  return changed;
}

/** A tag that is already on keeps its date. */
export function tagged(state: WordState, tag: Tag, date: string | undefined): WordState {
  return state[tag] ? state : { ...state, [tag]: true, [TAG_DATES[tag]]: date };
}

export function untagged(state: WordState, tag: Tag): WordState {
  const run = tag === 'marked' ? undefined : state.run;
  return { ...state, [tag]: false, [TAG_DATES[tag]]: undefined, run };
}

export function toggled(state: WordState, tag: Tag, now: string): WordState {
  return state[tag] ? untagged(state, tag) : tagged(state, tag, now);
}

/** Puts a tag back with its earlier date, and a flag with its run unless the word was missed since. */
export function retagged(state: WordState, tag: Tag, before: WordState): WordState {
  const restored = { ...state, [tag]: true, [TAG_DATES[tag]]: before[TAG_DATES[tag]] };
  const wasMissed = state.difficulty > before.difficulty || (before.known && !state.known);
  return tag === 'marked' && !wasMissed ? { ...restored, run: before.run } : restored;
}

export function graded(state: WordState, isCorrect: boolean, now: string): WordState {
  const difficulty = isCorrect
    ? Math.max(state.difficulty - 1, 0)
    : Math.min(state.difficulty + 1, MAX_DIFFICULTY);
  return {
    ...state,
    run: isCorrect ? state.run : undefined,
    difficulty,
    difficultAt: isDifficult({ difficulty }) ? (state.difficultAt ?? now) : undefined,
    known: isCorrect && state.difficulty === 0,
    lastSeenAt: now,
  };
}

/** A run is full only once the word is known. */
export function withLongerRun(state: WordState): WordState {
  return { ...state, run: Math.min((state.run ?? 0) + 1, state.known ? FULL_RUN : FULL_RUN - 1) };
}

export function withoutDifficulty(state: WordState): WordState {
  return { ...state, difficulty: 0, difficultAt: undefined };
}

export function withoutProgress(state: WordState): WordState {
  return { ...withoutDifficulty(state), run: undefined, known: false, lastSeenAt: undefined };
}

/** For Undo: progress as it was before, beside the star and flag as they are now. */
export function withProgressOf(state: WordState, before: WordState): WordState {
  const { difficulty, difficultAt, known, lastSeenAt } = before;
  const run = state.marked && state.markedAt === before.markedAt ? before.run : undefined;
  return { ...state, run, difficulty, difficultAt, known, lastSeenAt };
}

export function withoutTags(state: WordState): WordState {
  return untagged(untagged(state, 'favorite'), 'marked');
}

/** Two records of one word become one, which loses no star, flag or difficulty. */
export function combined(kept: WordState, other: WordState): WordState {
  const { difficulty, difficultAt } = other.difficulty > kept.difficulty ? other : kept;
  return {
    ...kept,
    favorite: kept.favorite || other.favorite,
    favoritedAt: kept.favoritedAt ?? other.favoritedAt,
    marked: kept.marked || other.marked,
    markedAt: kept.markedAt ?? other.markedAt,
    run: difficulty === kept.difficulty ? kept.run : undefined,
    difficulty,
    difficultAt,
    known: kept.known && difficulty === 0,
    lastSeenAt: kept.lastSeenAt ?? other.lastSeenAt,
  };
}
