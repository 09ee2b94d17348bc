// Studying a lesson: its rows, "Play all", the self-test, a word's detail, and clips that fail.

import type { Page } from '@playwright/test';

import { en } from '@/i18n/en';

import {
  bookCard,
  books,
  button,
  byId,
  centerOf,
  expect,
  expectHeard,
  firstLesson,
  forms,
  goBack,
  heading,
  launch,
  lessonName,
  lessonOf,
  lessonRow,
  lessonsOf,
  lessonWhere,
  loopClips,
  meaningOf,
  openDetail,
  openLesson,
  plays,
  radio,
  required,
  rowOf,
  setVisibility,
  shortLesson,
  soundingFiles,
  statesOf,
  tapToHear,
  test,
  text,
  tile,
  verbs,
  words,
  wordsOf,
  wordsOfBook,
} from './support';

const lessonWords = wordsOf(firstLesson);
const [first, second, third] = lessonWords;

const recitedRow = (page: Page) => page.locator('[data-testid=word-row] [aria-current=true]');
const speakerOf = (page: Page, word = first) => rowOf(page, word).getByTestId('word-play');

async function study(page: Page, lesson = firstLesson) {
  await launch(page);
  await openLesson(page, lesson);
}

test('a book lists its lessons, and a row shows its word right to left', async ({ page }) => {
  await launch(page, { wordStates: statesOf([second], { known: true }) });
  await bookCard(page, 1).click();
  await expect(byId(page, 'lesson-row')).toContainText(
    lessonsOf(1).map(({ number, titles }) => `${number}. ${titles.en}`),
  );
  await expect(lessonRow(page, firstLesson)).toContainText(en.knownOf(1, lessonWords.length));
  await lessonRow(page, firstLesson).click();

  for (const fact of [meaningOf(second), second.transliteration, en.word.known]) {
    await expect(rowOf(page, second)).toContainText(fact);
  }
  await expect(rowOf(page, second).getByText(second.arabic)).toHaveCSS('direction', 'rtl');
  await expect(rowOf(page, first)).not.toContainText(en.word.known);
});

test('a review lesson is listed and says what it is', async ({ page }) => {
  const review = lessonWhere(({ wordIds }) => wordIds.length === 0);
  await launch(page);
  await bookCard(page, review.bookId).click();
  await expect(lessonRow(page, review)).toContainText(en.reviewLesson);
  await lessonRow(page, review).click();
  await expect(text(page, en.reviewHint)).toBeVisible();
  await expect(button(page, en.quiz.thisLesson)).toHaveCount(0);
});

