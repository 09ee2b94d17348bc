import { screen } from '@testing-library/react-native';

import { en } from '@/i18n/en';
import { openLesson, press, renderApp, shownWord, WORDS } from '@/testing/render-app';

test('a deck can be finished by roles and labels', async () => {
  const { saved, player } = await renderApp();
  await openLesson();
  await press(en.cards.title);

  const forgotten = shownWord();
  expect(player.playing()).toBe(forgotten.audioFile);
  expect(screen.queryByText(forgotten.translations.en)).toBeNull();
  await press(en.cards.flip);
  expect(screen.getByRole('button', { name: new RegExp(forgotten.translations.en) })).toBeOnTheScreen();
  await press(en.word.marked, 'switch');
  expect(screen.getByRole('switch', { checked: true })).toHaveAccessibleName(en.word.marked);
  await press(en.cards.again);

  for (let left = WORDS.length; left > 0; left -= 1) {
    expect(screen.getByRole('heading', { name: en.cards.left(left) })).toBeOnTheScreen();
    await press(en.cards.knewIt);
  }
  const [knewIt, again] = screen.getAllByTestId('stat-tile');
  expect(knewIt).toHaveTextContent(`3${en.cards.knewIt}`);
  expect(again).toHaveTextContent(`1${en.cards.again}`);
  expect(saved().wordStates.get(forgotten.id)).toMatchObject({ difficulty: 1, known: false, marked: true });
  await press(en.done);
  expect(screen.getByText(en.knownOf(3, 4))).toBeOnTheScreen();
});
