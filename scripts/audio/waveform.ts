// Measures and shapes mono samples between -1 and 1.

import range from 'lodash/range';

import { METHOD, SAMPLE_RATE } from './method';
import type { Span } from './utterance';

const SAMPLES_PER_MS = SAMPLE_RATE / 1000;
/** Relative to the peak. Low enough for a faint f or h to count as sound. */
export const SILENCE_DB = -45;

export function lengthMs(samples: Float32Array): number {
  return samples.length / SAMPLES_PER_MS;
}

export function peakOf(samples: Float32Array): number {
  return samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);
}

/** The root mean square. */
export function levelOf(samples: Float32Array): number {
  return Math.sqrt(samples.reduce((total, sample) => total + sample * sample, 0) / samples.length);
}

export function sliceOf(samples: Float32Array, { startMs, endMs }: Span): Float32Array {
  return samples.subarray(count(startMs), count(endMs));
}

export function toFrames(samples: Float32Array, frameMs: number): Float32Array[] {
  return range(0, lengthMs(samples), frameMs).map((startMs) =>
    sliceOf(samples, { startMs, endMs: startMs + frameMs }),
  );
}

function count(ms: number): number {
  return Math.max(0, Math.round(ms * SAMPLES_PER_MS));
}

export function toDb(amplitude: number): number {
  return 20 * Math.log10(amplitude);
}

function fromDb(db: number): number {
  return 10 ** (db / 20);
}

/** From the first sound to the last. Undefined if all is silence. */
export function findSound(samples: Float32Array): Span | undefined {
  const threshold = peakOf(samples) * fromDb(SILENCE_DB);
  const isSound = (sample: number): boolean => Math.abs(sample) > threshold;
  const first = samples.findIndex(isSound);
  if (first < 0) {
    return undefined;
  }
  return { startMs: first / SAMPLES_PER_MS, endMs: (samples.findLastIndex(isSound) + 1) / SAMPLES_PER_MS };
}

/** Lets the sound sink ever faster towards `endMs` and beyond, as a voice does that stops by itself. */
export function dieAway(samples: Float32Array, endMs: number): Float32Array {
  const { ms, db } = METHOD.dieAway;
  const start = count(endMs - ms);
  return samples.map((sample, index) =>
    index > start ? sample * fromDb(db * ((index - start) / count(ms)) ** 2) : sample,
  );
}

/** Cuts out the speech, fades its edges, sets its level and puts silence around it. */
export function shapeClip(samples: Float32Array, speech: Span): Float32Array {
  const { marginMs, silenceMs, peakDb } = METHOD;
  const fadeIn = count(2 * marginMs.before);
  const fadeOut = count(2 * marginMs.after);
  const cut = samples.subarray(count(speech.startMs - marginMs.before), count(speech.endMs + marginMs.after));
  const faded = cut.map(
    (sample, index) => sample * Math.min(1, index / fadeIn, (cut.length - index) / fadeOut),
  );
  const gain = fromDb(peakDb) / peakOf(faded);

  const clip = new Float32Array(count(silenceMs.before) + cut.length + count(silenceMs.after));
  clip.set(
    faded.map((sample) => sample * gain),
    count(silenceMs.before),
  );
  return clip;
}
