// Records to and from the saved JSON. docs/storage.md describes the format.

import * as v from 'valibot';

import { LANGS } from '@/models/language';
import { DIRECTIONS, MAX_ASKED, MIN_ASKED, QUIZ_SOURCES } from '@/models/quiz';
import type { Records } from '@/models/records';
import { DEFAULT_SETTINGS, THEMES } from '@/models/settings';
import { isAtDefaults, MAX_DIFFICULTY } from '@/models/word-state';

const FORMAT_VERSION = 1;

export type Decoded = Records | 'newer' | 'unreadable';

function wholeNumber(min: number, max = Infinity): v.GenericSchema<number> {
  return v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));
}

/** A bad item drops only itself. */
function soundItems<Item>(schema: v.GenericSchema<unknown, Item>): v.GenericSchema<unknown, Item[]> {
  return v.pipe(
    v.array(v.fallback(v.nullable(schema), null)),
    v.transform((items) => items.filter((item): item is Item => item !== null)),
  );
}

const timestamp = v.pipe(v.string(), v.isoTimestamp());
// A bad date is not worth the star or the progress beside it.
const optionalTimestamp = v.optional(v.fallback(v.optional(timestamp), undefined));

const wordState = v.object({
  wordId: v.string(),
  favorite: v.boolean(),
  favoritedAt: optionalTimestamp,
  marked: v.boolean(),
  markedAt: optionalTimestamp,
  difficulty: wholeNumber(0, MAX_DIFFICULTY),
  difficultAt: optionalTimestamp,
  known: v.boolean(),
  lastSeenAt: optionalTimestamp,
});

const quizRecord = v.object({
  id: v.string(),
  source: v.picklist(QUIZ_SOURCES),
  lessonIds: v.array(v.number()),
  direction: v.picklist(DIRECTIONS),
  total: wholeNumber(1),
  correct: wholeNumber(0),
  missedWordIds: v.array(v.string()),
  finishedAt: timestamp,
});

const settings = v.object({
  lang: v.fallback(v.picklist(LANGS), DEFAULT_SETTINGS.lang),
  theme: v.fallback(v.picklist(THEMES), DEFAULT_SETTINGS.theme),
  autoplay: v.fallback(v.boolean(), DEFAULT_SETTINGS.autoplay),
  onboarded: v.fallback(v.boolean(), DEFAULT_SETTINGS.onboarded),
  quizDirection: v.fallback(v.picklist(DIRECTIONS), DEFAULT_SETTINGS.quizDirection),
  quizCount: v.fallback(wholeNumber(MIN_ASKED, MAX_ASKED), DEFAULT_SETTINGS.quizCount),
});

const currentFile = v.object({
  version: v.literal(FORMAT_VERSION),
  settings: v.fallback(settings, DEFAULT_SETTINGS),
  wordStates: soundItems(wordState),
  quizRecords: v.fallback(soundItems(quizRecord), []),
});

const newerFile = v.object({ version: wholeNumber(FORMAT_VERSION + 1) });

const savedText = v.pipe(v.string(), v.parseJson(), v.union([currentFile, newerFile]));

export function decodeRecords(text: string): Decoded {
  const { success, output: file } = v.safeParse(savedText, text);
  if (!success) {
    return 'unreadable';
  }
  if (!('wordStates' in file)) {
    return 'newer';
  }
  const inUse = file.wordStates.filter((state) => !isAtDefaults(state));
  return {
    settings: file.settings,
    quizRecords: file.quizRecords,
    wordStates: new Map(inUse.map((state) => [state.wordId, state])),
  };
}

export function encodeRecords(records: Records): string {
  return JSON.stringify({
    version: FORMAT_VERSION,
    ...records,
    wordStates: [...records.wordStates.values()],
  });
}
