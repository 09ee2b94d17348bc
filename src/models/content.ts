// The shapes of the bundled course, as `npm run content` writes them.

import type { Localized } from './language';

export const PARTS_OF_SPEECH = ['noun', 'verb', 'particle', 'adjective', 'phrase'] as const;
export type PartOfSpeech = (typeof PARTS_OF_SPEECH)[number];

/** Entries whose meaning stands out among ordinary words, so that a question sets them beside their like. */
export const WORD_KINDS = ['place', 'grammar'] as const;
export type WordKind = (typeof WORD_KINDS)[number];

export type Book = { id: number; order: number; titles: Localized };

export type Lesson = {
  id: number;
  bookId: number;
  number: number;
  titles: Localized;
  /** In lesson order. Lets Home count progress before the words are loaded. */
  wordIds: string[];
};

export type Spoken = { arabic: string; transliteration: string; audioFile: string };

export type Word = Spoken & {
  id: string;
  lessonId: number;
  order: number;
  pos: PartOfSpeech;
  kind?: WordKind;
  translations: Localized;
  plural?: Spoken;
  present?: Spoken;
};

export type FormKind = 'plural' | 'present';
export type OtherForm = Spoken & { kind: FormKind };

/** A noun's plural or a verb's present. No word has both. */
export function otherFormOf({ plural, present }: Word): OtherForm | undefined {
  return plural ? { ...plural, kind: 'plural' } : present && { ...present, kind: 'present' };
}

export function spokenFormsOf(word: Word): Spoken[] {
  const other = word.plural ?? word.present;
  return other ? [word, other] : [word];
}

export const TENSES = ['past', 'present'] as const;
export type Tense = (typeof TENSES)[number];

// prettier-ignore
export const PERSONS = [
  '3ms', '3md', '3mp', '3fs', '3fd', '3fp', '2ms', '2md', '2mp', '2fs', '2fd', '2fp', '1s', '1p',
] as const;
export type Person = (typeof PERSONS)[number];

export type ConjugationVerb = {
  id: string;
  /** The three root letters, separated by spaces. */
  root: string;
  meaning: Localized;
  patternNote: Localized;
  wordId?: string;
};

export type ConjugationForm = Spoken & { verbId: string; tense: Tense; person: Person };
