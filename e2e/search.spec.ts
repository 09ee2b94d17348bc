// Looking a word up, and flagging it for the marked quiz.

import type { Page } from '@playwright/test';
import countBy from 'lodash/countBy';

import { en } from '@/i18n/en';
import type { Word } from '@/models/content';

import {
  button,
  byId,
  expect,
  finishQuiz,
  flagOf,
  goBack,
  idsOf,
  launch,
  lessonName,
  lessonOf,
  listOffset,
  meaningOf,
  openDetail,
  required,
  rowOf,
  scrollListTo,
  test,
  text,
  words,
} from './support';

const withoutMarks = (typed: string) => typed.replace(/[\p{M}ʿʾ]/gu, '');
const WAYS_TO_TYPE = [
  (word: Word) => withoutMarks(word.arabic),
  (word: Word) => withoutMarks(required(word.plural, 'plural').arabic),
  (word: Word) => withoutMarks(word.transliteration.normalize('NFD')),
  (word: Word) => meaningOf(word).toUpperCase(),
];

const entriesSpelled = countBy(words, 'arabic');
const nouns = words.filter(({ arabic, plural }) => plural && entriesSpelled[arabic] === 1);
const sought = [...nouns.slice(0, 2), ...nouns.slice(-2)];

const field = (page: Page) => byId(page, 'search-input');

test.beforeEach(async ({ page }) => {
  await launch(page);
  await byId(page, 'search-open').click();
  await expect(field(page)).toBeFocused();
});

test('words found by bare Arabic, plural, transliteration and meaning are flagged and quizzed', async ({
  page,
}) => {
  for (const [place, word] of sought.entries()) {
    await page.keyboard.type(WAYS_TO_TYPE[place](word));
    await expect(rowOf(page, word)).toBeInViewport();
    await expect(rowOf(page, word)).toContainText(lessonName(lessonOf(word)));
    await flagOf(page, word).click();
    await expect(flagOf(page, word)).toBeChecked();
    await button(page, en.search.clear).click();
    await expect(text(page, en.search.hint)).toBeVisible();
  }
  await goBack(page);
  await byId(page, 'marked-quiz-start').click();
  expect(idsOf(await finishQuiz(page))).toEqual(idsOf(sought));
});

test('typed text is never a pattern, and no match says so', async ({ page }) => {
  for (const pattern of ['.*', '(', '\\']) {
    await field(page).fill(pattern);
    await expect(text(page, en.search.noMatch)).toBeVisible();
    await field(page).clear();
    await expect(text(page, en.search.hint)).toBeVisible();
  }
});

test('new results start at their top, and are still there after a visit to a word', async ({ page }) => {
  await field(page).fill('a');
  await expect(byId(page, 'word-row').first()).toBeVisible();
  await scrollListTo(page, 2000);
  await expect.poll(() => listOffset(page)).toBeGreaterThan(1000);
  await field(page).fill('m');
  await expect.poll(() => listOffset(page)).toBe(0);

  const [word] = sought;
  await field(page).fill(word.arabic);
  await openDetail(page, word);
  await goBack(page);
  await expect(field(page)).toHaveValue(word.arabic);
  await expect(rowOf(page, word)).toBeInViewport();
});
