import maxBy from 'lodash/maxBy';
import memoize from 'lodash/memoize';
import range from 'lodash/range';
import sumBy from 'lodash/sumBy';

import { darken, envelopeAt } from './darken';

/** One broad formant at 2,040 Hz, which is 0.87 on the voice's mel scale. */
const FORMANT = range(35).map((order) => 0.2 * Math.cos(0.87 * order) * Math.exp(-((order / 16) ** 2)));
const CEPSTRA = Float32Array.from(range(80).flatMap(() => FORMANT));

const darkened = memoize((darkening) => darken(CEPSTRA, [{ startMs: 100, endMs: 340, darkening }]));
const frameAt = (ms, darkening) => darkened(darkening).slice((ms / 5) * 35, (ms / 5 + 1) * 35);
const formantOf = (frame) => maxBy(range(0, 5000, 10), (hz) => envelopeAt(frame, hz));
const energyOf = (frame) => sumBy(range(5, 24_000, 10), (hz) => Math.exp(2 * envelopeAt(frame, hz)));

test('the second formant of i starts low after an emphatic, and glides most of the way back', () => {
  expect(formantOf(frameAt(105))).toBeCloseTo(2040, -2);
  // The knot is at 1,400 Hz, but 35 coefficients blur so sharp a bend.
  expect(formantOf(frameAt(105, 'i'))).toBeCloseTo(1450, -2);
  expect(formantOf(frameAt(300, 'i'))).toBeCloseTo(1880, -2);
});

test('the l of Allāh stays dark to its end', () => {
  expect(formantOf(frameAt(105, 'allah'))).toBeLessThan(1800);
  expect(frameAt(335, 'allah')).toEqual(frameAt(105, 'allah'));
});

test('the change fades in and out, and leaves other frames alone', () => {
  const formants = [55, 80, 105, 335, 350, 360].map((ms) => formantOf(frameAt(ms, 'i')));
  expect(formants.slice(1).map((hz, index) => Math.sign(hz - formants[index]))).toEqual([-1, -1, 1, 1, 1]);
  expect([frameAt(55, 'i'), frameAt(360, 'i')]).toEqual([frameAt(55), frameAt(360)]);
});

test.each(['i', 'u', 'uAfterQ', 'allah'])('the darkening %s keeps the loudness', (darkening) => {
  expect(energyOf(frameAt(105, darkening)) / energyOf(frameAt(105))).toBeCloseTo(1, 3);
});
