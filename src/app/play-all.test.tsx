import { act, fireEvent, screen } from '@testing-library/react-native';

import { en } from '@/i18n/en';
import { isKeptAwake } from '@/testing/fake-keep-awake';
import { changeAppState } from '@/testing/phone';
import { openLesson, press, renderApp, wait } from '@/testing/render-app';
import { sampleWords } from '@/testing/sample-course';

const { scrollTo } = jest.requireActual('react-native').ScrollView.prototype;

const words = sampleWords('w', 12, { lessonId: 1 });
const WHOLE_ROWS_IN_VIEW = 3;
const LONGER_THAN_A_GAP_MS = 1600;

let player;

beforeEach(async () => {
  ({ player } = await renderApp({ words }));
  await openLesson();
  expect(isKeptAwake()).toBe(false);
  await press(en.list.playAll);
  scrollTo.mockClear();
});

async function hear(count) {
  for (let heard = 0; heard < count; heard += 1) {
    await act(async () => player.finish());
    await wait(LONGER_THAN_A_GAP_MS);
  }
}

describe('the screen is kept awake while it plays', () => {
  test('and not while it is paused', async () => {
    expect(isKeptAwake()).toBe(true);
    await press(en.quiz.pause);
    expect(isKeptAwake()).toBe(false);
    await press(en.quiz.resume);
    expect(isKeptAwake()).toBe(true);
  });

  test('and not once it is closed', async () => {
    await press(en.player.close);
    expect(isKeptAwake()).toBe(false);
  });

  test('and not after its last word', async () => {
    await hear(words.length - 1);
    expect(isKeptAwake()).toBe(true);
    await hear(1);
    expect(isKeptAwake()).toBe(false);
  });
});

async function callDuringWord() {
  await act(async () => player.interrupt());
}

async function callDuringGap() {
  await act(async () => player.finish());
  await callDuringWord();
}

async function visitBackground() {
  await changeAppState('background');
  await changeAppState('active');
}

test.each([
  ['a call during a word', callDuringWord],
  ['a call during a gap', callDuringGap],
  ['the background', visitBackground],
])('%s pauses it in place, until the learner resumes', async (_, interrupt) => {
  await hear(1);
  await interrupt();
  await wait(10_000);
  expect(player.requests).toHaveLength(2);
  expect(screen.getByTestId('player-place')).toHaveTextContent('2 of 12');
  expect(isKeptAwake()).toBe(false);
  await press(en.quiz.resume);
  expect(player.playing()).toBe(words[1].audioFile);
});

describe('the list', () => {
  const event = { nativeEvent: { contentOffset: { x: 0, y: 0 } } };
  const send = (names) =>
    names.forEach((name) => fireEvent(screen.UNSAFE_getAllByType('RCTScrollView').at(-1), name, event));

  test('stands still until the word that is said leaves the view', async () => {
    await hear(WHOLE_ROWS_IN_VIEW - 1);
    expect(scrollTo).not.toHaveBeenCalled();
    await hear(1);
    expect(player.playing()).toBe(words[WHOLE_ROWS_IN_VIEW].audioFile);
    expect(scrollTo.mock.lastCall[0].y).toBeGreaterThan(0);
  });

  test.each([
    ['a touch', ['touchStart'], ['touchEnd']],
    ['a drag that cancels its touch', ['touchStart', 'touchCancel', 'scrollBeginDrag'], ['scrollEndDrag']],
  ])('stands still during %s, and follows again after it', async (_, begin, end) => {
    send(begin);
    await hear(WHOLE_ROWS_IN_VIEW + 1);
    expect(scrollTo).not.toHaveBeenCalled();
    send(end);
    await hear(1);
    expect(scrollTo.mock.lastCall[0].y).toBeGreaterThan(0);
  });
});
