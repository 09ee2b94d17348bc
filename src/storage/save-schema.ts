// What a saved file may hold. A bad field falls back alone, so that it costs only itself.

import clamp from 'lodash/clamp';
import * as v from 'valibot';

import { DIRECTIONS } from '@/models/directions';
import { LANGS } from '@/models/language';
import { MAX_ASKED, MIN_ASKED, QUIZ_SOURCES } from '@/models/quiz';
import { DEFAULT_SETTINGS, THEMES } from '@/models/settings';
import { LIST_ORDERS } from '@/models/word-lists';
import { FULL_RUN, MAX_DIFFICULTY } from '@/models/word-state';

export const FORMAT_VERSION = 2;

// The days that a Date can hold.
const LAST_DAY = 100_000_000;

// As the app writes dates: other ISO forms sort wrongly as text, and Date cannot read them all.
const UTC_TIME = /^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])T([01]\d|2[0-3])(:[0-5]\d){2}(\.\d+)?Z$/;

// Each field is checked in one step, as a launch checks tens of thousands and a pipe takes several.
function numberFrom(min: number, max: number): v.GenericSchema<unknown, number> {
  return v.custom<number>((input) => typeof input === 'number' && input >= min && input <= max);
}

function wholeNumber(min: number, max = Infinity): v.GenericSchema<unknown, number> {
  return v.custom<number>((input) => Number.isInteger(input) && Number(input) >= min && Number(input) <= max);
}

/** A bad item drops only itself. */
function soundItems<Item>(schema: v.GenericSchema<unknown, Item>): v.GenericSchema<unknown, Item[]> {
  return v.pipe(
    v.array(v.fallback(v.nullable(schema), null)),
    v.transform((items) => items.filter((item): item is Item => item !== null)),
  );
}

const isTimestamp = (input: unknown): boolean => typeof input === 'string' && UTC_TIME.test(input);
const optionalTimestamp = v.fallback(v.custom<string | undefined>(isTimestamp), () => undefined);
const offUnlessTrue = v.fallback(v.boolean(), false);

const wordState = v.object({
  wordId: v.string(),
  favorite: offUnlessTrue,
  favoritedAt: optionalTimestamp,
  marked: offUnlessTrue,
  markedAt: optionalTimestamp,
  run: v.fallback(v.optional(wholeNumber(1, FULL_RUN)), undefined),
  difficulty: v.fallback(wholeNumber(0, MAX_DIFFICULTY), (bad) =>
    typeof bad?.value === 'number' ? clamp(Math.round(bad.value), 0, MAX_DIFFICULTY) : 0,
  ),
  difficultAt: optionalTimestamp,
  known: offUnlessTrue,
  lastSeenAt: optionalTimestamp,
});

// The scheduler throws on figures outside these bounds.
const schedule = v.object({
  wordId: v.string(),
  stability: numberFrom(0.001, 36_500),
  difficulty: numberFrom(1, 10),
  answeredOn: wholeNumber(-LAST_DAY, LAST_DAY),
  dueOn: v.number(),
});

const quizRecord = v.object({
  id: v.string(),
  source: v.picklist(QUIZ_SOURCES),
  lessonIds: v.fallback(v.array(v.number()), () => []),
  direction: v.picklist(DIRECTIONS),
  total: wholeNumber(1),
  correct: wholeNumber(0),
  missedWordIds: v.fallback(v.array(v.string()), () => []),
  finishedAt: v.custom<string>(isTimestamp),
});

const settings = v.object({
  lang: v.fallback(v.picklist(LANGS), DEFAULT_SETTINGS.lang),
  theme: v.fallback(v.picklist(THEMES), DEFAULT_SETTINGS.theme),
  autoplay: v.fallback(v.boolean(), DEFAULT_SETTINGS.autoplay),
  onboarded: v.fallback(v.boolean(), DEFAULT_SETTINGS.onboarded),
  quizDirection: v.fallback(v.picklist(DIRECTIONS), DEFAULT_SETTINGS.quizDirection),
  quizCount: v.fallback(wholeNumber(MIN_ASKED, MAX_ASKED), DEFAULT_SETTINGS.quizCount),
  listOrder: v.fallback(v.picklist(LIST_ORDERS), DEFAULT_SETTINGS.listOrder),
  playsSlowly: v.fallback(v.boolean(), DEFAULT_SETTINGS.playsSlowly),
  playsInLoop: v.fallback(v.boolean(), DEFAULT_SETTINGS.playsInLoop),
  playsForms: v.fallback(v.boolean(), DEFAULT_SETTINGS.playsForms),
});

// Version 2 only added fields, so one schema reads both.
const knownFile = v.object({
  version: wholeNumber(1, FORMAT_VERSION),
  settings: v.fallback(settings, DEFAULT_SETTINGS),
  wordStates: soundItems(wordState),
  schedules: v.fallback(soundItems(schedule), []),
  quizRecords: v.fallback(soundItems(quizRecord), []),
  lastLessonId: v.fallback(v.nullable(v.number()), null),
});

const newerFile = v.object({ version: wholeNumber(FORMAT_VERSION + 1) });

export type KnownFile = v.InferOutput<typeof knownFile>;

export const savedText = v.pipe(v.string(), v.parseJson(), v.union([knownFile, newerFile]));
