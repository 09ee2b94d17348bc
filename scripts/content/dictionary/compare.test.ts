import { entry } from '../sample-course';
import { compareEntry } from './compare';
import { toDictionary } from './references';
import { agrees } from './spelling';

const noun = (arabic, ...forms) => ({ arabic, isVerb: false, forms });
const verb = (arabic, ...forms) => ({ arabic, isVerb: true, forms });
const dictionary = toDictionary([
  noun('بَيت', 'بُيُوت'),
  noun('قَلَم', 'أَقلَام'),
  noun('شَمس'),
  noun('بِ'),
  noun('نَوم'),
  noun('هَمّ'),
  noun('أَحمَر', 'حُمر'),
  noun('حَمرَاء', 'حَمرَاوَات'),
  noun('مُدَرِّس'),
  noun('غُرفَة', 'غُرَف'),
  noun('قَاضِي', 'قُضَاة'),
  noun('مُستَشفَى'),
  verb('كَتَبَ', 'يَكتُبُ'),
  verb('بَحَثَ', 'يَبحَثُ'),
  verb('وَلَدَ', 'يَلِدُ'),
]);
const verdicts = (cells) => compareEntry(dictionary, entry(cells)).map(({ verdict }) => verdict);
const [OK, DIFFERS, UNKNOWN] = ['confirmed', 'disagreement', 'not found'];

test.each([
  ['بَيْتٌ', 'بيت', true],
  ['بَيْتٌ', 'بَيت', true],
  ['هٰذَا', 'هَذَا', true],
  ['سَلَامٌ', 'سَلاَمٌ', true],
  ['مَسْؤُولٌ', 'مَسئُول', true],
  ['هُدًى', 'هُدَى', true],
  ['مِائَةٌ', 'مِئَة', true],
  ['بَيْتٌ', 'بِيت', false],
  ['خَالٌ', 'حَال', false],
  ['دَرَّسَ', 'دَرَسَ', false],
  ['دَرَسَ', 'دَرَّسَ', false],
  ['إِسْمٌ', 'اِسم', false],
])('%s agrees with %s: %s', (ours, theirs, expected) => {
  expect(agrees(ours, theirs)).toBe(expected);
});

test.each([
  ['a listed plural', { plural: 'بُيُوتٌ' }, [OK, OK]],
  ['the plural of another word', { plural: 'أَقْلَامٌ' }, [OK, DIFFERS]],
  ['a plural with a wrong vowel', { plural: 'بِيُوتٌ' }, [OK, DIFFERS]],
  ['a plural where none is listed', { arabic: 'شَمْسٌ', plural: 'شُمُوسٌ' }, [OK, UNKNOWN]],
  ['a wrong vowel', { arabic: 'قِلَمٌ' }, [DIFFERS]],
  ['other letters', { arabic: 'فَلَمٌ' }, [UNKNOWN]],
  ['a noun that is listed only as a verb', { arabic: 'كَتَبٌ' }, [UNKNOWN]],
  ['a pronoun with the letters of a noun', { arabic: 'هُمْ', pos: 'particle' }, [UNKNOWN]],
  ['a feminine colour', { arabic: 'حَمْرَاءُ', plural: 'حُمْرٌ' }, [OK, OK]],
  ['the article', { arabic: 'الشَّمْسُ' }, [OK]],
  ['a defective noun', { arabic: 'قَاضٍ', plural: 'قُضَاةٌ' }, [OK, OK]],
  ['a masculine sound plural', { arabic: 'مُدَرِّسٌ', plural: 'مُدَرِّسُونَ' }, [OK, OK]],
  ['a feminine with its sound plural', { arabic: 'مُدَرِّسَةٌ', plural: 'مُدَرِّسَاتٌ' }, [OK, OK]],
  ['a sound plural that gains a vowel', { arabic: 'غُرْفَةٌ', plural: 'غُرُفَاتٌ' }, [OK, OK]],
  ['a sound plural after alif', { arabic: 'مُسْتَشْفًى', plural: 'مُسْتَشْفَيَاتٌ' }, [OK, OK]],
  ['a sound plural with another stem', { arabic: 'مُدَرِّسٌ', plural: 'مُدَرَّسُونَ' }, [OK, UNKNOWN]],
  ['an entry that is a listed plural', { arabic: 'بُيُوتٌ', tr: 'evler' }, [OK]],
  ['an entry that is a sound plural', { arabic: 'مُدَرِّسُونَ', en: 'teachers (m. pl.)' }, [OK]],
  ['a singular that is translated as a plural', { tr: 'evler' }, [UNKNOWN]],
  ['a compound', { arabic: 'غُرْفَةُ النَّوْمِ', plural: 'غُرَفُ النَّوْمِ' }, [OK, OK]],
  ['a phrase with attachments', { arabic: 'أَكْتُبُ بِقَلَمِكَ', pos: 'phrase' }, [OK]],
  ['a phrase with a wrong vowel', { arabic: 'غُرْفَةُ النِّوْمِ', pos: 'phrase' }, [DIFFERS]],
  ['a verb and its preposition', { arabic: 'بَحَثَ عَنْ', pos: 'verb', present: 'يَبْحَثُ عَنْ' }, [OK, OK]],
  ['a prefix with its joining stroke', { arabic: 'بِـ', pos: 'particle' }, [OK]],
  ['a suffix with its vowel on the stroke', { arabic: 'ـِي', pos: 'particle' }, [UNKNOWN]],
  ['a stroke on one preposition only', { arabic: 'كَتَبَ بِـ', pos: 'verb', present: 'يَكْتُبُ بِ' }, [OK, OK]],
  ['a lost preposition', { arabic: 'بَحَثَ عَنْ', pos: 'verb', present: 'يَبْحَثُ' }, [OK, DIFFERS]],
  ['a wrong present vowel', { arabic: 'كَتَبَ', pos: 'verb', present: 'يَكْتِبُ' }, [OK, DIFFERS]],
  ['a passive', { arabic: 'وُلِدَ', pos: 'verb', present: 'يُولَدُ' }, [UNKNOWN, UNKNOWN]],
])('%s', (_, cells, expected) => {
  expect(verdicts(cells)).toEqual(expected);
});
