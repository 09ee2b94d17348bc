// A walk through every screen and notable state, with the course's longest words on show.

import { expect, type Page } from '@playwright/test';
import maxBy from 'lodash/maxBy';
import uniq from 'lodash/uniq';

import type { Menus } from '@/i18n/en';
import { MENUS, OWN_NAMES } from '@/i18n/menus';
import type { Word } from '@/models/content';
import type { Lang } from '@/models/language';
import { DIRECTIONS } from '@/models/quiz';
import type { Settings } from '@/models/settings';

import { firstLesson, lessonOf, lessonWhere, meaningOf, required, verbs, words, wordsOf } from './course';
import { launch, statesOf } from './progress';
import { answer, finishQuiz, next } from './quiz';
import { bookCard, button, byId, chooseInSheet, heading, lessonRow, radio, text, tile } from './screens';

/** Called at each stop of the tour. */
export type Look = (stop: string) => Promise<void>;
type Guide = { page: Page; lang: Lang; menus: Menus; look: Look; back: () => Promise<void> };

export const TOUR_TIMEOUT_MS = 420_000;

const longestPart = (phrase: string): number => Math.max(...phrase.split(' ').map((part) => part.length));

/** The words that are hardest to fit, in the order of the course. */
function longWords(lang: Lang): Word[] {
  const measures = [
    (word: Word) => word.arabic.length,
    (word: Word) => longestPart(word.arabic),
    (word: Word) => meaningOf(word, lang).length,
    (word: Word) => longestPart(meaningOf(word, lang)),
    (word: Word) => word.plural?.transliteration.length ?? 0,
    (word: Word) => Number(word.id === verbs[0]?.wordId),
  ];
  const longest = uniq(measures.map((measure) => maxBy(words, measure)));
  return words.filter((word) => longest.includes(word));
}

/** Opens the app with every list filled. Questions are drawn the same way in each run. */
export async function launchForTour(page: Page, settings: Partial<Settings> & { lang: Lang }): Promise<void> {
  await page.addInitScript({ path: 'src/testing/seed-random.js' });
  const listed = statesOf(longWords(settings.lang), { favorite: true, marked: true, difficulty: 2 });
  const known = statesOf(wordsOf(firstLesson).slice(0, 3), { known: true });
  await launch(page, { settings, wordStates: [...listed, ...known] });
}

async function visitLessons({ page, menus, look, back }: Guide): Promise<void> {
  await bookCard(page, firstLesson.bookId).click();
  await look('book');
  await lessonRow(page, firstLesson).click();
  await expect(byId(page, 'word-row').first()).toBeVisible();
  await look('lesson');
  await button(page, menus.list.hideTranslations).click();
  await look('lesson with translations hidden');
  await back();
  await back();

  const review = lessonWhere((lesson) => lesson.wordIds.length === 0);
  await bookCard(page, review.bookId).click();
  await lessonRow(page, review).click();
  await expect(text(page, menus.reviewHint)).toBeVisible();
  await look('review lesson');
  await back();
  await back();

  await bookCard(page, lessonOf(required(words.at(-1), 'last word')).bookId).click();
  await look('last book');
  await back();
}

async function visitLists({ page, menus, look, back }: Guide, state: 'full' | 'empty'): Promise<void> {
  for (const kind of ['marked', 'favorites', 'difficult'] as const) {
    await tile(page, menus.sources[kind]).click();
    const content = state === 'full' ? byId(page, 'word-row') : text(page, menus.list.empty[kind]);
    await expect(content.first()).toBeVisible();
    await look(`${kind} list, ${state}`);
    await back();
  }
}

