// Marked words: flagging them, their list, and drilling exactly those in one tap.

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
  flagOf,
  goBack,
  HEADWORD,
  idsOf,
  launch,
  lessonName,
  lessonOf,
  meaningOf,
  next,
  openDetail,
  openLesson,
  openList,
  quizButton,
  quizLesson,
  readQuestion,
  rowOf,
  savedIds,
  savedState,
  shortLesson,
  starOf,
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

const launchMarked = (page: Page, marked: Word[]) =>
  launch(page, { wordStates: statesOf(marked, { marked: true }) });

test('flags from two books are quizzed in one tap after a reload', async ({ page }) => {
  const fromBook1 = lessonWords.slice(0, 2);
  const fromBook2 = wordsOfBook(2).slice(0, 2);
  const marked = [...fromBook1, ...fromBook2];
  const [missed] = marked;
  await launch(page);
  for (const pair of [fromBook2, fromBook1]) {
    await page.reload();
    await openLesson(page, lessonOf(pair[0]));
    for (const word of pair) {
      await flagOf(page, word).click();
    }
  }
  for (const word of lessonWords.slice(2, 5)) {
    await starOf(page, word).click();
  }

  await page.reload();
  await expect(byId(page, 'marked-card')).toContainText(en.words(4));
  await expect(byId(page, 'marked-card').locator(HEADWORD).first()).toHaveText(fromBook1[1].arabic);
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

  await expect(byId(page, 'unmark-word')).toHaveCount(0);
  await button(page, en.done).click();
  await expect(tile(page, en.sources.favorites)).toContainText(en.words(3));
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

  await quizButton(page).click();
  for (let left = shortLesson.wordIds.length; left > 0; left--) {
    const asked = await answer(page, (candidate) => candidate !== word);
    await expect(flag).not.toBeChecked();
    if (asked === word) {
      await flag.click();
    }
    await next(page);
  }
  await answer(page);
  await expect(flag).toBeChecked();
  await next(page);
  await expect(flagOf(page, word)).toBeChecked();
  await flagOf(page, word).click();
  await button(page, en.done).click();
  await expect(quizButton(page)).toBeVisible();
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

test('an unflagged row stays until the learner leaves, so that a slip can be taken back', async ({
  page,
}) => {
  const [slip, dropped, ...rest] = fourWords;
  await launchMarked(page, fourWords);
  await tile(page, en.sources.marked).click();
  await flagOf(page, slip).click();
  await flagOf(page, dropped).click();
  await expect(text(page, `${en.words(2)} · ${en.list.orders.lesson}`)).toBeVisible();
  await expect(quizButton(page, en.quiz.title)).toBeDisabled();
  await expectRows(page, fourWords);

  await flagOf(page, slip).click();
  await goBack(page);
  await tile(page, en.sources.marked).click();
  await expectRows(page, [slip, ...rest]);
});

test('an unflagged row stays across a visit to its detail, and gets its date and run back', async ({
  page,
}) => {
  const wordStates = statesOf(fourWords, { marked: true, known: true, run: 1 });
  const [slip] = fourWords;
  await launch(page, { wordStates });
  await openList(page, 'marked');
  await flagOf(page, slip).click();
  await openDetail(page, slip);
  await expect(byId(page, 'word-mark')).not.toBeChecked();
  await goBack(page);
  await expectRows(page, fourWords);

  await flagOf(page, slip).click();
  await expect(rowOf(page, slip).getByTestId('word-run')).toHaveAccessibleName(en.word.run(1, 2));
  expect(await savedState(page, slip)).toEqual(wordStates[0]);
});

test('the list names each word’s lesson and sorts by lesson or by date', async ({ page }) => {
  const [fromBook1, fromBook2, fromBook3] = books.map(({ id }) => wordsOfBook(id)[0]);
  await launchMarked(page, [fromBook3, fromBook1, fromBook2]);
  await tile(page, en.sources.marked).click();
  await expectRows(page, [fromBook1, fromBook2, fromBook3]);
  await expect(rowOf(page, fromBook2)).toContainText(lessonName(lessonOf(fromBook2)));

  await button(page, en.list.sortBy.date).click();
  await expectRows(page, [fromBook2, fromBook1, fromBook3]);
  await tapToHear(button(page, en.list.playAll), fromBook2);
});

for (const count of [0, 3]) {
  test(`Home’s card with ${count} marked words says how many more its quiz needs`, async ({ page }) => {
    await launchMarked(page, fourWords.slice(0, count));
    const card = byId(page, 'marked-card');
    await expect(card).toContainText(en.words(count));
    await expect(card).toContainText(en.today.flagMore(4 - count, count === 0));
    await expect(byId(page, 'marked-quiz-start')).toHaveCount(0);
  });
}
