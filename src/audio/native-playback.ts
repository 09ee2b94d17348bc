// One asset on a native player of its own, as status events do not name their source.

import { createAudioPlayer, type AudioStatus } from 'expo-audio';

// A bad file sometimes reports no error at all.
export const LOAD_TIMEOUT_MS = 4000;
// iOS may report a pause just before the finish.
const NEARLY_OVER_MS = 100;
// It may also report nothing at all once the system has paused a clip.
const OVERDUE_MS = 1500;

type Listeners = { onEnd: (end: 'finished' | 'interrupted') => void; onError: (cause: string) => void };

/** Gives the function that frees the player, which the caller owes however the playback ends. */
export function startPlayback(asset: number, rate: number, { onEnd, onError }: Listeners): () => void {
  // Otherwise iOS ends the audio session 100 ms after a pause, while the next clip is loading.
  const native = createAudioPlayer(asset, { keepAudioSessionActive: true });
  let timer = setTimeout(() => onError('It did not load in time.'), LOAD_TIMEOUT_MS);
  let subscription: { remove: () => void } | undefined;

  function interruptIn(milliseconds: number): void {
    clearTimeout(timer);
    timer = setTimeout(() => onEnd('interrupted'), milliseconds);
  }

  function follow({ error, didJustFinish, duration, currentTime, playing, isBuffering }: AudioStatus): void {
    if (error) {
      onError(error);
    } else if (didJustFinish) {
      onEnd('finished');
    } else if (duration > 0) {
      // Not `isLoaded`, which the web reports from the start.
      const remainingMs = ((duration - currentTime) * 1000) / rate;
      const isCutOff = currentTime > 0 && !playing && !isBuffering && remainingMs > NEARLY_OVER_MS;
      interruptIn(isCutOff ? 0 : remainingMs + OVERDUE_MS);
    }
  }

  function release(): void {
    clearTimeout(timer);
    subscription?.remove();
    // A paused player resumes after the background, and about 40 unreleased ones silence Android.
    native.pause();
    native.remove();
    native.release();
  }

  try {
    subscription = native.addListener('playbackStatusUpdate', follow);
    native.setPlaybackRate(rate, 'high');
  } catch (error) {
    release();
    throw error;
  }
  try {
    native.play();
  } catch {
    // iOS refuses the audio session during a call, which is not the clip's fault.
    interruptIn(0);
  }
  return release;
}
