// A quiz from its first question to its result: directions, misses and retries.

import type { Page } from '@playwright/test';
import escapeRegExp from 'lodash/escapeRegExp';

import { en } from '@/i18n/en';
import type { Word } from '@/models/content';
import { DIRECTIONS, type Direction } from '@/models/directions';

import {
  answer,
  answerSeveral,
  button,
  byId,
  expect,
  expectRows,
  expectScore,
  finishQuiz,
  heading,
  idsOf,
  launch,
  meaningOf,
  next,
  playedFiles,
  plays,
  quizButton,
  quizLesson,
  readQuestion,
  saved,
  savedIds,
  savedState,
  shortLesson,
  statesOf,
  tapToHear,
  test,
  text,
  words,
  wordsOf,
  wordsOfBook,
} from './support';

const quizWords = wordsOf(shortLesson);
const size = quizWords.length;

async function startQuiz(page: Page, quizDirection: Direction = 'ar2tr') {
  await launch(page, { settings: { quizDirection } });
  await quizLesson(page, shortLesson);
}

/** As a whole word, since a short one such as "wa" is also part of "water". */
const soundOf = (word: Word) => new RegExp(`(?<!\\p{L})${escapeRegExp(word.transliteration)}(?!\\p{L})`, 'u');
/** All that a screen reader could say. */
const spokenScreen = (page: Page) => page.locator('body').ariaSnapshot();

test.describe('Directions', () => {
  test('Arabic → translation keeps the transliteration for after the answer', async ({ page }) => {
    await startQuiz(page);
    const { word, right, choices } = await readQuestion(page);
    await expect(byId(page, 'quiz-prompt')).toHaveText(word.arabic);
    expect(new Set(choices).size).toBe(4);
    expect(wordsOfBook(shortLesson.bookId).map((other) => meaningOf(other))).toEqual(
      expect.arrayContaining(choices),
    );
    expect(await spokenScreen(page)).not.toMatch(soundOf(word));
    await expect(byId(page, 'quiz-next')).toBeDisabled();
    await expect(page.getByRole('switch')).toHaveCount(0);

    await tapToHear(right, word);
    await expect(right).toContainText(en.quiz.correctAnswer);
    await expect(page.getByRole('status')).toHaveText(en.quiz.correct);
    await expect(text(page, word.transliteration)).toBeVisible();
  });

  test('translation → Arabic is silent until the answer, and a wrong pick tells its meaning', async ({
    page,
  }) => {
    await startQuiz(page, 'tr2ar');
    const { word, right, wrong } = await readQuestion(page);
    await expect(byId(page, 'quiz-prompt')).toHaveText(meaningOf(word));
    await expect(byId(page, 'word-play')).toHaveCount(0);
    expect(await spokenScreen(page)).not.toMatch(soundOf(word));
    expect(await playedFiles(page)).toEqual([]);

    const picked = await wrong.textContent();
    const truths = words.filter(({ arabic }) => arabic === picked).map((other) => meaningOf(other));
    await tapToHear(wrong, word);
    await expect(right).toContainText(en.quiz.correctAnswer);
    await expect(wrong).toContainText(en.quiz.wrong);
    expect(truths).toContain((await wrong.textContent())?.split(en.quiz.wrong)[1]);
    await expect(page.getByRole('status')).toContainText(word.transliteration);
  });

  test('audio → translation plays by itself, replays slowly and shows no Arabic', async ({ page }) => {
    await startQuiz(page, 'audio2tr');
    await expect.poll(async () => (await plays(page))[0]?.seconds).toBeGreaterThan(0);
    const { word, wrong } = await readQuestion(page);
    expect((await playedFiles(page))[0]).toBe(word.audioFile);
    const spoken = await spokenScreen(page);
    expect(spoken).not.toMatch(/\p{Script=Arabic}/u);
    expect(spoken).not.toMatch(soundOf(word));
    await tapToHear(button(page, en.word.slowly), word);
    expect((await plays(page)).at(-1)?.rate).toBeLessThan(0.8);

    await tapToHear(wrong, word);
    await expect(byId(page, 'quiz-prompt')).toHaveText(word.arabic);
    await expect(wrong).toContainText(/Wrong\p{Script=Arabic}/u);
  });

  test('a listening question with a broken clip shows the Arabic and can be answered', async ({
    page,
    breakClip,
  }) => {
    for (const word of quizWords) {
      await breakClip(word, 'missing');
    }
    await startQuiz(page, 'audio2tr');
    await expect(page.getByRole('alert')).toHaveText(en.notices.audioUnavailable);
    await expect(byId(page, 'quiz-prompt')).toHaveText(/\p{Script=Arabic}/u);
    await expect(button(page, en.word.listen)).toBeDisabled();
    await answer(page);
    await expect(page.getByRole('status')).toHaveText(en.quiz.correct);
  });

  for (const direction of DIRECTIONS) {
    test(`${direction}: a quiz is scored, and recorded with its direction`, async ({ page }) => {
      await startQuiz(page, direction);
      await finishQuiz(page, (word) => word !== quizWords[0]);
      await expectScore(page, size - 1, size);
      expect((await saved(page)).quizRecords).toMatchObject([{ direction, total: size }]);
    });
  }
});

