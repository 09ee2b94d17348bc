// Progress survives a second tab, a closed app, a power cut and a slip of the thumb.

import { en } from '@/i18n/en';
import { COPY_FILE, MAIN_FILE } from '@/storage/save-file';

import {
  answerSeveral,
  bookCard,
  button,
  drag,
  expect,
  expectRows,
  firstLesson,
  heading,
  idsOf,
  launch,
  launchAgain,
  openDetail,
  openLesson,
  openList,
  quizLesson,
  rowOf,
  saved,
  savedIds,
  savedState,
  shortLesson,
  starOf,
  statesOf,
  test,
  tile,
  wordsOf,
  wordsOfBook,
} from './support';

const [first, second, third] = wordsOf(firstLesson);

test('two tabs each keep their star', async ({ page, context }) => {
  await launch(page);
  const other = await launchAgain(context);
  for (const tab of [page, other]) {
    await openLesson(tab, firstLesson);
  }
  await starOf(page, first).click();
  await starOf(other, second).click();
  for (const tab of [page, other]) {
    await expect(tab.getByRole('switch', { checked: true })).toHaveCount(2);
  }

  await other.close();
  await page.reload();
  await openList(page, 'favorites');
  await expectRows(page, [first, second]);
});

test('a quiz that is closed during its retries is saved', async ({ page, context }) => {
  await launch(page);
  await quizLesson(page, shortLesson);
  const missed = await answerSeveral(page, 1, false);
  const learned = await answerSeveral(page, shortLesson.wordIds.length - 1);
  await expect(heading(page, `${en.quiz.retry} · ${en.placeOf(1, 1)}`)).toBeVisible();
  await page.close();

  const relaunched = await launchAgain(context);
  const { bookId } = shortLesson;
  await expect(bookCard(relaunched, bookId)).toContainText(
    en.knownOf(learned.length, wordsOfBook(bookId).length),
  );
  expect((await saved(relaunched)).quizRecords).toMatchObject([{ missedWordIds: idsOf(missed) }]);
  expect(await savedIds(relaunched, 'difficulty')).toEqual(idsOf(missed));
});

test('when a power cut empties the main file, the copy opens and the learner is told', async ({ page }) => {
  await launch(page, { wordStates: statesOf([first, second], { favorite: true }) });
  await page.waitForFunction((name) => localStorage.getItem(name), COPY_FILE);
  await page.evaluate((name) => localStorage.setItem(name, ''), MAIN_FILE);
  await page.reload();
  await expect(page.getByRole('alert')).toHaveText(en.notices.restoredSave);
  await openList(page, 'favorites');
  await expectRows(page, [first, second]);

  await page.reload();
  await expect(tile(page, en.sources.favorites)).toContainText(en.words(2));
  expect(await page.getByRole('alert').count()).toBe(0);
});

test('Undo puts a word that was swiped off Difficult back as it was', async ({ page }) => {
  const wordStates = statesOf([first, second, third], { difficulty: 4 });
  await launch(page, { wordStates });
  await openList(page, 'difficult');
  await drag(rowOf(page, second).getByRole('button').first(), -200);
  await expect(page.getByRole('alert')).toHaveText(en.notices.removedFromDifficult);
  expect(await savedState(page, second)).toBeUndefined();

  await button(page, en.undo).click();
  await expectRows(page, [first, second, third]);
  await expect(rowOf(page, second)).toBeInViewport({ ratio: 0.99 });
  expect(await savedState(page, second)).toEqual(wordStates[1]);
  await openDetail(page, second);
});
