import { drawPitch } from './pitch';
import { placePhones, toUtterance } from './utterance';

/** Every phone lasts 100 ms. */
function tuneOf(arabic) {
  const { words } = toUtterance(arabic);
  const phones = words.flat();
  const hz = drawPitch(
    placePhones(
      words,
      phones.map(() => 100),
      0,
    ),
    phones.length * 20,
  );
  const peaks = hz.flatMap((value, frame) =>
    value > hz[frame - 1] && value >= hz[frame + 1] ? [{ phone: Math.floor(frame / 20), hz: value }] : [],
  );
  return { hz, peaks };
}

describe.each([
  ['kitābun', 'كِتَابٌ', [3]],
  ['kātibun', 'كَاتِبٌ', [1]],
  ['a lone prefix', 'بِـ', [1]],
  ['a suffix that is only a vowel', 'ـِي', [1]],
  ['a word whose last stop is released', 'قَدْ', [1]],
  ['a phrase', 'كُرَةُ الْقَدَمِ', [1, 8]],
  ['a phrase with a word of one syllable', 'بَحَثَ عَنْ', [1]],
  ['a phrase of nothing else', 'مَا لِي', [3]],
  ['a phrase in which two stresses meet', 'لِمَنْ هٰذَا', [3, 6]],
])('the tune of %s', (_name, arabic, stressedPhones) => {
  const { hz, peaks } = tuneOf(arabic);

  test('peaks on its stressed vowels alone', () => {
    expect(peaks.map(({ phone }) => phone)).toEqual(stressedPhones);
  });

  test('ends low, and never jumps', () => {
    expect(hz.at(-1)).toBeLessThan(110);
    expect(Math.max(...hz.slice(1).map((value, frame) => Math.abs(value - hz[frame])))).toBeLessThan(5);
  });
});

test('the peaks of a phrase sink', () => {
  const [first, second, third] = tuneOf('جَزَاكَ اللّٰهُ خَيْرًا').peaks.map(({ hz }) => hz);
  expect([second / first, third / first]).toEqual([expect.closeTo(0.95), expect.closeTo(0.9)]);
});
