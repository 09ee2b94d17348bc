// Loads the reference dictionaries and finds words in them by their letters.

import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { parse } from 'csv-parse/sync';
import groupBy from 'lodash/groupBy';

import { lettersOf } from './spelling';

export type Headword = {
  arabic: string;
  isVerb: boolean;
  /** A noun's plurals, or a verb's presents. */
  forms: string[];
  english?: string;
};

export type Role = 'singular' | 'plural' | 'past' | 'present';

/** One spelling in a dictionary: a headword, or one of its forms. */
export type Listing = { arabic: string; role: Role; headword: Headword };

export type Dictionary = (word: string) => Listing[];

function readRows(dir: string, name: string): string[][] {
  return parse(readFileSync(join(dir, name)), { delimiter: '\t', quote: false, from_line: 2 });
}

/** Entries like "+ات" stand for a sound plural, which counts as regular anyway. */
function splitForms(cell: string): string[] {
  return cell.split(/\s*\|\s*/).filter((form) => form && !/^[+ـ]|^(ون|ات)$/.test(form));
}

export function readHeadwords(dir: string): Headword[] {
  return [
    ...readRows(dir, 'lexicon.tsv').map(([arabic = '', pos, forms = '', english]) => ({
      arabic,
      isVerb: pos === 'verb',
      forms: splitForms(forms),
      english,
    })),
    ...readRows(dir, 'nouns.tsv').map(([arabic = '', forms = '']) => ({
      arabic,
      isVerb: false,
      forms: splitForms(forms),
    })),
    ...readRows(dir, 'verbs.tsv').map(([arabic = '', forms = '']) => ({
      arabic,
      isVerb: true,
      forms: splitForms(forms),
    })),
  ];
}

function listingsOf(headword: Headword): Listing[] {
  const { arabic, isVerb, forms } = headword;
  return [
    { arabic, role: isVerb ? 'past' : 'singular', headword },
    ...forms.map((form): Listing => ({ arabic: form, role: isVerb ? 'present' : 'plural', headword })),
  ];
}

export function toDictionary(headwords: Headword[]): Dictionary {
  const byLetters = groupBy(headwords.flatMap(listingsOf), ({ arabic }) => lettersOf(arabic));
  return (word) => byLetters[lettersOf(word)] ?? [];
}
