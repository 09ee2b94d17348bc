import * as fc from 'fast-check';

import { measure } from './inspect';
import { trimRecording } from './recording';

const WORD = 'بَيْتٌ';
const PHRASE = 'كُرَةُ الْقَدَمِ';
const NOISE = fc.sample(fc.noBias(fc.integer({ min: -1000, max: 1000 })), { seed: 1, numRuns: 9973 });

/** Each sound is [start, end, level], with times in milliseconds. */
function record(sounds, { ms = 6000, noise = 0.02, noiseFrom = 0 } = {}) {
  const samples = new Float32Array(ms * 48).map((_, index) =>
    index < noiseFrom * 48 ? 0 : (noise * NOISE[index % NOISE.length]) / 1000,
  );
  for (const [start, end, level = 0.5] of sounds) {
    for (let index = start * 48; index < end * 48; index += 1) {
      samples[index] += level * Math.sin((index * Math.PI) / 120);
    }
  }
  return samples;
}

test.each([
  ['seconds of room noise', WORD, [[2500, 3200]], {}],
  ['seconds of dead silence', WORD, [[2500, 3200]], { noise: 0 }],
  ['dead silence before the noise sets in', WORD, [[2500, 3200]], { noiseFrom: 600 }],
  [
    'a tap on the phone at either end',
    WORD,
    [
      [100, 130, 0.9],
      [2500, 3200],
      [5800, 5830, 0.9],
    ],
    {},
  ],
  [
    'a breath',
    WORD,
    [
      [1400, 1800, 0.05],
      [2500, 3200],
    ],
    {},
  ],
  [
    'a faint first sound',
    WORD,
    [
      [2500, 2700, 0.04],
      [2700, 3200],
    ],
    {},
  ],
  [
    'a hush inside the word',
    WORD,
    [
      [2500, 2700],
      [3000, 3200],
    ],
    {},
  ],
  [
    'a pause between two words',
    PHRASE,
    [
      [2500, 2640],
      [3060, 3200],
    ],
    {},
  ],
  ['nothing to trim', WORD, [[0, 700]], { ms: 700 }],
])('a recording with %s is cut to its 700 ms of speech', (_case, arabic, sounds, room) => {
  const measures = measure(trimRecording(record(sounds, room), arabic));
  expect(measures.soundMs).toBeGreaterThan(695);
  expect(measures.soundMs).toBeLessThan(810);
  expect(measures.peakDb).toBeCloseTo(-3);
});

test.each([
  ['noise nearly as loud as the word', [[2500, 3200]], { noise: 0.2 }, /6\.0 s of sound.*quieter place/],
  ['noise and no word', [], {}, /Noise or talk hides/],
  ['talk around the word', [[1000, 4500]], {}, /3\.5 s of sound/],
  [
    'two takes',
    [
      [1000, 1700],
      [3000, 3700],
    ],
    {},
    /separate sounds at 1\.0 s, 3\.0 s.*one take/,
  ],
  ['only a tap', [[1000, 1030]], {}, /only clicks/],
  ['only silence', [], { noise: 0 }, /only silence/],
])('a recording with %s is refused with the cause', (_case, sounds, room, cause) => {
  expect(() => trimRecording(record(sounds, room), WORD)).toThrow(cause);
});
