// The pace of taps. The app ignores the second half of a double tap, and a test clicks faster than any thumb.

import type { BrowserContext, Locator, Page } from '@playwright/test';

import { required } from './course';

const PAUSE_MS = 10_000;

export type Point = { x: number; y: number };
type Finger = (point: Point, gapMs?: number) => Promise<void>;

declare global {
  interface Window {
    /** How many of the coming clicks follow the one before them without a pause. */
    hurriedClicks: number;
  }
}

/** Dates each click of the mouse as if the learner had paused before it, so that no test has to wait. */
export async function pauseBeforeClicks(context: BrowserContext): Promise<void> {
  await context.addInitScript((pause) => {
    let paused = 0;
    window.hurriedClicks = 0;
    function postdate(click: MouseEvent): void {
      if (window.hurriedClicks > 0) {
        window.hurriedClicks--;
      } else if (click.detail > 0) {
        paused += pause;
      }
      Object.defineProperty(click, 'timeStamp', { value: click.timeStamp + paused });
    }
    window.addEventListener('click', postdate, { capture: true });
  }, PAUSE_MS);
}

/** Gives a finger whose taps are dated exactly so far apart, however late a slow machine delivers them. */
export async function hurriedFinger(page: Page, usualGapMs: number): Promise<Finger> {
  const browser = await page.context().newCDPSession(page);
  let tappedAt: number | undefined;
  return async (point, gapMs = usualGapMs) => {
    if (tappedAt === undefined) {
      tappedAt = Date.now();
    } else {
      tappedAt += gapMs;
      await page.evaluate(() => window.hurriedClicks++);
      await page.waitForTimeout(Math.max(tappedAt - Date.now(), 0));
    }
    const tap = { ...point, button: 'left', clickCount: 1, timestamp: tappedAt / 1000 } as const;
    await browser.send('Input.dispatchMouseEvent', { type: 'mousePressed', ...tap });
    await browser.send('Input.dispatchMouseEvent', { type: 'mouseReleased', ...tap });
  };
}

export async function centerOf(target: Locator): Promise<Point> {
  await target.hover();
  const { x, y, width, height } = required(await target.boundingBox(), 'box');
  return { x: x + width / 2, y: y + height / 2 };
}
