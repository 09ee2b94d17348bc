// The five languages of menus and translations.

export const LANGS = ['en', 'de', 'tr', 'fr', 'id'] as const;
export type Lang = (typeof LANGS)[number];

/** A text in every language. Only English is certain to be there. */
export type Localized = { en: string } & Partial<Record<Lang, string>>;

export type LocalText = { text: string; isFallback: boolean };

export function localize(texts: Localized, lang: Lang): LocalText {
  const text = texts[lang];
  return text ? { text, isFallback: false } : { text: texts.en, isFallback: true };
}

export function langOfDevice(languageCode: string | null | undefined): Lang {
  // Android still reports Indonesian by its withdrawn code.
  const code = languageCode === 'in' ? 'id' : languageCode;
  return LANGS.find((lang) => lang === code) ?? 'en';
}
