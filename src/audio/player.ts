// What the app asks of an audio player.

/** `interrupted` is the system's doing, as for a call. `stopped` is the app's own. */
export type PlaybackEnd = 'finished' | 'stopped' | 'interrupted';

export type Player = {
  /** Stops what is playing. Resolves when the clip ends, and rejects if it is missing or corrupt. */
  play: (audioFile: string, rate: number) => Promise<PlaybackEnd>;
  /** A silence that ends in the same ways as a clip. */
  rest: (milliseconds: number) => Promise<PlaybackEnd>;
  stop: () => void;
};
