// Nothing moves by itself for a learner who has asked for less motion.

import type { Locator } from '@playwright/test';

import { en } from '@/i18n/en';

import { button, byId, expect, firstLesson, launch, openLesson, openSettings, test } from './support';
import { tour, TOUR_TIMEOUT_MS } from './support/tour';

test('no screen runs an animation', async ({ page }) => {
  test.setTimeout(TOUR_TIMEOUT_MS);
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await tour(page, 'en', async (stop) => {
    const running = await page.evaluate(
      () => document.getAnimations().filter(({ playState }) => playState === 'running').length,
    );
    expect.soft(running, `animations on ${stop}`).toBe(0);
  });
});

/** Taps the control, and gives each height at which the sheet's first option stands until it is opaque. */
function placesOfSheet(control: Locator): Promise<number[]> {
  return control.evaluate(
    (element: HTMLElement) =>
      new Promise<number[]>((resolve) => {
        const places = new Set<number>();
        new MutationObserver(() => {
          const option = document.querySelector('[aria-modal] [role=button]');
          const slider = option?.closest<HTMLElement>('[style*=opacity][style*=translateY]');
          if (option && slider) {
            places.add(Math.round(option.getBoundingClientRect().top));
            if (slider.style.opacity === '1') {
              resolve([...places]);
            }
          }
        }).observe(document.body, { subtree: true, childList: true, attributes: true });
        element.click();
      }),
  );
}

for (const [reducedMotion, moves] of [
  ['reduce', false],
  ['no-preference', true],
] as const) {
  test.describe(`under ${reducedMotion}`, () => {
    test.beforeEach(async ({ page }) => {
      await page.emulateMedia({ reducedMotion });
      await launch(page);
    });

    test(`a confirmation ${moves ? 'slides in' : 'appears in place'}`, async ({ page }) => {
      await openSettings(page);
      const places = await placesOfSheet(button(page, en.settings.resetProgress));
      expect(places.length > 1).toBe(moves);
    });

    test(`"Play all" ${moves ? 'glides' : 'jumps'} to its row`, async ({ page }) => {
      await openLesson(page, firstLesson);
      const list = byId(page, 'word-list');
      await list.evaluate((element) => {
        const scrollTo = element.scrollTo.bind(element);
        element.scrollTo = (options?: ScrollToOptions | number) => {
          element.dataset.behaviors += ` ${(options as ScrollToOptions).behavior}`;
          scrollTo(options as ScrollToOptions);
        };
      });
      await button(page, en.list.playAll).click();
      await expect(async () => {
        await byId(page, 'player-next').click();
        expect(await list.evaluate(({ scrollTop }) => scrollTop)).toBeGreaterThan(0);
      }).toPass({ intervals: [0] });
      expect((await list.getAttribute('data-behaviors'))?.includes('smooth')).toBe(moves);
    });
  });
}
