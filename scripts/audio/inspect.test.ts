import clamp from 'lodash/clamp';

import { judge, measure } from './inspect';
import { dieAway, peakOf, shapeClip, sliceOf, toDb } from './waveform';

const LA = 'لَا';

function tone({ before = 130, sound = 400, after = 200, level = 0.7 } = {}) {
  return Float32Array.from({ length: (before + sound + after) * 48 }, (_, index) => {
    const msInside = Math.min(index / 48 - before, before + sound - index / 48);
    return level * clamp(msInside / 5, 0, 1) * Math.cos(index / 20);
  });
}

describe('the check of a clip', () => {
  test('passes a sound clip', () => {
    expect(judge(measure(tone()), LA)).toEqual([]);
  });

  test.each([
    ['clipped', { level: 1 }, /^peak/],
    ['faint', { level: 0.1 }, /^peak/],
    ['cut at the start', { before: 0 }, /^silence before/],
    ['late', { before: 600 }, /^silence before/],
    ['cut at the end', { after: 20 }, /^silence after/],
    ['too short for its sounds', { sound: 220 }, /^sound/],
    ['too long for its sounds', { sound: 600 }, /^sound/],
  ])('fails one that is %s', (_fault, shape, cause) => {
    expect(judge(measure(tone(shape)), LA)).toEqual([expect.stringMatching(cause)]);
  });

  test('fails one with a click', () => {
    const samples = tone();
    samples[300 * 48] *= -1;
    expect(judge(measure(samples), LA)).toEqual([expect.stringMatching(/^sharpest click/)]);
  });

  test('fails one whose filter ran away, so that levelling left all else faint', () => {
    const burst = tone({ before: 300, sound: 10, after: 420 });
    const samples = tone({ level: 0.01 }).map((sample, index) => sample + burst[index]);
    expect(judge(measure(samples), LA)).toEqual([expect.stringMatching(/^level/)]);
  });

  test('lets a recording take its time', () => {
    expect(judge(measure(tone({ sound: 2000 })))).toEqual([]);
  });

  test('finds nothing to measure in silence', () => {
    expect(measure(tone({ level: 0 }))).toBeUndefined();
  });
});

describe('shaping a clip', () => {
  const quietSpeech = tone({ before: 0, sound: 600, after: 0, level: 0.1 });
  const loudCarrier = tone({ before: 0, sound: 400, after: 0, level: 0.9 });
  const clip = shapeClip(Float32Array.from([...quietSpeech, ...loudCarrier]), { startMs: 80, endMs: 500 });

  test('keeps the speech alone, at the set level, between silences', () => {
    expect(measure(clip)).toMatchObject({
      peakDb: expect.closeTo(-3, 1),
      beforeMs: expect.closeTo(65, -1),
      soundMs: expect.closeTo(455, -1),
      afterMs: expect.closeTo(170, -1),
    });
  });

  test('leaves no click at either cut', () => {
    const steps = clip.subarray(1).map((sample, index) => Math.abs(sample - clip[index]));
    expect(steps.reduce((most, step) => Math.max(most, step))).toBeLessThan(0.04);
  });
});

test('a soft ending keeps its level until near its end, and is gone before the carrier is heard', () => {
  const samples = dieAway(new Float32Array(525 * 48).fill(1), 500);
  const dbAt = (ms) => toDb(peakOf(sliceOf(samples, { startMs: ms, endMs: ms + 1 })));
  expect([435, 470, 500, 520].map(dbAt).map(Math.round)).toEqual([0, -5, -20, -36]);
});
