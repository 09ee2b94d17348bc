import * as fc from 'fast-check';

import { toSounds } from './sounds';

test('gives each word its sounds, with a hamza before an opening vowel', () => {
  expect(toSounds('اِبْ فِي')).toEqual([
    [
      { kind: 'consonant', consonant: 'ʾ', doubled: false, endsArticle: false },
      { kind: 'vowel', vowel: 'i', long: false },
      { kind: 'consonant', consonant: 'b', doubled: false, endsArticle: false },
    ],
    [
      { kind: 'consonant', consonant: 'f', doubled: false, endsArticle: false },
      { kind: 'vowel', vowel: 'i', long: true },
    ],
  ]);
});

test('reads shadda and its vowel in either order', () => {
  expect(toSounds('رَب\u0651\u064c')).toEqual(toSounds('رَب\u064c\u0651'));
});

test.each(['ـهُ', 'ـكُمْ', 'بِـ', 'لِـ', 'الْـ', 'آمَنَ بِـ'])('the joining stroke of %s is silent', (arabic) => {
  expect(toSounds(arabic)).toEqual(toSounds(arabic.replace('ـ', '')));
});

test('a vowel on the joining stroke sounds like any opening vowel', () => {
  expect(toSounds('ـِي')).toEqual(toSounds('إِي'));
});

test('names the word, the letter and the cause', () => {
  expect(() => toSounds('فِي الْبَيتِ')).toThrow('In "الْبَيتِ", letter 4 (ي) has no vowel or sukun.');
});

test.each([
  ['', /empty/],
  ['فِي  بَيْتٍ', /stray space/],
  ['بَيْتٌ ', /stray space/],
  ['بَيْـتٌ', /U\+0640.*tatweel/],
  ['ـ', /tatweel/],
  ['ــهُ', /tatweel/],
  ['بِــ', /tatweel/],
  ['بـِ', /tatweel/],
  ['ـْهُ', /tatweel/],
  ['\ufefb', /presentation form/],
  ['مَنْ؟', /U\+061F.*not an Arabic letter/],
  ['بَيْتٌ\u200f', /U\+200F/],
  ['\u06a9َمْ', /U\+06A9.*Persian.*type ك \(U\+0643\)/],
  ['فِ\u06cc', /U\+06CC.*Persian.*type ي \(U\+064A\), or ى/],
  ['\u06c1ُوَ', /U\+06C1.*Urdu.*type ه \(U\+0647\)/],
  ['\u064eبَ', /mark without a letter/],
  ['كتاب', /\(ك\) has no vowel/],
  ['كِتَاب', /\(ب\) is the last letter/],
  ['رَبّ', /\(ب\) is the last letter/],
  ['ب\u064e\u064fيْتٌ', /two vowel marks/],
  ['رَبّْ', /shadda with sukun/],
  ['بَّابٌ', /shadda but no vowel before/],
  ['أَرَدْتُّ', /shadda but no vowel before/],
  ['كْتُبْ', /opens the word with sukun/],
  ['هَٰذَا', /fatha and dagger alif/],
  ['عَلَىٰ', /must carry no mark/],
  ['آَمَنَ', /must carry no mark/],
  ['بَاْبٌ', /no mark inside a word/],
  ['كِاتِبٌ', /\(ا\) must follow fatha/],
  ['فِى', /\(ى\) must end the word and follow fatha/],
  ['عَلَىكَ', /\(ى\) must end the word/],
  ['كَبِيْرٌ', /long vowel, which carries no sukun/],
  ['نُوْرٌ', /long vowel, which carries no sukun/],
  ['إلَى', /must carry kasra/],
  ['أِلَى', /hamza goes below/],
  ['شُكْراً', /belongs on the consonant before/],
  ['شُكْرً', /no alif after it/],
  ['بٌيْتٌ', /tanwin before the end/],
  ['بَيْتٌا', /tanwin before the end/],
  ['غُرْفَةُكَ', /only end a word/],
  ['غُرْفَةْ', /case ending/],
  ['غُرْفِةٌ', /must follow fatha or alif/],
  ['الْشَمْسُ', /\(ش\) is a sun letter/],
  ['الْشَّمْسُ', /\(ش\) is a sun letter/],
  ['الشَمْسُ', /\(ش\) is a sun letter/],
  ['لِلْطَالِبِ', /\(ط\) is a sun letter/],
  ['فِي الْتِجَارَةِ', /\(ت\) is a sun letter/],
  ['القَمَرُ', /needs sukun/],
  ['القَّمَرُ', /needs sukun/],
  ['الَّيْلُ', /own lam is missing/],
  ['اَلْقَمَرُ', /article's alif, which stays bare/],
  ['اسْمٌ', /kasra or damma of wasl/],
  ['اَحْمَرُ', /or a hamza/],
  ['اِمَامٌ', /needs a hamza/],
  ['مَا اِسْمُكَ', /inside a phrase/],
  ['مِنْ الْبَيْتِ', /"مِنْ".*helping vowel/],
  ['دَعَوْا اللّٰهَ', /helping vowel/],
  ['هَذَا', /\(ه\).*dagger alif/],
  ['كَذَلِكَ', /\(ذ\).*dagger alif/],
  ['لَكِنَّ', /\(ل\).*dagger alif/],
  ['أُولَئِكَ', /dagger alif/],
  ['إِلَهٌ', /dagger alif/],
  ['الرَّحْمَنُ', /dagger alif/],
  ['اللَّهُ', /letter 3.*dagger alif/],
  ['لِلَّهِ', /dagger alif/],
])('refuses "%s"', (arabic, cause) => {
  expect(() => toSounds(arabic)).toThrow(cause);
});

test('refuses a word that has lost any one vowel or sukun', () => {
  const words = ['مُسْتَشْفًى', 'الْمُدَرِّسُونَ', 'اِسْتَيْقَظَ', 'هٰؤُلَاءِ', 'بِالسَّيَّارَةِ'];
  const damaged = words.flatMap((word) =>
    [...word.matchAll(/[\u064b-\u0650\u0652\u0670]/g)].map(
      ({ index }) => word.slice(0, index) + word.slice(index + 1),
    ),
  );
  expect(damaged.length).toBeGreaterThan(words.length);
  damaged.forEach((word) => expect(() => toSounds(word)).toThrow(word));
});

test('any run of letters and marks is either refused by name or can be pronounced', () => {
  const letter = fc.constantFrom(...'اأآلويىةبتم');
  const marks = fc.constantFrom(
    '',
    '',
    '\u064e',
    '\u064e',
    '\u0650',
    '\u064f',
    '\u0652',
    '\u064b',
    '\u064e\u0651',
  );
  const word = fc
    .array(fc.tuple(letter, marks), { minLength: 1, maxLength: 4 })
    .map((parts) => parts.flat().join(''));
  let accepted = 0;
  fc.assert(
    fc.property(word, (arabic) => {
      let shape;
      try {
        shape = toSounds(arabic)[0].map((sound) => sound.kind[0]);
      } catch (error) {
        return error.message.startsWith(`In "${arabic}", letter `);
      }
      accepted += 1;
      return /^cv(c+v)*c*$/.test(shape.join(''));
    }),
    { seed: 1, numRuns: 5000 },
  );
  expect(accepted).toBeGreaterThan(100);
});
