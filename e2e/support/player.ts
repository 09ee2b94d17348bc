// Where "Play all" has got to, and whether it keeps the screen awake.

import { expect, type Locator, type Page } from '@playwright/test';

import type { Word } from '@/models/content';

import { byId, HEADWORD } from './screens';

declare global {
  interface Window {
    wakeLocks: Set<object>;
  }
}

export const recitedRow = (page: Page): Locator =>
  byId(page, 'word-row').filter({ has: page.locator('[aria-current=true]') });

export async function expectPlayerAt(page: Page, word: Word): Promise<void> {
  await expect(byId(page, 'player').locator(HEADWORD)).toHaveText(word.arabic);
  await expect(recitedRow(page).locator(HEADWORD)).toHaveText(word.arabic);
}

/** Stands in for the browser's locks, as one without a screen has none to give. Call it before launch. */
export async function watchWakeLocks(page: Page): Promise<void> {
  await page.addInitScript(() => {
    window.wakeLocks = new Set();
    navigator.wakeLock.request = async () => {
      const lock = { release: async () => void window.wakeLocks.delete(lock) };
      window.wakeLocks.add(lock);
      return lock as WakeLockSentinel;
    };
  });
}

export function wakeLocksHeld(page: Page): Promise<number> {
  return page.evaluate(() => window.wakeLocks.size);
}
