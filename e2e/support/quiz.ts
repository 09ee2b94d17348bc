// Answers questions as a learner who knows the course would: from what is shown or heard.

import { expect, type Locator, type Page } from '@playwright/test';

import { otherFormOf, spokenFormsOf, type Word } from '@/models/content';
import type { Lang } from '@/models/language';

import { playedFiles } from './audio';
import { meaningOf, required, words } from './course';
import { byId } from './screens';

export type Question = { word: Word; right: Locator; wrong: Locator; choices: string[] };

async function heardWords(page: Page): Promise<Word[]> {
  const since = (await playedFiles(page)).length;
  await byId(page, 'word-play').click();
  await expect.poll(async () => (await playedFiles(page)).length).toBeGreaterThan(since);
  const audioFile = (await playedFiles(page)).at(-1);
  return words.filter((word) => spokenFormsOf(word).some((form) => form.audioFile === audioFile));
}

/** The open question, in any direction and language. A listening question is replayed to identify it. */
export async function readQuestion(page: Page): Promise<Question> {
  const controls = byId(page, 'quiz-choice');
  await expect(controls.first()).toBeEnabled();
  const { lang, prompt, choices } = await controls.evaluateAll((elements) => {
    const textOf = (element: Element | null): string => element?.textContent.replaceAll('\u00ad', '') ?? '';
    return {
      lang: document.documentElement.lang as Lang,
      prompt: textOf(document.querySelector('[data-testid=quiz-prompt]')),
      choices: elements.map(textOf),
    };
  });
  const faces = (word: Word): string[] => [word.arabic, meaningOf(word, lang)];
  const shown = words.filter((word) => [...faces(word), otherFormOf(word)?.arabic].includes(prompt));
  const placeOf = (word: Word): number => choices.findIndex((choice) => faces(word).includes(choice));
  const candidates = shown.length > 0 ? shown : await heardWords(page);
  const word = required(
    candidates.find((candidate) => placeOf(candidate) >= 0),
    `right answer to "${prompt}" among ${choices.join(' | ')}`,
  );
  const place = placeOf(word);
  return { word, choices, right: controls.nth(place), wrong: controls.nth((place + 1) % choices.length) };
}

/** Picks a choice and stays on the question. */
export async function answer(page: Page, isRight: boolean | ((word: Word) => boolean) = true): Promise<Word> {
  const { word, right, wrong } = await readQuestion(page);
  const picksRight = typeof isRight === 'boolean' ? isRight : isRight(word);
  await (picksRight ? right : wrong).click();
  await expect(byId(page, 'quiz-next')).toBeEnabled();
  return word;
}

/** Waits for the next question or the result. */
export async function next(page: Page): Promise<void> {
  await byId(page, 'quiz-next').click();
  await expect(
    byId(page, 'quiz-choice').and(page.locator(':enabled')).or(byId(page, 'stat-tile')).first(),
  ).toBeVisible();
}

export async function answerSeveral(page: Page, count: number, isRight = true): Promise<Word[]> {
  const asked: Word[] = [];
  while (asked.length < count) {
    asked.push(await answer(page, isRight));
    await next(page);
  }
  return asked;
}

/** Answers up to the result, and returns the words in the order asked, retries included. */
export async function finishQuiz(page: Page, isRight: Parameters<typeof answer>[1] = true): Promise<Word[]> {
  const asked: Word[] = [];
  do {
    asked.push(await answer(page, isRight));
    await next(page);
  } while ((await byId(page, 'stat-tile').count()) === 0);
  return asked;
}

export async function expectScore(page: Page, correct: number, total: number): Promise<void> {
  await expect(byId(page, 'stat-tile')).toHaveText([
    new RegExp(`^${correct}/${total}\\D`),
    new RegExp(`^${Math.floor((correct * 100) / total)}%`),
  ]);
}
