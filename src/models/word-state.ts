// What the learner has done with a word, and the rules that change it.

export const MAX_DIFFICULTY = 5;
const DIFFICULT_FROM = 2;

export type WordState = {
  wordId: string;
  favorite: boolean;
  favoritedAt?: string;
  marked: boolean;
  markedAt?: string;
  difficulty: number;
  difficultAt?: string;
  known: boolean;
  lastSeenAt?: string;
};

export type WordStates = ReadonlyMap<string, WordState>;

/** The star and the flag. */
export type Tag = 'favorite' | 'marked';

const TAG_DATES = { favorite: 'favoritedAt', marked: 'markedAt' } as const;

function untouched(wordId: string): WordState {
  return { wordId, favorite: false, marked: false, difficulty: 0, known: false };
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
    const state = change(changed.get(wordId) ?? untouched(wordId));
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
  return { ...state, [tag]: false, [TAG_DATES[tag]]: undefined };
}

export function toggled(state: WordState, tag: Tag, now: string): WordState {
  return state[tag] ? untagged(state, tag) : tagged(state, tag, now);
}

export function graded(state: WordState, isCorrect: boolean, now: string): WordState {
  const difficulty = isCorrect
    ? Math.max(state.difficulty - 1, 0)
    : Math.min(state.difficulty + 1, MAX_DIFFICULTY);
  return {
    ...state,
    difficulty,
    difficultAt: isDifficult({ difficulty }) ? (state.difficultAt ?? now) : undefined,
    known: isCorrect && state.difficulty === 0,
    lastSeenAt: now,
  };
}

export function withoutProgress(state: WordState): WordState {
  return { ...state, difficulty: 0, difficultAt: undefined, known: false, lastSeenAt: undefined };
}

export function withoutTags(state: WordState): WordState {
  return untagged(untagged(state, 'favorite'), 'marked');
}

/** An empty course means that the content failed to load, not that every word was withdrawn. */
export function withoutWithdrawnWords(states: WordStates, course: ReadonlySet<string>): WordStates {
  const withdrawn = course.size === 0 ? [] : [...states.keys()].filter((wordId) => !course.has(wordId));
  return withdrawn.length === 0 ? states : changeWords(states, withdrawn, ({ wordId }) => untouched(wordId));
}

export function knownAndMarked(states: WordStates, wordIds: readonly string[]): WordStates {
  return new Map(
    wordIds.flatMap((wordId) => {
      const state = states.get(wordId);
      return state?.known && state.marked ? [[wordId, state] as const] : [];
    }),
  );
}
