// Marked words: flagging them, drilling exactly those in one tap, and clearing them once known.

import type { Page } from '@playwright/test';

import { en } from '@/i18n/en';
import type { Word } from '@/models/content';

import {
  answer,
  books,
  button,
  byId,
  expect,
  expectRows,
  expectScore,
  finishQuiz,
  firstLesson,
  goBack,
  idsOf,
  launch,
  lessonName,
  lessonOf,
  meaningOf,
  next,
  openDetail,
  openLesson,
  quizLesson,
  radio,
  readQuestion,
  rowOf,
  savedIds,
  savedState,
  shortLesson,
  statesOf,
  tapToHear,
  test,
  text,
  tile,
  wordsOf,
  wordsOfBook,
} from './support';

const lessonWords = wordsOf(firstLesson);
const fourWords = lessonWords.slice(0, 4);

const flagOf = (page: Page, word: Word) => rowOf(page, word).getByTestId('word-mark');
const launchMarked = (page: Page, marked: Word[]) =>
  launch(page, { wordStates: statesOf(marked, { marked: true }) });

test('flags from two books are quizzed in one tap after a reload, and unmarked once known', async ({
  page,
}) => {
  const fromBook1 = lessonWords.slice(0, 2);
  const fromBook2 = wordsOfBook(2).slice(0, 2);
  const marked = [...fromBook1, ...fromBook2];
  const [missed, ...learned] = marked;
  await launch(page);
  for (const pair of [fromBook2, fromBook1]) {
    await page.reload();
    await openLesson(page, lessonOf(pair[0]));
    for (const word of pair) {
      await flagOf(page, word).click();
    }
  }
  for (const word of lessonWords.slice(2, 5)) {
    await rowOf(page, word).getByTestId('word-favorite').click();
  }

  await page.reload();
  await expect(byId(page, 'marked-card')).toContainText(`${en.questions(4)} · ${en.directions.ar2tr}`);
  await byId(page, 'marked-quiz-start').click();
  const asked = [];
  while (asked.length < marked.length) {
    const { word, choices } = await readQuestion(page);
    expect(wordsOfBook(lessonOf(word).bookId).map((other) => meaningOf(other))).toEqual(
      expect.arrayContaining(choices),
    );
    asked.push(await answer(page, word !== missed));
    await next(page);
  }
  expect(idsOf(asked)).toEqual(idsOf(marked));
  await finishQuiz(page);
  await expectScore(page, 3, 4);
  await expect(button(page, en.result.tagAll.marked)).toHaveCount(0);
  expect(await savedIds(page, 'marked')).toEqual(idsOf(marked));

  await expect(text(page, en.result.nowKnown(learned.length))).toBeVisible();
  await button(page, en.result.unmark(learned.length)).click();
  await button(page, en.done).click();
  await expect(tile(page, en.sources.marked)).toContainText(en.words(1));
  await page.reload();
  await expect(tile(page, en.sources.favorites)).toContainText(en.words(3));
  await tile(page, en.sources.marked).click();
  await expectRows(page, [missed]);
});

test('the flags on a row, the detail, a question and the result agree', async ({ page }) => {
  const [word] = wordsOf(shortLesson);
  const flag = byId(page, 'word-mark');
  await launch(page);
  await openLesson(page, shortLesson);
  await flagOf(page, word).click();
  await openDetail(page, word);
  await expect(flag).toBeChecked();
  await flag.click();
  await goBack(page);
  await expect(flagOf(page, word)).not.toBeChecked();

  await button(page, en.quiz.thisLesson).click();
  for (let left = shortLesson.wordIds.length; left > 0; left--) {
    const asked = await answer(page, (candidate) => candidate !== word);
    await expect(flag).not.toBeChecked();
    if (asked === word) {
      await flag.click();
    }
    await next(page);
  }
  await expect(flag).toBeChecked();
  await finishQuiz(page);
  await expect(flagOf(page, word)).toBeChecked();
  await flagOf(page, word).click();
  await button(page, en.done).click();
  await expect(button(page, en.quiz.thisLesson)).toBeVisible();
  await expect(flagOf(page, word)).not.toBeChecked();
});

test('"Mark all missed" fills the list after a lesson quiz', async ({ page }) => {
  const missed = wordsOf(shortLesson).slice(0, 2);
  await launch(page);
  await quizLesson(page, shortLesson);
  await finishQuiz(page, (word) => !missed.includes(word));
  await button(page, en.result.tagAll.marked).click();
  await expect(button(page, en.result.allTagged.marked)).toBeDisabled();
  await expect(flagOf(page, missed[0])).toBeChecked();

  await page.reload();
  await tile(page, en.sources.marked).click();
  await expectRows(page, missed);
});

test('Undo brings back the unmarked flags with their dates', async ({ page }) => {
  await launchMarked(page, fourWords);
  await byId(page, 'marked-quiz-start').click();
  await finishQuiz(page);
  await button(page, en.result.unmark(4)).click();
  await expect(text(page, en.result.unmarked(4))).toBeVisible();
  expect(await savedIds(page, 'marked')).toEqual([]);

  await button(page, en.result.undo).click();
  await expect(button(page, en.result.unmark(4))).toBeVisible();
  for (const [place, { markedAt }] of statesOf(fourWords, { marked: true }).entries()) {
    expect(await savedState(page, fourWords[place])).toMatchObject({ marked: true, markedAt, known: true });
  }
});

test('an unflagged row stays until the learner leaves, so that a slip can be taken back', async ({
  page,
}) => {
  const [slip, dropped, ...rest] = fourWords;
  await launchMarked(page, fourWords);
  await tile(page, en.sources.marked).click();
  await flagOf(page, slip).click();
  await flagOf(page, dropped).click();
  await expect(text(page, en.words(2))).toBeVisible();
  await expect(button(page, en.quiz.title)).toBeDisabled();
  await expectRows(page, fourWords);

  await flagOf(page, slip).click();
  await goBack(page);
  await tile(page, en.sources.marked).click();
  await expectRows(page, [slip, ...rest]);
});

test('the list names each word’s lesson and sorts by lesson or by date', async ({ page }) => {
  const [fromBook1, fromBook2, fromBook3] = books.map(({ id }) => wordsOfBook(id)[0]);
  await launchMarked(page, [fromBook3, fromBook1, fromBook2]);
  await tile(page, en.sources.marked).click();
  await expectRows(page, [fromBook1, fromBook2, fromBook3]);
  await expect(rowOf(page, fromBook2)).toContainText(lessonName(lessonOf(fromBook2)));

  await radio(page, en.list.orders.date).click();
  await expectRows(page, [fromBook2, fromBook1, fromBook3]);
  await tapToHear(button(page, en.list.playAll), fromBook2);
});

for (const count of [0, 3]) {
  test(`Home’s card with ${count} marked words cannot start a quiz`, async ({ page }) => {
    await launchMarked(page, fourWords.slice(0, count));
    const card = byId(page, 'marked-card');
    await expect(card).toContainText(en.words(count));
    await expect(card).toContainText(en.quiz.tooFewWords);
    await expect(byId(page, 'marked-quiz-start')).toBeDisabled();
    await expect(card.getByText(en.list.empty.marked)).toHaveCount(count === 0 ? 1 : 0);
  });
}
