// Small made-up courses, and the plans and states that tests of the rules need.

import groupBy from 'lodash/groupBy';
import times from 'lodash/times';

import { createCatalog } from '@/course/catalog';
import { createLexicon, type Lexicon } from '@/course/lexicon';
import type { Word } from '@/models/content';
import type { QuizPlan } from '@/models/quiz';
import { EMPTY_RECORDS, type Records } from '@/models/records';
import { dayOf, type Schedules } from '@/models/schedule';
import type { WordState, WordStates } from '@/models/word-state';

export const MONDAY = '2027-01-04T09:00:00.000Z';
export const TUESDAY = '2027-01-05T09:00:00.000Z';
export const TODAY = dayOf(new Date(MONDAY));

/** Like no other word, unless `fields` make it so. Lesson 203 is in book 2. */
export function sampleWord(id: string, fields: Partial<Word> = {}): Word {
  return {
    id,
    lessonId: 101,
    order: 1,
    pos: 'noun',
    arabic: `arabic ${id}`.replaceAll(' ', '_'),
    transliteration: `sound${id}`,
    audioFile: `${id}.mp3`,
    translations: { en: `meaning ${id}` },
    ...fields,
  };
}

export function sampleWords(prefix: string, count: number, fields: Partial<Word> = {}): Word[] {
  return times(count, (index) => sampleWord(`${prefix}${index}`, fields));
}

export function idsOf(words: readonly Word[]): string[] {
  return words.map((word) => word.id);
}

export function lexiconOf(words: Word[]): Lexicon {
  const lessons = Object.entries(groupBy(words, 'lessonId')).map(([key, lessonWords]) => {
    const id = Number(key);
    const wordIds = idsOf(lessonWords);
    return { id, bookId: Math.floor(id / 100), number: id % 100, titles: { en: key }, wordIds };
  });
  return createLexicon({ words, verbs: [], forms: [] }, createCatalog([], lessons));
}

export function planFor(words: readonly Word[], fields: Partial<QuizPlan> = {}): QuizPlan {
  const wordIds = idsOf(words);
  return { source: 'marked', lessonIds: [], wordIds, direction: 'ar2tr', count: words.length, ...fields };
}

export function stateOf(wordId: string, fields: Partial<WordState> = {}): WordState {
  return { wordId, favorite: false, marked: false, difficulty: 0, known: false, ...fields };
}

export function sameStates(wordIds: readonly string[], fields: Partial<WordState>): WordStates {
  return new Map(wordIds.map((wordId) => [wordId, stateOf(wordId, fields)]));
}

export function dueOn(day: number, wordIds: readonly string[]): Schedules {
  const memory = { stability: 3, difficulty: 5, answeredOn: Math.min(day, TODAY) - 3, dueOn: day };
  return new Map(wordIds.map((wordId) => [wordId, { wordId, ...memory }]));
}

export function recordsWith(fields: Partial<Records>): Records {
  return { ...EMPTY_RECORDS, ...fields };
}

export function statesOf(fieldsById: Record<string, Partial<WordState>>): WordStates {
  return new Map(Object.entries(fieldsById).map(([wordId, fields]) => [wordId, stateOf(wordId, fields)]));
}
