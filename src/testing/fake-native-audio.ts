// Stands in for expo-audio. A player reports nothing until a test makes it.

import type { AudioStatus } from 'expo-audio';

type Status = Partial<AudioStatus>;

export const nativePlayers: FakeNativePlayer[] = [];

class FakeNativePlayer {
  asset: number;
  rate = 1;
  calls: string[] = [];
  listeners = new Set<(status: Status) => void>();

  constructor(asset: number) {
    this.asset = asset;
  }

  /** Native code refuses any call on a released player. */
  private record(call: string): void {
    if (this.calls.includes('release')) {
      throw new Error(`${call} was called on a released player.`);
    }
    this.calls.push(call);
  }

  play = (): void => this.record('play');
  pause = (): void => this.record('pause');
  remove = (): void => this.record('remove');
  release = (): void => this.record('release');

  setPlaybackRate(rate: number): void {
    this.rate = rate;
  }

  addListener(event: string, listener: (status: Status) => void): { remove: () => void } {
    if (event === 'playbackStatusUpdate') {
      this.listeners.add(listener);
    }
    return { remove: () => this.listeners.delete(listener) };
  }

  report(status: Partial<Status>): void {
    for (const listener of this.listeners) {
      listener({
        isLoaded: true,
        playing: true,
        duration: 0,
        currentTime: 0,
        didJustFinish: false,
        error: null,
        ...status,
      });
    }
  }
}

export function livePlayers(): FakeNativePlayer[] {
  return nativePlayers.filter((player) => !player.calls.includes('release'));
}

export const setAudioModeAsync = jest.fn(() => Promise.resolve());

export const createAudioPlayer = jest.fn((asset: number) => {
  const player = new FakeNativePlayer(asset);
  nativePlayers.push(player);
  return player;
});
