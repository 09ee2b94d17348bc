// Sets how long each phone lasts, since the voice's own timing blurs long and short sounds.

import clamp from 'lodash/clamp';
import sumBy from 'lodash/sumBy';

import { FRAME_MS, METHOD } from './method';
import type { Phone } from './phones';

export type Range = { min: number; max: number };

function allowedDurations(phones: Phone[]): Range[] {
  const { phoneMs, lastPhoneMs } = METHOD;
  const atEnd = { ...phoneMs, ...lastPhoneMs };
  return phones.map(({ kind }, index) => (index === phones.length - 1 ? atEnd : phoneMs)[kind]);
}

/** In milliseconds, from the voice's own durations for the same phones. */
export function chooseDurations(phones: Phone[], voiceMs: number[]): number[] {
  return allowedDurations(phones).map(({ min, max }, index) => {
    const ms = clamp((voiceMs[index] ?? 0) * METHOD.slowing, min, max);
    return Math.round(ms / FRAME_MS) * FRAME_MS;
  });
}

export function predictLength(phones: Phone[]): Range {
  const ranges = allowedDurations(phones);
  return { min: sumBy(ranges, 'min'), max: sumBy(ranges, 'max') };
}