test('a lesson under 4 words has flashcards but no quiz', async ({ page }) => {
  const lesson = lessonWhere(({ wordIds }) => wordIds.length > 0 && wordIds.length < 4);
  await study(page, lesson);
  await expect(button(page, en.quiz.thisLesson)).toBeDisabled();
  await expect(text(page, en.quiz.tooFewWords)).toBeVisible();
  await button(page, en.cards.title).click();
  await expect(heading(page, en.cards.left(lesson.wordIds.length))).toBeVisible();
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

test.describe('Play all', () => {
  test('says the words in order, keeps the current row in view and ends by itself', async ({ page }) => {
    const recited = wordsOf(shortLesson);
    await page.setViewportSize({ width: 390, height: 600 });
    await study(page, shortLesson);
    await expect(rowOf(page, recited[recited.length - 1])).not.toBeInViewport();
    await button(page, en.list.playAll).click();

    for (const word of recited) {
      await expect(recitedRow(page).filter({ hasText: word.arabic })).toBeInViewport({
        ratio: 0.9,
        timeout: 20_000,
      });
    }
    await expect(button(page, en.list.playAll)).toBeVisible();
    await expect(recitedRow(page)).toHaveCount(0);
    const heard = (await plays(page)).filter((play) => play.seconds > 0);
    expect(heard.map((play) => play.audioFile)).toEqual(recited.map((word) => word.audioFile));
  });

  const endings = {
    Stop: (page: Page) => button(page, en.list.stop).click(),
    'leaving the lesson': (page: Page) => goBack(page),
    'opening a word': (page: Page) => openDetail(page, second),
    'the background': (page: Page) => setVisibility(page, 'hidden'),
  };
  for (const [ending, end] of Object.entries(endings)) {
    test(`is stopped by ${ending}`, async ({ page }) => {
      await loopClips(page);
      await study(page);
      await tapToHear(button(page, en.list.playAll), first);
      await expect(recitedRow(page)).toContainText(first.arabic);
      await end(page);
      await expect.poll(() => soundingFiles(page)).toEqual([]);
      await expect(recitedRow(page)).toHaveCount(0);
    });
  }

  test('is stopped by another sound', async ({ page }) => {
    await loopClips(page);
    await study(page);
    await tapToHear(button(page, en.list.playAll), first);
    await tapToHear(speakerOf(page, third), third);
    expect(await soundingFiles(page)).toEqual([third.audioFile]);
    await expect(recitedRow(page)).toHaveCount(0);
    await expect(button(page, en.list.playAll)).toBeVisible();
  });

  test('goes on past a missing clip', async ({ page, breakClip }) => {
    await breakClip(first, 'missing');
    await study(page);
    await tapToHear(button(page, en.list.playAll), second);
    await expect(speakerOf(page)).toBeDisabled();
  });
});

test.describe('Word detail', () => {
  test('shows the facts, and plays at two speeds', async ({ page }) => {
    await study(page);
    await openDetail(page, second);
    for (const fact of [meaningOf(second), second.transliteration, en.word.pos[second.pos]]) {
      await expect(byId(page, 'word-detail')).toContainText(fact);
    }
    await tapToHear(button(page, en.word.slowly), second);
    await tapToHear(button(page, en.word.listen), second);
    const [slow, usual] = await plays(page);
    expect(slow.rate).toBeLessThan(0.8);
    expect(usual.rate).toBe(1);
  });

  for (const kind of ['plural', 'present'] as const) {
    test(`gives the ${kind} its own speaker`, async ({ page }) => {
      const word = required(
        words.find((candidate) => candidate[kind]),
        kind,
      );
      const form = required(word[kind], kind);
      await launch(page, { wordStates: statesOf([word], { favorite: true }) });
      await tile(page, en.sources.favorites).click();
      await openDetail(page, word);
      await expect(byId(page, 'form-row')).toContainText(form.arabic);
      await tapToHear(byId(page, 'form-row').getByTestId('word-play'), form);
    });
  }

  test('steps through the list that it was opened from, and "Taught in" opens the lesson', async ({
    page,
  }) => {
    const [fromBook1, fromBook2, fromBook3] = books.map(({ id }) => wordsOfBook(id)[1]);
    await launch(page, { wordStates: statesOf([fromBook1, fromBook2, fromBook3], { favorite: true }) });
    await tile(page, en.sources.favorites).click();
    await radio(page, en.list.orders.date).click();
    await openDetail(page, fromBook2);
    await expect(heading(page, en.placeOf(2, 3))).toBeVisible();

    await button(page, en.next).click();
    await expect(byId(page, 'word-detail')).toContainText(fromBook1.arabic);
    await expect(button(page, en.next)).toBeDisabled();
    await button(page, en.previous).click();
    await button(page, en.previous).click();
    await expect(byId(page, 'word-detail')).toContainText(fromBook3.arabic);
    await expect(button(page, en.previous)).toBeDisabled();

    await button(page, lessonName(lessonOf(fromBook3))).click();
    await expect(text(page, lessonOf(fromBook3).titles.en)).toBeVisible();
    await expect(rowOf(page, fromBook3)).toBeVisible();
  });

  test('"Taught in" returns to the lesson that it came from, and opens no second one', async ({ page }) => {
    await study(page);
    await openDetail(page, second);
    await button(page, lessonName(firstLesson)).click();
    await expect(rowOf(page, second)).toBeVisible();
    await goBack(page);
    await expect(lessonRow(page, firstLesson)).toBeVisible();
  });

  test('links an example verb, and no other, to its conjugation', async ({ page }) => {
    const verb = verbs[verbs.length - 1];
    const example = required(
      words.find(({ id }) => id === verb.wordId),
      'example verb',
    );
    const other = required(
      words.find(({ id, present }) => present && verbs.every(({ wordId }) => wordId !== id)),
      'other verb',
    );
    await launch(page, { wordStates: statesOf([example, other], { favorite: true }) });
    await tile(page, en.sources.favorites).click();
    await openDetail(page, other);
    await expect(button(page, en.conjugation.title)).toHaveCount(0);
    await goBack(page);

    await openDetail(page, example);
    await button(page, en.conjugation.title).click();
    await expect(page.getByRole('radio', { name: example.arabic })).toBeChecked();
    await expect(byId(page, 'pattern-note')).toContainText(verb.patternNote.en.slice(0, 20));
    await radio(page, en.conjugation.tenses.present).click();
    const present = forms.filter(({ verbId, tense }) => verbId === verb.id && tense === 'present');
    await expect(byId(page, 'form-row')).toContainText(present.map((form) => form.transliteration));
  });
});

test.describe('Audio', () => {
  for (const damage of ['missing', 'corrupt'] as const) {
    test(`a ${damage} clip shows the toast and disables only its own button`, async ({ page, breakClip }) => {
      await breakClip(first, damage);
      await study(page);
      await speakerOf(page).click();
      await expect(page.getByRole('alert')).toHaveText('Audio unavailable');
      await expect(speakerOf(page)).toBeDisabled();
      await tapToHear(speakerOf(page, second), second);
      await openDetail(page, first);
      await expect(button(page, en.word.listen)).toBeDisabled();
      await expect(button(page, en.word.slowly)).toBeDisabled();
    });
  }

  test('rapid taps leave only the last word sounding, and break nothing', async ({ page }) => {
    await loopClips(page);
    await study(page);
    const [one, other] = [await centerOf(speakerOf(page)), await centerOf(speakerOf(page, second))];
    for (let round = 0; round < 10; round++) {
      for (const { x, y } of [one, one, other]) {
        await page.mouse.click(x, y);
      }
    }
    await expectHeard(page, second);
    expect(await soundingFiles(page)).toEqual([second.audioFile]);
    await expect(page.getByRole('alert')).toHaveCount(0);
    await tapToHear(speakerOf(page), first);
    await tapToHear(speakerOf(page), first);
    expect(await soundingFiles(page)).toEqual([first.audioFile]);
  });
});
