// Checks that a screen is wholly in the chosen language.

import { expect, type Page } from '@playwright/test';
import difference from 'lodash/difference';
import intersection from 'lodash/intersection';

import { MENUS } from '@/i18n/menus';
import type { Lang } from '@/models/language';

import { books, lessons } from './course';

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

export async function expectNoEnglish(page: Page, lang: Lang, stop: string): Promise<void> {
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
