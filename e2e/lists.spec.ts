// Favorites and Difficult words, clearing tags, and what survives a relaunch.

import type { Page } from '@playwright/test';

import { en } from '@/i18n/en';

import {
  bookCard,
  button,
  byId,
  centerOf,
  chooseInSheet,
  drag,
  expect,
  expectRows,
  finishQuiz,
  firstLesson,
  flagOf,
  goBack,
  heading,
  HEADWORD,
  hurriedFinger,
  idsOf,
  launch,
  openDetail,
  openLesson,
  openList,
  quizButton,
  rowOf,
  savedIds,
  savedState,
  starOf,
  statesOf,
  test,
  text,
  tile,
  wordsOf,
  wordsOfBook,
} from './support';

const fourWords = wordsOf(firstLesson).slice(0, 4);
const [first, second, third, fourth] = fourWords;

async function openDifficult(page: Page) {
  await launch(page, {
    wordStates: statesOf([first, second, third], { difficulty: 3, favorite: true, marked: true }),
  });
  await openList(page, 'difficult');
}

for (const kind of ['favorites', 'marked', 'difficult'] as const) {
  test(`${en.sources[kind]}: the empty list says how to fill it`, async ({ page }) => {
    await launch(page);
    await tile(page, en.sources[kind]).click();
    await expect(heading(page, en.sources[kind])).toBeVisible();
    await expect(text(page, en.list.empty[kind])).toBeVisible();
  });

  test(`${en.sources[kind]}: the toolbar sorts, and starts flashcards and a quiz`, async ({ page }) => {
    const state = { favorites: { favorite: true }, marked: { marked: true }, difficult: { difficulty: 4 } }[
      kind
    ];
    await launch(page, { wordStates: statesOf([second, fourth, first, third], state) });
    await tile(page, en.sources[kind]).click();
    await expectRows(page, fourWords);
    await button(page, en.list.sortBy.date).click();
    await expectRows(page, [third, first, fourth, second]);

    await button(page, en.cards.title).click();
    await expect(heading(page, en.cards.left(4))).toBeVisible();
    expect(fourWords.map(({ arabic }) => arabic)).toContain(
      await byId(page, 'flashcard').locator(HEADWORD).textContent(),
    );
    await goBack(page);
    await quizButton(page, en.quiz.title).click();
    expect(idsOf(await finishQuiz(page))).toEqual(idsOf(fourWords));
    await button(page, en.done).click();
    await expect(heading(page, en.sources[kind])).toBeVisible();
  });
}

test('the chosen order is remembered after a reload, and in the other lists', async ({ page }) => {
  await launch(page, { wordStates: statesOf([first, second], { favorite: true, marked: true }) });
  await openList(page, 'favorites');
  await button(page, en.list.sortBy.date).click();
  await page.reload();
  await openList(page, 'marked');
  await expectRows(page, [second, first]);
  await button(page, en.list.sortBy.lesson).click();
  await expectRows(page, [first, second]);
});

test('an unstarred favorite stays in place until the learner leaves, and its record is deleted', async ({
  page,
}) => {
  await launch(page, { wordStates: statesOf([first, second], { favorite: true }) });
  await tile(page, en.sources.favorites).click();
  await starOf(page, first).click();
  await expect(text(page, `${en.words(1)} · ${en.list.orders.lesson}`)).toBeVisible();
  await expectRows(page, [first, second]);
  expect(await savedState(page, first)).toBeUndefined();

  await goBack(page);
  await tile(page, en.sources.favorites).click();
  await expectRows(page, [second]);
});

for (const [side, distance] of [
  ['left', -200],
  ['right', 200],
] as const) {
  test(`a swipe to the ${side} removes a difficult word, keeps its tags and opens nothing`, async ({
    page,
  }) => {
    await openDifficult(page);
    await drag(rowOf(page, second).getByRole('button').first(), distance);
    await expectRows(page, [first, third]);
    await expect(page.getByTestId('word-detail')).toHaveCount(0);
    expect(await savedState(page, second)).toMatchObject({
      difficulty: 0,
      known: false,
      favorite: true,
      marked: true,
    });
  });
}

test('a drag that is taken back neither removes a difficult word nor opens it, and a tap opens it', async ({
  page,
}) => {
  await openDifficult(page);
  const { x, y } = await centerOf(rowOf(page, second).getByRole('button').first());
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x - 120, y, { steps: 6 });
  await page.mouse.move(x - 20, y, { steps: 6 });
  await page.mouse.up();
  await expectRows(page, [first, second, third]);
  await openDetail(page, third);
});

test('a difficult word’s button removes it too, down to the empty state', async ({ page }) => {
  await openDifficult(page);
  for (const word of [first, second, third]) {
    await button(page, `${en.list.remove}: ${word.transliteration}`).click();
    await expect(rowOf(page, word)).toHaveCount(0);
  }
  await expect(text(page, en.list.empty.difficult)).toBeVisible();
  await page.reload();
  await expect(tile(page, en.sources.difficult)).toContainText(en.words(0));
});

test('"Clear favorites and marks" asks first and keeps the progress', async ({ page }) => {
  await launch(page, {
    wordStates: [
      ...statesOf([first], { favorite: true, known: true }),
      ...statesOf([second], { marked: true, difficulty: 2 }),
      ...statesOf([third], { favorite: true, marked: true }),
    ],
  });
  await button(page, en.settings.title).click();
  await button(page, en.settings.clearTags).click();
  await chooseInSheet(page, en.cancel);
  expect(await savedIds(page, 'favorite')).toEqual(idsOf([first, third]));

  await button(page, en.settings.clearTags).click();
  await chooseInSheet(page, en.settings.clearTags);
  await expect(page.getByRole('alert')).toHaveText(en.notices.tagsCleared);
  expect(await savedState(page, third)).toBeUndefined();
  await page.reload();
  await expect(tile(page, en.sources.favorites)).toContainText(en.words(0));
  await expect(tile(page, en.sources.marked)).toContainText(en.words(0));
  await expect(tile(page, en.sources.difficult)).toContainText(en.words(1));
  await expect(bookCard(page, 1)).toContainText(en.knownOf(1, wordsOfBook(1).length));
});

test('after 50 rapid toggles, a reload finds the last state', async ({ page }) => {
  const star = starOf(page, first);
  const flag = flagOf(page, first);
  await launch(page);
  await openLesson(page, firstLesson);
  const targets = [await centerOf(star), await centerOf(flag)];
  const tap = await hurriedFinger(page, 20);
  for (let count = 0; count < 50; count++) {
    await tap(targets[count % 2]);
  }

  await page.reload();
  await openLesson(page, firstLesson);
  await expect(star).toBeChecked();
  await expect(flag).toBeChecked();
});

test('a word that the course no longer has is dropped at launch', async ({ page }) => {
  await launch(page, { wordStates: statesOf([first, { ...second, id: 'withdrawn' }], { favorite: true }) });
  await expect(tile(page, en.sources.favorites)).toContainText(en.words(1));
  await tile(page, en.sources.favorites).click();
  await expectRows(page, [first]);
});
