// Carries unsaved changes over to records that have changed in storage meanwhile.

import isEqual from 'lodash/isEqual';
import pickBy from 'lodash/pickBy';
import unionBy from 'lodash/unionBy';

import { KEPT_QUIZ_RECORDS, type Records } from './records';
import type { Settings } from './settings';
import { combined } from './word-state';

type Versions<Value> = { base: Value; mine: Value; stored: Value };

function rebasedMap<Value>(
  { base, mine, stored }: Versions<ReadonlyMap<string, Value>>,
  settle: (own: Value, other: Value) => Value,
): ReadonlyMap<string, Value> {
  const merged = new Map(stored);
  for (const key of new Set([...base.keys(), ...mine.keys()])) {
    const [before, own, other] = [base.get(key), mine.get(key), stored.get(key)];
    if (own === before) {
      continue;
    }
    const isContested = other !== undefined && !isEqual(other, before);
    if (own !== undefined) {
      merged.set(key, isContested ? settle(own, other) : own);
    } else if (!isContested) {
      merged.delete(key);
    }
  }
  return merged;
}

export function rebased({ base, mine, stored }: Versions<Records>): Records {
  if (mine === base) {
    return stored;
  }
  const versionsOf = <Key extends keyof Records>(key: Key): Versions<Records[Key]> => ({
    base: base[key],
    mine: mine[key],
    stored: stored[key],
  });
  const newQuizzes = mine.quizRecords.filter((record) => !base.quizRecords.includes(record));
  const newSettings = pickBy(mine.settings, (value, name) => value !== base.settings[name as keyof Settings]);
  return {
    wordStates: rebasedMap(versionsOf('wordStates'), (own, other) => combined(other, own)),
    schedules: rebasedMap(versionsOf('schedules'), (own) => own),
    quizRecords: unionBy(stored.quizRecords, newQuizzes, 'id').slice(-KEPT_QUIZ_RECORDS),
    lastLessonId: mine.lastLessonId === base.lastLessonId ? stored.lastLessonId : mine.lastLessonId,
    settings: { ...stored.settings, ...newSettings },
  };
}
