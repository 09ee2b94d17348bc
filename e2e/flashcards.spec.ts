// Flashcards: hearing, flipping, both swipes and their buttons, Undo, and the summary.

import type { Page } from '@playwright/test';

import { en } from '@/i18n/en';
import type { Word } from '@/models/content';

import {
  button,
  byId,
  drag,
  expect,
  expectHeard,
  goBack,
  heading,
  HEADWORD,
  idsOf,
  launch,
  meaningOf,
  openLesson,
  openList,
  openSettings,
  playedFiles,
  required,
  saved,
  savedState,
  shortLesson,
  statesOf,
  swipesLoaded,
  tapToHear,
  test,
  text,
  words,
  wordsOf,
  wordWhere,
  type Seed,
} from './support';

const deck = wordsOf(shortLesson);

const face = (page: Page) => byId(page, 'flashcard').getByRole('button').first();

/** The deck is shuffled, so the card on top is read from the screen, once the one before it has gone. */
async function topCard(page: Page, before?: Word) {
  const arabic = face(page).locator(HEADWORD);
  await expect(arabic).not.toHaveText(before?.arabic ?? '');
  const shown = await arabic.textContent();
  return required(
    [...deck, ...words].find((word) => word.arabic === shown),
    `card "${shown}"`,
  );
}

async function deal(page: Page) {
  await button(page, en.cards.title).click();
  await swipesLoaded(page);
  return topCard(page);
}

async function openDeck(page: Page, seed?: Seed) {
  await launch(page, seed);
  await openLesson(page, shortLesson);
  return deal(page);
}

const ways = {
  swipes: (page: Page, knewIt: boolean) => drag(face(page), knewIt ? 220 : -220),
  buttons: (page: Page, knewIt: boolean) => button(page, knewIt ? en.cards.knewIt : en.cards.again).click(),
};

for (const [way, grade] of Object.entries(ways)) {
  test(`by ${way}: "Again" sends a card to the back, and the summary counts distinct cards`, async ({
    page,
  }) => {
    const first = await openDeck(page);
    await grade(page, false);
    let card = await topCard(page, first);
    await expect(heading(page, en.cards.left(deck.length))).toBeVisible();
    expect(await savedState(page, first)).toMatchObject({ difficulty: 1 });

    const seen = [first];
    while (card !== first) {
      seen.push(card);
      await grade(page, true);
      card = await topCard(page, card);
    }
    expect(idsOf(seen)).toEqual(idsOf(deck));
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
  const first = await openDeck(page);
  await expect(face(page)).not.toContainText(meaningOf(first));
  await button(page, en.cards.flip).click();
  await expect(face(page)).toContainText(meaningOf(first));
  await ways.swipes(page, true);
  const second = await topCard(page, first);
  await expect(face(page)).not.toContainText(meaningOf(second));
});

test('autoplay is on at first and says each card', async ({ page }) => {
  const first = await openDeck(page);
  await expectHeard(page, first);
  await ways.swipes(page, true);
  const second = await topCard(page, first);
  await expectHeard(page, second);
  expect(await playedFiles(page)).toEqual([first.audioFile, second.audioFile]);
});

test('with autoplay turned off, a tap plays the card and a swipe does not', async ({ page }) => {
  await launch(page);
  await openSettings(page);
  await page.getByRole('checkbox', { name: en.settings.autoplay }).click();
  await page.reload();
  await openLesson(page, shortLesson);
  const first = await deal(page);
  await ways.swipes(page, false);
  const second = await topCard(page, first);

  await tapToHear(face(page), second);
  expect(await playedFiles(page)).toEqual([second.audioFile]);
  await expect(face(page)).not.toContainText(meaningOf(second));
});

test('a short drag neither grades the card nor plays it', async ({ page }) => {
  const first = await openDeck(page, { settings: { autoplay: false } });
  await drag(face(page), 36);
  await button(page, en.cards.flip).click();
  await expect(face(page)).toContainText(meaningOf(first));
  expect(await playedFiles(page)).toEqual([]);
  expect((await saved(page)).wordStates).toEqual([]);
});

test('Undo brings back a card that was swiped by mistake, and its word is known again', async ({ page }) => {
  const first = await openDeck(page, { wordStates: statesOf(deck, { known: true }) });
  const { wordStates, schedules } = await saved(page);
  await expect(button(page, en.undo)).toBeDisabled();
  await ways.swipes(page, false);
  const second = await topCard(page, first);
  expect(await savedState(page, first)).toMatchObject({ difficulty: 1, known: false });

  await button(page, en.undo).click();
  expect(await topCard(page, second)).toBe(first);
  await expect(byId(page, 'flashcard')).toBeInViewport({ ratio: 0.99 });
  await expect(button(page, en.undo)).toBeDisabled();
  expect(await saved(page)).toMatchObject({ wordStates, schedules });
});

test('the same deck is dealt in different orders', async ({ page }) => {
  const first = await openDeck(page);
  await expect(async () => {
    await goBack(page);
    expect(await deal(page)).not.toBe(first);
  }).toPass({ intervals: [0] });
});

test('the back of a card shows the plural, which plays on a tap', async ({ page }) => {
  const word = wordWhere(({ plural }) => plural);
  const plural = required(word.plural, 'plural');
  await launch(page, { wordStates: statesOf([word], { favorite: true }) });
  await openList(page, 'favorites');
  await deal(page);
  await expect(byId(page, 'word-form')).toHaveCount(0);
  await button(page, en.cards.flip).click();
  await expect(byId(page, 'word-form')).toContainText(plural.arabic);
  await tapToHear(byId(page, 'word-form'), plural);
});

test('"Again" stops at difficulty 5, and a card with a broken clip can still be swiped', async ({
  page,
  breakClip,
}) => {
  for (const word of deck) {
    await breakClip(word, 'corrupt');
  }
  const first = await openDeck(page, { wordStates: statesOf(deck, { difficulty: 5 }) });
  await expect(face(page)).toBeDisabled();
  await drag(byId(page, 'flashcard'), -220);
  await topCard(page, first);
  await expect(page.getByRole('alert')).toHaveText(en.notices.audioUnavailable);
  expect(await savedState(page, first)).toMatchObject({ difficulty: 5 });
});
