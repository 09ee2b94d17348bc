// What the app asks of an audio player.

export type PlaybackEnd = 'finished' | 'stopped';

export type Player = {
  /** Stops what is playing. Resolves when the clip ends, and rejects if it is missing or corrupt. */
  play: (audioFile: string, rate: number) => Promise<PlaybackEnd>;
  stop: () => void;
};
