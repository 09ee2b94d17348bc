import * as fc from 'fast-check';

import { toSounds } from './sounds';
import { findStresses } from './stress';

/** The sounds, with each stressed vowel in capitals. */
function say(arabic) {
  const stresses = findStresses(arabic);
  const write = (sound) => (sound.vowel ?? sound.consonant).repeat(sound.long || sound.doubled ? 2 : 1);
  return toSounds(arabic)
    .map((word, at) =>
      word
        .map((sound, index) => (index === stresses[at] ? write(sound).toUpperCase() : write(sound)))
        .join(''),
    )
    .join(' ');
}

describe.each([
  ['a word of one syllable', { لَا: 'lAA', مِنْ: 'mIn', بِـ: 'bI', ـهُ: 'hU', ـِي: 'ʾII', الْـ: 'ʾAl' }],
  [
    'the first of two',
    { هُوَ: 'hUwa', عَلَى: 'ʿAlaa', يَدٌ: 'yAdun', بَيْتٌ: 'bAytun', هٰذَا: 'hAAdhaa', رَمَوْا: 'rAmaw', اُكْتُبْ: 'ʾUktub' },
  ],
  ['a superheavy last', { كِتَابْ: 'kitAAb', كَتَبْتْ: 'katAbt', مُسْلِمُونْ: 'muslimUUn' }],
  [
    'a heavy last but one',
    {
      كِتَابٌ: 'kitAAbun',
      كَتَبْتُ: 'katAbtu',
      يُحِبُّ: 'yuḥIbbu',
      عَرَبِيٌّ: 'ʿarabIyyun',
      عَلَيْكُمْ: 'ʿalAykum',
      يَكْتُبُونَ: 'yaktubUUna',
      كَتَبْتُنَّ: 'katabtUnna',
      مَوَادُّ: 'mawAAddu',
    },
  ],
  [
    'else the last but two',
    {
      كَتَبَ: 'kAtaba',
      كَتَبُوا: 'kAtabuu',
      كَاتِبٌ: 'kAAtibun',
      يَكْتُبُ: 'yAktubu',
      مَدْرَسَةٌ: 'madrAsatun',
      شَجَرَةٌ: 'shajAratun',
      كَتَبْتُمَا: 'katAbtumaa',
      مُسْتَشْفَيَاتُهُ: 'mustashfayAAtuhu',
    },
  ],
  [
    'never the article',
    {
      الْيَدُ: 'ʾalyAdu',
      الدَّمُ: 'ʾaddAmu',
      لِلْغَدِ: 'lilghAdi',
      وَالْأَبُ: 'walʾAbu',
      الِاسْمُ: 'ʾalIsmu',
      الَّذِي: 'ʾallAdhii',
      الَّتِي: 'ʾallAtii',
      وَالَّذِي: 'wallAdhii',
      اللّٰهُ: 'ʾallAAhu',
    },
  ],
  [
    'nor a prefix',
    { فَإِذَا: 'faʾIdhaa', وَلَوْ: 'walAw', بِأَلْ: 'biʾAl', لِمَنْ: 'limAn', بِكَمْ: 'bikAm', وَهُوَ: 'wahUwa', لَقَدْ: 'laqAd' },
  ],
  ['but a root letter that looks like one', { وَلَدٌ: 'wAladun', فَمٌ: 'fAmun', وَفَى: 'wAfaa', أَلْزَمَ: 'ʾAlzama' }],
  ['and a preposition that carries a pronoun', { بِكُمْ: 'bIkum', لَهُ: 'lAhu' }],
  [
    'each word of a phrase',
    { 'كُرَةُ الْقَدَمِ': 'kUratu lqAdami', 'ذُو الْيَدِ': 'dhU lyAdi', 'يَوْمُ السَّبْتِ': 'yAwmu ssAbti' },
  ],
])('the stress takes %s', (_rule, words) => {
  test.each(Object.entries(words))('%s is %s', (arabic, expected) => {
    expect(say(arabic)).toBe(expected);
  });
});

test('any word is stressed on one of its last three vowels, and the article does not move it', () => {
  const syllable = fc.constantFrom('مَ', 'جِ', 'قُ', 'مَا', 'جِي', 'حَرْ', 'عُدْ', 'حَقَّ');
  const word = fc.array(syllable, { minLength: 1, maxLength: 6 }).map((syllables) => syllables.join(''));
  const vowelsFromStress = (arabic) =>
    toSounds(arabic)[0]
      .slice(findStresses(arabic)[0])
      .filter(({ kind }) => kind === 'vowel').length;
  fc.assert(
    fc.property(word, (arabic) => {
      expect([1, 2, 3]).toContain(vowelsFromStress(arabic));
      expect(vowelsFromStress(`الْ${arabic}`)).toBe(vowelsFromStress(arabic));
    }),
    { seed: 1 },
  );
});
