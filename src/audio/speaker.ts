// Says clips, one at a time and only in the foreground, and knows which of them have just failed.

import { createStore, type StoreApi } from 'zustand/vanilla';

import type { PlaybackEnd, Player } from './player';

const SLOW_RATE = 0.65;
const NONE: ReadonlySet<string> = new Set();

export type Speaker = {
  say: (audioFile: string, how?: { isSlow: boolean }) => Promise<PlaybackEnd | 'failed'>;
  rest: Player['rest'];
  stop: () => void;
  /** Lets failed clips be tried again, as their failure may have passed. */
  forgetFailures: () => void;
  setIsInForeground: (isInForeground: boolean) => void;
  failedFiles: Omit<StoreApi<ReadonlySet<string>>, 'setState'>;
};

export function createSpeaker(player: Player, onFailedClip: () => void): Speaker {
  const failedFiles = createStore(() => NONE);
  const forgetFailures = (): void => failedFiles.setState(NONE, true);
  let isSilenced = false;

  return {
    async say(audioFile, how) {
      if (isSilenced) {
        return 'stopped';
      }
      if (failedFiles.getState().has(audioFile)) {
        player.stop();
        return 'failed';
      }
      try {
        return await player.play(audioFile, how?.isSlow ? SLOW_RATE : 1);
      } catch {
        failedFiles.setState((files) => new Set(files).add(audioFile), true);
        onFailedClip();
        return 'failed';
      }
    },
    rest: async (milliseconds) => (isSilenced ? 'stopped' : player.rest(milliseconds)),
    stop: player.stop,
    forgetFailures,
    setIsInForeground(isInForeground) {
      isSilenced = !isInForeground;
      if (isInForeground) {
        forgetFailures();
      } else {
        player.stop();
      }
    },
    failedFiles,
  };
}
