// A word's detail: its facts, its sounds, and the ways on from it.

import maxBy from 'lodash/maxBy';

import { en } from '@/i18n/en';

import {
  books,
  button,
  byId,
  expect,
  firstLesson,
  forms,
  goBack,
  heading,
  launch,
  lessonName,
  lessonOf,
  lessonRow,
  lessons,
  meaningOf,
  openDetail,
  openLesson,
  openList,
  plays,
  radio,
  required,
  rowOf,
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

const [, second] = wordsOf(firstLesson);

test('shows the facts, and plays at two speeds', async ({ page }) => {
  await launch(page);
  await openLesson(page, firstLesson);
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

test('steps through the list that it was opened from, and "Taught in" opens the lesson', async ({ page }) => {
  const [fromBook1, fromBook2, fromBook3] = books.map(({ id }) => wordsOfBook(id)[1]);
  await launch(page, { wordStates: statesOf([fromBook1, fromBook2, fromBook3], { favorite: true }) });
  await tile(page, en.sources.favorites).click();
  await button(page, en.list.sortBy.date).click();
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

test('"Taught in" opens a long lesson at the word', async ({ page }) => {
  const longest = wordsOf(
    required(
      maxBy(lessons, ({ wordIds }) => wordIds.length),
      'lesson',
    ),
  );
  const farDown = [longest[Math.floor(longest.length / 2)], longest[longest.length - 1]];
  await launch(page, { wordStates: statesOf(farDown, { favorite: true }) });
  await openList(page, 'favorites');
  for (const word of farDown) {
    await openDetail(page, word);
    await button(page, lessonName(lessonOf(word))).click();
    await expect(heading(page, lessonName(lessonOf(word)))).toBeVisible();
    await expect(rowOf(page, word)).toBeInViewport({ ratio: 0.95 });
    await goBack(page, 2);
  }
});

test('"Taught in" returns to the lesson that it came from, and opens no second one', async ({ page }) => {
  await launch(page);
  await openLesson(page, firstLesson);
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
