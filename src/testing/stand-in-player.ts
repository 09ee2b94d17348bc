// A Player for tests: it makes no sound, and a clip plays until it is finished or stopped.

import type { PlaybackEnd, Player } from '@/audio/player';

export type StandInPlayer = Player & {
  /** Every request to play, oldest first. */
  requests: { audioFile: string; rate: number }[];
  /** The clip that is sounding, if any. */
  playing: () => string | undefined;
  /** Lets the sounding clip reach its end. */
  finish: () => void;
  /** Makes every later request for these clips fail, as a missing or corrupt file does. */
  fail: (...audioFiles: string[]) => void;
  /** Makes every clip play again. */
  mend: () => void;
  /** Does what a call or unplugged headphones do. */
  interrupt: () => void;
};

export function createStandInPlayer(): StandInPlayer {
  const requests: StandInPlayer['requests'] = [];
  const broken = new Set<string>();
  let current: { audioFile?: string; resolve: (end: PlaybackEnd) => void } | undefined;

  function endWith(end: PlaybackEnd): void {
    current?.resolve(end);
    current = undefined;
  }

  return {
    requests,
    play: (audioFile, rate) => {
      endWith('stopped');
      requests.push({ audioFile, rate });
      if (broken.has(audioFile)) {
        return Promise.reject(new Error(`${audioFile} cannot be played`));
      }
      return new Promise((resolve) => {
        current = { audioFile, resolve };
      });
    },
    rest: (milliseconds) =>
      new Promise((resolve) => {
        endWith('stopped');
        current = { resolve };
        setTimeout(() => resolve('finished'), milliseconds);
      }),
    stop: () => endWith('stopped'),
    interrupt: () => endWith('interrupted'),
    mend: () => broken.clear(),
    playing: () => current?.audioFile,
    finish: () => current?.audioFile && endWith('finished'),
    fail: (...audioFiles) => audioFiles.forEach((audioFile) => broken.add(audioFile)),
  };
}
