import { screen } from '@testing-library/react-native';

import { en } from '@/i18n/en';
import { swipe } from '@/testing/phone';
import { openLesson, press, renderApp, shownWord, WORDS } from '@/testing/render-app';
import { dueOn, idsOf, sameStates, TODAY } from '@/testing/sample-course';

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

describe('a swipe', () => {
  async function openDeck(progress) {
    const app = await renderApp({ progress });
    await openLesson();
    await press(en.cards.title);
    return app;
  }

  test.each([
    ['to the right', 120, 0, { known: true, difficulty: 0 }],
    ['to the left', -120, 0, { known: false, difficulty: 1 }],
    ['that is short but fast', 50, 1000, { known: true, difficulty: 0 }],
  ])('%s grades the card and shows the next', async (_, distance, speed, grade) => {
    const { saved } = await openDeck();
    const word = shownWord();
    await swipe(distance, speed);
    expect([...saved().wordStates.values()]).toMatchObject([{ wordId: word.id, ...grade }]);
    expect(shownWord()).not.toBe(word);
  });

  test('that is short and slow grades nothing', async () => {
    const { saved } = await openDeck();
    const word = shownWord();
    await swipe(50);
    expect(saved().wordStates.size).toBe(0);
    expect(shownWord()).toBe(word);
  });

  test('is taken back by Undo: the card returns, and a known word is known and scheduled as before', async () => {
    const wordIds = idsOf(WORDS);
    const { saved } = await openDeck({
      wordStates: sameStates(wordIds, { known: true }),
      schedules: dueOn(TODAY, wordIds),
    });
    const [word, before] = [shownWord(), saved()];
    await swipe(-120);
    expect(saved().wordStates.get(word.id).known).toBe(false);
    await press(en.undo);
    expect(shownWord()).toBe(word);
    expect(saved()).toEqual(before);
  });
});
