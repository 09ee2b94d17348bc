// Learning for good: rounds until a word is learned, the offer to unmark it, and its return for review.

import type { Page } from '@playwright/test';

import { en } from '@/i18n/en';
import type { Word } from '@/models/content';

import {
  answerSeveral,
  bookCard,
  button,
  byId,
  expect,
  expectRows,
  finishQuiz,
  flagOf,
  goBack,
  HEADWORD,
  idsOf,
  launch,
  meaningOf,
  openLesson,
  openList,
  quizButton,
  readQuestion,
  required,
  saved,
  savedIds,
  setVisibility,
  shortLesson,
  statesOf,
  tapToHear,
  test,
  text,
  words,
  wordsOf,
  wordsOfBook,
} from './support';

const fourWords = words.slice(0, 4);
const [first, ...others] = fourWords;

const offerOf = (page: Page, word: Word) =>
  byId(page, 'unmark-word').filter({ has: page.getByText(word.arabic, { exact: true }) });
const runs = (page: Page, run: number) => page.getByRole('img', { name: en.word.run(run, 2) });

async function nextRound(page: Page) {
  await byId(page, 'next-round').click();
  return idsOf(await finishQuiz(page));
}

test('flagged words are offered for unmarking after two right rounds, and Undo holds across a reload', async ({
  page,
}) => {
  const flagged = wordsOf(shortLesson).slice(0, 4);
  const [kept] = flagged;
  await launch(page);
  await openLesson(page, shortLesson);
  for (const word of flagged) {
    await flagOf(page, word).click();
  }
  await goBack(page, 2);
  await byId(page, 'marked-quiz-start').click();
  await finishQuiz(page);
  await expect(runs(page, 1)).toHaveCount(4);
  await expect(byId(page, 'unmark-word')).toHaveCount(0);

  expect(await nextRound(page)).toEqual(idsOf(flagged));
  await expect(byId(page, 'unmark-word')).toContainText(flagged.map((word) => meaningOf(word)));
  const { wordStates } = await saved(page);
  await offerOf(page, kept).click();
  await button(page, en.unmarking.unmark(3)).click();
  await expect(text(page, en.unmarking.done(3))).toBeVisible();
  expect(await savedIds(page, 'marked')).toEqual([kept.id]);
  await button(page, en.undo).click();

  await page.reload();
  await openList(page, 'marked');
  expect((await saved(page)).wordStates).toEqual(wordStates);
  await offerOf(page, kept).click();
  await button(page, en.unmarking.unmark(3)).click();
  await page.reload();
  await openList(page, 'marked');
  await expectRows(page, [kept]);
  await expect(runs(page, 2)).toHaveCount(1);
});

test('a miss ends a run, "Repeat missed" starts none, and the offer stays for the other words', async ({
  page,
}) => {
  await launch(page, { wordStates: statesOf(fourWords, { marked: true, run: 1 }) });
  await byId(page, 'marked-quiz-start').click();
  await finishQuiz(page, (word) => word !== first);
  await button(page, en.result.repeatMissed).click();
  await finishQuiz(page);

  await expect(runs(page, 0)).toHaveCount(1);
  await expect(byId(page, 'unmark-word').locator(HEADWORD)).toHaveText(others.map(({ arabic }) => arabic));
  expect(await nextRound(page)).toEqual([first.id]);
});

test('difficult words are asked until they are known, though they leave their list sooner', async ({
  page,
}) => {
  await launch(page, {
    wordStates: [...statesOf([first], { difficulty: 3 }), ...statesOf(others, { difficulty: 2 })],
  });
  await openList(page, 'difficult');
  await quizButton(page, en.quiz.title).click();
  await finishQuiz(page);
  for (const left of [fourWords, fourWords, [first]]) {
    await expect(text(page, en.result.left(left.length))).toBeVisible();
    expect(await nextRound(page)).toEqual(idsOf(left));
  }

  await expect(text(page, en.result.noneLeft)).toBeVisible();
  await expect(byId(page, 'next-round')).toHaveCount(0);
  expect(await savedIds(page, 'known')).toEqual(idsOf(fourWords));
  await button(page, en.done).click();
  await expect(text(page, en.list.empty.difficult)).toBeVisible();
});

test('known words of a version 1 file come up for review once the clock has moved on', async ({ page }) => {
  const lastSeenAt = '2025-03-01T12:00:00.000Z';
  const review = byId(page, 'review-start');
  await page.clock.setFixedTime(lastSeenAt);
  await launch(page, { version: 1, wordStates: statesOf(fourWords, { known: true, lastSeenAt }) });
  await expect(bookCard(page, 1)).toContainText(en.knownOf(4, wordsOfBook(1).length));
  await expect(review).toHaveCount(0);

  await setVisibility(page, 'hidden');
  await page.clock.setFixedTime('2025-04-01T12:00:00.000Z');
  await setVisibility(page, 'visible');
  await expect(review).toHaveText(en.today.review(4));
  await page.reload();
  await expect(bookCard(page, 1)).toContainText(en.knownOf(4, wordsOfBook(1).length));
  await review.click();
  expect(idsOf(await finishQuiz(page))).toEqual(idsOf(fourWords));
  await expect(text(page, en.result.noneLeft)).toBeVisible();

  await button(page, en.done).click();
  await expect(byId(page, 'continue-lesson')).toBeVisible();
  await expect(review).toHaveCount(0);
});

test('a known word is sometimes asked by its plural, which the question says', async ({ page }) => {
  // From the end of the course, where plurals have long been taught. One in two is asked by its plural.
  const nouns = words.filter(({ plural }) => plural).slice(-40);
  await launch(page, {
    settings: { quizCount: nouns.length },
    wordStates: statesOf(nouns, { known: true, marked: true }),
  });
  await byId(page, 'marked-quiz-start').click();
  await expect(byId(page, 'quiz-prompt')).toBeVisible();
  while (!(await text(page, en.word.formNames.plural).isVisible())) {
    await answerSeveral(page, 1);
  }

  const { word, right } = await readQuestion(page);
  const plural = required(word.plural, 'plural');
  await expect(byId(page, 'quiz-prompt')).toHaveText(plural.arabic);
  await expect(byId(page, 'word-form')).toHaveCount(0);
  await tapToHear(right, plural);
  await expect(page.getByRole('status')).toHaveText(en.quiz.correct);
  await expect(byId(page, 'word-form')).toHaveText(`${en.word.formOf.plural}${word.arabic}`);
  await tapToHear(byId(page, 'word-form'), word);
});
