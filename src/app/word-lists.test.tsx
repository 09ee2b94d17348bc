import { fireEvent, screen } from '@testing-library/react-native';

import { en } from '@/i18n/en';
import { swipe } from '@/testing/phone';
import { openLesson, press, renderApp, settle, WORDS } from '@/testing/render-app';
import { MONDAY, statesOf } from '@/testing/sample-course';

test('"Hide translations" reaches the rows that are already drawn', async () => {
  await renderApp();
  await openLesson();
  expect(screen.getByText(WORDS[0].translations.en)).toBeVisible();
  await press(en.list.hideTranslations);
  expect(screen.queryByText(WORDS[0].translations.en)).toBeNull();
  fireEvent.press(screen.getAllByText(en.list.tapToReveal)[0]);
  await settle();
  expect(screen.getByText(WORDS[0].translations.en)).toBeVisible();
});

test("a marked word's run is read out in words, with the word", async () => {
  const marked = { marked: true, markedAt: MONDAY };
  const wordStates = statesOf({
    w0: marked,
    w1: { ...marked, run: 1 },
    w2: { ...marked, run: 2, known: true },
  });
  await renderApp({ progress: { wordStates } });
  await press(en.sources.marked);
  const saying = (name) => screen.getByRole('button', { name });
  expect(saying('0 of 2 right in a row')).toHaveTextContent(/^house/);
  expect(saying('1 of 2 right in a row')).toHaveTextContent(/^door/);
  expect(saying('2 of 2 right in a row')).toHaveTextContent(/^pen/);
});

test('the tick of a known word is a view that a phone keeps, with its label', async () => {
  await renderApp({ progress: { wordStates: statesOf({ w0: { known: true } }) } });
  await openLesson();
  expect(screen.getByLabelText(en.word.known)).toHaveProp('collapsable', false);
});

describe('a word removed from Difficult', () => {
  const difficult = { difficulty: 3, difficultAt: MONDAY, favorite: true, favoritedAt: MONDAY };
  const pressRemove = () => press(`${en.list.remove}: ${WORDS[0].transliteration}`);

  async function openDifficult() {
    const app = await renderApp({ progress: { wordStates: statesOf({ w0: difficult, w1: difficult }) } });
    await press(en.sources.difficult);
    return app;
  }

  test.each([
    ['its button', pressRemove],
    ['a swipe', () => swipe(-120)],
  ])('by %s keeps its star, and Undo brings it back as it was', async (_, remove) => {
    const { saved } = await openDifficult();
    const before = saved().wordStates;
    await remove();
    expect(screen.queryByText('house')).toBeNull();
    expect(screen.getByText('door')).toBeOnTheScreen();
    expect(saved().wordStates.get('w0')).toMatchObject({ difficulty: 0, known: false, favorite: true });

    await press(en.undo);
    expect(screen.getByText('house')).toBeOnTheScreen();
    expect(saved().wordStates).toEqual(before);
  });

  test('can no longer be undone on another screen', async () => {
    const { saved } = await openDifficult();
    await pressRemove();
    expect(screen.getByText(en.undo)).toBeOnTheScreen();
    await press(en.back);
    expect(screen.queryByText(en.undo)).toBeNull();
    expect(saved().wordStates.get('w0').difficulty).toBe(0);
  });
});
