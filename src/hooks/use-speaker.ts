// What the speaker is doing, for the controls that show it.

import { useEffect } from 'react';
import { useStore } from 'zustand';

import type { SpeakerState } from '@/audio/speaker';
import { useServices } from '@/context/services-context';

export function useSpeakerState<Part>(select: (state: SpeakerState) => Part): Part {
  return useStore(useServices().speaker.observable, select);
}

export function useIsClipBroken(audioFile: string): boolean {
  return useSpeakerState((state) => state.brokenFiles.has(audioFile));
}

/** Each time the cue changes, ends the last sound and says the clip, if there is one. */
export function useAutoplay(audioFile: string | null, cue: string | number): void {
  const { speaker } = useServices();
  useEffect(() => {
    if (audioFile) {
      speaker.say(audioFile);
    } else {
      speaker.stop();
    }
  }, [speaker, audioFile, cue]);
}
