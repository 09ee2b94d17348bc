// Makes sounds heavy by moving their formants: it warps each frame's spectral envelope along frequency.
// SPTK warps only by an all-pass, which cannot move two formants towards each other.

import maxBy from 'lodash/maxBy';
import range from 'lodash/range';
import sumBy from 'lodash/sumBy';

import { interpolate, type Point } from './interpolate';
import { FRAME_MS, MEL_CEPSTRUM, METHOD, SAMPLE_RATE } from './method';
import type { Span, TimedPhone } from './utterance';

const { size, alpha } = MEL_CEPSTRUM;
const NYQUIST_HZ = SAMPLE_RATE / 2;
const BIN_COUNT = 256;
/** Evenly spaced on the mel scale, in radians. */
const BINS = range(BIN_COUNT).map((bin) => {
  const mel = (Math.PI * (bin + 0.5)) / BIN_COUNT;
  return { mel, hz: (bend(mel, -alpha) * NYQUIST_HZ) / Math.PI, cosines: cosinesAt(mel) };
});

/** Takes and gives the mel-cepstra of all frames, end to end. */
export function darken(cepstra: Float32Array, phones: TimedPhone[]): Float32Array {
  const warps = phones.flatMap((phone) =>
    phone.darkening ? [{ span: phone, ...METHOD.darkening[phone.darkening] }] : [],
  );
  const darkened = cepstra.slice();
  for (const frame of range(cepstra.length / size)) {
    const pulls = warps.map(({ span, knots, lateStrength }) => ({
      knots,
      strength: strengthAt((frame + 0.5) * FRAME_MS, span, lateStrength),
    }));
    const { knots, strength } = maxBy(pulls, 'strength') ?? { knots: [], strength: 0 };
    if (strength > 0) {
      const moves = knots.map(([from, to]): Point => [from, from + strength * (to - from)]);
      darkened.set(warp(cepstra.subarray(frame * size, (frame + 1) * size), moves), frame * size);
    }
  }
  return darkened;
}

/** The natural logarithm of one frame's amplitude. */
export function envelopeAt(cepstrum: Float32Array, hz: number): number {
  return dot(cepstrum, cosinesAt(bend((Math.PI * hz) / NYQUIST_HZ, alpha)));
}

function strengthAt(ms: number, { startMs, endMs }: Span, lateStrength: number): number {
  const { fadeIn, fullUntil, lateFrom, fadeOut } = METHOD.darkeningMs;
  // prettier-ignore
  const course: Point[] = [[-fadeIn, 0], [0, 1], [fullUntil, 1], [lateFrom, lateStrength]];
  const faded = Math.max(0, ms - endMs) / fadeOut;
  return interpolate(course, Math.min(ms, endMs) - startMs) * Math.max(0, 1 - faded);
}

/** Moves each frequency to its partner, and keeps the frame as loud as it was. */
function warp(cepstrum: Float32Array, moves: Point[]): Float32Array {
  const sources: Point[] = [
    [0, 0],
    ...moves.map(([from, to]): Point => [to, from]),
    [NYQUIST_HZ, NYQUIST_HZ],
  ];
  const envelope = BINS.map(({ hz, cosines }) => ({
    cosines,
    level: envelopeAt(cepstrum, interpolate(sources, hz)),
  }));
  const warped = cepstrum.map(
    (_value, order) =>
      (2 / BIN_COUNT) * sumBy(envelope, ({ cosines, level }) => level * (cosines[order] ?? 0)),
  );
  const gain = Math.log(energyOf(cepstrum) / energyOf(warped)) / 2;
  return warped.map((value, order) => (order === 0 ? value + gain : value));
}

/** From radians to the mel scale, or back with `-alpha`. */
function bend(radians: number, by: number): number {
  return radians + 2 * Math.atan2(by * Math.sin(radians), 1 - by * Math.cos(radians));
}

function cosinesAt(mel: number): number[] {
  return range(size).map((order) => Math.cos(order * mel));
}

function dot(cepstrum: Float32Array, cosines: number[]): number {
  return cosines.reduce((level, cosine, order) => level + cosine * (cepstrum[order] ?? 0), 0);
}

/** The divisor weighs each bin by its width in Hz. */
function energyOf(cepstrum: Float32Array): number {
  return sumBy(
    BINS,
    ({ mel, cosines }) => Math.exp(2 * dot(cepstrum, cosines)) / (1 + alpha ** 2 + 2 * alpha * Math.cos(mel)),
  );
}