test.describe('Misses', () => {
  test('each returns once at the end, as a retry that is not graded', async ({ page }) => {
    await startQuiz(page);
    const missed = await answerSeveral(page, 2, false);
    await answerSeveral(page, size - 2);
    await expect(heading(page, `${en.quiz.retry} · ${en.placeOf(1, 2)}`)).toBeVisible();
    const retried = await finishQuiz(page, (word) => word === missed[0]);

    expect(idsOf(retried)).toEqual(idsOf(missed));
    await expectScore(page, size - 2, size);
    await expectRows(page, missed);
    for (const word of missed) {
      expect(await savedState(page, word)).toMatchObject({ difficulty: 1, known: false });
    }
  });

  test('"I don’t know" shows and says the answer, blames no choice, and counts as a miss', async ({
    page,
  }) => {
    await startQuiz(page);
    const { word, right } = await readQuestion(page);
    await tapToHear(byId(page, 'quiz-dont-know'), word);
    await expect(right).toContainText(en.quiz.correctAnswer);
    await expect(byId(page, 'quiz-choice').getByText(en.quiz.wrong, { exact: true })).toHaveCount(0);
    await expect(byId(page, 'quiz-dont-know')).toBeDisabled();
    await next(page);

    expect((await finishQuiz(page)).at(-1)).toBe(word);
    await expectScore(page, size - 1, size);
    expect(await savedState(page, word)).toMatchObject({ difficulty: 1, known: false });
  });

  test('"Repeat missed" is a graded quiz in the same direction, and Done returns to the lesson', async ({
    page,
  }) => {
    const [missed] = quizWords;
    await startQuiz(page, 'tr2ar');
    await finishQuiz(page, (word) => word !== missed);
    await button(page, en.result.repeatMissed).click();
    await expect(byId(page, 'quiz-prompt')).toHaveText(meaningOf(missed));
    expect(await finishQuiz(page)).toEqual([missed]);

    await expectScore(page, 1, 1);
    expect(await savedIds(page, 'difficulty')).toEqual([]);
    expect((await saved(page)).quizRecords).toHaveLength(2);
    await button(page, en.done).click();
    await expect(quizButton(page)).toBeVisible();
  });

  test('"Star all missed" adds stars and keeps an earlier date', async ({ page }) => {
    const missed = quizWords.slice(0, 2);
    const [earlier] = statesOf(missed, { favorite: true });
    await launch(page, { wordStates: [earlier] });
    await quizLesson(page, shortLesson);
    await finishQuiz(page, (word) => !missed.includes(word));
    await button(page, en.result.tagAll.favorite).click();

    await expect(button(page, en.result.allTagged.favorite)).toBeDisabled();
    expect(await savedIds(page, 'favorite')).toEqual(idsOf(missed));
    expect(await savedState(page, missed[0])).toMatchObject({ favoritedAt: earlier.favoritedAt });
  });
});

test('two choices in one tick grade the first only', async ({ page }) => {
  await startQuiz(page);
  const { right, wrong } = await readQuestion(page);
  const both = [await right.elementHandle(), await wrong.elementHandle()];
  await page.evaluate((choices) => choices.forEach((choice) => (choice as HTMLElement).click()), both);
  await expect(page.getByRole('status')).toHaveText(en.quiz.correct);
  await next(page);
  await finishQuiz(page);
  await expectScore(page, size, size);
});
