import { judge, measure } from './inspect';
import { shapeClip } from './waveform';

const LA = 'لَا';

function tone({ before = 130, sound = 400, after = 200, level = 0.7 } = {}) {
  return Float32Array.from({ length: (before + sound + after) * 48 }, (_, index) =>
    index >= before * 48 && index < (before + sound) * 48 ? level * Math.cos(index / 20) : 0,
  );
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
    expect(measure(clip)).toEqual({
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
