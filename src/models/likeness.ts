// Reduces a word to the keys by which it can be mistaken for another: its senses and its sound.

import type { Spoken, Word } from './content';
import { LANGS, localize, type Lang } from './language';

const LEADING_ARTICLE: Record<Lang, RegExp> = {
  en: /^(the|an?|to) /,
  de: /^(der|die|das|eine?) /,
  tr: /^bir /,
  fr: /^((les?|la|une?|des) |l')/,
  id: /^(para|sang|seorang|sebuah) /,
};

/** Without case or article. */
export function bareSense(sense: string, lang: Lang): string {
  return (
    sense
      .trim()
      .toLowerCase()
      // Lower-casing without a locale leaves the four Turkish i letters in three shapes.
      .replace(/ı|i\u0307/g, 'i')
      .replace(/’/g, "'")
      .replace(/\s+/g, ' ')
      .replace(LEADING_ARTICLE[lang], '')
  );
}

export function sensesIn(translation: string, lang: Lang): string[] {
  return translation
    .replace(/\([^)]*\)|\[[^\]]*\]|[?!…]/g, ' ')
    .split(',')
    .map((sense) => bareSense(sense, lang));
}

/** One key for each sense in each language. */
export function senseKeys(word: Word): string[] {
  return LANGS.flatMap((lang) =>
    sensesIn(localize(word.translations, lang).text, lang).map((sense) => `${lang}:${sense}`),
  );
}

export function spellingKey({ arabic }: Spoken): string {
  return arabic;
}

const HEARD_AS: Record<string, string> = { ṣ: 's', ṭ: 't', ḍ: 'd', ẓ: 'dh', q: 'k' };

/** Equal for forms that sound the same, or differ only in consonants that a beginner's ear confuses. */
export function soundKey({ transliteration }: Spoken): string {
  return transliteration.replace(/[ṣṭḍẓq ·-]/g, (sign) => HEARD_AS[sign] ?? '');
}
