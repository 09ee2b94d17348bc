// Setting up a quiz: the builder's sources and lesson tree, and the direction and count wherever they are chosen.

import type { Page } from '@playwright/test';
import minBy from 'lodash/minBy';

import { en } from '@/i18n/en';
import type { Lesson } from '@/models/content';

import {
  books,
  button,
  byId,
  expect,
  finishQuiz,
  firstLesson,
  goBack,
  heading,
  idsOf,
  launch,
  lessons,
  lessonsOf,
  lessonWhere,
  longLesson,
  openLesson,
  openList,
  quizButton,
  quizLesson,
  radio,
  saved,
  shortLesson,
  statesOf,
  test,
  text,
  words,
  wordsOf,
  wordsOfBook,
  type Seed,
} from './support';

const bookBox = (page: Page, bookId: number) =>
  page.getByRole('checkbox', { name: books[bookId - 1].titles.en });
const lessonBox = (page: Page, { number, titles }: Lesson) =>
  page.getByRole('checkbox', { name: `${number}. ${titles.en}` });
const unfold = (page: Page, bookId: number) =>
  button(page, `${books[bookId - 1].titles.en}: ${en.sources.lessons}`).click();

async function openBuilder(page: Page, seed?: Seed) {
  await launch(page, seed);
  await button(page, en.builder.title).click();
}

test('a quiz of several lessons asks all their words, and Done returns to the builder', async ({ page }) => {
  const inOtherBooks = lessons.filter(
    ({ bookId, wordIds }) => bookId !== shortLesson.bookId && wordIds.length > 0,
  );
  const other = minBy(inOtherBooks, ({ wordIds }) => wordIds.length);
  const chosen = lessons.filter((lesson) => lesson === shortLesson || lesson === other);
  const source = chosen.flatMap(wordsOf);
  await openBuilder(page);
  await expect(button(page, en.builder.start)).toBeDisabled();
  for (const lesson of chosen) {
    await unfold(page, lesson.bookId);
    await lessonBox(page, lesson).click();
    await expect(bookBox(page, lesson.bookId)).toHaveAttribute('aria-checked', 'mixed');
  }
  await expect(radio(page, /^Lessons/)).toContainText(en.words(source.length));
  await radio(page, en.builder.all(source.length)).click();
  await button(page, en.builder.start).click();

  expect(idsOf(await finishQuiz(page))).toEqual(idsOf(source));
  expect((await saved(page)).quizRecords).toMatchObject([
    { source: 'lessons', lessonIds: chosen.map(({ id }) => id) },
  ]);
  await button(page, en.done).click();
  await expect(heading(page, en.builder.title)).toBeVisible();
});

test('a book’s box completes a partial choice and clears a whole one, leaving out reviews', async ({
  page,
}) => {
  const review = lessonWhere(({ wordIds }) => wordIds.length === 0);
  const { bookId } = review;
  const [lesson] = lessonsOf(bookId);
  await openBuilder(page);
  await unfold(page, bookId);
  await expect(lessonBox(page, review)).toBeDisabled();
  await lessonBox(page, lesson).click();

  await bookBox(page, bookId).click();
  await expect(bookBox(page, bookId)).toHaveAttribute('aria-checked', 'true');
  await expect(radio(page, /^Lessons/)).toContainText(en.words(wordsOfBook(bookId).length));
  await bookBox(page, bookId).click();
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(0);
  await expect(text(page, en.quiz.tooFewWords)).toBeVisible();
});

test('the count starts at 10 and runs from 5 to 50', async ({ page }) => {
  const count = byId(page, 'question-count');
  await openBuilder(page);
  await bookBox(page, 1).click();
  await expect(count).toHaveText('10');
  for (const fewer of [9, 8, 7, 6, 5]) {
    await button(page, en.builder.fewer).click();
    await expect(count).toHaveText(String(fewer));
  }
  await expect(button(page, en.builder.fewer)).toBeDisabled();
  await button(page, en.builder.more).click();
  await expect(count).toHaveText('6');

  await radio(page, '50').click();
  await expect(button(page, en.builder.more)).toBeDisabled();
  await button(page, en.builder.start).click();
  await expect(heading(page, en.placeOf(1, 50))).toBeVisible();
});

test('the count is capped at the source, and what was asked is remembered with the direction', async ({
  page,
}) => {
  const count = byId(page, 'question-count');
  await openBuilder(page, { wordStates: statesOf(words.slice(0, 7), { favorite: true }) });
  await button(page, en.builder.more).click();
  await radio(page, en.directions.tr2ar).click();
  await radio(page, /^Favorites/).click();
  await expect(count).toHaveText('7');
  await expect(radio(page, en.builder.all(7))).toBeChecked();
  await expect(button(page, en.builder.more)).toBeDisabled();

  await page.reload();
  await button(page, en.builder.title).click();
  await expect(count).toHaveText('11');
  await expect(radio(page, en.directions.tr2ar)).toBeChecked();
  await goBack(page);
  await quizLesson(page, firstLesson);
  await expect(heading(page, en.placeOf(1, 11))).toBeVisible();
  await expect(byId(page, 'quiz-choice').first()).toHaveText(/\p{Script=Arabic}/u);
});

test('"All 5" of a small list keeps a remembered 50', async ({ page }) => {
  await openBuilder(page, { wordStates: statesOf(words.slice(0, 5), { favorite: true }) });
  await radio(page, '50').click();
  await radio(page, /^Favorites/).click();
  await radio(page, en.builder.all(5)).click();
  await goBack(page);
  await openList(page, 'favorites');
  await button(page, en.quiz.options).click();
  await radio(page, en.builder.all(5)).click();
  await quizButton(page, en.quiz.title).click();
  await expect(heading(page, en.placeOf(1, 5))).toBeVisible();

  await page.reload();
  await button(page, en.builder.title).click();
  await expect(byId(page, 'question-count')).toHaveText('50');
});

test('a lesson shows its quiz’s direction and count, and they can be changed there', async ({ page }) => {
  await launch(page);
  await openLesson(page, longLesson);
  await expect(quizButton(page)).toContainText(`${en.directions.ar2tr} · 10`);
  await button(page, en.quiz.options).click();
  await radio(page, en.directions.tr2ar).click();
  await radio(page, '20').click();
  await quizButton(page).click();
  await expect(heading(page, en.placeOf(1, 20))).toBeVisible();
  await expect(byId(page, 'quiz-choice').first()).toHaveText(/\p{Script=Arabic}/u);

  await page.reload();
  await openLesson(page, longLesson);
  await expect(quizButton(page)).toContainText(`${en.directions.tr2ar} · 20`);
});

const lists = { marked: words.slice(0, 4), favorites: words.slice(4, 9), difficult: words.slice(9, 15) };

for (const kind of ['marked', 'favorites', 'difficult'] as const) {
  test(`the source "${en.sources[kind]}" asks exactly its words`, async ({ page }) => {
    await openBuilder(page, {
      wordStates: [
        ...statesOf(lists.marked, { marked: true }),
        ...statesOf(lists.favorites, { favorite: true, difficulty: 1 }),
        ...statesOf(lists.difficult, { difficulty: 2 }),
      ],
    });
    const source = page.getByRole('radio', { name: en.sources[kind] });
    await expect(source).toContainText(en.words(lists[kind].length));
    await source.click();
    await button(page, en.builder.start).click();
    expect(idsOf(await finishQuiz(page))).toEqual(idsOf(lists[kind]));
  });
}
