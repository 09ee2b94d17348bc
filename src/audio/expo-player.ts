// The player on expo-audio.

import { setAudioModeAsync } from 'expo-audio';
import once from 'lodash/once';
import type { PlatformOSType } from 'react-native';

import { startPlayback } from './native-playback';
import type { PlaybackEnd, Player } from './player';

export type Sounds = {
  clips: Readonly<Record<string, () => number>>;
  /** Longer than any rest. */
  silence: number;
};

export function createExpoPlayer(loadSounds: () => Promise<Sounds>, platform: PlatformOSType): Player {
  let endCurrent: ((end: PlaybackEnd) => void) | undefined;

  const setMode = once(async () => {
    // Android needs no mode, and setting one turns its speakerphone on.
    if (platform === 'ios') {
      // Without the mode a clip still plays on an unmuted phone, so a failure here is not the clip's.
      await setAudioModeAsync({
        playsInSilentMode: true,
        shouldPlayInBackground: false,
        interruptionMode: 'mixWithOthers',
      }).catch(() => undefined);
    }
  });

  /** Without an asset, it lasts until it is ended from outside. */
  function sound(pickAsset: (sounds: Sounds) => number | null, rate: number): Promise<PlaybackEnd> {
    endCurrent?.('stopped');
    return new Promise((resolve, reject) => {
      let release: (() => void) | undefined;
      let isOver = false;

      const cleanUp = once(() => {
        isOver = true;
        release?.();
      });

      function onEnd(end: PlaybackEnd): void {
        cleanUp();
        resolve(end);
      }

      function onError(cause: unknown): void {
        cleanUp();
        reject(new Error('The clip cannot be played.', { cause }));
      }

      function start(sounds: Sounds): void {
        const asset = isOver ? null : pickAsset(sounds);
        if (asset !== null) {
          release = startPlayback(asset, rate, { onEnd, onError });
        }
      }

      endCurrent = onEnd;
      setMode().then(loadSounds).then(start).catch(onError);
    });
  }

  function play(audioFile: string, rate: number): Promise<PlaybackEnd> {
    return sound(({ clips }) => {
      const asset = clips[audioFile];
      if (!asset) {
        throw new Error(`${audioFile} is not bundled.`);
      }
      return asset();
    }, rate);
  }

  // A phone tells of a call or of unplugged headphones only by pausing what plays, so silence is played.
  function rest(milliseconds: number): Promise<PlaybackEnd> {
    const resting = sound(({ silence }) => (platform === 'web' ? null : silence), 1);
    const end = endCurrent;
    const timer = setTimeout(() => end?.('finished'), milliseconds);
    return resting.catch((): PlaybackEnd => 'interrupted').finally(() => clearTimeout(timer));
  }

  return { play, rest, stop: () => endCurrent?.('stopped') };
}
