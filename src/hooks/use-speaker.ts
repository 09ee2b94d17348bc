// The speaker, for the controls that play a clip.

import { useEffect } from 'react';
import { useStore } from 'zustand';

import { afterDrawing } from '@/context/deferred';
import { useServices } from '@/context/services-context';

type Clip = { hasFailed: boolean; play: () => void; playSlowly: () => void };

export function useClip(audioFile: string): Clip {
  const { speaker } = useServices();
  return {
    hasFailed: useStore(speaker.failedFiles, (files) => files.has(audioFile)),
    play: () => void speaker.say(audioFile),
    playSlowly: () => void speaker.say(audioFile, { isSlow: true }),
  };
}

/** Each time the cue changes, ends the last sound and says the clip, if there is one. */
export function useAutoplay(audioFile: string | null, cue: string | number): void {
  const { speaker } = useServices();
  useEffect(() => {
    speaker.stop();
    // Android builds a player on its UI thread, which would hold back the frame that the sound belongs to.
    return audioFile ? afterDrawing(() => void speaker.say(audioFile)) : undefined;
  }, [speaker, audioFile, cue]);
}
