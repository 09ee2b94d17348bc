// Reduces a word to the keys by which it can be mistaken for another: its senses and its sound.

import type { Word } from './content';
import { LANGS, localize, type Lang } from './language';

const LEADING_ARTICLE: Record<Lang, RegExp> = {
  en: /^(the|an?|to) /,
  de: /^(der|die|das|eine?) /,
  tr: /^bir /,
  fr: /^((les?|la|une?|des) |l')/,
  id: /^(para|sang|seorang|sebuah) /,
};

function sensesIn(translation: string, lang: Lang): string[] {
  const plain = translation
    .replace(/\([^)]*\)|\[[^\]]*\]|[?!…]/g, ' ')
    .toLowerCase()
    // Lower-casing without a locale leaves the four Turkish i letters in three shapes.
    .replace(/ı|i\u0307/g, 'i')
    .replace(/’/g, "'");
  return plain
    .split(',')
    .map((sense) => sense.trim().replace(/\s+/g, ' ').replace(LEADING_ARTICLE[lang], ''));
}

/** One key for each sense in each language, without case, articles or brackets. */
export function senseKeys(word: Word): string[] {
  return LANGS.flatMap((lang) =>
    sensesIn(localize(word.translations, lang).text, lang).map((sense) => `${lang}:${sense}`),
  );
}

const HEARD_AS: Record<string, string> = { ṣ: 's', ṭ: 't', ḍ: 'd', ẓ: 'dh', q: 'k' };

/** Equal for words that sound the same, or differ only in consonants that the voice does not keep apart. */
export function soundKey(word: Word): string {
  return word.transliteration.replace(/[ṣṭḍẓq ·-]/g, (sign) => HEARD_AS[sign] ?? '');
}
