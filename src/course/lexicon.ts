// The course's words and verb tables.

import memoize from 'lodash/memoize';

import type { WordLookup } from '@/models/compose-quiz';
import type { ConjugationForm, ConjugationVerb, Tense, Word } from '@/models/content';
import type { Lang } from '@/models/language';
import { createSearch, type WordSearch } from '@/models/search';

import type { Catalog } from './catalog';
import { finder } from './finder';

export type LexiconData = {
  words: readonly Word[];
  verbs: readonly ConjugationVerb[];
  forms: readonly ConjugationForm[];
};

export type Lexicon = WordLookup & {
  searchIn: (lang: Lang) => WordSearch;
  verbs: readonly ConjugationVerb[];
  verb: (verbId: string) => ConjugationVerb;
  formsOf: (verbId: string, tense: Tense) => ConjugationForm[];
};

export function createLexicon({ words, verbs, forms }: LexiconData, catalog: Catalog): Lexicon {
  const word = finder(words, 'word');
  const wordsOf = memoize((bookId: number) => catalog.wordIdsOf(bookId).map(word));
  return {
    words,
    word,
    wordsInBookOf: ({ lessonId }) => wordsOf(catalog.lesson(lessonId).bookId),
    searchIn: memoize((lang: Lang) => createSearch(words, lang)),
    verbs,
    verb: finder(verbs, 'verb'),
    formsOf: (verbId, tense) => forms.filter((form) => form.verbId === verbId && form.tense === tense),
  };
}
