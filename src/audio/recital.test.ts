import { sampleWord } from '@/testing/sample-course';
import { createStandInPlayer } from '@/testing/stand-in-player';

import { createRecital } from './recital';
import { createSpeaker } from './speaker';

jest.useFakeTimers();

const GAP_MS = 1500;
const words = [sampleWord('a', { plural: { audioFile: 'a_pl.mp3' } }), sampleWord('b'), sampleWord('c')];
const toast = jest.fn();
const wait = (milliseconds = 0) => jest.advanceTimersByTimeAsync(milliseconds);
let player;
let speaker;
let recital;
let options;

const requested = () => player.requests.map(({ audioFile }) => audioFile);
const shown = () => recital.place.getState()?.word.id;
const isPaused = () => recital.place.getState().isPaused;

async function hear(clipCount, gap = GAP_MS) {
  for (let heard = 0; heard < clipCount; heard += 1) {
    player.finish();
    await wait(gap);
  }
}

beforeEach(() => {
  jest.clearAllTimers();
  toast.mockClear();
  options = {};
  player = createStandInPlayer();
  speaker = createSpeaker(player, toast);
  recital = createRecital(speaker, () => options);
});

test('it says each word from the given one, shows which it has reached, and closes', async () => {
  recital.start(words, 1);
  for (const { id, audioFile } of words.slice(1)) {
    expect([shown(), player.playing()]).toEqual([id, audioFile]);
    await hear(1);
  }
  expect([shown(), player.playing()]).toEqual([undefined, undefined]);
});

test.each([
  [300, GAP_MS],
  [3000, 3500],
])('a clip of %i ms stays shown through a gap of %i ms', async (clipLength, gap) => {
  recital.start(words, 0);
  await wait(clipLength);
  await hear(1, gap - 1);
  expect([shown(), player.playing()]).toEqual(['a', undefined]);
  await wait(1);
  expect(player.playing()).toBe('b.mp3');
});

test('with forms and in a loop, a plural follows its word and the first word the last', async () => {
  options = { playsForms: true, playsInLoop: true };
  recital.start(words, 0);
  await hear(4);
  expect(requested()).toEqual(['a.mp3', 'a_pl.mp3', 'b.mp3', 'c.mp3', 'a.mp3']);
});

test('Slow holds from the next clip', async () => {
  recital.start(words, 0);
  options = { playsSlowly: true };
  await hear(1);
  expect(player.requests.map(({ rate }) => rate)).toEqual([1, 0.65]);
});

test.each([
  [0, 1, false, 'b'],
  [0, -1, false, 'a'],
  [2, 1, false, 'c'],
  [0, -1, true, 'c'],
  [2, 1, true, 'a'],
])('from word %i, a skip of %i in a loop: %s says %s', async (index, steps, playsInLoop, wordId) => {
  options = { playsInLoop };
  recital.start(words, index);
  recital.skip(steps);
  await wait(10 * GAP_MS);
  expect([shown(), player.playing(), isPaused()]).toEqual([wordId, `${wordId}.mp3`, false]);
});

describe.each([
  ['during a word', () => wait()],
  ['during the gap', () => hear(1, GAP_MS / 2)],
])('%s', (_, reachMoment) => {
  test.each([
    ['Pause', () => recital.pause(), undefined],
    ['a call', () => player.interrupt(), undefined],
    ['the background', () => [false, true].forEach(speaker.setIsInForeground), undefined],
    ['another word', () => speaker.say('x.mp3'), 'x.mp3'],
  ])('%s pauses it in place, and it resumes there', async (_, interrupt, playing) => {
    recital.start(words, 0);
    await reachMoment();
    interrupt();
    await wait(10 * GAP_MS);
    expect([shown(), isPaused(), player.playing()]).toEqual(['a', true, playing]);
    recital.resume();
    expect([isPaused(), player.playing(), toast.mock.calls]).toEqual([false, 'a.mp3', []]);
  });

  test('closing it ends it', async () => {
    recital.start(words, 0);
    await reachMoment();
    recital.close();
    await wait(10 * GAP_MS);
    expect([shown(), player.playing(), requested()]).toEqual([undefined, undefined, ['a.mp3']]);
  });
});

test('it passes over a broken clip with one toast, and does not try it in the next loop', async () => {
  options = { playsInLoop: true };
  player.fail('b.mp3');
  recital.start(words, 0);
  for (const gapsUntilNextClip of [2, 1, 2]) {
    await hear(1, gapsUntilNextClip * GAP_MS);
  }
  expect(requested()).toEqual(['a.mp3', 'b.mp3', 'c.mp3', 'a.mp3', 'c.mp3']);
  expect(toast).toHaveBeenCalledTimes(1);
});

test('while nothing can be played it pauses, and does not disable the rest of the list', async () => {
  player.fail('a.mp3', 'b.mp3', 'c.mp3');
  recital.start(words, 0);
  await wait(10 * GAP_MS);
  expect([shown(), isPaused(), [...speaker.failedFiles.getState()]]).toEqual(['b', true, ['a.mp3', 'b.mp3']]);
});
