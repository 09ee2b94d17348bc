// Measures a decoded clip and judges the measures.

import { predictLength, type Range } from './durations';
import { toUtterance } from './utterance';
import { findSound, lengthMs, levelOf, peakOf, sliceOf, toDb, toFrames } from './waveform';

export type Measures = {
  peakDb: number;
  levelDb: number;
  clickDb: number;
  beforeMs: number;
  soundMs: number;
  afterMs: number;
};

export const MEASURE_NAMES: Record<keyof Measures, string> = {
  peakDb: 'peak (dB)',
  levelDb: 'level (dB)',
  clickDb: 'sharpest click (dB)',
  beforeMs: 'silence before (ms)',
  soundMs: 'sound (ms)',
  afterMs: 'silence after (ms)',
};

const LIMITS = {
  peakDb: { min: -6, max: -1 },
  // A filter that ran away leaves one loud burst, and all else faint.
  levelDb: { min: -24, max: 0 },
  clickDb: { min: 0, max: 12 },
  beforeMs: { min: 90, max: 260 },
  afterMs: { min: 150, max: 350 },
};
/** A stop at either end is silent for most of its length, and the codec smears an edge. */
const SOUND_TOLERANCE_MS = { shorter: 60, longer: 60 };
/** `aroundMs` spans a period of the lowest voice, so that the voice's own pulses are no clicks. */
const CLICK = { ownMs: 2, aroundMs: 15, inaudibleJump: 0.01 };

/** Undefined if the clip is all silence. */
export function measure(samples: Float32Array): Measures | undefined {
  const sound = findSound(samples);
  return (
    sound && {
      peakDb: toDb(peakOf(samples)),
      levelDb: toDb(levelOf(sliceOf(samples, sound))),
      clickDb: measureClick(samples),
      beforeMs: sound.startMs,
      soundMs: sound.endMs - sound.startMs,
      afterMs: lengthMs(samples) - sound.endMs,
    }
  );
}

/** How far the most lonely jump between two samples stands out from the jumps around it. */
function measureClick(samples: Float32Array): number {
  const { ownMs, aroundMs, inaudibleJump } = CLICK;
  const jumps = samples.subarray(1).map((sample, index) => sample - (samples[index] ?? 0));
  const perMs = toFrames(jumps, 1).map(peakOf);
  const ratios = perMs.map((jump, ms) => {
    const before = perMs.slice(Math.max(0, ms - aroundMs), Math.max(0, ms - ownMs));
    const after = perMs.slice(ms + 1 + ownMs, ms + 1 + aroundMs);
    return jump / Math.max(inaudibleJump, ...before, ...after);
  });
  return toDb(Math.max(1, ...ratios));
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
  const { min, max } = predictLength(toUtterance(arabic).words.flat());
  return { min: min - SOUND_TOLERANCE_MS.shorter, max: max + SOUND_TOLERANCE_MS.longer };
}
