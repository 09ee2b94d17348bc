import {
  createAudioPlayer,
  livePlayers,
  nativePlayers,
  setAudioModeAsync,
} from '@/testing/fake-native-audio';

import { createExpoPlayer } from './expo-player';
import { LOAD_TIMEOUT_MS } from './native-playback';
import { createSpeaker } from './speaker';

jest.mock('expo-audio', () => jest.requireActual('@/testing/fake-native-audio'));
jest.useFakeTimers();

const [A, B, SILENCE] = [1, 2, 3];
const loadSounds = async () => ({ clips: { 'a.mp3': () => A, 'b.mp3': () => B }, silence: SILENCE });
const toast = jest.fn();
const wait = (milliseconds = 0) => jest.advanceTimersByTimeAsync(milliseconds);
const liveAssets = () => livePlayers().map(({ asset }) => asset);
let player;
let speaker;

async function say(audioFile) {
  speaker.say(audioFile);
  await wait();
  return nativePlayers.at(-1);
}

beforeEach(() => {
  jest.clearAllTimers();
  jest.clearAllMocks();
  nativePlayers.length = 0;
  player = createExpoPlayer(loadSounds, 'ios');
  speaker = createSpeaker(player, toast);
});

test('playback in silent mode is turned on before the first clip, and only once', async () => {
  let confirmMode;
  setAudioModeAsync.mockReturnValueOnce(new Promise((resolve) => (confirmMode = resolve)));
  await say('a.mp3');
  expect(nativePlayers).toEqual([]);
  confirmMode();
  await wait();
  expect(nativePlayers[0].calls).toEqual(['play']);
  await say('b.mp3');
  expect(setAudioModeAsync.mock.calls).toEqual([
    [expect.objectContaining({ playsInSilentMode: true, shouldPlayInBackground: false })],
  ]);
});

test('Android is given no audio mode, which would turn its speakerphone on', async () => {
  void createExpoPlayer(loadSounds, 'android').play('a.mp3', 1);
  await wait();
  expect([liveAssets(), setAudioModeAsync.mock.calls]).toEqual([[A], []]);
});

test.each(['addListener', 'setPlaybackRate'])('a player whose %s throws is released', async (call) => {
  const create = createAudioPlayer.getMockImplementation();
  const refuse = () => {
    throw new Error('Refused');
  };
  createAudioPlayer.mockImplementationOnce((asset) => Object.assign(create(asset), { [call]: refuse }));
  await say('a.mp3');
  expect([nativePlayers.length, livePlayers(), toast.mock.calls.length]).toEqual([1, [], 1]);
  expect(jest.getTimerCount()).toBe(0);
});

describe('the system interrupts a clip, which is released and has not failed', () => {
  afterEach(() => expect([livePlayers(), toast.mock.calls]).toEqual([[], []]));

  test.each([
    ['when it reports a pause', { playing: false }, 1],
    ['when it reports nothing more', {}, 3000],
  ])('%s', async (_, status, milliseconds) => {
    const saying = speaker.say('a.mp3');
    await wait();
    nativePlayers[0].report({ duration: 1 });
    nativePlayers[0].report({ duration: 1, currentTime: 0.3, ...status });
    await wait(milliseconds);
    await expect(saying).resolves.toBe('interrupted');
  });

  test('when it refuses to start it during a call', async () => {
    const create = createAudioPlayer.getMockImplementation();
    const play = () => {
      throw new Error('Session activation failed');
    };
    createAudioPlayer.mockImplementationOnce((asset) => Object.assign(create(asset), { play }));
    const saying = speaker.say('a.mp3');
    await wait(1);
    await expect(saying).resolves.toBe('interrupted');
  });

  test('during the silence between two words', async () => {
    const resting = speaker.rest(2000);
    await wait();
    expect(liveAssets()).toEqual([SILENCE]);
    nativePlayers[0].report({ duration: 12 });
    nativePlayers[0].report({ duration: 12, currentTime: 0.3, playing: false });
    await wait(1);
    await expect(resting).resolves.toBe('interrupted');
  });
});

test('a pause that is reported just before the finish is no interruption', async () => {
  const playback = player.play('a.mp3', 1);
  await wait();
  nativePlayers[0].report({ duration: 1 });
  nativePlayers[0].report({ duration: 1, currentTime: 1, playing: false });
  await wait(200);
  nativePlayers[0].report({ duration: 1, playing: false, didJustFinish: true });
  await expect(playback).resolves.toBe('finished');
});

test('a rest lasts its time and leaves no player', async () => {
  const resting = player.rest(2000);
  await wait(1999);
  expect(liveAssets()).toEqual([SILENCE]);
  await wait(1);
  expect([await resting, livePlayers()]).toEqual(['finished', []]);
});

