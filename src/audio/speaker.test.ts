import { sampleWord } from '@/testing/sample-course';
import { createStandInPlayer } from '@/testing/stand-in-player';

import { createSpeaker } from './speaker';

jest.useFakeTimers();

const PAUSE_MS = 1200;
const words = ['a', 'b', 'c'].map((id) => sampleWord(id));
const toast = jest.fn();
const wait = (milliseconds = 0) => jest.advanceTimersByTimeAsync(milliseconds);
let player;
let speaker;

const requested = () => player.requests.map(({ audioFile }) => audioFile);
const recited = () => speaker.observable.getState().recitedWordId;

async function finishAndWait(milliseconds) {
  player.finish();
  await wait(milliseconds);
}

beforeEach(() => {
  jest.clearAllTimers();
  toast.mockClear();
  player = createStandInPlayer();
  speaker = createSpeaker(player, toast);
});

describe('"Play all"', () => {
  test('says each word in turn, shows which it has reached, and ends', async () => {
    void speaker.recite(words);
    for (const { id, audioFile } of words) {
      expect([recited(), player.playing()]).toEqual([id, audioFile]);
      await finishAndWait(PAUSE_MS);
    }
    expect([recited(), player.playing()]).toEqual([null, undefined]);
  });

  test.each([
    [300, PAUSE_MS],
    [3000, 3000],
  ])('follows a clip of %i ms with a pause of %i ms', async (clipLength, pause) => {
    void speaker.recite(words);
    await wait(clipLength);
    await finishAndWait(pause - 1);
    expect([recited(), player.playing()]).toEqual(['a', undefined]);
    await wait(1);
    expect(player.playing()).toBe('b.mp3');
  });

  describe.each([
    ['during a word', () => wait()],
    ['during the pause', () => finishAndWait(PAUSE_MS / 2)],
  ])('%s', (_, reachMoment) => {
    test.each([
      ['a stop', () => speaker.stop(), undefined, null],
      ['another word', () => speaker.say('x.mp3'), 'x.mp3', null],
      ['a slow word', () => speaker.saySlowly('x.mp3'), 'x.mp3', null],
      ['another "Play all"', () => void speaker.recite([sampleWord('x')]), 'x.mp3', 'x'],
    ])('is ended by %s', async (_, interrupt, playing, recitedWordId) => {
      void speaker.recite(words);
      await reachMoment();
      interrupt();
      await wait(10 * PAUSE_MS);
      expect([recited(), player.playing()]).toEqual([recitedWordId, playing]);
      expect(requested()).not.toContain('b.mp3');
      expect(toast).not.toHaveBeenCalled();
    });
  });

  test('passes over a broken clip with one toast, and does not try it in the next round', async () => {
    player.fail('b.mp3');
    for (const round of [words, words]) {
      void speaker.recite(round);
      await finishAndWait(PAUSE_MS);
      await finishAndWait(PAUSE_MS);
    }
    expect(requested()).toEqual(['a.mp3', 'b.mp3', 'c.mp3', 'a.mp3', 'c.mp3']);
    expect(toast).toHaveBeenCalledTimes(1);
    expect(recited()).toBeNull();
  });
});
