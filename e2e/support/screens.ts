// Finding things on the top screen, and moving between screens. Lower screens stay in the document, hidden.

import { expect, type Locator, type Page } from '@playwright/test';

import { en } from '@/i18n/en';
import type { Lesson, Word } from '@/models/content';
import type { ListKind } from '@/models/word-lists';

import { centerOf } from './taps';

/** A word's own Arabic, and not that of its plural or present. */
export const HEADWORD = '[lang=ar]:not([data-testid=word-form] *)';

export const byId = (page: Page, testId: string): Locator =>
  page.getByTestId(testId).filter({ visible: true });
export const text = (page: Page, content: string | RegExp): Locator =>
  page.getByText(content, { exact: true }).filter({ visible: true });
export const button = (within: Page | Locator, name: string | RegExp): Locator =>
  within.getByRole('button', { name, exact: true });
export const radio = (page: Page, name: string | RegExp): Locator =>
  page.getByRole('radio', { name, exact: true });
export const heading = (page: Page, name: string | RegExp): Locator =>
  page.getByRole('heading', { name, exact: true });

/** A tile or card of Home, whose name goes on with its count. */
export const tile = (page: Page, title: string): Locator =>
  page.getByRole('button').filter({ has: page.getByText(title, { exact: true }) });

export const rowOf = (page: Page, word: Word): Locator =>
  byId(page, 'word-row').filter({ has: page.locator(HEADWORD).getByText(word.arabic, { exact: true }) });
export const starOf = (page: Page, word: Word): Locator => rowOf(page, word).getByTestId('word-favorite');
export const flagOf = (page: Page, word: Word): Locator => rowOf(page, word).getByTestId('word-mark');
export const speakerOf = (page: Page, word: Word): Locator => rowOf(page, word).getByTestId('word-play');
export const tickOf = (page: Page, word: Word): Locator =>
  rowOf(page, word).getByRole('img', { name: en.word.known });

export async function expectRows(page: Page, words: Word[]): Promise<void> {
  await expect(byId(page, 'word-row').locator(HEADWORD)).toHaveText(words.map((word) => word.arabic));
}

export async function openDetail(page: Page, word: Word): Promise<void> {
  await rowOf(page, word).locator(HEADWORD).click();
  await expect(byId(page, 'word-detail')).toContainText(word.arabic);
}

export const bookCard = (page: Page, bookId: number): Locator => byId(page, 'book-card').nth(bookId - 1);
export const lessonRow = (page: Page, lesson: Lesson): Locator =>
  byId(page, 'lesson-row').filter({ hasText: new RegExp(`^${lesson.number}\\. `) });

/** From Home. */
export async function openLesson(page: Page, lesson: Lesson): Promise<void> {
  await bookCard(page, lesson.bookId).click();
  await lessonRow(page, lesson).click();
  await expect(byId(page, 'lesson-row')).toHaveCount(0);
  if (lesson.wordIds.length > 0) {
    await expect(byId(page, 'word-row').first()).toBeVisible();
  }
}

export async function goBack(page: Page, screens = 1, label = en.back): Promise<void> {
  for (let left = screens; left > 0; left--) {
    await button(page, label).click();
  }
}

/** The sheet ignores taps until it has slid in, by when it is opaque. */
export async function sheetArrived(page: Page): Promise<void> {
  await expect(page.getByRole('dialog').locator('[style*="opacity: 1;"][style*=translateY]')).toBeVisible();
}

export async function chooseInSheet(page: Page, label: string): Promise<void> {
  await sheetArrived(page);
  await button(page.getByRole('dialog'), label).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

/** Swipes load after their screen is drawn, and then draw its rows or its card anew. */
export async function swipesLoaded(page: Page): Promise<void> {
  await expect(byId(page, 'swipeable').first()).toBeVisible();
}

/** From Home, to a list that has words. */
export async function openList(page: Page, kind: ListKind): Promise<void> {
  await tile(page, en.sources[kind]).click();
  await (kind === 'difficult' ? swipesLoaded(page) : expect(byId(page, 'word-row').first()).toBeVisible());
}

export async function scrollListTo(page: Page, top: number): Promise<void> {
  await byId(page, 'word-list').evaluate((list, to) => list.scrollTo({ top: to }), top);
}

export function listOffset(page: Page): Promise<number> {
  return byId(page, 'word-list').evaluate(({ scrollTop }) => scrollTop);
}

/** The Quiz button of a lesson or a list, whose name goes on with its direction and count. */
export const quizButton = (page: Page, label = en.quiz.thisLesson): Locator => tile(page, label);

/** A real drag with the pointer, to the right for a positive distance. */
export async function drag(target: Locator, distance: number): Promise<void> {
  const { mouse } = target.page();
  const { x, y } = await centerOf(target);
  await mouse.move(x - distance / 2, y);
  await mouse.down();
  await mouse.move(x + distance / 2, y, { steps: 10 });
  await mouse.up();
}

export async function quizLesson(page: Page, lesson: Lesson): Promise<void> {
  await openLesson(page, lesson);
  await quizButton(page).click();
}

export async function openSettings(page: Page): Promise<void> {
  await page.getByRole('tab', { name: en.settings.title }).click();
}
