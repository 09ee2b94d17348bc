// Holds one entry against the dictionaries.

import { withoutStrokes } from '../../arabic/joining-stroke';
import type { CellsOf } from '../tables';
import type { Dictionary, Headword, Listing, Role } from './references';
import { agrees } from './spelling';
import {
  isSoundPlural,
  nounStems,
  phraseStems,
  soundSingulars,
  withMasculine,
  withoutArticle,
} from './word-forms';

export type Verdict = 'confirmed' | 'disagreement' | 'not found';
export type Column = 'arabic' | 'plural' | 'present';

export type Finding = {
  column: Column;
  verdict: Verdict;
  /** Empty for a confirmed cell, as are the headwords. */
  cause: string;
  theirs: Headword[];
};

type Outcome = Omit<Finding, 'column'>;
type Entry = CellsOf<'entries'>;
type Search = { agreeing: Headword[]; sameLetters: Headword[] };

const CONFIRMED: Outcome = { verdict: 'confirmed', cause: '', theirs: [] };
const ANY_ROLE: Role[] = ['singular', 'plural', 'past', 'present'];

function wordsOf(cell: string): string[] {
  return cell.split(' ').map(withoutStrokes);
}

/** The word as we spell it comes first among the spellings, and its likeliest role among the roles. */
function search(dictionary: Dictionary, spellings: string[], roles: Role[]): Search {
  const listed = (spelling: string): Listing[] =>
    dictionary(spelling).filter(({ role }) => roles.includes(role));
  const agreeing = spellings.flatMap((ours) => listed(ours).filter(({ arabic }) => agrees(ours, arabic)));
  // With other vowels, a stem or a word in a lesser role is more likely another word than a sign of a fault.
  const sameLetters = withoutArticle(spellings[0] ?? '')
    .flatMap(listed)
    .filter(({ role }) => role === roles[0]);
  return {
    agreeing: agreeing.map(({ headword }) => headword),
    sameLetters: sameLetters.map(({ headword }) => headword),
  };
}

function judge(word: string, { agreeing, sameLetters }: Search): Outcome {
  if (agreeing.length > 0) {
    return CONFIRMED;
  }
  return sameLetters.length > 0
    ? { verdict: 'disagreement', cause: `${word} has other vowels there`, theirs: sameLetters }
    : { verdict: 'not found', cause: `${word} is not listed`, theirs: [] };
}

function worstOf(outcomes: Outcome[]): Outcome {
  const first = (verdict: Verdict): Outcome | undefined => outcomes.find((each) => each.verdict === verdict);
  return first('disagreement') ?? first('not found') ?? CONFIRMED;
}

function checkWords(dictionary: Dictionary, words: string[]): Outcome {
  return worstOf(words.map((word) => judge(word, search(dictionary, phraseStems(word), ANY_ROLE))));
}

/** Few pronouns and inflected verbs are listed, so the same letters are mostly those of an unrelated noun. */
function checkFunctionWords(dictionary: Dictionary, words: string[]): Outcome {
  const outcome = checkWords(dictionary, words);
  return outcome.verdict === 'disagreement' ? { ...outcome, verdict: 'not found' } : outcome;
}

/** The tables have no column for it, but Turkish shows the plural on every noun. */
function isPluralEntry({ plural, en, tr }: Entry): boolean {
  return !plural && !en.includes('dual') && (/\bpl\./.test(en) || /^[^,(]*l[ae]r( \(|,|$)/.test(tr));
}

function checkPluralEntry(dictionary: Dictionary, word: string): Outcome {
  const asPlural = search(dictionary, withoutArticle(word), ['plural']);
  const asSoundPlural = search(dictionary, soundSingulars(word).flatMap(nounStems), ['singular']);
  if (asPlural.agreeing.length + asSoundPlural.agreeing.length > 0) {
    return CONFIRMED;
  }
  const { agreeing } = search(dictionary, withoutArticle(word), ['singular']);
  return agreeing.length > 0 && asPlural.sameLetters.length === 0
    ? { verdict: 'not found', cause: `${word} is listed, but not as a plural`, theirs: agreeing }
    : judge(word, asPlural);
}

function isPassive({ arabic, present }: Entry): boolean {
  return present !== '' && /^.\u064F/.test(arabic);
}

function checkHeadword(dictionary: Dictionary, entry: Entry): Outcome {
  const words = wordsOf(entry.arabic);
  const [word = ''] = words;
  if (isPassive(entry)) {
    return { verdict: 'not found', cause: 'the dictionaries list no passives', theirs: [] };
  }
  if (entry.present) {
    return judge(word, search(dictionary, [word], ['past']));
  }
  if (entry.pos === 'particle' || entry.pos === 'verb') {
    return checkFunctionWords(dictionary, words);
  }
  if (words.length > 1 || entry.pos === 'phrase') {
    return checkWords(dictionary, words);
  }
  if (isPluralEntry(entry)) {
    return checkPluralEntry(dictionary, word);
  }
  const stems = [...nounStems(word), ...(entry.plural ? [] : soundSingulars(word))];
  return judge(word, search(dictionary, stems, entry.plural ? ['singular'] : ['singular', 'plural']));
}

function checkBelongs(form: string, { agreeing, sameLetters }: Search, name: string): Outcome {
  const headwords = agreeing.length > 0 ? agreeing : sameLetters;
  const listed = headwords.flatMap(({ forms }) => forms);
  if (withoutArticle(form).some((ours) => listed.some((theirs) => agrees(ours, theirs)))) {
    return CONFIRMED;
  }
  return listed.length > 0
    ? { verdict: 'disagreement', cause: `${form} is not its ${name} there`, theirs: headwords }
    : { verdict: 'not found', cause: `no ${name} is listed`, theirs: headwords };
}

function checkPlural(dictionary: Dictionary, entry: Entry): Outcome {
  const [singular = ''] = wordsOf(entry.arabic);
  const [plural = '', ...rest] = wordsOf(entry.plural);
  const singulars = search(dictionary, withMasculine(singular), ['singular']);
  const isRegular = isSoundPlural(plural, singular);
  return worstOf([
    isRegular ? CONFIRMED : checkBelongs(plural, singulars, 'plural'),
    checkWords(dictionary, rest),
  ]);
}

function checkPresent(dictionary: Dictionary, entry: Entry): Outcome {
  const [past = '', ...preposition] = wordsOf(entry.arabic);
  const [present = '', ...presentPreposition] = wordsOf(entry.present);
  if (preposition.join(' ') !== presentPreposition.join(' ')) {
    return { verdict: 'disagreement', cause: 'the past has another preposition', theirs: [] };
  }
  return checkBelongs(present, search(dictionary, isPassive(entry) ? [] : [past], ['past']), 'present');
}

/** One finding for each Arabic cell that is filled. */
export function compareEntry(dictionary: Dictionary, entry: Entry): Finding[] {
  const checks = { arabic: checkHeadword, plural: checkPlural, present: checkPresent };
  return (['arabic', 'plural', 'present'] as const)
    .filter((column) => entry[column])
    .map((column) => ({ column, ...checks[column](dictionary, entry) }));
}
