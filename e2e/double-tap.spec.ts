// The second half of a double tap never acts on what the first half put under the finger.

import type { Locator, Page } from '@playwright/test';

import { en } from '@/i18n/en';
import { tr } from '@/i18n/tr';

import {
  answer,
  answerSeveral,
  bookCard,
  button,
  byId,
  centerOf,
  expect,
  expectRows,
  expectScore,
  flagOf,
  heading,
  HEADWORD,
  hurriedFinger,
  idsOf,
  launch,
  lessonRow,
  loopClips,
  meaningOf,
  openList,
  openSettings,
  quizButton,
  radio,
  readQuestion,
  rowOf,
  saved,
  savedIds,
  sheetArrived,
  shortLesson,
  statesOf,
  swipesLoaded,
  test,
  words,
  wordsOf,
} from './support';

const PHONES = [
  { width: 390, height: 844 },
  { width: 360, height: 640 },
];
const QUICK_MS = 240;
const SLOW_MS = 380;

const fourWords = words.slice(0, 4);
const [first, ...others] = fourWords;

/** The second half comes twice: quickly, and then slowly, onto all that the first half has drawn. */
async function expectOneAction(control: Locator, expectOutcome: () => Promise<unknown>) {
  const page = control.page();
  const point = await centerOf(control);
  // A sheet that is sliding away ignores taps by itself, which the outcome shows.
  const reached = await control.evaluateHandle((element) => {
    const sheet = element.closest('[aria-modal]');
    const targets: string[] = [];
    function note({ target }: Event) {
      if (target instanceof Element && (targets.length === 0 || !sheet?.contains(target))) {
        targets.push(target.textContent);
      }
    }
    document.addEventListener('click', note, { capture: true });
    return targets;
  });
  const tap = await hurriedFinger(page, QUICK_MS);
  await tap(point);
  await tap(point);
  await expectOutcome();
  await tap(point, SLOW_MS - QUICK_MS);
  await expectOutcome();
  expect(await reached.jsonValue(), 'what the taps reached').toHaveLength(1);
}

const showsScreen = (page: Page, title: string | RegExp) => () => expect(heading(page, title)).toBeVisible();

