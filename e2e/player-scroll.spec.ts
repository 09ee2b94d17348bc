// "Play all" and its list: where it starts, and when the list follows it.

import type { Page } from '@playwright/test';

import { en } from '@/i18n/en';
import type { Word } from '@/models/content';

import {
  button,
  byId,
  centerOf,
  endClip,
  expect,
  expectHeard,
  launch,
  listOffset,
  longLesson,
  loopClips,
  openLesson,
  required,
  rowOf,
  tapToHear,
  test,
  wordsByPart,
  wordsOf,
} from './support';
import { expectPlayerAt, recitedRow } from './support/player';

const lessonWords = wordsOf(longLesson);

// Without a glide, the list has moved by the time that a word sounds.
test.use({ hasTouch: true, contextOptions: { reducedMotion: 'reduce' } });

test.beforeEach(async ({ page }) => {
  await loopClips(page);
  await launch(page);
  await openLesson(page, longLesson);
});

async function shareInView(page: Page, word: Word) {
  const list = required(await byId(page, 'word-list').boundingBox(), 'list');
  const row = required(await rowOf(page, word).boundingBox(), 'row');
  return (Math.min(row.y + row.height, list.y + list.height) - Math.max(row.y, list.y)) / row.height;
}

test('it starts at the first row in view', async ({ page }) => {
  const word = lessonWords[4];
  await rowOf(page, word).evaluate((row) => row.scrollIntoView({ block: 'start' }));
  await expect(rowOf(page, lessonWords[3])).not.toBeInViewport();
  const offset = await listOffset(page);
  await tapToHear(button(page, en.list.playAll), word);
  await expect(byId(page, 'player-place')).toHaveText(en.placeOf(5, lessonWords.length));
  expect(await listOffset(page)).toBe(offset);
});

test('the list stands still until the row being said would be out of view, across parts too', async ({
  page,
}) => {
  await tapToHear(button(page, en.list.playAll), lessonWords[0]);
  for (const word of lessonWords.slice(1, wordsByPart(longLesson)[0].length + 2)) {
    const wasInView = (await shareInView(page, word)) > 0.99;
    const offset = await listOffset(page);
    await tapToHear(button(page, en.player.next), word);
    await expect(recitedRow(page)).toBeInViewport({ ratio: 0.9 });
    if (wasInView) {
      expect(await listOffset(page)).toBe(offset);
    }
  }
  expect(await listOffset(page)).toBeGreaterThan(0);
});

test('the list never scrolls under a finger, and catches up once it is let go', async ({ page }) => {
  const [first, second, third] = lessonWords;
  const screen = await page.context().newCDPSession(page);
  await tapToHear(button(page, en.list.playAll), first);
  await rowOf(page, lessonWords[4]).evaluate((row) => row.scrollIntoView({ block: 'start' }));
  const touchPoints = [await centerOf(byId(page, 'word-list'))];
  await screen.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints });
  const offset = await listOffset(page);
  await endClip(page);
  await expectHeard(page, second);
  expect(await listOffset(page)).toBe(offset);
  await expect(rowOf(page, third)).not.toBeInViewport();

  await screen.send('Input.dispatchTouchEvent', { type: 'touchCancel', touchPoints: [] });
  await endClip(page);
  await expectPlayerAt(page, third);
  await expect(recitedRow(page)).toBeInViewport({ ratio: 0.9 });
});
