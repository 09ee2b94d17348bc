// A new learner's first minutes, from the language picker to a relaunch.

import { MENUS, OWN_NAMES } from '@/i18n/menus';
import { tr } from '@/i18n/tr';

import {
  bookCard,
  button,
  byId,
  expect,
  expectScore,
  finishQuiz,
  firstLesson,
  goBack,
  heading,
  lessonRow,
  meaningOf,
  openLesson,
  quizButton,
  radio,
  rowOf,
  tapToHear,
  test,
  text,
  tile,
  wordsOf,
  wordsOfBook,
} from './support';

test('a new learner studies a lesson in Turkish and finds star and progress after a reload', async ({
  page,
}) => {
  const lessonWords = wordsOf(firstLesson);
  const word = lessonWords[1];
  await page.goto('/');
  await radio(page, /Türkçe/).click();
  await openLesson(page, firstLesson);
  await expect(text(page, tr.knownOf(0, lessonWords.length))).toBeVisible();

  const row = rowOf(page, word);
  await expect(row).toContainText(meaningOf(word, 'tr'));
  await tapToHear(row.getByTestId('word-play'), word);
  await row.getByTestId('word-favorite').click();

  await quizButton(page, tr.quiz.thisLesson).click();
  await finishQuiz(page);
  await expectScore(page, 10, 10);
  await button(page, tr.done).click();
  await expect(text(page, tr.knownOf(10, lessonWords.length))).toBeVisible();
  await goBack(page, 1, tr.back);
  await expect(lessonRow(page, firstLesson)).toContainText(`${Math.floor(1000 / lessonWords.length)}%`);

  await page.reload();
  await expect(bookCard(page, 1)).toContainText(tr.knownOf(10, wordsOfBook(1).length));
  await expect(tile(page, tr.sources.favorites)).toContainText(tr.words(1));
  await openLesson(page, firstLesson);
  await expect(text(page, tr.knownOf(10, lessonWords.length))).toBeVisible();
  await expect(row.getByTestId('word-favorite')).toBeChecked();
});

for (const [locale, lang] of [
  ['tr-TR', 'tr'],
  ['id-ID', 'id'],
  ['ja-JP', 'en'],
] as const) {
  test.describe(`on a device set to ${locale}`, () => {
    test.use({ locale });

    test(`the picker preselects ${OWN_NAMES[lang]}, and a tap on it leads to Home`, async ({ page }) => {
      await page.goto('/');
      await expect(page.getByRole('radio')).toContainText(Object.values(OWN_NAMES));
      const preselected = page.getByRole('radio', { checked: true });
      await expect(preselected).toContainText(OWN_NAMES[lang]);
      await preselected.click();
      await expect(heading(page, MENUS[lang].appName)).toBeVisible();
      await expect(byId(page, 'book-card').first()).toBeVisible();
    });
  });
}
