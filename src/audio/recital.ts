// "Play all": says a list's words in turn, each with a gap to say it back.

import clamp from 'lodash/clamp';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { spokenFormsOf, type Word } from '@/models/content';
import type { PlayOptions } from '@/models/settings';

import type { Speaker } from './speaker';

const MIN_GAP_MS = 1500;
const BREATH_MS = 500;
// More than one failure in a row is the phone's trouble and not a clip's, so going on would disable them all.
const FAILURES_TO_PAUSE = 2;

export type RecitalPlace = { words: readonly Word[]; index: number; word: Word; isPaused: boolean };

export type Recital = {
  start: (words: readonly Word[], index: number) => void;
  pause: () => void;
  resume: () => void;
  /** Moves by so many words, and stays paused if it was. */
  skip: (steps: number) => void;
  close: () => void;
  /** Null while it is closed. */
  place: Omit<StoreApi<RecitalPlace | null>, 'setState'>;
};

export function createRecital(speaker: Speaker, options: () => PlayOptions): Recital {
  const place = createStore<RecitalPlace | null>(() => null);
  let failuresInARow = 0;

  function moveTo(words: readonly Word[], index: number, isPaused: boolean): void {
    const word = words[index];
    const wasSounding = place.getState()?.isPaused === false;
    const next = word ? { words, index, word, isPaused } : null;
    place.setState(next, true);
    if (next && !isPaused) {
      void sayAndGoOn(next);
    } else if (wasSounding) {
      speaker.stop();
    }
  }

  /** Whatever else takes the speaker, be it another word, a call or the background, pauses it in place. */
  async function sayAndGoOn(current: RecitalPlace): Promise<void> {
    const { words, index, word } = current;
    for (const { audioFile } of options().playsForms ? spokenFormsOf(word) : [word]) {
      const startedAt = performance.now();
      const end = await speaker.say(audioFile, { isSlow: options().playsSlowly });
      if (place.getState() !== current) {
        return;
      }
      failuresInARow = end === 'failed' ? failuresInARow + 1 : 0;
      const goesOn = end === 'finished' || (end === 'failed' && failuresInARow < FAILURES_TO_PAUSE);
      // A long phrase takes as long to repeat as it took to hear.
      const gap = Math.max(performance.now() - startedAt + BREATH_MS, MIN_GAP_MS);
      const hasRested = goesOn && (await speaker.rest(gap)) === 'finished';
      if (place.getState() !== current) {
        return;
      }
      if (!hasRested) {
        failuresInARow = 0;
        place.setState({ ...current, isPaused: true }, true);
        return;
      }
    }
    moveTo(words, options().playsInLoop ? (index + 1) % words.length : index + 1, false);
  }

  function whileOpen(act: (current: RecitalPlace) => void): void {
    const current = place.getState();
    if (current) {
      act(current);
    }
  }

  return {
    start: (words, index) => moveTo(words, index, false),
    pause: () => whileOpen(({ words, index }) => moveTo(words, index, true)),
    resume: () => whileOpen(({ words, index }) => moveTo(words, index, false)),
    skip: (steps) =>
      whileOpen(({ words, index, isPaused }) => {
        const wrapped = (index + steps + words.length) % words.length;
        moveTo(words, options().playsInLoop ? wrapped : clamp(index + steps, 0, words.length - 1), isPaused);
      }),
    close: () => moveTo([], 0, true),
    place,
  };
}
