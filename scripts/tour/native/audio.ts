// Stands in for expo-audio's native module. It plays only what the export holds.

import { Emitter } from './emitter';
import type { Engine, Globals } from './engine';

const LOAD_MS = 20;
const CLIP_MS = 900;

/** Adds the address of each clip that starts to `heard`. */
export function createAudioModule({ clock }: Engine, resources: Set<string>, heard: string[]): Globals {
  class AudioPlayer extends Emitter {
    playing = false;
    private timer?: number;
    private isReleased = false;

    constructor(private source: { uri: string }) {
      super();
    }

    play(): void {
      this.after(LOAD_MS, () => {
        if (!resources.has(this.source.uri)) {
          this.report(false, { error: 'Source error', isLoaded: false, duration: 0 });
          return;
        }
        heard.push(this.source.uri);
        this.after(CLIP_MS, () => this.report(false, { didJustFinish: true, currentTime: CLIP_MS / 1000 }));
        this.report(true);
      });
    }

    pause(): void {
      this.after(0, () => this.report(false));
    }

    setPlaybackRate(): void {}

    remove(): void {}

    release(): void {
      clock.clearTimeout(this.timer);
      this.isReleased = true;
    }

    private after(ms: number, next: () => void): void {
      if (this.isReleased) {
        throw new Error('A released player was used.');
      }
      clock.clearTimeout(this.timer);
      this.timer = clock.setTimeout(next, ms);
    }

    private report(playing: boolean, changes?: object): void {
      this.playing = playing;
      this.emit('playbackStatusUpdate', {
        playing,
        timeControlStatus: playing ? 'playing' : 'paused',
        currentTime: 0,
        duration: CLIP_MS / 1000,
        isLoaded: true,
        isBuffering: false,
        didJustFinish: false,
        error: null,
        ...changes,
      });
    }
  }

  return { AudioPlayer, AudioRecorder: class {}, setAudioModeAsync: async () => undefined };
}
