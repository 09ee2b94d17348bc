// Records to and from the saved JSON. docs/storage.md describes the format.

import findLast from 'lodash/findLast';
import { safeParse } from 'valibot';

import type { Records } from '@/models/records';
import { dayOf, rescheduled, type Schedules } from '@/models/schedule';
import { combined, isAtDefaults, type WordState, type WordStates } from '@/models/word-state';

import { FORMAT_VERSION, savedText, type KnownFile } from './save-schema';

export type Decoded = Records | 'newer' | 'invalid';

function statesIn(file: KnownFile): WordStates {
  const states = new Map<string, WordState>();
  for (const state of file.wordStates) {
    if (!isAtDefaults(state)) {
      const twin = states.get(state.wordId);
      states.set(state.wordId, twin ? combined(twin, state) : state);
    }
  }
  return states;
}

/** A graded word that has no schedule, as none has in version 1, is scheduled by its last answer. */
function schedulesIn(file: KnownFile, states: WordStates, now: Date): Schedules {
  const schedules = new Map(file.schedules.map((schedule) => [schedule.wordId, schedule]));
  for (const { wordId, known, difficulty, lastSeenAt } of states.values()) {
    if (!schedules.has(wordId) && (known || difficulty > 0 || lastSeenAt)) {
      const day = dayOf(lastSeenAt ? new Date(lastSeenAt) : now);
      schedules.set(wordId, rescheduled(undefined, { wordId, isCorrect: known }, day));
    }
  }
  return schedules;
}

/** Version 1 kept no place, but its history tells which single lesson was quizzed last. */
function lastLessonIn({ version, lastLessonId, quizRecords }: KnownFile): number | null {
  if (version > 1) {
    return lastLessonId;
  }
  return findLast(quizRecords, ({ lessonIds }) => lessonIds.length === 1)?.lessonIds[0] ?? null;
}

export function decodeRecords(text: string, now = new Date()): Decoded {
  const { success, output: file } = safeParse(savedText, text);
  if (!success) {
    return 'invalid';
  }
  if (!('wordStates' in file)) {
    return 'newer';
  }
  const wordStates = statesIn(file);
  return {
    wordStates,
    schedules: schedulesIn(file, wordStates, now),
    quizRecords: file.quizRecords,
    lastLessonId: lastLessonIn(file),
    settings: file.settings,
  };
}

export function encodeRecords(records: Records): string {
  return JSON.stringify({
    version: FORMAT_VERSION,
    ...records,
    wordStates: [...records.wordStates.values()],
    schedules: [...records.schedules.values()],
  });
}
