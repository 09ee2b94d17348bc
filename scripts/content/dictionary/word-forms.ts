// Regular endings and attachments, which dictionaries do not list. Patterns expect NFC: vowel before shadda.

import uniq from 'lodash/uniq';

import { agrees } from './spelling';

type Rewrite = [RegExp, string];

const ARTICLE: Rewrite[] = [
  [/^ال[ِْ]/, ''],
  [/^ال(.[َُِ])ّ/, '$1'],
];

const ATTACHED_PARTICLE: Rewrite[] = [
  [/^(وَ|فَ|بِ|لِ|كَ)(?=.{4})/, ''],
  [/^لِل/, 'ال'],
];

const ATTACHED_PRONOUN: Rewrite[] = [
  [/(?<=.{3})(كَ|كِ|كُمْ|هُ|هِ|هَا|هُمْ|هِمْ|نَا|نِي|ي)$/, ''],
  [/َت[َُِ]?(كَ|كِ|كُمْ|هُ|هِ|هَا|هُمْ|هِمْ|نَا|ي)$/, 'َة'],
  [/َيْ(كَ|كِ|كُمْ|هِ|هَا|هِمْ|نَا)$/, 'َى'],
];

const ENDING: Rewrite[] = [
  [/ً(ّ?)ا$/, '$1'],
  [/ٍ(ّ?)$/, '$1'],
  [/َ(ّ?)(انِ|يْنِ)$/, '$1'],
  [/َت(َانِ|َيْنِ)$/, 'َة'],
];

const FEMININE: Rewrite[] = [
  [/َ(ّ?)ة.?$/, '$1'],
  [/َاة.?$/, 'َى'],
];

const RELATIVE_ADJECTIVE: Rewrite[] = [[/ِ(ّ?)ي[ً-ِ]?ّ$/, '$1']];

const SOUND_PLURAL: Rewrite[] = [
  [/ُ(ّ?)و$/, '$1'],
  [/َ(ّ?)وْنَ$/, 'َ$1ى'],
  [/(?:ُ(ّ?)ونَ|ِ(ّ?)ينَ)$/, '$1$2'],
  [/ُ(ّ?)ونَ$/, 'ِ$1ي'],
  [/َ(ّ?)ات.?$/, '$1'],
  [/َ(ّ?)ات.?$/, 'َ$1ة'],
  [/^(..)(.)[َُِ](.)َات.?$/, '$1$2ْ$3َة'],
  [/َاوَات.?$/, 'َاء'],
  [/َ(ّ?)يَات.?$/, 'َ$1ى'],
  [/َوَات.?$/, 'َا'],
  [/َ[وي]َات.?$/, 'َاة'],
];

const MASCULINE: Rewrite[] = [
  [/^(.)َ(.)ْ(.)َاءُ$/, 'أَ$1ْ$2َ$3'],
  [/^(.َ.ْ.َ)ى$/, '$1ان'],
];

const PERSON_PREFIX: Rewrite[] = [[/^[أتن](?=[َُ])/, 'ي']];

function rewrite(word: string, rules: Rewrite[]): string[] {
  return rules.filter(([pattern]) => pattern.test(word)).map(([pattern, to]) => word.replace(pattern, to));
}

/** The word itself, and what is left of it as each group of rules is applied in turn. */
function peel(word: string, groups: Rewrite[][]): string[] {
  return groups.reduce(
    (forms, rules) => uniq(forms.flatMap((form) => [form, ...rewrite(form, rules)])),
    [word],
  );
}

export function withoutArticle(word: string): string[] {
  return peel(word, [ARTICLE]);
}

/** The forms under which a dictionary may list a noun or adjective. */
export function nounStems(word: string): string[] {
  return peel(word, [ARTICLE, ENDING, FEMININE, RELATIVE_ADJECTIVE]);
}

/** A feminine colour or state shares its plural with the masculine, where dictionaries list it. */
export function withMasculine(singular: string): string[] {
  return peel(singular, [ARTICLE, MASCULINE]);
}

/** The singulars of which the word would be the sound plural. */
export function soundSingulars(word: string): string[] {
  return withoutArticle(word).flatMap((form) => rewrite(form, SOUND_PLURAL));
}

export function isSoundPlural(plural: string, singular: string): boolean {
  return soundSingulars(plural).some((stem) => withoutArticle(singular).some((form) => agrees(form, stem)));
}

/** The forms under which a dictionary may list a word of any kind, as it stands in a phrase. */
export function phraseStems(word: string): string[] {
  return peel(word, [
    ATTACHED_PARTICLE,
    ARTICLE,
    ATTACHED_PRONOUN,
    SOUND_PLURAL,
    ENDING,
    FEMININE,
    RELATIVE_ADJECTIVE,
    PERSON_PREFIX,
  ]);
}
