// A list of the whole course, whose few rows are reused as it scrolls.

import type { Page } from '@playwright/test';

import { en } from '@/i18n/en';
import { otherFormOf } from '@/models/content';

import {
  button,
  byId,
  expect,
  goBack,
  launch,
  meaningOf,
  openDetail,
  rowOf,
  savedIds,
  scrollListTo,
  speakerOf,
  starOf,
  statesOf,
  test,
  text,
  tile,
  words,
} from './support';

const lastWord = words[words.length - 1];

async function scrollToEnd(page: Page) {
  // The list's height is an estimate until its last rows have been measured.
  await expect(async () => {
    await scrollListTo(page, 1e7);
    await expect(rowOf(page, lastWord)).toBeInViewport({ ratio: 0.99, timeout: 1000 });
  }).toPass();
}

test.beforeEach(async ({ page }) => {
  await launch(page, { wordStates: statesOf(words, { marked: true }) });
  await tile(page, en.sources.marked).click();
  await expect(text(page, `${en.words(words.length)} · ${en.list.orders.lesson}`)).toBeVisible();
});

test('it draws only the rows near the screen, in either order', async ({ page }) => {
  await button(page, en.list.sortBy.date).click();
  await expect(byId(page, 'word-row').first()).toContainText(lastWord.arabic);
  await expect(byId(page, 'word-row').first()).toBeInViewport();
  expect(await byId(page, 'word-row').count()).toBeLessThan(30);
});

test('a star stays with its word, not with the row that showed it', async ({ page }) => {
  const star = starOf(page, words[0]);
  await star.click();
  // A row that has the focus is never reused.
  await star.blur();
  await scrollToEnd(page);
  await expect(rowOf(page, lastWord)).toContainText(meaningOf(lastWord));
  await expect(byId(page, 'word-favorite').and(page.getByRole('switch', { checked: true }))).toHaveCount(0);

  await starOf(page, lastWord).click();
  await scrollListTo(page, 0);
  await expect(star).toBeChecked();
  expect(await savedIds(page, 'favorite')).toEqual([words[0].id, lastWord.id].sort());
});

test('it is where it was after a visit to a word', async ({ page }) => {
  await scrollToEnd(page);
  await openDetail(page, lastWord);
  await goBack(page);
  await expect(rowOf(page, lastWord)).toBeInViewport({ ratio: 0.99 });
});

test('the keyboard reaches the words in their order, far past the first screen', async ({ page }) => {
  await speakerOf(page, words[0]).focus();
  for (const word of words.slice(1, 25)) {
    await expect(rowOf(page, word)).toBeVisible();
    const controlsInRow = otherFormOf(word) ? 5 : 4;
    for (let control = 0; control < controlsInRow; control++) {
      await page.keyboard.press('Tab', { delay: 30 });
    }
    await expect(speakerOf(page, word)).toBeFocused();
  }
});
