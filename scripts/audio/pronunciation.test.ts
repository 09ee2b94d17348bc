import range from 'lodash/range';

import { observe, placeInClip } from './observe';
import { findMissedGoals, sumUp } from './pronunciation';
import { toUtterance } from './utterance';

const TEXTS = ['طِينٌ', 'تِينٌ', 'صُوفٌ', 'سُوقٌ', 'خَالٌ', 'سِتَّةٌ', 'سَكَتَ', 'جَزَاكَ اللّٰهُ'];
const MS = { single: 100, doubled: 220, short: 100, long: 240 };
const isVoiceless = ({ name }) => /^(tt?|[TsSfqkx])$/.test(name);

/** What each track reads during a phone, `ms` into it. */
const GOOD_SPEAKER = {
  pitchHz: (phone) => (isVoiceless(phone) ? 0 : 120 + 30 * Boolean(phone.stressed)),
  f2Hz: ({ name, darkening }) => (darkening || name.startsWith('A') ? 1100 : 1600),
  loudnessDb: () => 80,
};

/** A fault gives a reading only where it departs from the good speaker. */
function figuresOf(fault = {}, texts = TEXTS) {
  const clips = texts.map((arabic) => {
    const words = placeInClip(
      arabic,
      toUtterance(arabic)
        .words.flat()
        .map(({ kind }) => MS[kind]),
    );
    const track = (name) =>
      words.flat().flatMap((phone) =>
        range(phone.startMs, phone.endMs, 5).map((ms) => ({
          ms,
          value: fault[name]?.(phone, ms - phone.startMs) ?? GOOD_SPEAKER[name](phone),
        })),
      );
    const tracks = { pitchHz: track('pitchHz'), f2Hz: track('f2Hz'), loudnessDb: track('loudnessDb') };
    return { kind: words.length > 1 ? 'phrases' : 'words', observations: observe(words, tracks) };
  });
  return sumUp(clips);
}

const when = (applies, value) => (phone, ms) => (applies(phone, ms) ? value : undefined);

test('a good speaker meets every goal that the texts bear on', () => {
  expect(figuresOf().map(({ value }) => value)).toEqual([
    100, 100, 500, 500, 1100, 1100, 1100, 2.4, 2.2, 100,
  ]);
  expect(findMissedGoals(figuresOf())).toEqual([]);
});

test.each([
  ['peaks on the ending', { pitchHz: when(({ name }) => name === 'ua', 170) }, /stressed syllable: words/],
  [
    'gets one word of a phrase wrong',
    { pitchHz: when(({ name }) => name === 'h', 170) },
    /syllable: phrases/,
  ],
  [
    'says ṭīn as tīn',
    { f2Hz: when(({ darkening }) => darkening === 'i', 1570) },
    /F2 of i .* is 30\.0, but must be at least 300/,
  ],
  ['says ṣū as sū', { f2Hz: when(({ darkening }) => darkening?.startsWith('u'), 1570) }, /F2 of u/],
  [
    'says khā light',
    { f2Hz: when(({ name, asIfAfter }) => name === 'AA' && !asIfAfter, 1500) },
    /ā after kh/,
  ],
  [
    'starts the ā of Allāh light',
    { f2Hz: when(({ asIfAfter }, ms) => asIfAfter && ms < 50, 1500) },
    /ā in Allāh/,
  ],
  [
    'cuts long vowels short',
    { pitchHz: when(({ name }, ms) => /^uu$/i.test(name) && ms < 120, 0) },
    /long vowel/,
  ],
  [
    'does not double',
    { pitchHz: when(({ name }, ms) => name === 'tt' && ms > 120, 120) },
    /doubled consonant/,
  ],
  ['swallows tanwin', { loudnessDb: when(({ name }) => name === 'n', 55) }, /^ending/],
])('one who %s misses that goal alone', (_fault, fault, goal) => {
  expect(findMissedGoals(figuresOf(fault))).toEqual([expect.stringMatching(goal)]);
});

test('a whisper has neither a peak nor an ending', () => {
  expect(findMissedGoals(figuresOf({ pitchHz: () => 0 }, ['لَا']))).toEqual([
    expect.stringMatching(/^pitch peak/),
    expect.stringMatching(/^ending/),
  ]);
});
