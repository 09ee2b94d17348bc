// Guarding against double taps never holds up a learner who is only quick.

import { en } from '@/i18n/en';

import {
  button,
  byId,
  centerOf,
  expect,
  heading,
  hurriedFinger,
  launch,
  longLesson,
  openDetail,
  openLesson,
  quizButton,
  savedIds,
  test,
  wordsOf,
} from './support';

const lessonWords = wordsOf(longLesson);
const cardsLeftAfter = (graded: number) => en.cards.left(lessonWords.length - graded);

test.beforeEach(async ({ page }) => {
  await launch(page, { settings: { autoplay: false } });
  await openLesson(page, longLesson);
});

test('steady tapping, every 100 ms for a second, grades a card every half second', async ({ page }) => {
  await button(page, en.cards.title).click();
  const knewIt = await centerOf(button(page, en.cards.knewIt));
  const tap = await hurriedFinger(page, 100);
  for (let count = 0; count <= 10; count++) {
    await tap(knewIt);
  }
  await expect(heading(page, cardsLeftAfter(3))).toBeVisible();
});

test('quick taps on different controls all land', async ({ page }) => {
  await button(page, en.cards.title).click();
  const knewIt = await centerOf(button(page, en.cards.knewIt));
  const again = await centerOf(button(page, en.cards.again));
  const tap = await hurriedFinger(page, 60);
  for (const point of [knewIt, again, knewIt, again]) {
    await tap(point);
  }
  expect(await savedIds(page, 'known')).toHaveLength(2);
  expect(await savedIds(page, 'difficulty')).toHaveLength(2);
});

test('a new screen takes a tap elsewhere at once', async ({ page }) => {
  const tap = await hurriedFinger(page, 60);
  await tap(await centerOf(quizButton(page)));
  await tap(await centerOf(byId(page, 'quiz-choice').first()));
  await tap(await centerOf(byId(page, 'quiz-next')));
  await expect(heading(page, en.placeOf(2, 10))).toBeVisible();
});

test('quick taps on an unchanged control all land', async ({ page }) => {
  await openDetail(page, lessonWords[0]);
  const nextWord = await centerOf(button(page, en.next));
  const tap = await hurriedFinger(page, 60);
  for (let count = 0; count < 3; count++) {
    await tap(nextWord);
  }
  await expect(heading(page, en.placeOf(4, lessonWords.length))).toBeVisible();
});

test('quick presses of a key all land, even on a control that each of them changes', async ({ page }) => {
  await button(page, en.cards.title).click();
  await button(page, en.cards.knewIt).focus();
  for (let count = 0; count < 3; count++) {
    await page.keyboard.press('Enter');
  }
  await expect(heading(page, cardsLeftAfter(3))).toBeVisible();
});
