// A walk through every screen and notable state, with the course's longest words on show.

import { expect, type Page } from '@playwright/test';

import type { Menus } from '@/i18n/en';
import { MENUS, OWN_NAMES } from '@/i18n/menus';
import { DIRECTIONS } from '@/models/directions';
import type { Lang } from '@/models/language';

import { firstLesson, lessonOf, lessonWhere, required, shortLesson, words } from './course';
import { launchWithLongWords, longWords } from './long-words';
import { answer, finishQuiz, next } from './quiz';
import {
  bookCard,
  button,
  byId,
  chooseInSheet,
  heading,
  lessonRow,
  openLesson,
  quizButton,
  radio,
  swipesLoaded,
  text,
  tile,
} from './screens';

/** Called at each stop of the tour. */
export type Look = (stop: string) => Promise<void>;
type Guide = { page: Page; lang: Lang; menus: Menus; look: Look; back: () => Promise<void> };

export const TOUR_TIMEOUT_MS = 420_000;

async function visitLessons({ page, menus, look, back }: Guide): Promise<void> {
  await bookCard(page, firstLesson.bookId).click();
  await look('book');
  await lessonRow(page, firstLesson).click();
  await expect(byId(page, 'word-row').first()).toBeVisible();
  await look('lesson');
  await button(page, menus.list.hideTranslations).click();
  await look('lesson with translations hidden');
  await button(page, menus.quiz.options).click();
  await expect(byId(page, 'question-count')).toBeVisible();
  await look('quiz options');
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
    await expect(byId(page, 'unmark-word')).toHaveCount(kind === 'marked' && state === 'full' ? 2 : 0);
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

  await button(page, menus.list.playAll).click();
  await byId(page, 'player-pause').click();
  await look('player');
  await button(page, menus.player.close).click();

  await button(page, menus.cards.title).click();
  await swipesLoaded(page);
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

async function visitSearch({ page, lang, menus, look, back }: Guide): Promise<void> {
  await byId(page, 'search-open').click();
  await expect(text(page, menus.search.hint)).toBeVisible();
  await look('search');
  await byId(page, 'search-input').fill(required(longWords(lang)[0], 'long word').arabic);
  await expect(byId(page, 'word-row').first()).toBeVisible();
  await look('search with results');
  await byId(page, 'search-input').fill('xqxqxq');
  await expect(text(page, menus.search.noMatch)).toBeVisible();
  await look('search with no match');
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
  await button(page, menus.unmarking.unmark(await byId(page, 'unmark-word').count())).click();
  await expect(button(page, menus.undo)).toBeVisible();
  await look('result after unmarking');
  await button(page, menus.done).click();
  await back();
}

async function visitPerfectResult({ page, menus, look, back }: Guide): Promise<void> {
  await openLesson(page, shortLesson);
  await quizButton(page, menus.quiz.thisLesson).click();
  await finishQuiz(page);
  await expect(byId(page, 'now-known')).toBeVisible();
  await look('perfect result');
  await button(page, menus.done).click();
  await back();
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

/** From Home, after `launchWithLongWords`. */
export async function tourFromHome(page: Page, lang: Lang, look: Look): Promise<void> {
  const menus = MENUS[lang];
  const guide = { page, lang, menus, look, back: () => button(page, menus.back).click() };
  await expect(bookCard(page, 1)).toBeVisible();
  await look('home, filled');
  await visitLessons(guide);
  await visitLists(guide, 'full');
  await visitWords(guide);
  await visitSearch(guide);
  await visitPerfectResult(guide);
  await visitQuizzes(guide);
  await visitConjugation(guide);
  await visitSettings(guide);
  await look('home, empty');
  await visitLists(guide, 'empty');
}

/** The picker follows the browser's locale, so set that to `lang` too. */
export async function tour(page: Page, lang: Lang, look: Look): Promise<void> {
  await launchWithLongWords(page, { lang, onboarded: false });
  await expect(heading(page, MENUS[lang].chooseLanguage)).toBeVisible();
  await look('language picker');
  await radio(page, OWN_NAMES[lang]).click();
  await tourFromHome(page, lang, look);
}
