// What must hold on every screen. The shared fixture adds: no outside request, and no console error.

import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import difference from 'lodash/difference';
import intersection from 'lodash/intersection';

import { en } from '@/i18n/en';
import { MENUS } from '@/i18n/menus';
import { LANGS, type Lang } from '@/models/language';
import palettes from '@/styles/palette.json';

import { books, expect, lessons, radio, test } from './support';
import { expectToFitPhones } from './support/layout';
import { launchForTour, tour, TOUR_TIMEOUT_MS, tourFromHome } from './support/tour';

const MIN_TARGET_PX = 44;
const MIN_CONTRAST = 4.5;

test.describe.configure({ timeout: TOUR_TIMEOUT_MS });

async function expectNothingSerious(page: Page, stop: string): Promise<void> {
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
async function expectUsableControls(page: Page, stop: string): Promise<void> {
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

/** Figures are left out, so that "Lesson 3" is known by "Lesson #". */
const withoutFigures = (phrase: string): string => phrase.replace(/\d+/g, '#').trim();

function phrasesIn(menu: unknown): string[] {
  if (typeof menu === 'function') {
    return [menu(1, 1), menu(2, 2)].map(withoutFigures);
  }
  return typeof menu === 'string' ? [withoutFigures(menu)] : Object.values(menu as object).flatMap(phrasesIn);
}

function phrasesOf(lang: Lang): string[] {
  return phrasesIn([MENUS[lang], [...books, ...lessons].map(({ titles }) => titles[lang] ?? '')]);
}

async function expectNoEnglish(page: Page, lang: Lang, stop: string): Promise<void> {
  const shown = await page
    .locator('#root *, [role=dialog] *')
    .evaluateAll((elements) =>
      elements
        .filter((element) => element.checkVisibility())
        .flatMap((element) => [element.ariaLabel ?? '', element.textContent ?? '']),
    );
  const phrases = shown.flatMap((line) => [line, ...line.split(/ · |: |^\d+\. /)]).map(withoutFigures);
  // "Quiz" and "Pause" are German too.
  const onlyEnglish = difference(phrasesOf('en'), phrasesOf(lang));
  expect.soft(intersection(phrases, phrasesOf(lang)), `menu text on ${stop}`).not.toEqual([]);
  expect.soft(intersection(phrases, onlyEnglish), `English on ${stop}`).toEqual([]);
}

const channelsOf = (color: string): number[] =>
  color.startsWith('#')
    ? [1, 3, 5].map((at) => parseInt(color.slice(at, at + 2), 16))
    : (color.match(/\d+/g) ?? []).map(Number);

function contrast(...colors: [string, string]): number {
  const lightness = colors.map((color) => {
    const [red = 0, green = 0, blue = 0] = channelsOf(color).map((channel) =>
      channel <= 10 ? channel / 255 / 12.92 : ((channel / 255 + 0.055) / 1.055) ** 2.4,
    );
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue + 0.05;
  });
  return Math.max(...lightness) / Math.min(...lightness);
}

/** The colour of each piece of text, and of the ground behind it. */
function paintedTexts(page: Page): Promise<{ color: string; ground: string; isArabic: boolean }[]> {
  return page.locator('body *').evaluateAll((elements) => {
    function groundOf(element: Element | null): string {
      const color = element ? getComputedStyle(element).backgroundColor : 'rgb(255, 255, 255)';
      return element && color.startsWith('rgba') ? groundOf(element.parentElement) : color;
    }
    return elements
      .filter((element) => element.checkVisibility({ opacityProperty: true }))
      .filter((element) => [...element.childNodes].some((node) => node instanceof Text))
      .map((element) => ({
        color: getComputedStyle(element).color,
        ground: groundOf(element),
        isArabic: element.closest('[lang=ar]') !== null,
      }));
  });
}

test('Acceptance check 9: dark mode', async ({ page }) => {
  const inDark = Object.values(palettes.dark).map((color) => `rgb(${channelsOf(color).join(', ')})`);
  const strayColors = async () =>
    difference(
      (await paintedTexts(page)).flatMap(({ color, ground }) => [color, ground]),
      inDark,
    );
  await launchForTour(page, { lang: 'en', theme: 'light' });
  await page.getByRole('tab', { name: en.settings.title }).click();
  expect(await strayColors()).not.toEqual([]);
  await radio(page, en.settings.themes.dark).click();
  await page.getByRole('tab', { name: en.home }).click();

  const arabicContrasts: number[] = [];
  await tourFromHome(page, 'en', async (stop) => {
    await expect.poll(strayColors, { message: `colours outside the dark palette on ${stop}` }).toEqual([]);
    const arabic = (await paintedTexts(page)).filter(({ isArabic }) => isArabic);
    arabicContrasts.push(...arabic.map(({ color, ground }) => contrast(color, ground)));
    await expectNothingSerious(page, stop);
  });
  expect(arabicContrasts).not.toEqual([]);
  expect(Math.min(...arabicContrasts)).toBeGreaterThanOrEqual(MIN_CONTRAST);
});

test('every screen in English fits both phones and passes axe in the light theme', async ({ page }) => {
  await tour(page, 'en', async (stop) => {
    await expectToFitPhones(page, stop);
    await expectUsableControls(page, stop);
    await expectNothingSerious(page, stop);
  });
});

for (const lang of LANGS.filter((other) => other !== 'en')) {
  test.describe(`in ${lang}`, () => {
    test.use({ locale: lang });

    test('every screen fits both phones, has usable controls and shows no English', async ({ page }) => {
      await tour(page, lang, async (stop) => {
        await expectToFitPhones(page, stop);
        await expectUsableControls(page, stop);
        await expectNoEnglish(page, lang, stop);
      });
    });
  });
}
