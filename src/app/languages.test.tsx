import { screen, within } from '@testing-library/react-native';

import { de } from '@/i18n/de';
import { MENUS, OWN_NAMES } from '@/i18n/menus';
import { openLesson, press, renderApp, shownWord, WORDS } from '@/testing/render-app';

test.each([
  ['de', 'de'],
  ['tr', 'tr'],
  ['fr', 'fr'],
  ['id', 'id'],
  ['in', 'id'],
  ['ar', 'en'],
  [null, 'en'],
])('a phone set to %s preselects %s, and a tap on it proceeds', async (deviceLanguage, lang) => {
  const { saved } = await renderApp({ files: new Map(), deviceLanguage });
  expect(screen.getByRole('radio', { checked: true })).toBe(
    screen.getByRole('radio', { name: OWN_NAMES[lang] }),
  );
  expect(screen.getByRole('heading', { name: MENUS[lang].chooseLanguage })).toBeOnTheScreen();
  await press(OWN_NAMES[lang], 'radio');
  expect(screen.getByRole('button', { name: MENUS[lang].builder.title })).toBeOnTheScreen();
  expect(saved().settings).toMatchObject({ lang, onboarded: true });
});

test("a chosen language outranks the phone's", async () => {
  await renderApp({ settings: { lang: 'de' }, deviceLanguage: 'fr' });
  expect(screen.getByRole('button', { name: de.builder.title })).toBeOnTheScreen();
});

describe('a missing translation shows English with the EN badge', () => {
  const [untranslated] = WORDS;

  async function openInGerman(settings) {
    await renderApp({ settings: { lang: 'de', ...settings } });
    await openLesson();
  }

  function expectOnlyFallbackIn(testID) {
    expect(screen.getAllByTestId('fallback-badge')).toHaveLength(1);
    const place = screen.getAllByTestId(testID).find((each) => within(each).queryByTestId('fallback-badge'));
    expect(place).toHaveTextContent(/house\s+EN/);
  }

  test('in a row', async () => {
    await openInGerman();
    expectOnlyFallbackIn('word-row');
  });

  test('in the detail', async () => {
    await openInGerman();
    await press(/^house/);
    expectOnlyFallbackIn('word-detail');
  });

  test('in a choice', async () => {
    await openInGerman();
    await press(de.quiz.thisLesson);
    expectOnlyFallbackIn('quiz-choice');
  });

  test('in a prompt', async () => {
    await openInGerman({ quizDirection: 'tr2ar' });
    await press(de.quiz.thisLesson);
    while (!screen.queryByText(/^house/)) {
      await press(WORDS[1].arabic);
      await press(de.next);
    }
    expectOnlyFallbackIn('quiz-prompt');
  });

  test('on a flashcard', async () => {
    await openInGerman();
    await press(de.cards.title);
    while (shownWord() !== untranslated) {
      await press(de.cards.knewIt);
    }
    await press(de.cards.flip);
    expectOnlyFallbackIn('flashcard');
  });
});
