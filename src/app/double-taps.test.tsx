import { screen } from '@testing-library/react-native';

import { en } from '@/i18n/en';
import { touch } from '@/testing/phone';
import { openLesson, openSettings, press, renderApp, settle, wait, WORDS } from '@/testing/render-app';
import { idsOf, MONDAY, sameStates } from '@/testing/sample-course';

const progress = { wordStates: sameStates(idsOf(WORDS), { difficulty: 2, difficultAt: MONDAY }) };
const button = (name) => screen.getByRole('button', { name });

describe('after a tap on a reset row, the red button of its sheet', () => {
  async function tapRowThenSheet(pauseMs, place) {
    const app = await renderApp({ progress });
    await openSettings();
    await touch(button(en.settings.resetProgress), { y: 700 });
    await wait(pauseMs);
    expect(screen.getByText(en.settings.resetProgressWarning)).toBeOnTheScreen();
    await touch(screen.getAllByText(en.settings.resetProgress).at(-1), place);
    await settle();
    return app;
  }

  test.each([240, 380])('ignores a tap in the same place %d ms later', async (pauseMs) => {
    const { write } = await tapRowThenSheet(pauseMs, { y: 710 });
    expect(screen.getByText(en.settings.resetProgressWarning)).toBeOnTheScreen();
    expect(write).not.toHaveBeenCalled();
  });

  test.each([
    ['elsewhere at once', 240, { y: 750 }],
    ['in the same place once a double tap is over', 450, { y: 700 }],
  ])('takes a tap %s', async (_, pauseMs, place) => {
    const { saved } = await tapRowThenSheet(pauseMs, place);
    expect(saved().wordStates.size).toBe(0);
  });
});

test("a double tap on Difficult's remove button spares the row that moves up", async () => {
  const { saved } = await renderApp({ progress });
  await press(en.sources.difficult);
  await touch(button(`${en.list.remove}: ${WORDS[0].transliteration}`));
  await wait(150);
  await touch(button(`${en.list.remove}: ${WORDS[1].transliteration}`));
  await settle();
  expect([...saved().wordStates.keys()]).toEqual(idsOf(WORDS.slice(1)));
});

test('a double tap on a flag spares the row that moves up as the offer to unmark shrinks', async () => {
  const wordStates = sameStates(['w0', 'w1'], { marked: true, markedAt: MONDAY, known: true, run: 2 });
  const { saved } = await renderApp({ progress: { wordStates } });
  await press(en.sources.marked);
  await touch(screen.getAllByTestId('word-mark')[0]);
  await wait(150);
  await touch(screen.getAllByTestId('word-mark')[1]);
  await settle();
  expect([...saved().wordStates.values()]).toMatchObject([{ marked: false }, { marked: true }]);
});

test('both halves of a double tap land on a control that has not changed', async () => {
  const { player } = await renderApp();
  await openLesson();
  const speaker = button(`${en.word.listen}: ${WORDS[0].transliteration}`);
  await touch(speaker);
  await wait(100);
  await touch(speaker);
  expect(player.requests).toHaveLength(2);
});
