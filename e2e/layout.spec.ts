// Large text on small phones, and Arabic that is drawn whole.

import type { Locator, Page } from '@playwright/test';

import { de } from '@/i18n/de';
import { en } from '@/i18n/en';
import { LANGS, type Lang } from '@/models/language';
import { MAX_ASKED } from '@/models/quiz';

import {
  answer,
  button,
  byId,
  expect,
  firstLesson,
  forms,
  launch,
  next,
  openLesson,
  quizButton,
  quizLesson,
  radio,
  readQuestion,
  required,
  swipesLoaded,
  test,
  tile,
  verbs,
} from './support';
import { expectToFitPhones, roomAroundInk, setTextSize, SMALL_PHONE } from './support/layout';
import { launchWithLongWords } from './support/long-words';
import { tour, TOUR_TIMEOUT_MS } from './support/tour';

const TALL_AND_DEEP_WORDS = ['آسِفٌ', 'أُمٌّ', 'إِبْرِيقٌ', 'كُرْسِيٌّ'];

for (const lang of LANGS) {
  test.describe(`in ${lang}`, () => {
    test.use({ locale: lang });

    test('every screen fits both phones at 200% text', async ({ page }) => {
      test.setTimeout(TOUR_TIMEOUT_MS);
      await setTextSize(page, 200);
      await tour(page, lang, (stop) => expectToFitPhones(page, stop));
    });
  });
}

test('in German at 320 px and 200% text, all four choices and Next can be read whole', async ({ page }) => {
  await page.setViewportSize(SMALL_PHONE);
  await setTextSize(page, 200);
  await launchWithLongWords(page, { lang: 'de' });
  await byId(page, 'marked-quiz-start').click();
  await expect(byId(page, 'quiz-next').getByText(de.next)).toHaveCSS('font-size', '30px');

  async function expectAllInReach() {
    await expect(byId(page, 'quiz-choice')).toHaveCount(4);
    for (const control of [...(await byId(page, 'quiz-choice').all()), byId(page, 'quiz-next')]) {
      await control.evaluate((element) => element.scrollIntoView({ block: 'center' }));
      await expect(control).toBeInViewport({ ratio: 0.99 });
    }
  }
  await expectAllInReach();
  await answer(page, false);
  await expectAllInReach();
  await next(page);
});

test('with large text, a wrong answer scrolls up or down to the right one', async ({ page }) => {
  await page.setViewportSize(SMALL_PHONE);
  await setTextSize(page, 200);
  await launchWithLongWords(page, { lang: 'en', quizDirection: 'tr2ar', quizCount: MAX_ASKED });
  await quizLesson(page, firstLesson);

  const controls = byId(page, 'quiz-choice');
  const untried = new Set([0, 3]);
  while (untried.size > 0) {
    const { word, choices, right } = await readQuestion(page);
    const place = choices.indexOf(word.arabic);
    await controls.nth(3 - place).click({ trial: true });
    if (untried.delete(place)) {
      await expect(right).not.toBeInViewport({ ratio: 0.99 });
    }
    await controls.nth(3 - place).click();
    await expect(right).toBeInViewport({ ratio: 0.99 });
    await next(page);
  }
});

for (const percent of [100, 200]) {
  test(`no vowel mark is clipped in a row, a choice or a card at ${percent}% text`, async ({ page }) => {
    async function expectInkInside(testId: string) {
      for (const word of TALL_AND_DEEP_WORDS) {
        const room = await roomAroundInk(byId(page, testId).locator('[lang=ar]').first(), word);
        expect.soft(room, `${word} in ${testId}`).toBeGreaterThanOrEqual(0);
      }
    }
    await setTextSize(page, percent);
    await page.setViewportSize(SMALL_PHONE);
    await launch(page, { settings: { quizDirection: 'tr2ar' } });
    await openLesson(page, firstLesson);
    await expectInkInside('word-row');
    await button(page, en.cards.title).click();
    await swipesLoaded(page);
    await expectInkInside('flashcard');
    await button(page, en.back).click();
    await quizButton(page).click();
    await expectInkInside('quiz-choice');
  });
}