async function visitWords({ page, lang, menus, look, back }: Guide): Promise<void> {
  const listed = longWords(lang);
  await tile(page, menus.sources.favorites).click();
  await byId(page, 'word-row').first().getByRole('button').first().click();
  for (const [index, word] of listed.entries()) {
    if (index > 0) {
      await button(page, menus.next).click();
    }
    await expect(byId(page, 'word-detail')).toContainText(word.arabic);
    await look(`detail of ${word.id}`);
  }
  await back();

  await button(page, menus.cards.title).click();
  await look('flashcard front');
  await button(page, menus.cards.flip).click();
  await look('flashcard back');
  for (let left = listed.length; left > 0; left--) {
    await expect(heading(page, menus.cards.left(left))).toBeVisible();
    await button(page, menus.cards.knewIt).click();
  }
  await look('flashcard summary');
  await button(page, menus.done).click();
  await back();
}

async function visitQuizzes({ page, menus, look, back }: Guide): Promise<void> {
  await tile(page, menus.builder.title).click();
  await page.getByRole('button', { expanded: false }).last().click();
  await look('builder with the tree open');
  await radio(page, new RegExp(`^${menus.sources.marked}`)).click();
  await look('builder');

  for (const direction of DIRECTIONS) {
    await radio(page, menus.directions[direction]).click();
    await button(page, menus.builder.start).click();
    await expect(byId(page, 'quiz-next')).toBeVisible();
    await look(`${direction} question`);
    await answer(page, false);
    await look(`${direction} wrong answer`);
    if (direction !== DIRECTIONS.at(-1)) {
      await button(page, menus.quiz.exit).click();
      await chooseInSheet(page, menus.quiz.exit);
    }
  }

  await button(page, menus.quiz.pause).click();
  await expect(button(page, menus.quiz.resume)).toBeInViewport({ ratio: 0.99 });
  await look('pause sheet');
  await chooseInSheet(page, menus.quiz.resume);
  await next(page);
  await finishQuiz(page);
  await look('result');
  await button(page, menus.result.repeatMissed).click();
  await expect(byId(page, 'quiz-next')).toBeVisible();
  await finishQuiz(page);
  await look('result with nothing missed');
  await button(page, menus.done).click();
  await back();
}

async function visitConjugation({ page, menus, look, back }: Guide): Promise<void> {
  await tile(page, menus.conjugation.title).click();
  await expect(byId(page, 'pattern-note')).toBeVisible();
  await look('conjugation, past');
  await radio(page, menus.conjugation.tenses.present).click();
  await look('conjugation, present');
  await back();
}

/** Ends on Home, with all progress cleared. */
async function visitSettings({ page, menus: { settings, home, cancel }, look, back }: Guide): Promise<void> {
  await page.getByRole('tab', { name: settings.title }).click();
  await look('settings');
  await button(page, settings.about).click();
  await look('about');
  await back();
  await button(page, settings.resetProgress).click();
  await chooseInSheet(page, settings.resetProgress);
  await button(page, settings.clearTags).click();
  await expect(button(page, cancel)).toBeInViewport({ ratio: 0.99 });
  await look('clearing sheet');
  await chooseInSheet(page, settings.clearTags);
  await look('toast');
  await page.getByRole('tab', { name: home }).click();
}

/** From Home, after `launchForTour`. */
export async function tourFromHome(page: Page, lang: Lang, look: Look): Promise<void> {
  const menus = MENUS[lang];
  const guide = { page, lang, menus, look, back: () => button(page, menus.back).click() };
  await expect(bookCard(page, 1)).toBeVisible();
  await look('home, filled');
  await visitLessons(guide);
  await visitLists(guide, 'full');
  await visitWords(guide);
  await visitQuizzes(guide);
  await visitConjugation(guide);
  await visitSettings(guide);
  await look('home, empty');
  await visitLists(guide, 'empty');
}

/** The picker follows the browser's locale, so set that to `lang` too. */
export async function tour(page: Page, lang: Lang, look: Look): Promise<void> {
  await launchForTour(page, { lang, onboarded: false });
  await expect(heading(page, MENUS[lang].chooseLanguage)).toBeVisible();
  await look('language picker');
  await radio(page, OWN_NAMES[lang]).click();
  await tourFromHome(page, lang, look);
}
