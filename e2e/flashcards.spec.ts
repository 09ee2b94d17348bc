// Flashcards: hearing, flipping, both swipes and their buttons, and the summary.

import type { Page } from '@playwright/test';

import { en } from '@/i18n/en';
import type { Word } from '@/models/content';

import {
  button,
  byId,
  drag,
  expect,
  expectHeard,
  guardLifted,
  heading,
  launch,
  meaningOf,
  openLesson,
  openSettings,
  playedFiles,
  saved,
  savedIds,
  savedState,
  shortLesson,
  statesOf,
  tapToHear,
  test,
  text,
  wordsOf,
  type Seed,
} from './support';

const deck = wordsOf(shortLesson);
const [first, second] = deck;

const face = (page: Page) => byId(page, 'flashcard').getByRole('button');
const expectCard = (page: Page, word: Word) =>
  expect(face(page).locator('[lang=ar]')).toHaveText(word.arabic);

async function openDeck(page: Page, seed?: Seed) {
  await launch(page, seed);
  await openLesson(page, shortLesson);
  await button(page, en.cards.title).click();
  await expectCard(page, first);
}

const ways = {
  swipes: (page: Page, knewIt: boolean) => drag(face(page), knewIt ? 220 : -220),
  buttons: (page: Page, knewIt: boolean) => button(page, knewIt ? en.cards.knewIt : en.cards.again).click(),
};

for (const [way, grade] of Object.entries(ways)) {
  test(`by ${way}: "Again" sends a card to the back, and the summary counts distinct cards`, async ({
    page,
  }) => {
    await openDeck(page);
    await grade(page, false);
    await expectCard(page, second);
    await expect(heading(page, en.cards.left(deck.length))).toBeVisible();
    expect(await savedState(page, first)).toMatchObject({ difficulty: 1 });

    for (const word of deck.slice(1)) {
      await expectCard(page, word);
      await grade(page, true);
    }
    await expectCard(page, first);
    await grade(page, false);
    await expect.poll(() => savedState(page, first)).toMatchObject({ difficulty: 2 });
    await grade(page, true);

    await expect(byId(page, 'stat-tile')).toHaveText([
      `${deck.length - 1}${en.cards.knewIt}`,
      `1${en.cards.again}`,
    ]);
    expect(await savedState(page, first)).toMatchObject({ difficulty: 2, known: false });
    await button(page, en.done).click();
    await expect(text(page, en.knownOf(deck.length - 1, deck.length))).toBeVisible();
  });
}

test('Flip shows the translation, and the next card starts on its front', async ({ page }) => {
  await openDeck(page);
  await expect(face(page)).not.toContainText(meaningOf(first));
  await button(page, en.cards.flip).click();
  await expect(face(page)).toContainText(meaningOf(first));
  await ways.swipes(page, true);
  await expectCard(page, second);
  await expect(face(page)).not.toContainText(meaningOf(second));
});

test('autoplay is on at first and says each card', async ({ page }) => {
  await openDeck(page);
  await expectHeard(page, first);
  await ways.swipes(page, true);
  await expectHeard(page, second);
  expect(await playedFiles(page)).toEqual([first.audioFile, second.audioFile]);
});

test('with autoplay turned off, a tap plays the card and a swipe does not', async ({ page }) => {
  await launch(page);
  await openSettings(page);
  await page.getByRole('checkbox', { name: en.settings.autoplay }).click();
  await page.reload();
  await openLesson(page, shortLesson);
  await button(page, en.cards.title).click();
  await ways.swipes(page, false);
  await expectCard(page, second);

  await tapToHear(face(page), second);
  expect(await playedFiles(page)).toEqual([second.audioFile]);
  await expect(face(page)).not.toContainText(meaningOf(second));
});

test('a short drag neither grades the card nor plays it', async ({ page }) => {
  await openDeck(page, { settings: { autoplay: false } });
  await drag(face(page), 36);
  await button(page, en.cards.flip).click();
  await expect(face(page)).toContainText(meaningOf(first));
  expect(await playedFiles(page)).toEqual([]);
  expect((await saved(page)).wordStates).toEqual([]);
});

test('a double tap on "I knew it" grades one card', async ({ page }) => {
  await openDeck(page);
  await button(page, en.cards.knewIt).dblclick();
  await guardLifted(page);
  await expectCard(page, second);
  expect(await savedIds(page, 'known')).toEqual([first.id]);
});

test('"Again" stops at difficulty 5, and a card with a broken clip can still be swiped', async ({
  page,
  breakClip,
}) => {
  await breakClip(first, 'corrupt');
  await openDeck(page, { wordStates: statesOf([first], { difficulty: 5 }) });
  await expect(page.getByRole('alert')).toHaveText(en.notices.audioUnavailable);
  await drag(byId(page, 'flashcard'), -220);
  await expectCard(page, second);
  expect(await savedState(page, first)).toMatchObject({ difficulty: 5 });
});
