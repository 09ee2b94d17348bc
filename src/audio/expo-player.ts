// The player on expo-audio. Each clip gets its own native player, as status events do not name their source.

import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import once from 'lodash/once';

import type { PlaybackEnd, Player } from './player';

// A bad file sometimes reports no error at all.
export const LOAD_TIMEOUT_MS = 4000;

export type Clips = Readonly<Record<string, () => number>>;

export function createExpoPlayer(loadClips: () => Promise<Clips>): Player {
  let stopCurrent: (() => void) | undefined;

  // Without the mode a clip still plays on an unmuted phone, so a failure here is not the clip's.
  const setMode = once(() =>
    setAudioModeAsync({
      playsInSilentMode: true,
      shouldPlayInBackground: false,
      interruptionMode: 'mixWithOthers',
    }).catch(() => undefined),
  );

  function play(audioFile: string, rate: number): Promise<PlaybackEnd> {
    stopCurrent?.();
    return new Promise((resolve, reject) => {
      let native: AudioPlayer | undefined;
      let subscription: { remove: () => void } | undefined;
      let loadTimer: ReturnType<typeof setTimeout> | undefined;
      let isOver = false;

      function end(settle: () => void): void {
        if (isOver) {
          return;
        }
        isOver = true;
        clearTimeout(loadTimer);
        subscription?.remove();
        // A paused player resumes after the background, and about 40 unreleased ones silence Android.
        native?.pause();
        native?.remove();
        native?.release();
        settle();
      }

      function fail(cause: unknown): void {
        end(() => reject(new Error(`${audioFile} cannot be played.`, { cause })));
      }

      function start(clips: Clips): void {
        const asset = clips[audioFile];
        if (isOver) {
          return;
        }
        if (!asset) {
          fail('It is not bundled.');
          return;
        }
        // Otherwise iOS ends the audio session 100 ms after a pause, while the next clip is loading.
        native = createAudioPlayer(asset(), { keepAudioSessionActive: true });
        loadTimer = setTimeout(() => fail('It did not load in time.'), LOAD_TIMEOUT_MS);
        subscription = native.addListener('playbackStatusUpdate', (status) => {
          if (status.error) {
            fail(status.error);
          } else if (status.didJustFinish) {
            end(() => resolve('finished'));
          } else if (status.duration > 0) {
            // Not `isLoaded`, which the web reports from the start.
            clearTimeout(loadTimer);
          }
        });
        native.setPlaybackRate(rate, 'high');
        native.play();
      }

      stopCurrent = () => end(() => resolve('stopped'));
      setMode().then(loadClips).then(start).catch(fail);
    });
  }

  return { play, stop: () => stopCurrent?.() };
}
