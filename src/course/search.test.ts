import * as fc from 'fast-check';

import { LANGS } from '@/models/language';
import { createSearch } from '@/models/search';

import { bundledLexicon } from './bundled-lexicon';

const { words, word, searchIn } = bundledLexicon;
const arabicFor = (query, lang = 'en') => searchIn(lang)(query).map((wordId) => word(wordId).arabic);

test.each([
  ['كتاب', 'en', 'كِتَابٌ'],
  ['الكتاب', 'en', 'كِتَابٌ'],
  ['الْكِتَابُ', 'en', 'كِتَابٌ'],
  ['کتاب', 'en', 'كِتَابٌ'],
  ['ﻛﺘﺎﺏ', 'en', 'كِتَابٌ'],
  ['اخ', 'en', 'أَخٌ'],
  ['الإخ', 'en', 'أَخٌ'],
  ['مستشفي', 'en', 'مُسْتَشْفًى'],
  ['کرسی', 'en', 'كُرْسِيٌّ'],
  ['سياره', 'en', 'سَيَّارَةٌ'],
  ['سیارہ', 'en', 'سَيَّارَةٌ'],
  ['سوال', 'en', 'سُؤَالٌ'],
  ['سئال', 'en', 'سُؤَالٌ'],
  ['يابان', 'en', 'الْيَابَانُ'],
  ['مَنْ', 'en', 'مَنْ'],
  ['مِن', 'en', 'مِنْ'],
  ['أقمار', 'en', 'قَمَرٌ'],
  ['يغسل', 'en', 'غَسَلَ'],
  ['kitab', 'en', 'كِتَابٌ'],
  ['miftāḥun', 'en', 'مِفْتَاحٌ'],
  ["'ayn", 'en', 'عَيْنٌ'],
  ['al-shams', 'en', 'شَمْسٌ'],
  ['sayyara', 'en', 'سَيَّارَةٌ'],
  [' Book ', 'en', 'كِتَابٌ'],
  ['the door', 'en', 'بَابٌ'],
  ['write', 'en', 'كَتَبَ'],
  ['KİTAP', 'tr', 'كِتَابٌ'],
  ['KAPI', 'tr', 'بَابٌ'],
  ['kopek', 'tr', 'كَلْبٌ'],
  ['ecole', 'fr', 'مَدْرَسَةٌ'],
  ["l'école", 'fr', 'مَدْرَسَةٌ'],
  ['soeur', 'fr', 'أُخْتٌ'],
  ['schlussel', 'de', 'مِفْتَاحٌ'],
  ['schluessel', 'de', 'مِفْتَاحٌ'],
  ['strasse', 'de', 'شَارِعٌ'],
  ['rumah', 'id', 'بَيْتٌ'],
])('"%s" in %s finds %s first', (query, lang, arabic) => {
  expect(arabicFor(query, lang)[0]).toBe(arabic.normalize('NFC'));
});

test.each(['.*', '(', '\\', '|', '[a-z]+q', 'b..k.zz', 'ـ', 'َ', 'qqqq'])(
  '"%s" is text, and finds nothing',
  (query) => {
    expect(arabicFor(query)).toEqual([]);
  },
);

test('any text gives each word once at most', () => {
  const property = fc.property(fc.string({ unit: 'grapheme' }), (query) => {
    const found = searchIn('en')(query);
    expect(new Set(found).size).toBe(found.length);
  });
  fc.assert(property, { seed: 6 });
});

describe('every entry is found by', () => {
  const withoutMarks = (text) => text.normalize('NFD').replace(/[\p{M}ʿʾـ]/gu, '');
  const formsOf = (entry) => [entry, entry.plural, entry.present].filter(Boolean);

  // Whether an entry matches does not depend on the others, so each is looked for by itself.
  function missed(queriesOf, lang = 'en') {
    return words.flatMap((entry) => {
      const find = createSearch([entry], lang);
      return queriesOf(entry)
        .filter((query) => find(query).length === 0)
        .map((query) => `${entry.id} ${query}`);
    });
  }

  test('the bare Arabic of each of its forms', () => {
    expect(missed((entry) => formsOf(entry).flatMap(({ arabic }) => [arabic, withoutMarks(arabic)]))).toEqual(
      [],
    );
  });

  test('the plain transliteration of each of its forms', () => {
    expect(missed((entry) => formsOf(entry).map((form) => withoutMarks(form.transliteration)))).toEqual([]);
  });

  test.each(LANGS)('each of its senses in %s, also in capitals and without accents', (lang) => {
    const sensesOf = (entry) => entry.translations[lang].replace(/\(.*?\)/g, '').split(',');
    const typings = (sense) => [sense, sense.toLocaleUpperCase(lang), withoutMarks(sense)];
    expect(missed((entry) => sensesOf(entry).flatMap(typings), lang)).toEqual([]);
  });
});
