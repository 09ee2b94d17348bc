import { toPhones, withRelease } from './phones';

const spell = (words) => words.map((word) => word.map(({ name }) => name).join(' ')).join(' | ');

test.each([
  ['a lax u before the last consonant', 'بَيْتٌ', 'b a y t ua n'],
  ['a lax i before the last consonant', 'مِنْ', 'm ia n'],
  ['a plain final vowel', 'يَكْتُبُ', 'y a k t u b u'],
  ['a hamza before an opening vowel', 'اِسْمٌ', 'ah i s m ua n'],
  ['a hamza before a suffix that is only a vowel', 'ـِي', 'ah ii'],
  ['th and dh', 'ثَوْبُ ذِي', '^ a w b u | th ii'],
  ['doubled consonants', 'بَشَّرَ تَرَأَّسَ رَدَّ', 'b a chh a r A | t a r A ahh a s a | r A dd a'],
  ['any vowel before an emphatic', 'رَخِيصٌ', 'r A x II S ua n'],
  ['a after an emphatic, but not i', 'طَارَ صِفْ', 'T AA r A | S ia f'],
  ['a and ā after kh, gh and r, but not before', 'خَالَ غَدَا بَرَا', 'x AA l a | g A d aa | b a r AA'],
  ['an emphatic rather than a lax vowel', 'اِنْطَلِقْ', 'ah i n T A l I q'],
  ['vowels around a doubled emphatic', 'حَقَّقَ', 'H A qq A q A'],
  ['a word joined by wasl', 'فِي الدَّارِ', 'f i | dd aa r i'],
  ['the dark ā of Allāh', 'اللّٰهُ', 'ah a ll AA h u'],
  ['the dark ā of Allāh after u', 'عَبْدُ اللّٰهِ', 'E a b d u | ll AA h i'],
  ['the light ā of Allāh after i', 'بِسْمِ اللّٰهِ لِلّٰهِ', 'b i s m i | ll aa h i | l i ll aa h i'],
  ['a light ā in a word that only sounds alike', 'وَلَّاهُ', 'w a ll aa h u'],
])('%s', (_rule, arabic, phones) => {
  expect(spell(toPhones(arabic))).toBe(phones);
});

test.each([
  ['قَدْ', 'q A d i'],
  ['اُكْتُبْ', 'ah u k t ua b i'],
  ['قَدْ كَتَبَتْ', 'q A d | k a t a b a t'],
])('only a voiced stop at the very end is released: %s', (arabic, phones) => {
  expect(spell(withRelease(toPhones(arabic)))).toBe(phones);
});

test.each([
  ['طِينٌ', ['ii: i']],
  ['تِينٌ', []],
  ['طَالَ', []],
  ['يَقُصُّ', ['U: uAfterQ', 'u: u']],
  ['اللّٰهُ', ['a: allah', 'll: allah']],
  ['عَبْدُ اللّٰهِ', ['ll: allah']],
  ['صَدَقَ اللّٰهُ', ['ll: allah']],
  ['بِسْمِ اللّٰهِ', []],
])('the sounds of %s that no label makes heavy are darkened', (arabic, expected) => {
  const darkened = toPhones(arabic)
    .flat()
    .filter(({ darkening }) => darkening);
  expect(darkened.map(({ name, darkening }) => `${name}: ${darkening}`)).toEqual(expected);
});
