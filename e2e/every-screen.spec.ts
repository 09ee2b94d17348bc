// What must hold on every screen. The shared fixture adds: no outside request, and no console error.

import Color from 'color';
import difference from 'lodash/difference';

import { en } from '@/i18n/en';
import { LANGS } from '@/models/language';
import palettes from '@/styles/palette.json';

import { expect, openSettings, radio, test } from './support';
import { expectNothingSerious, expectUsableControls } from './support/access';
import { expectNoEnglish } from './support/language';
import { expectToFitPhones } from './support/layout';
import { paintedTexts } from './support/paint';
import { launchWithLongWords } from './support/long-words';
import { tour, TOUR_TIMEOUT_MS, tourFromHome } from './support/tour';

const MIN_CONTRAST = 4.5;

test.describe.configure({ timeout: TOUR_TIMEOUT_MS });

test('dark mode: every screen takes the dark palette, and its Arabic stays readable', async ({ page }) => {
  const inDark = Object.values(palettes.dark).map((color) => Color(color).string());
  const strayColors = async () =>
    difference(
      (await paintedTexts(page)).flatMap(({ color, ground }) => [color, ground]),
      inDark,
    );
  await launchWithLongWords(page, { lang: 'en', theme: 'light' });
  await openSettings(page);
  expect(await strayColors()).not.toEqual([]);
  await radio(page, en.settings.themes.dark).click();
  await page.getByRole('tab', { name: en.home }).click();

  const arabicContrasts: number[] = [];
  await tourFromHome(page, 'en', async (stop) => {
    await expect.poll(strayColors, { message: `colours outside the dark palette on ${stop}` }).toEqual([]);
    const arabic = (await paintedTexts(page)).filter(({ isArabic }) => isArabic);
    arabicContrasts.push(...arabic.map(({ color, ground }) => Color(color).contrast(Color(ground))));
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
