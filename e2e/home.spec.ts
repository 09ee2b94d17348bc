// Home, and going on from where the learner was: Continue, the current lesson, and the next part.

import type { Page } from '@playwright/test';

import { en } from '@/i18n/en';

import {
  bookCard,
  button,
  byId,
  expect,
  finishQuiz,
  firstLesson,
  goBack,
  heading,
  HEADWORD,
  idsOf,
  launch,
  lessonName,
  lessonRow,
  lessonsOf,
  lessonWhere,
  longLesson,
  openLesson,
  quizLesson,
  rowOf,
  shortLesson,
  statesOf,
  test,
  text,
  wordsByPart,
  wordsOf,
  type Seed,
} from './support';
import { boxesOf, pixelsToScroll } from './support/layout';

const parts = wordsByPart(longLesson);
const [firstPart, secondPart] = parts;

const learners: Record<string, Seed> = {
  'a new learner': {},
  'a learner with flags and a review due': {
    lastLessonId: longLesson.id,
    wordStates: statesOf(firstPart, { known: true, marked: true, lastSeenAt: '2020-01-01T00:00:00.000Z' }),
  },
};

async function expectLessonAtSecondPart(page: Page) {
  await expect(heading(page, lessonName(longLesson))).toBeVisible();
  const header = byId(page, 'part-header').filter({ hasText: en.partOf(2, parts.length) });
  await expect(header).toBeInViewport({ ratio: 0.95 });
  await expect(rowOf(page, secondPart[0])).toBeInViewport({ ratio: 0.99 });
}

for (const [learner, seed] of Object.entries(learners)) {
  test(`Home fits 390×844 for ${learner}, and nothing jumps as the words load`, async ({ page }) => {
    const arabicWords = page.locator(HEADWORD).filter({ hasText: /\p{L}/u });
    const letWordsLoad = new Promise<() => Promise<void>>((resolve) => {
      void page.route('**/bundled-bulk-*.js', (route) => resolve(() => route.continue()));
    });
    await launch(page, seed);
    await expect(byId(page, 'continue-lesson')).toBeVisible();
    await expect(arabicWords).toHaveCount(0);
    const before = await boxesOf(page.getByRole('button'));

    await letWordsLoad.then((load) => load());
    await expect(arabicWords.first()).toBeVisible();
    expect(await boxesOf(page.getByRole('button'))).toEqual(before);
    for (const control of await page.getByRole('button').all()) {
      await expect(control).toBeInViewport({ ratio: 0.99 });
    }
    expect(await pixelsToScroll(page)).toBe(0);
  });
}

// These begin with short words of wide letters, such as مُصْحَفٌ.
for (const lastLessonId of [202, 216, 226]) {
  test(`Home shows a whole word of lesson ${lastLessonId} on a narrow phone`, async ({ page }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await launch(page, { lastLessonId });
    const word = page.locator(HEADWORD).filter({ hasText: /\p{L}/u });
    expect(await word.evaluate((box) => box.scrollWidth - box.clientWidth)).toBe(0);
  });
}

test('Continue starts at the first lesson, follows study and not a look-up, and survives a reload', async ({
  page,
}) => {
  const [studied, lookedUp] = lessonsOf(2).filter(({ wordIds }) => wordIds.length > 0);
  await launch(page);
  await button(page, en.today.start).click();
  await expect(heading(page, lessonName(firstLesson))).toBeVisible();
  await goBack(page);
  await openLesson(page, studied);
  await button(page, en.list.playAll).click();
  await goBack(page, 2);
  await openLesson(page, lookedUp);

  await page.reload();
  await expect(text(page, lessonName(studied))).toBeVisible();
  await button(page, en.today.continue).click();
  await expect(heading(page, lessonName(studied))).toBeVisible();
});

test('a book opens at the current lesson, after the one that is done', async ({ page }) => {
  const [done, current] = lessonsOf(3)
    .filter(({ wordIds }) => wordIds.length > 0)
    .slice(-12);
  await launch(page, { lastLessonId: done.id, wordStates: statesOf(wordsOf(done), { known: true }) });
  await bookCard(page, current.bookId).click();
  await expect(lessonRow(page, current)).toBeInViewport({ ratio: 0.99 });
  await expect(lessonRow(page, current)).toHaveAttribute('aria-current', 'true');
  await expect(lessonRow(page, done)).toContainText('100%');

  const [opening] = lessonsOf(current.bookId);
  await expect(lessonRow(page, opening)).not.toBeInViewport();
  await lessonRow(page, opening).click();
  await expect(heading(page, lessonName(opening))).toBeVisible();
});

test('a part’s quiz asks all its words and leads to the next part, as Continue then does', async ({
  page,
}) => {
  await launch(page, { settings: { quizCount: 5 } });
  await openLesson(page, longLesson);
  await byId(page, 'part-quiz-start').first().click();
  expect(idsOf(await finishQuiz(page))).toEqual(idsOf(firstPart));
  await expect(byId(page, 'now-known').locator(HEADWORD)).toHaveCount(firstPart.length);
  await expect(text(page, en.knownOf(firstPart.length, longLesson.wordIds.length))).toBeVisible();

  await button(page, en.result.nextPart).click();
  await expectLessonAtSecondPart(page);
  await goBack(page);
  await expect(lessonRow(page, longLesson)).toBeVisible();

  await page.reload();
  await byId(page, 'continue-lesson').click();
  await expectLessonAtSecondPart(page);
});

test('a lesson that is all known leads to the next lesson', async ({ page }) => {
  const following = lessonWhere(({ id, wordIds }) => id > shortLesson.id && wordIds.length > 0);
  await launch(page);
  await quizLesson(page, shortLesson);
  await finishQuiz(page);
  await button(page, en.result.nextLesson).click();
  await expect(heading(page, lessonName(following))).toBeVisible();
  await expect(rowOf(page, wordsOf(following)[0])).toBeInViewport();
});
