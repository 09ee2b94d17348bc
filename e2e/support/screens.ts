// Finding things on the top screen, and moving between screens. Lower screens stay in the document, hidden.

import { expect, type Locator, type Page } from '@playwright/test';

import { en } from '@/i18n/en';
import type { Lesson, Word } from '@/models/content';

import { lessonsOf, required } from './course';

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
  byId(page, 'word-row').filter({ has: page.getByText(word.arabic, { exact: true }) });

export async function expectRows(page: Page, words: Word[]): Promise<void> {
  await expect(byId(page, 'word-row').locator('[lang=ar]')).toHaveText(words.map((word) => word.arabic));
}

export async function openDetail(page: Page, word: Word): Promise<void> {
  await rowOf(page, word).getByText(word.arabic, { exact: true }).click();
  await expect(byId(page, 'word-detail')).toContainText(word.arabic);
}

export const bookCard = (page: Page, bookId: number): Locator => byId(page, 'book-card').nth(bookId - 1);
export const lessonRow = (page: Page, lesson: Lesson): Locator =>
  byId(page, 'lesson-row').nth(lessonsOf(lesson.bookId).indexOf(lesson));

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

/** The sheet ignores taps while it slides in and shows no sign of having arrived, so the tap is repeated. */
export async function chooseInSheet(page: Page, label: string): Promise<void> {
  const option = button(page.getByRole('dialog'), label);
  await expect(option).toBeVisible();
  await expect(async () => {
    if (await option.isVisible()) {
      await option.click({ timeout: 2000 });
    }
    await expect(option).toBeHidden({ timeout: 1000 });
  }).toPass({ timeout: 20_000 });
}

/** Playwright's clicks wait for the guard by themselves; raw mouse input does not. */
export async function guardLifted(page: Page): Promise<void> {
  await expect(byId(page, 'tap-guard')).toHaveCount(0);
}

export async function centerOf(target: Locator): Promise<{ x: number; y: number }> {
  await target.click({ trial: true });
  const { x, y, width, height } = required(await target.boundingBox(), 'box');
  return { x: x + width / 2, y: y + height / 2 };
}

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
  await button(page, en.quiz.thisLesson).click();
}

export async function openSettings(page: Page): Promise<void> {
  await page.getByRole('tab', { name: en.settings.title }).click();
}
