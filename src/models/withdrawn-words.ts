// Brings stored progress in line with a course that has lost or merged words.

import type { Records } from './records';
import { combined, isAtDefaults, stateIn } from './word-state';

export type CourseIds = {
  /** Of the whole course, in its order. */
  wordIds: ReadonlySet<string>;
  /** From a withdrawn id to that of the word which it was merged into. */
  mergedIds: Readonly<Record<string, string>>;
};

export function withoutWithdrawnWords(records: Records, { wordIds, mergedIds }: CourseIds): Records {
  const withdrawn = [...records.wordStates.keys(), ...records.schedules.keys()].filter(
    (wordId) => !wordIds.has(wordId),
  );
  // An empty course means that the content failed to load, not that every word was withdrawn.
  if (withdrawn.length === 0 || wordIds.size === 0) {
    return records;
  }

  const wordStates = new Map(records.wordStates);
  const schedules = new Map(records.schedules);

  function handOn(wordId: string, heirId: string): void {
    const state = combined(stateIn(wordStates, heirId), stateIn(wordStates, wordId));
    if (!isAtDefaults(state)) {
      wordStates.set(heirId, state);
    }
    const schedule = schedules.get(wordId);
    if (schedule && schedule.dueOn < (schedules.get(heirId)?.dueOn ?? Infinity)) {
      schedules.set(heirId, { ...schedule, wordId: heirId });
    }
  }

  for (const wordId of new Set(withdrawn)) {
    const heirId = mergedIds[wordId];
    if (heirId && wordIds.has(heirId)) {
      handOn(wordId, heirId);
    }
    wordStates.delete(wordId);
    schedules.delete(wordId);
  }
  return { ...records, wordStates, schedules };
}
