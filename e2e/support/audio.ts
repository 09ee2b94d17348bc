// What the browser really plays. The app's audio elements are not in the document, so `play` is wrapped.

import { expect, type Locator, type Page } from '@playwright/test';

export type Play = {
  audioFile: string;
  rate: number;
  startedAt: number;
  seconds: number;
  isSounding: boolean;
};

declare global {
  interface Window {
    heard: { element: HTMLMediaElement; play: Play }[];
  }
}

export async function watchAudio(page: Page): Promise<void> {
  await page.addInitScript(() => {
    window.heard = [];
    const original = HTMLMediaElement.prototype.play;
    HTMLMediaElement.prototype.play = function (this: HTMLMediaElement) {
      // The build puts a hash between a clip's name and its extension.
      const audioFile = this.src.replace(/^.*\/([^./]+)[^/]*$/, '$1.mp3');
      const play = {
        audioFile,
        rate: this.playbackRate,
        startedAt: performance.now(),
        seconds: 0,
        isSounding: false,
      };
      window.heard.push({ element: this, play });
      this.addEventListener(
        'timeupdate',
        () => {
          if (this.currentTime > play.seconds) {
            play.seconds = this.currentTime;
            play.rate = this.playbackRate;
          }
        },
        { capture: true },
      );
      return original.call(this);
    };
  });
}

/** Every play since the page loaded, oldest first. */
export function plays(page: Page): Promise<Play[]> {
  return page.evaluate(() =>
    window.heard.map(({ element, play }) => ({ ...play, isSounding: !element.paused && !element.ended })),
  );
}

export async function playedFiles(page: Page): Promise<string[]> {
  return (await plays(page)).map((play) => play.audioFile);
}

/** Waits until the latest play, after the first `since` plays, is this clip and its time has advanced. */
export async function expectHeard(
  page: Page,
  { audioFile }: { audioFile: string },
  since = 0,
): Promise<void> {
  await expect(async () => {
    const latest = (await plays(page)).slice(since).at(-1);
    expect(latest?.audioFile).toBe(audioFile);
    expect(latest?.seconds).toBeGreaterThan(0);
  }).toPass({ timeout: 15_000, intervals: [100] });
}

export async function tapToHear(control: Locator, clip: { audioFile: string }): Promise<void> {
  const page = control.page();
  const since = (await plays(page)).length;
  await control.click();
  await expectHeard(page, clip, since);
}

export async function soundingFiles(page: Page): Promise<string[]> {
  return (await plays(page)).filter((play) => play.isSounding).map((play) => play.audioFile);
}

/** What a browser tells a page that goes to the background, or comes back. */
export async function setVisibility(page: Page, state: DocumentVisibilityState): Promise<void> {
  await page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, state);
}

/** Makes every clip play on and on, so that only the app can have ended it. */
export async function loopClips(page: Page): Promise<void> {
  await page.addInitScript(() => {
    const original = HTMLMediaElement.prototype.play;
    HTMLMediaElement.prototype.play = function (this: HTMLMediaElement) {
      this.loop = true;
      return original.call(this);
    };
  });
}

/** Lets the latest clip run out, after `loopClips`. */
export async function endClip(page: Page): Promise<void> {
  await page.evaluate(() => window.heard.slice(-1).forEach(({ element }) => (element.loop = false)));
}
