// Folds words, and what people type for them, to the letters that both have in common.

import deburr from 'lodash/deburr';

import { spokenFormsOf, type Word } from './content';
import { localize, type Lang } from './language';
import { bareSense, sensesIn } from './likeness';

/** One way of matching: the keys that it gives a word, the closest first, and those of a typed text. */
export type Folding = {
  keysOf: (word: Word, lang: Lang) => string[][];
  keysOfQuery: (query: string, lang: Lang) => string[];
};

/** Replaces each of the letters on the right with the text on the left. */
function letterSwap(swaps: Record<string, string>): (text: string) => string {
  const table = new Map(Object.entries(swaps).flatMap(([to, from]) => [...from].map((each) => [each, to])));
  const letters = new RegExp(`[${[...table.keys()].join('')}]`, 'g');
  return (text) => text.replace(letters, (letter) => table.get(letter) ?? letter);
}

const ARABIC_LETTER = /[\u0621-\u06d5]/;
// Vowel marks, Quranic signs, the joining stroke and invisible controls.
const ARABIC_MARKS = /[\u064b-\u065f\u0670\u06d6-\u06ed\u0640\u200c-\u200f]/g;
// The later letters of each group are those of Persian and Urdu keyboards.
const toArabicKeyboard = letterSwap({ ا: 'أإآٱ', ه: 'ةۃہھۀۂە', ي: 'ىیےې', ئ: 'ۓ', ك: 'کڪ' });
const hamzaAsItsSeat = letterSwap({ و: 'ؤ', ي: 'ئ', '': 'ء' });
const hamzaAsAlif = letterSwap({ ا: 'ؤئء' });

function arabicKeys(text: string): string[] {
  const bare = toArabicKeyboard(text.replace(ARABIC_MARKS, ''))
    .replace(/[^\u0621-\u06d3]+/g, ' ')
    .trim();
  return [bare, bare.replace(/(^| )ال(?=\S\S)/g, '$1')].flatMap((key) => [
    hamzaAsItsSeat(key),
    hamzaAsAlif(key),
  ]);
}

const withoutDots = letterSwap({ h: 'ḥ', s: 'ṣ', d: 'ḍ', t: 'ṭ', z: 'ẓ', '': 'ʿʾ' });
const umlautsSpelledOut = letterSwap({ ae: 'ä', oe: 'ö', ue: 'ü' });

function plainLatin(text: string): string {
  return deburr(withoutDots(text.toLowerCase()))
    .replace(/[^a-z0-9]+/g, ' ')
    .trim();
}

function plainSounds(transliteration: string): string {
  return plainLatin(transliteration.replace(/['‘’`´·-]/g, ''));
}

/** As it is shown, and as it is said in pause and without its article: ash-shamsu, al-shamsu, shams. */
function soundKeys(transliteration: string): string[] {
  const article = /(^| )a?[^ aiu]{1,2}-(?=\S)/g;
  const inPause = transliteration.replace(article, '$1').replace(/(?:(a)tun?|un?)(?= |$)/g, '$1');
  return [transliteration, transliteration.replace(article, '$1al'), inPause].map(plainSounds);
}

function meaningKeys(translation: string, lang: Lang): string[] {
  const keys = [...sensesIn(translation, lang), translation.toLowerCase()];
  return (lang === 'de' ? [...keys, ...keys.map(umlautsSpelledOut)] : keys).map(plainLatin);
}

const BY_ARABIC: Folding = {
  keysOf: (word) => spokenFormsOf(word).map((form) => arabicKeys(form.arabic)),
  keysOfQuery: arabicKeys,
};

const BY_LATIN: Folding = {
  keysOf: (word, lang) => [
    meaningKeys(localize(word.translations, lang).text, lang),
    ...spokenFormsOf(word).map((form) => soundKeys(form.transliteration)),
  ],
  keysOfQuery: (query, lang) => [
    plainLatin(query),
    plainLatin(bareSense(query, lang)),
    plainSounds(query),
    plainSounds(query.replace(/^al[ -]/i, '')),
  ],
};

export function foldingFor(query: string): Folding {
  return ARABIC_LETTER.test(query) ? BY_ARABIC : BY_LATIN;
}
