import { sampleWord } from '@/testing/sample-course';

import { DIRECTIONS } from './directions';
import { fairPairing } from './fairness';

function directionsSharedBy(oneFields, otherFields, others = []) {
  const pair = [sampleWord('one', oneFields), sampleWord('other', otherFields)];
  return DIRECTIONS.filter((direction) => fairPairing([...pair, ...others], direction)(...pair));
}

test.each([
  ['en', 'cat', 'cat'],
  ['en', 'house', 'home, house'],
  ['en', 'this (m.)', 'this (f., near)'],
  ['en', 'The Sun', 'sun'],
  ['de', 'das Haus', 'Haus'],
  ['tr', 'İmam', 'imam'],
  ['tr', 'Işık', 'ışık'],
  ['fr', 'l’eau', 'eau'],
  ['id', 'guru', 'guru (pr.)'],
])('words never meet if their %s translations are "%s" and "%s"', (lang, one, other) => {
  const meaning = (en, text) => ({ translations: { en, [lang]: text } });
  expect(directionsSharedBy(meaning('first', one), meaning('second', other))).toEqual([]);
});

test('equal letters in two different languages are no shared sense', () => {
  const poison = { translations: { en: 'poison', de: 'Gift' } };
  const gift = { translations: { en: 'gift', de: 'Geschenk' } };
  expect(directionsSharedBy(poison, gift)).toEqual(DIRECTIONS);
});

test('مِنْ and مَنْ are two words', () => {
  const from = { arabic: 'مِنْ', transliteration: 'min' };
  expect(directionsSharedBy(from, { arabic: 'مَنْ', transliteration: 'man' })).toEqual(DIRECTIONS);
});

describe.each(['plural', 'present'])('a word with a %s', (kind) => {
  const form = { arabic: 'طُلَّابٌ', transliteration: 'ṭullābun' };

  test('never meets the entry for that form', () => {
    expect(directionsSharedBy({ [kind]: form }, form)).toEqual([]);
  });

  test('never meets a word with the same form', () => {
    expect(directionsSharedBy({ [kind]: form }, { [kind]: form })).toEqual([]);
  });
});

describe('a word that is taught twice', () => {
  const eye = { arabic: 'عَيْنٌ', transliteration: 'ʿaynun', translations: { en: 'eye' } };
  const spring = { ...eye, translations: { en: 'spring' } };

  test('never meets its twin', () => {
    expect(directionsSharedBy(eye, spring)).toEqual([]);
  });

  test('never meets a synonym of its twin', () => {
    expect(directionsSharedBy(eye, { translations: { en: 'spring' } }, [sampleWord('twin', spring)])).toEqual(
      [],
    );
  });
});

test.each([
  ['ʿalā', 'ʿalā'],
  ['sayfun', 'ṣayfun'],
  ['tīnun', 'ṭīnun'],
  ['dalla', 'ḍalla'],
  ['dhalla', 'ẓalla'],
  ['kalbun', 'qalbun'],
])('%s and %s meet in writing, but not in a listening question', (one, other) => {
  expect(directionsSharedBy({ transliteration: one }, { transliteration: other })).toEqual([
    'ar2tr',
    'tr2ar',
  ]);
});
