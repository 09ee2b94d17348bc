import { placePhones, readDurations, retime, spanOf, toUtterance } from './utterance';

/** Times the text as if the voice had given every phone `voiceMs`. */
function time(arabic, voiceMs) {
  const utterance = toUtterance(arabic);
  const { timed, phoneMs } = retime(
    utterance,
    utterance.labels.map(() => voiceMs),
  );
  const rows = timed.split('\n').map((line) => line.split(' '));
  const speech = spanOf(placePhones(utterance.words, phoneMs, 80).flat());
  return { rows, speech, all: readDurations(timed), text: phoneMs };
}

test('a final long vowel is more than twice as long as a short one', () => {
  expect(time('لَ', 80).text).toEqual([90, 130]);
  expect(time('لَا', 80).text).toEqual([90, 280]);
});

test("the voice's durations are slowed and kept within each kind's range", () => {
  expect(time('دَابَّةٌ', 20).text).toEqual([60, 240, 220, 90, 60, 90, 130]);
  expect(time('دَابَّةٌ', 85).text).toEqual([100, 240, 220, 100, 100, 100, 130]);
  expect(time('دَابَّةٌ', 400).text).toEqual([135, 240, 300, 110, 135, 110, 135]);
});

test('the release of a final stop is too short to be a syllable', () => {
  expect(time('قَدْ', 80).text.at(-1)).toBe(25);
});

test('the carrier follows without a gap and lies outside the speech', () => {
  const { rows, all, speech } = time('لَا', 70);
  expect(all).toEqual([80, 80, 280, 140, 70, 70, 70, 70, 70, 70]);
  expect(rows.slice(1).map(([start]) => start)).toEqual(rows.slice(0, -1).map(([, end]) => end));
  expect(speech).toEqual({ startMs: 80, endMs: 440 });
});

test('refuses timings that do not cover the labels', () => {
  expect(() => retime(toUtterance('لَا'), [])).toThrow('timed 0 of 10');
});

test.each([
  ['كَتَبَ', 'h'],
  ['مَا', 'h'],
  ['بَيْتٌ', 'h'],
  ['كَتَبَتْ', 't'],
  ['قَدْ', 't'],
])('no t follows an ending that would glide into it: after %s comes %s', (arabic, next) => {
  const { words, labels } = toUtterance(arabic);
  expect(labels[words.flat().length]).toContain(`+${next}=`);
});
