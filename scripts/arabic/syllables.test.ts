import { toSounds } from './sounds';
import { toSyllables } from './syllables';

test.each([
  ['a short vowel is light', 'كَتَبَ', 'light light light'],
  ['a long vowel and tanwin are heavy', 'كِتَابٌ', 'light heavy heavy'],
  ['a sukun closes a syllable', 'يَكْتُبُ', 'heavy light light'],
  ['so does a diphthong', 'أَيْنَ', 'heavy light'],
  ['a doubled consonant counts twice', 'رَدَّ', 'heavy light'],
  ['a long vowel before a doubled consonant is superheavy', 'شَابٌّ', 'superheavy heavy'],
  ['so is one before a last consonant', 'كِتَابْ', 'light superheavy'],
  ['and a short one before two', 'بِنْتْ', 'superheavy'],
  ['the silent alif of a plural adds nothing', 'رَمَوْا', 'light heavy'],
])('%s: %s', (_rule, arabic, weights) => {
  const syllables = toSyllables(toSounds(arabic)[0]);
  expect(syllables.map(({ weight }) => weight).join(' ')).toBe(weights);
});
