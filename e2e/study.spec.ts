// Studying a lesson: its rows, the self-test, and clips that fail.

import type { Page } from '@playwright/test';

import { en } from '@/i18n/en';
import type { Lesson } from '@/models/content';

import {
  bookCard,
  button,
  byId,
  centerOf,
  expect,
  expectHeard,
  expectScore,
  finishQuiz,
  firstLesson,
  goBack,
  heading,
  HEADWORD,
  hurriedFinger,
  launch,
  lessonOf,
  lessonRow,
  lessons,
  lessonsOf,
  lessonWhere,
  loopClips,
  meaningOf,
  openDetail,
  openLesson,
  openList,
  quizButton,
  required,
  rowOf,
  saved,
  soundingFiles,
  speakerOf,
  statesOf,
  tapToHear,
  test,
  text,
  tickOf,
  wordsOf,
  wordWhere,
} from './support';

const lessonWords = wordsOf(firstLesson);
const [first, second, third] = lessonWords;

async function study(page: Page) {
  await launch(page);
  await openLesson(page, firstLesson);
}

test('a book lists its lessons, and a row shows its word right to left', async ({ page }) => {
  await launch(page, { wordStates: statesOf([second], { known: true }) });
  await bookCard(page, 1).click();
  await expect(byId(page, 'lesson-row')).toContainText(
    lessonsOf(1).map(({ number, titles }) => `${number}. ${titles.en}`),
  );
  await expect(lessonRow(page, firstLesson)).toContainText(en.knownOf(1, lessonWords.length));
  await lessonRow(page, firstLesson).click();

  for (const fact of [meaningOf(second), second.transliteration]) {
    await expect(rowOf(page, second)).toContainText(fact);
  }
  await expect(rowOf(page, second).locator(HEADWORD)).toHaveCSS('direction', 'rtl');
  await expect(tickOf(page, second)).toBeVisible();
  await expect(tickOf(page, first)).toHaveCount(0);
});

async function expectQuizOfBookSoFar(page: Page, { bookId, number }: Lesson) {
  await quizButton(page, en.quiz.upToLesson(number)).click();
  const soFar = lessonsOf(bookId).filter((lesson) => lesson.number <= number);
  expect(soFar).toEqual(expect.arrayContaining((await finishQuiz(page)).map(lessonOf)));
  await expectScore(page, 5, 5);
  expect((await saved(page)).quizRecords).toMatchObject([{ lessonIds: soFar.map(({ id }) => id) }]);
}

test('a review lesson is listed, says what it is, and quizzes its book so far', async ({ page }) => {
  const review = lessonWhere(({ wordIds }) => wordIds.length === 0);
  await launch(page, { settings: { quizCount: 5 } });
  await bookCard(page, review.bookId).click();
  await expect(lessonRow(page, review)).toContainText(en.reviewLesson);
  await lessonRow(page, review).click();
  await expect(text(page, en.reviewHint)).toBeVisible();
  await expect(button(page, en.cards.title)).toHaveCount(0);
  await expectQuizOfBookSoFar(page, review);
});

test('a lesson under 4 words has its own flashcards, and quizzes its book so far', async ({ page }) => {
  const isTiny = ({ wordIds }: Lesson) => wordIds.length > 0 && wordIds.length < 4;
  test.skip(!lessons.some(isTiny), 'The course has no such lesson.');
  const lesson = lessonWhere(isTiny);
  await launch(page, { settings: { quizCount: 5 } });
  await openLesson(page, lesson);
  await button(page, en.cards.title).click();
  await expect(heading(page, en.cards.left(lesson.wordIds.length))).toBeVisible();
  await goBack(page);
  await expectQuizOfBookSoFar(page, lesson);
});

test('a row shows its plural, plays it on a tap, and hides it with the translation', async ({ page }) => {
  const word = wordWhere(({ plural }) => plural);
  const plural = required(word.plural, 'plural');
  await launch(page, { wordStates: statesOf([word], { favorite: true }) });
  await openList(page, 'favorites');
  await expect(byId(page, 'word-form')).toContainText(plural.arabic);
  await tapToHear(byId(page, 'word-form'), plural);
  await button(page, en.list.hideTranslations).click();
  await expect(byId(page, 'word-form')).toHaveCount(0);
});

test('"Hide translations" conceals every row, and a tap reveals one', async ({ page }) => {
  await study(page);
  await button(page, en.list.hideTranslations).click();
  await expect(rowOf(page, second)).toContainText(en.list.tapToReveal);
  expect(await rowOf(page, second).ariaSnapshot()).not.toContain(meaningOf(second));

  await rowOf(page, second).getByText(en.list.tapToReveal).click();
  await expect(rowOf(page, second)).toContainText(meaningOf(second));
  await expect(rowOf(page, third)).toContainText(en.list.tapToReveal);
  await button(page, en.list.showTranslations).click();
  await expect(text(page, en.list.tapToReveal)).toHaveCount(0);
});

test.describe('Audio', () => {
  for (const damage of ['missing', 'corrupt'] as const) {
    test(`a ${damage} clip shows the toast and disables only its own button, on that screen`, async ({
      page,
      breakClip,
    }) => {
      await breakClip(first, damage);
      await study(page);
      await speakerOf(page, first).click();
      await expect(page.getByRole('alert')).toHaveText('Audio unavailable');
      await expect(speakerOf(page, first)).toBeDisabled();
      await tapToHear(speakerOf(page, second), second);
      await openDetail(page, first);
      await button(page, en.word.listen).click();
      await expect(button(page, en.word.listen)).toBeDisabled();
      await expect(button(page, en.word.slowly)).toBeDisabled();
    });
  }

  test('rapid taps leave only the last word sounding, and break nothing', async ({ page }) => {
    await loopClips(page);
    await study(page);
    const [one, other] = [await centerOf(speakerOf(page, first)), await centerOf(speakerOf(page, second))];
    const tap = await hurriedFinger(page, 20);
    for (let round = 0; round < 10; round++) {
      for (const point of [one, one, other]) {
        await tap(point);
      }
    }
    await expectHeard(page, second);
    expect(await soundingFiles(page)).toEqual([second.audioFile]);
    await expect(page.getByRole('alert')).toHaveCount(0);
    await tapToHear(speakerOf(page, first), first);
    await tapToHear(speakerOf(page, first), first);
    expect(await soundingFiles(page)).toEqual([first.audioFile]);
  });
});
