// Draws the tune of a text, with a peak on each stressed syllable. The voice's own peaks on the ending.

import mean from 'lodash/mean';
import range from 'lodash/range';

import { interpolate, type Point } from './interpolate';
import { FRAME_MS, METHOD } from './method';
import { isSyllabic } from './phones';
import { partWay, spanOf, type TimedPhone } from './utterance';

/** The stressed vowels that get a peak. In a phrase, a word of one syllable leans on the others. */
export function findAccents(words: TimedPhone[][]): TimedPhone[] {
  const longerWords = words.filter((word) => word.filter(isSyllabic).length > 1);
  return (longerWords.length > 0 ? longerWords : words.slice(-1)).flat().filter(({ stressed }) => stressed);
}

/** In Hz, for each frame. */
export function drawPitch(words: TimedPhone[][], frameCount: number): number[] {
  const points = pitchPoints(words);
  const reach = (METHOD.pitch.smoothingFrames - 1) / 2;
  const hzAt = (frame: number): number => interpolate(points, (frame + 0.5) * FRAME_MS);
  return range(frameCount).map((frame) => mean(range(frame - reach, frame + reach + 1).map(hzAt)));
}

function pitchPoints(words: TimedPhone[][]): Point[] {
  const { startHz, endHz, endEarlyMs, lastAccentScale } = METHOD.pitch;
  const phones = words.flat();
  const accents = findAccents(words);
  const peaks = accents.flatMap((vowel, index) => {
    const scale = 1 - ((1 - lastAccentScale) * index) / Math.max(1, accents.length - 1);
    return accentPoints(vowel, phones, accents).map(([ms, hz]): Point => [ms, hz * scale]);
  });
  const { startMs, endMs } = spanOf(phones);
  return [[startMs, startHz], ...peaks, [endMs - endEarlyMs, endHz]];
}

function accentPoints(vowel: TimedPhone, phones: TimedPhone[], accents: TimedPhone[]): Point[] {
  const { accentHz, lastAccentHz, peakAt } = METHOD.pitch;
  const index = phones.indexOf(vowel);
  const nextVowel = phones.slice(index + 1).find(isSyllabic);
  const { consonant, peak } = nextVowel ? accentHz : lastAccentHz;
  const rise: Point[] = [
    [partWay(phones[index - 1] ?? vowel, 0.5), consonant],
    [partWay(vowel, peakAt), peak],
  ];
  if (!nextVowel) {
    return rise;
  }
  const fall: Point[] = accents.includes(nextVowel) ? [] : [[partWay(nextVowel, 0.5), accentHz.nextVowel]];
  return [...rise, [vowel.endMs, accentHz.vowelEnd], ...fall];
}
