// Finds words by their Arabic, their transliteration or their meaning.

import memoize from 'lodash/memoize';
import uniq from 'lodash/uniq';

import type { Word } from './content';
import { localize, type Lang } from './language';
import { foldingFor, type Folding } from './search-keys';

/** Each field holds its keys as `| one | two words |`, so that every kind of match is one `includes`. */
type Entry = { word: Word; fields: string[]; all: string };

const FIELD_COUNT = 3;

/** From the best kind of match to the worst. */
function patternsOf(key: string): string[] {
  return [`| ${key} |`, ` ${key} `, `| ${key}`, ` ${key}`, key];
}

function entryOf(word: Word, folding: Folding, lang: Lang): Entry {
  const fields = folding.keysOf(word, lang).map((keys) => `| ${uniq(keys).join(' | ')} |`);
  return { word, fields, all: fields.join('') };
}

/** Gives an entry's rank for one key of a query: the lower the better, and Infinity for no match. */
function ranker(key: string): (entry: Entry) => number {
  const pieces = key.split(' ');
  const patterns = patternsOf(key);
  return ({ fields, all }) => {
    if (!pieces.every((piece) => all.includes(piece))) {
      return Infinity;
    }
    const pattern = patterns.find((each) => all.includes(each));
    if (pattern === undefined) {
      // Several words may come in any order, if each starts a word.
      return pieces.every((piece) => all.includes(` ${piece}`)) ? patterns.length * FIELD_COUNT : Infinity;
    }
    return patterns.indexOf(pattern) * FIELD_COUNT + fields.findIndex((field) => field.includes(pattern));
  };
}

export type WordSearch = (query: string) => string[];

/** The search gives word ids, best match first and ties in course order. */
export function createSearch(words: readonly Word[], lang: Lang): WordSearch {
  const entriesFor = memoize((folding: Folding) => words.map((word) => entryOf(word, folding, lang)));

  return (typed) => {
    const query = typed.normalize('NFKC').trim();
    const folding = foldingFor(query);
    const rankers = uniq(folding.keysOfQuery(query, lang)).filter(Boolean).map(ranker);
    // Among equals, typed vowels and accents decide: مَنْ before مِنْ, and "schön" before "schon".
    const isAsTyped = ({ arabic, translations }: Word): boolean =>
      arabic.includes(query) || localize(translations, lang).text.includes(query);

    const matches: { wordId: string; rank: number }[] = [];
    for (const entry of entriesFor(folding)) {
      const rank = rankers.reduce((best, rankOf) => Math.min(best, rankOf(entry)), Infinity);
      if (rank < Infinity) {
        matches.push({ wordId: entry.word.id, rank: isAsTyped(entry.word) ? rank : rank + 0.5 });
      }
    }
    return matches.sort((one, other) => one.rank - other.rank).map(({ wordId }) => wordId);
  };
}
