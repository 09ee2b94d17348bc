// A question fits a phone without scrolling, and stands still when its answer is revealed.

import type { Page } from '@playwright/test';

import { DIRECTIONS } from '@/models/directions';

import { answer, byId, expect, launch, next, quizLesson, savedIds, shortLesson, test } from './support';
import { boxesOf, setTextSize, type Box } from './support/layout';
import { launchWithLongWords } from './support/long-words';

const PHONES = [
  { width: 375, height: 667, insets: { top: 20, bottom: 0 }, textSize: 100 },
  { width: 360, height: 780, insets: { top: 24, bottom: 48 }, textSize: 100 },
  { width: 360, height: 640, insets: { top: 0, bottom: 0 }, textSize: 130 },
];

async function holdPhone(page: Page, { width, height, insets, textSize }: (typeof PHONES)[number]) {
  await page.setViewportSize({ width, height });
  await setTextSize(page, textSize);
  const browser = await page.context().newCDPSession(page);
  await browser.send('Emulation.setSafeAreaInsetsOverride', { insets });
}

const choiceBoxes = (page: Page) => boxesOf(byId(page, 'quiz-choice'));
const heightsOf = (boxes: Box[]) => boxes.map(({ top, bottom }) => bottom - top);

async function expectChoicesInView(page: Page) {
  await expect(byId(page, 'quiz-choice').first()).toBeInViewport({ ratio: 0.99 });
  await expect(byId(page, 'quiz-choice').nth(3)).toBeInViewport({ ratio: 0.99 });
}

for (const quizDirection of DIRECTIONS) {
  test(`${quizDirection}: a lesson’s choices stay in place as each answer is revealed`, async ({ page }) => {
    await launch(page, { settings: { quizDirection } });
    await quizLesson(page, shortLesson);
    for (const place of shortLesson.wordIds.keys()) {
      await expectChoicesInView(page);
      const before = await choiceBoxes(page);
      await answer(page, place % 2 === 0);
      expect(await choiceBoxes(page)).toEqual(before);
      await next(page);
    }
  });
}

for (const phone of PHONES) {
  const { width, height, insets, textSize } = phone;
  for (const quizDirection of DIRECTIONS) {
    test(`${quizDirection} at ${width}×${height} and ${textSize}% text: the longest entries’ choices all show, and stay in place`, async ({
      page,
    }) => {
      await holdPhone(page, phone);
      // German has the longest words.
      await launchWithLongWords(page, { lang: 'de', quizDirection });
      await byId(page, 'marked-quiz-start').click();
      await expect(byId(page, 'quiz-choice')).toHaveCount(4);
      const [title] = await boxesOf(page.getByRole('heading'));
      const [nextButton] = await boxesOf(byId(page, 'quiz-next'));
      expect(title.top).toBeGreaterThan(insets.top);
      expect(nextButton.bottom).toBeLessThan(height - insets.bottom);

      // Each is missed first, and so comes again to be answered rightly.
      const size = (await savedIds(page, 'marked')).length;
      for (let step = 0; step < 2 * size; step++) {
        const isRight = step >= size;
        await expect(byId(page, 'quiz-prompt')).toBeInViewport({ ratio: 0.99 });
        await expectChoicesInView(page);
        const before = await choiceBoxes(page);
        const { id } = await answer(page, isRight);
        const after = await choiceBoxes(page);
        // A long wrong pick needs another line to say what it really is. The prompt gives up that room.
        const grown = heightsOf(after).filter((height, place) => height !== heightsOf(before)[place]);
        expect(grown.length, id).toBeLessThanOrEqual(isRight ? 0 : 1);
        expect(after[3].bottom, id).toBe(before[3].bottom);
        await next(page);
      }
    });
  }
}
