import { LANGS } from '@/models/language';

import { MENUS } from './menus';

/** Every text by its path, with counted ones filled in. */
function textsOf(table, prefix = '') {
  return Object.entries(table).flatMap(([key, value]) => {
    if (typeof value === 'object') {
      return textsOf(value, `${prefix}${key}.`);
    }
    return [[`${prefix}${key}`, typeof value === 'function' ? value(7, 9) : value]];
  });
}

const english = new Map(textsOf(MENUS.en));

const COGNATES = {
  de: ['Pause', 'Plural', 'Quiz', 'System', 'Verb'],
  tr: [],
  fr: ['Correct', 'Pause', 'Questions', 'Quiz', 'Score'],
  id: [],
};

describe.each(LANGS.filter((lang) => lang !== 'en'))('the %s menus', (lang) => {
  const texts = textsOf(MENUS[lang]);

  test('leave nothing in English but true cognates', () => {
    const untranslated = texts.filter(([path, text]) => text === english.get(path)).map(([, text]) => text);
    expect(new Set(untranslated)).toEqual(new Set(COGNATES[lang]));
  });

  test('have every text, with the same numbers in it', () => {
    const numbersIn = (text) => (text.match(/\d+/g) ?? []).sort();
    const outline = (entries) => new Map([...entries].map(([path, text]) => [path, text && numbersIn(text)]));
    expect(outline(texts)).toEqual(outline(english));
  });
});

test.each([
  ['en', ['0 words', '1 word', '2 words']],
  ['de', ['0 Wörter', '1 Wort', '2 Wörter']],
  ['fr', ['0 mot', '1 mot', '2 mots']],
  ['tr', ['0 kelime', '1 kelime', '2 kelime']],
  ['id', ['0 kata', '1 kata', '2 kata']],
])('%s counts %j', (lang, expected) => {
  expect([0, 1, 2].map((count) => MENUS[lang].words(count))).toEqual(expected);
});