for (const viewport of PHONES) {
  test.describe(`at ${viewport.width}×${viewport.height}, a double tap acts once on`, () => {
    test.use({ viewport });

    test('a language, a book, a lesson row and Back', async ({ page }) => {
      const showsBook = () => expect(lessonRow(page, shortLesson)).toBeVisible();
      await page.goto('/');
      await expectOneAction(radio(page, /Türkçe/), showsScreen(page, tr.appName));
      await expectOneAction(bookCard(page, shortLesson.bookId), showsBook);
      await expectOneAction(lessonRow(page, shortLesson), async () => {
        await expect(rowOf(page, wordsOf(shortLesson)[0])).toBeVisible();
        expect((await saved(page)).wordStates).toEqual([]);
      });
      await expectOneAction(button(page, tr.back), showsBook);
    });

    test('a reset row and both buttons of its sheet', async ({ page }) => {
      const sheet = page.getByRole('dialog');
      await launch(page, { wordStates: statesOf([first], { known: true, favorite: true }) });
      await openSettings(page);
      for (const [reset, fact] of [
        [en.settings.resetProgress, 'known'],
        [en.settings.clearTags, 'favorite'],
      ] as const) {
        for (const choice of [en.cancel, reset]) {
          await expectOneAction(button(page, reset), async () => {
            await expect(button(sheet, en.cancel)).toBeInViewport({ ratio: 0.99 });
            expect(await savedIds(page, fact)).toEqual([first.id]);
          });
          await sheetArrived(page);
          await expectOneAction(button(sheet, choice), async () => {
            await expect(sheet).toHaveCount(0);
            await expect(heading(page, en.settings.title)).toBeVisible();
            await expect.poll(() => savedIds(page, fact)).toEqual(choice === reset ? [] : [first.id]);
          });
        }
      }
    });

    test('a difficult word’s remove button and its Undo', async ({ page }) => {
      await launch(page, { wordStates: statesOf(fourWords, { difficulty: 2 }) });
      await openList(page, 'difficult');
      await expectOneAction(button(page, `${en.list.remove}: ${first.transliteration}`), async () => {
        await expect(rowOf(page, first)).toHaveCount(0);
      });
      expect(await savedIds(page, 'difficulty')).toEqual(idsOf(others));
      await expectOneAction(button(page, en.undo), () => expectRows(page, fourWords));
    });

    test('a choice, Next, the last Next, Unmark, its Undo and Done', async ({ page }) => {
      await launch(page, { wordStates: statesOf(fourWords, { marked: true, run: 1 }) });
      await openList(page, 'marked');
      const showsOpenQuestion = (place: number) => async () => {
        await expect(heading(page, en.placeOf(place, 4))).toBeVisible();
        await expect(byId(page, 'quiz-next')).toBeDisabled();
      };
      await expectOneAction(quizButton(page, en.quiz.title), showsOpenQuestion(1));
      const { right } = await readQuestion(page);
      await expectOneAction(right, () => expect(page.getByRole('status')).toHaveText(en.quiz.correct));
      await expectOneAction(byId(page, 'quiz-next'), showsOpenQuestion(2));
      await answerSeveral(page, 2);
      await answer(page);
      await expectOneAction(byId(page, 'quiz-next'), () => expectScore(page, 4, 4));
      expect((await saved(page)).quizRecords).toHaveLength(1);

      const keepsFlags = (count: number) => async () =>
        expect(await savedIds(page, 'marked')).toHaveLength(count);
      await expectOneAction(button(page, en.unmarking.unmark(4)), keepsFlags(0));
      await expectOneAction(button(page, en.undo), keepsFlags(4));
      await expectOneAction(button(page, en.done), showsScreen(page, en.sources.marked));
    });

    test('a flag that takes its word off the offer to unmark, above the rows', async ({ page }) => {
      await launch(page, {
        wordStates: [
          ...statesOf([first], { marked: true, known: true, run: 2 }),
          ...statesOf(others, { marked: true }),
        ],
      });
      await openList(page, 'marked');
      for (const marked of [others, fourWords]) {
        await expectOneAction(flagOf(page, first), async () => {
          expect(await savedIds(page, 'marked')).toEqual(idsOf(marked));
          await expect(heading(page, en.sources.marked)).toBeVisible();
        });
      }
    });

    test('a source that takes the lesson tree off a scrolled builder', async ({ page }) => {
      const source = page.getByRole('radio', { name: en.sources.difficult });
      await launch(page);
      await button(page, en.builder.title).click();
      await page.getByRole('button', { expanded: false }).first().click();
      await page.getByRole('radio', { name: en.sources.marked }).evaluate((row) => row.scrollIntoView());
      await expectOneAction(source, () => expect(source).toBeChecked());
    });

    test('"Again" and "I knew it", on the last card too', async ({ page }) => {
      const knewIt = button(page, en.cards.knewIt);
      await launch(page, { wordStates: statesOf(words.slice(0, 2), { favorite: true }) });
      await openList(page, 'favorites');
      await expectOneAction(button(page, en.cards.title), () => swipesLoaded(page));
      await expectOneAction(button(page, en.cards.again), async () => {
        expect(await savedIds(page, 'difficulty')).toHaveLength(1);
      });
      await expectOneAction(knewIt, showsScreen(page, en.cards.left(1)));
      await expectOneAction(knewIt, () =>
        expect(byId(page, 'stat-tile')).toHaveText([`1${en.cards.knewIt}`, `1${en.cards.again}`]),
      );
    });

    test('"Play all", the player’s Pause and Close, and a concealed row', async ({ page }) => {
      await loopClips(page);
      await launch(page, { wordStates: statesOf(fourWords, { favorite: true }) });
      await openList(page, 'favorites');
      for (const [control, itsSuccessor] of [
        [en.list.playAll, en.quiz.pause],
        [en.quiz.pause, en.quiz.resume],
        [en.player.close, en.cards.title],
        [en.list.hideTranslations, en.list.showTranslations],
      ]) {
        await expectOneAction(button(page, control), () => expect(button(page, itsSuccessor)).toBeVisible());
      }
      const row = rowOf(page, first);
      await expectOneAction(row.getByText(en.list.tapToReveal), () =>
        expect(row).toContainText(meaningOf(first)),
      );
      const nextRow = rowOf(page, others[0]);
      await expectOneAction(nextRow.locator(HEADWORD), () =>
        expect(nextRow).toContainText(meaningOf(others[0])),
      );
    });
  });
}
