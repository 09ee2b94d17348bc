// Says words, one sound at a time, and remembers which clips are broken.

import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Word } from '@/models/content';

import type { Player } from './player';

const SLOW_RATE = 0.65;
const MIN_PAUSE_TO_REPEAT_MS = 1200;

export type SpeakerState = {
  brokenFiles: ReadonlySet<string>;
  /** The word that "Play all" has reached. */
  recitedWordId: string | null;
};

export type Speaker = {
  say: (audioFile: string) => void;
  saySlowly: (audioFile: string) => void;
  /** Says each word with a pause to repeat it. Any other sound ends it. */
  recite: (words: readonly Word[]) => Promise<void>;
  stop: () => void;
  observable: Omit<StoreApi<SpeakerState>, 'setState'>;
};

export function createSpeaker(player: Player, onBrokenClip: () => void): Speaker {
  const observable = createStore<SpeakerState>(() => ({ brokenFiles: new Set(), recitedWordId: null }));
  let recital: object | null = null;

  /** Tells whether the clip was heard to its end. */
  async function play(audioFile: string, rate: number): Promise<boolean> {
    if (observable.getState().brokenFiles.has(audioFile)) {
      return false;
    }
    try {
      return (await player.play(audioFile, rate)) === 'finished';
    } catch {
      observable.setState(({ brokenFiles }) => ({ brokenFiles: new Set(brokenFiles).add(audioFile) }));
      onBrokenClip();
      return false;
    }
  }

  function stop(): void {
    player.stop();
    if (recital) {
      recital = null;
      observable.setState({ recitedWordId: null });
    }
  }

  async function recite(words: readonly Word[]): Promise<void> {
    stop();
    const thisRecital = {};
    recital = thisRecital;
    for (const word of words) {
      observable.setState({ recitedWordId: word.id });
      const startedAt = Date.now();
      if (await play(word.audioFile, 1)) {
        // A long phrase takes as long to repeat as it took to hear.
        const pause = Math.max(Date.now() - startedAt, MIN_PAUSE_TO_REPEAT_MS);
        await new Promise((resolve) => setTimeout(resolve, pause));
      }
      if (recital !== thisRecital) {
        return;
      }
    }
    stop();
  }

  function sayAt(rate: number): (audioFile: string) => void {
    return (audioFile) => {
      stop();
      void play(audioFile, rate);
    };
  }

  return { say: sayAt(1), saySlowly: sayAt(SLOW_RATE), recite, stop, observable };
}
