// The twelve things that the app must do. Dark mode visits every screen, so it is in every-screen.spec.ts.

import { en } from '@/i18n/en';
import { id } from '@/i18n/id';
import { tr } from '@/i18n/tr';
import { PERSONS } from '@/models/content';

import {
  bookCard,
  books,
  button,
  byId,
  chooseInSheet,
  expect,
  expectRows,
  expectScore,
  finishQuiz,
  firstLesson,
  flagOf,
  forms,
  goBack,
  heading,
  idsOf,
  launch,
  launchAgain,
  lessonOf,
  lessons,
  lessonsOf,
  lessonWhere,
  meaningOf,
  openLesson,
  openSettings,
  quizButton,
  quizLesson,
  radio,
  required,
  rowOf,
  savedIds,
  savedState,
  shortLesson,
  starOf,
  statesOf,
  tapToHear,
  test,
  text,
  tickOf,
  tile,
  verbs,
  wordsOf,
  wordsOfBook,
} from './support';

const lessonWords = wordsOf(firstLesson);
const shortWords = wordsOf(shortLesson);
const [hardWord, ...easyWords] = shortWords;

test('first launch: choosing Turkish opens Home in Turkish, with no progress', async ({ page }) => {
  await page.goto('/');
  await radio(page, /Türkçe/).click();

  await expect(heading(page, tr.appName)).toBeVisible();
  await expect(byId(page, 'book-card')).toHaveCount(books.length);
  for (const book of books) {
    const card = bookCard(page, book.id);
    await expect(card).toContainText(required(book.titles.tr, 'Turkish title'));
    await expect(card).toContainText(tr.lessons(lessonsOf(book.id).length));
    await expect(card.getByText('0%', { exact: true })).toBeVisible();
  }
  for (const list of [tr.sources.favorites, tr.sources.difficult]) {
    await expect(tile(page, list).getByText(tr.words(0), { exact: true })).toBeVisible();
  }
});

test('offline audio: a word plays with no network', async ({ page, watch }) => {
  await launch(page);
  await openLesson(page, firstLesson);
  await tapToHear(byId(page, 'word-play').first(), lessonWords[0]);

  await expect(page.getByRole('alert')).toHaveCount(0);
  await expect(byId(page, 'word-play').first()).toBeEnabled();
  expect(watch.outsideRequests).toEqual([]);
});

test('favorites: stars from three lessons are listed, by date with the newest first', async ({ page }) => {
  const [first, second, third] = lessons.flatMap((lesson) => wordsOf(lesson).slice(0, 1));
  await launch(page);
  for (const word of [second, first, third]) {
    await openLesson(page, lessonOf(word));
    await starOf(page, word).click();
    await goBack(page, 2);
  }

  await tile(page, en.sources.favorites).click();
  await expectRows(page, [first, second, third]);
  await button(page, en.list.sortBy.date).click();
  await expectRows(page, [third, first, second]);
});

test('too few words: two marked words cannot start a quiz', async ({ page }) => {
  await launch(page, { wordStates: statesOf(lessonWords.slice(0, 2), { marked: true }) });
  await button(page, en.builder.title).click();
  await page.getByRole('checkbox').first().click();
  await expect(button(page, en.builder.start)).toBeEnabled();

  await radio(page, /^Marked words\s*2 words$/).click();
  await expect(button(page, en.builder.start)).toBeDisabled();
  await expect(text(page, 'Need at least 4 words')).toBeVisible();
});

test('lesson quiz: ten right answers score 100%, with nothing to repeat', async ({ page }) => {
  const lesson = lessonWhere(({ wordIds }) => wordIds.length >= 20);
  await launch(page);
  await quizLesson(page, lesson);
  const asked = await finishQuiz(page);

  expect(new Set(asked).size).toBe(10);
  expect(lesson.wordIds).toEqual(expect.arrayContaining(idsOf(asked)));
  await expectScore(page, 10, 10);
  await expect(button(page, en.result.repeatMissed)).toHaveCount(0);
});

test('difficult words: a word missed in two quizzes is listed', async ({ page }) => {
  await launch(page);
  for (const difficulty of [1, 2]) {
    await expect(tile(page, en.sources.difficult)).toContainText(en.words(0));
    await quizLesson(page, shortLesson);
    await finishQuiz(page, (word) => word !== hardWord);
    await button(page, en.done).click();
    expect(await savedState(page, hardWord)).toMatchObject({ difficulty, known: false });
    await goBack(page, 2);
  }

  await tile(page, en.sources.difficult).click();
  await expectRows(page, [hardWord]);
});

