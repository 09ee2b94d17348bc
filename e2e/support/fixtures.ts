// The `test` of every spec: offline, listening to the audio, and failing on any error in the page.

import { test as base, expect } from '@playwright/test';

import { watchAudio } from './audio';
import { pauseBeforeClicks } from './taps';

type Fixtures = {
  /** Makes one clip missing or corrupt. Only the browser's report of that missing file is excused. */
  breakClip: (clip: { audioFile: string }, damage: 'missing' | 'corrupt') => Promise<void>;
  watch: { outsideRequests: string[]; missingUrls: Set<string> };
};

export const test = base.extend<Fixtures>({
  watch: [
    async ({ context, page, baseURL }, run) => {
      const outsideRequests: string[] = [];
      const missingUrls = new Set<string>();
      const errors: string[] = [];
      await context.route(
        (url) => url.origin !== baseURL,
        (route) => {
          outsideRequests.push(route.request().url());
          return route.abort('internetdisconnected');
        },
      );
      context.on('weberror', (error) => errors.push(String(error.error())));
      context.on('console', (message) => {
        if (message.type() === 'error' && !missingUrls.has(message.location().url)) {
          errors.push(`${message.text()} (${message.location().url})`);
        }
      });
      await watchAudio(page);
      await pauseBeforeClicks(context);

      await run({ outsideRequests, missingUrls });

      expect(outsideRequests, 'requests outside the app').toEqual([]);
      expect(errors, 'errors in the page').toEqual([]);
    },
    { auto: true },
  ],

  breakClip: async ({ page, watch }, run) => {
    await run(async ({ audioFile }, damage) => {
      await page.route(`**/${audioFile.replace('.mp3', '')}.*mp3`, (route) => {
        if (damage === 'corrupt') {
          return route.fulfill({ contentType: 'audio/mpeg', body: 'not a sound' });
        }
        watch.missingUrls.add(route.request().url());
        return route.fulfill({ status: 404 });
      });
    });
  },
});

export { expect };
