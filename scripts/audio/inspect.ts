// Measures a decoded clip and judges the measures.

import { predictLength, type Range } from './durations';
import { toUtterance } from './utterance';
import { findSound, lengthMs, peakOf, toDb } from './waveform';

export type Measures = { peakDb: number; beforeMs: number; soundMs: number; afterMs: number };

export const MEASURE_NAMES: Record<keyof Measures, string> = {
  peakDb: 'peak (dB)',
  beforeMs: 'silence before (ms)',
  soundMs: 'sound (ms)',
  afterMs: 'silence after (ms)',
};

const LIMITS = {
  peakDb: { min: -6, max: -1 },
  beforeMs: { min: 90, max: 260 },
  afterMs: { min: 150, max: 350 },
};
/** A stop at either end is silent for most of its length, and the codec smears an edge. */
const SOUND_TOLERANCE_MS = { shorter: 60, longer: 60 };

/** Undefined if the clip is all silence. */
export function measure(samples: Float32Array): Measures | undefined {
  const sound = findSound(samples);
  return (
    sound && {
      peakDb: toDb(peakOf(samples)),
      beforeMs: sound.startMs,
      soundMs: sound.endMs - sound.startMs,
      afterMs: lengthMs(samples) - sound.endMs,
    }
  );
}

/** Without the Arabic, as for a recording, any length passes. */
export function judge(measures: Measures, arabic?: string): string[] {
  const limits: Partial<Record<keyof Measures, Range>> = {
    ...LIMITS,
    ...(arabic && { soundMs: soundLimits(arabic) }),
  };
  return (Object.entries(limits) as [keyof Measures, Range][])
    .filter(([key, { min, max }]) => !(measures[key] >= min && measures[key] <= max))
    .map(
      ([key, { min, max }]) =>
        `${MEASURE_NAMES[key]} is ${measures[key].toFixed(1)}, outside ${min} to ${max}`,
    );
}

function soundLimits(arabic: string): Range {
  const { min, max } = predictLength(toUtterance(arabic).phones);
  return { min: min - SOUND_TOLERANCE_MS.shorter, max: max + SOUND_TOLERANCE_MS.longer };
}