test('recovery: three right answers make a difficult word known', async ({ page }) => {
  await launch(page, {
    wordStates: [...statesOf([hardWord], { difficulty: 2 }), ...statesOf(easyWords, { known: true })],
  });
  await openLesson(page, shortLesson);
  for (const difficulty of [1, 0, 0]) {
    await expect(text(page, en.knownOf(easyWords.length, shortWords.length))).toBeVisible();
    await quizButton(page).click();
    await finishQuiz(page);
    await button(page, en.done).click();
    expect((await savedState(page, hardWord))?.difficulty ?? 0).toBe(difficulty);
  }

  await expect(tickOf(page, hardWord)).toBeVisible();
  await expect(text(page, '100%')).toBeVisible();
  await goBack(page, 2);
  await expect(tile(page, en.sources.difficult)).toContainText(en.words(0));
});

test('language switch: menus and translations change at once', async ({ page }) => {
  await launch(page);
  await openLesson(page, firstLesson);
  await expect(rowOf(page, lessonWords[1])).toContainText(meaningOf(lessonWords[1]));
  await goBack(page, 2);
  await openSettings(page);
  await radio(page, /Bahasa Indonesia/).click();

  await expect(heading(page, id.settings.title)).toBeVisible();
  await page.getByRole('tab', { name: id.home }).click();
  await expect(button(page, id.builder.title)).toBeVisible();
  await openLesson(page, firstLesson);
  await expect(text(page, required(firstLesson.titles.id, 'Indonesian title'))).toBeVisible();
  await expect(quizButton(page, id.quiz.thisLesson)).toBeVisible();
  for (const word of lessonWords.slice(0, 4)) {
    await expect(rowOf(page, word)).toContainText(meaningOf(word, 'id'));
  }
});

test('conjugation: the past tense has 14 forms, and each plays', async ({ page }) => {
  await launch(page);
  await button(page, en.conjugation.title).click();
  const verbPills = page.getByRole('radiogroup', { name: en.conjugation.verb }).getByRole('radio');
  await expect(verbPills).toHaveCount(3);
  await verbPills.first().click();
  await radio(page, en.conjugation.tenses.past).click();

  await expect(byId(page, 'form-row')).toHaveCount(14);
  const past = forms.filter(({ verbId, tense }) => verbId === verbs[0].id && tense === 'past');
  for (const [place, person] of PERSONS.entries()) {
    const form = required(
      past.find((candidate) => candidate.person === person),
      person,
    );
    const row = byId(page, 'form-row').nth(place);
    await expect(row).toContainText(en.conjugation.persons[person]);
    await expect(row).toContainText(form.transliteration);
    await expect(row.getByTestId('root-letter')).toHaveCount(3);
    await tapToHear(row.getByTestId('word-play'), form);
  }
});

test('reset progress: known words go and favorites stay', async ({ page }) => {
  const favorites = lessonWords.slice(0, 2);
  await launch(page, {
    wordStates: [
      ...statesOf(favorites, { known: true, favorite: true }),
      ...statesOf(lessonWords.slice(2, 5), { known: true }),
      ...statesOf(lessonWords.slice(5, 6), { difficulty: 3, marked: true }),
    ],
  });
  const bookSize = wordsOfBook(1).length;
  await expect(bookCard(page, 1)).toContainText(en.knownOf(5, bookSize));
  await openSettings(page);
  await button(page, en.settings.resetProgress).click();
  await chooseInSheet(page, en.cancel);
  expect(await savedIds(page, 'known')).toHaveLength(5);

  await button(page, en.settings.resetProgress).click();
  await chooseInSheet(page, en.settings.resetProgress);
  await page.getByRole('tab', { name: en.home }).click();
  await expect(bookCard(page, 1)).toContainText(en.knownOf(0, bookSize));
  await expect(tile(page, en.sources.difficult)).toContainText(en.words(0));
  await expect(tile(page, en.sources.marked)).toContainText(en.words(1));
  await tile(page, en.sources.favorites).click();
  await expectRows(page, favorites);
});

test('persistence: stars and flags survive a forced quit', async ({ page, context }) => {
  const [starred, marked] = lessonWords;
  await launch(page);
  await openLesson(page, firstLesson);
  await starOf(page, starred).click();
  await flagOf(page, marked).click();
  await page.close();

  const relaunched = await launchAgain(context);
  await openLesson(relaunched, firstLesson);
  await expect(relaunched.getByRole('switch', { checked: true })).toHaveCount(2);
  await expect(starOf(relaunched, starred)).toBeChecked();
  await expect(flagOf(relaunched, marked)).toBeChecked();
});