async function openConjugation(page: Page, lang: Lang, title: string): Promise<void> {
  await launch(page, { settings: { lang } });
  await tile(page, title).click();
}

/** The conjugated form's Arabic, after choosing its verb and tense. */
async function showForm(page: Page, arabic: string): Promise<Locator> {
  const form = required(
    forms.find((candidate) => candidate.arabic === arabic),
    arabic,
  );
  const place = verbs.findIndex(({ id }) => id === form.verbId);
  await page.getByRole('radiogroup', { name: en.conjugation.verb }).getByRole('radio').nth(place).click();
  await radio(page, en.conjugation.tenses[form.tense]).click();
  return byId(page, 'form-row')
    .filter({ has: page.getByText(form.transliteration, { exact: true }) })
    .locator('[lang=ar]');
}

test('the coloured letters of يَكْتُبُونَ stay joined, even when each is shaped by itself', async ({ page }) => {
  await openConjugation(page, 'en', en.conjugation.title);
  const form = await showForm(page, 'يَكْتُبُونَ');
  await expect(form.getByTestId('root-letter')).toHaveCount(3);
  const widths = await form.evaluate((element) => {
    const { fontSize, fontFamily } = getComputedStyle(element);
    const pen = new OffscreenCanvas(1, 1).getContext('2d') as OffscreenCanvasRenderingContext2D;
    pen.font = `${fontSize} ${fontFamily}`;
    pen.direction = 'rtl';
    const widthOf = (parts: string[]) => parts.reduce((sum, part) => sum + pen.measureText(part).width, 0);
    const pieces = [...element.childNodes].map((node) => node.textContent ?? '');
    const bare = pieces.map((piece) => piece.replaceAll('\u200d', ''));
    const range = new Range();
    range.selectNodeContents(element);
    return {
      whole: widthOf([bare.join('')]),
      drawn: range.getBoundingClientRect().width,
      pieceByPiece: widthOf(pieces),
      unjoined: widthOf(bare),
    };
  });
  // A letter that has come apart takes its wider, separate shape.
  expect(widths.unjoined).toBeGreaterThan(widths.whole + 10);
  expect(Math.abs(widths.drawn - widths.whole)).toBeLessThan(2);
  expect(Math.abs(widths.pieceByPiece - widths.whole)).toBeLessThan(2);
});

test('only the root’s ت of كَتَبْتُ is coloured', async ({ page }) => {
  await openConjugation(page, 'en', en.conjugation.title);
  const form = await showForm(page, 'كَتَبْتُ');
  const pieces = await form.evaluate((element) =>
    [...element.childNodes].map((node) => ({
      text: node.textContent?.replaceAll('\u200d', ''),
      isColored: node instanceof Element && getComputedStyle(node).color !== getComputedStyle(element).color,
    })),
  );
  expect(pieces.slice(1)).toEqual([
    { text: 'كَ', isColored: true },
    { text: 'تَ', isColored: true },
    { text: 'بْ', isColored: true },
    { text: 'تُ', isColored: false },
  ]);
});

test('Arabic in the German pattern note is isolated, on evenly spaced lines', async ({ page }) => {
  await openConjugation(page, 'de', de.conjugation.title);
  const note = byId(page, 'pattern-note');
  const arabic = required(verbs[0]?.patternNote.de?.match(/[\u0621-\u0670]+/g), 'Arabic in the note');
  await expect(note.locator('[lang=ar]')).toHaveText(arabic.map((word) => `\u2067${word}\u2069`));

  const lineTops = await note.evaluate((element) =>
    [...element.childNodes]
      .filter((node) => node instanceof Text)
      .flatMap((node) => {
        const range = new Range();
        range.selectNodeContents(node);
        return [...range.getClientRects()].map(({ top }) => Math.round(top));
      }),
  );
  const gaps = lineTops.map((top, index) => top - (lineTops[index - 1] ?? top)).filter((gap) => gap > 0);
  expect(gaps.length).toBeGreaterThan(2);
  expect(Math.max(...gaps) - Math.min(...gaps)).toBeLessThanOrEqual(2);
});
