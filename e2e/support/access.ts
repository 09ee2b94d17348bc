// Checks that a screen can be used with a screen reader and with a thumb.

import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const MIN_TARGET_PX = 44;

export async function expectNothingSerious(page: Page, stop: string): Promise<void> {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  const serious = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  expect.soft(serious, `axe on ${stop}`).toEqual([]);
}

/** A page that takes the focus to be scrolled is no control, and nor are the ends of a sheet's focus trap. */
export async function expectUsableControls(page: Page, stop: string): Promise<void> {
  const faults = await page.locator('button, a, input, [tabindex="0"]:not([role=presentation])').evaluateAll(
    (controls: HTMLElement[], least) =>
      controls
        .filter((control) => control.checkVisibility() && !control.closest('[aria-hidden=true]'))
        .filter((control) => control.role || getComputedStyle(control).cursor === 'pointer')
        .filter((control) => {
          const hasName = /[\p{L}\p{N}]/u.test(control.ariaLabel ?? control.innerText);
          return !control.role || !hasName || Math.min(control.offsetWidth, control.offsetHeight) < least;
        })
        .map((control) => control.outerHTML.slice(0, 200)),
    MIN_TARGET_PX,
  );
  expect.soft(faults, `controls with no role, no name or too small on ${stop}`).toEqual([]);
}
