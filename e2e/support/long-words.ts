// A learner whose lists hold the course's longest words.

import type { Page } from '@playwright/test';
import difference from 'lodash/difference';
import maxBy from 'lodash/maxBy';
import uniq from 'lodash/uniq';

import type { Word } from '@/models/content';
import type { Lang } from '@/models/language';
import type { Settings } from '@/models/settings';

import { firstLesson, meaningOf, verbs, words, wordsOf } from './course';
import { launch, statesOf } from './progress';

const longestPart = (phrase: string): number => Math.max(...phrase.split(' ').map((part) => part.length));

/** The words that are hardest to fit, in the order of the course. */
export function longWords(lang: Lang): Word[] {
  const measures = [
    (word: Word) => word.arabic.length,
    (word: Word) => longestPart(word.arabic),
    (word: Word) => meaningOf(word, lang).length,
    (word: Word) => longestPart(meaningOf(word, lang)),
    (word: Word) => word.plural?.transliteration.length ?? 0,
    (word: Word) => Number(word.id === verbs[0]?.wordId),
  ];
  const longest = uniq(measures.map((measure) => maxBy(words, measure)));
  return words.filter((word) => longest.includes(word));
}

/** Opens the app with every list filled, a review due and two words to unmark. Each run draws the same questions. */
export async function launchWithLongWords(
  page: Page,
  settings: Partial<Settings> & { lang: Lang },
): Promise<void> {
  await page.addInitScript({ path: 'src/testing/seed-random.js' });
  const listed = statesOf(longWords(settings.lang), { favorite: true, marked: true, difficulty: 2 });
  const others = difference(wordsOf(firstLesson), longWords(settings.lang));
  const due = statesOf(others.slice(0, 4), { known: true, lastSeenAt: '2020-01-01T00:00:00.000Z' });
  const readyToUnmark = statesOf(others.slice(4, 6), { known: true, marked: true, run: 2 });
  await launch(page, { settings, wordStates: [...listed, ...due, ...readyToUnmark] });
}