test.each([
  ['just before', [() => speaker.say('a.mp3'), () => speaker.setIsInForeground(false)]],
  ['just after', [() => speaker.setIsInForeground(false), () => speaker.say('a.mp3')]],
])('a sound that is asked for %s the app leaves never starts', async (_, steps) => {
  steps.forEach((step) => step());
  await wait();
  expect(nativePlayers).toEqual([]);
});

test('a clip that failed plays again once the app has returned to the foreground', async () => {
  (await say('a.mp3')).report({ error: 'Busy' });
  await wait();
  speaker.setIsInForeground(false);
  speaker.setIsInForeground(true);
  await say('a.mp3');
  expect(liveAssets()).toEqual([A]);
});

test('a clip still plays if the audio mode is refused', async () => {
  setAudioModeAsync.mockRejectedValueOnce(new Error('Refused'));
  expect((await say('a.mp3')).calls).toEqual(['play']);
  expect(toast).not.toHaveBeenCalled();
});

test('200 plays never have more than one live player, and leave none behind', async () => {
  const liveCounts = new Set();
  for (let play = 0; play < 200; play += 1) {
    void player.play(play % 2 ? 'a.mp3' : 'b.mp3', 1);
    await wait();
    liveCounts.add(livePlayers().length);
    nativePlayers.at(-1).report({ duration: 1, didJustFinish: play % 3 === 0 });
  }
  player.stop();
  expect([nativePlayers.length, [...liveCounts], livePlayers()]).toEqual([200, [1], []]);
  expect(nativePlayers.filter(({ listeners }) => listeners.size > 0)).toEqual([]);
});

test.each([
  ['finished', () => nativePlayers[0].report({ duration: 1, didJustFinish: true })],
  ['stopped', () => player.stop()],
])('a %s clip says so and is released, so that it cannot resume', async (end, cause) => {
  const playback = player.play('a.mp3', 1);
  await wait();
  cause();
  player.stop();
  await expect(playback).resolves.toBe(end);
  expect(nativePlayers[0].calls).toEqual(['play', 'pause', 'remove', 'release']);
});

test('A then A restarts A', async () => {
  const first = await say('a.mp3');
  first.report({ duration: 1 });
  const second = await say('a.mp3');
  expect(second).not.toBe(first);
  expect([liveAssets(), second.calls]).toEqual([[A], ['play']]);
});

test('A then B while A still loads plays only B, with no toast', async () => {
  const first = await say('a.mp3');
  const second = await say('b.mp3');
  first.report({ error: 'Aborted' });
  second.report({ duration: 10 });
  await wait(2 * LOAD_TIMEOUT_MS);
  expect(liveAssets()).toEqual([B]);
  expect(toast).not.toHaveBeenCalled();
});

test('A then B in one tick never starts A', async () => {
  speaker.say('a.mp3');
  await say('b.mp3');
  expect(nativePlayers.map(({ asset }) => asset)).toEqual([B]);
});

test('a slow play lowers the rate for that play only', async () => {
  speaker.say('a.mp3', { isSlow: true });
  await wait();
  await say('a.mp3');
  expect(nativePlayers.map(({ rate }) => rate)).toEqual([0.65, 1]);
});

describe('one toast is shown, that clip alone is disabled and no player is left', () => {
  async function expectOnlyBroken(audioFile) {
    await wait();
    expect([...speaker.failedFiles.getState()]).toEqual([audioFile]);
    await say(audioFile);
    expect(livePlayers()).toEqual([]);
    (await say('b.mp3')).report({ duration: 10 });
    await wait(2 * LOAD_TIMEOUT_MS);
    expect(liveAssets()).toEqual([B]);
    expect(toast).toHaveBeenCalledTimes(1);
  }

  test('if the clip never loads, though it claims to be loaded', async () => {
    (await say('a.mp3')).report({ isLoaded: true, duration: 0 });
    await wait(LOAD_TIMEOUT_MS - 1);
    expect(toast).not.toHaveBeenCalled();
    await wait(1);
    await expectOnlyBroken('a.mp3');
  });

  test('if the player reports an error', async () => {
    (await say('a.mp3')).report({ error: 'Source error' });
    await expectOnlyBroken('a.mp3');
  });

  test('if the player cannot be made', async () => {
    createAudioPlayer.mockImplementationOnce(() => {
      throw new Error('No such asset');
    });
    await say('a.mp3');
    await expectOnlyBroken('a.mp3');
  });

  test('if the file is not bundled', async () => {
    await say('missing.mp3');
    await expectOnlyBroken('missing.mp3');
  });
});
