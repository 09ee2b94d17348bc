// Rules for single cells: Arabic, translations and fixed choices.

import { type Lang, LANGS } from '@/models/language';

import { transliterate } from '../arabic/transliterate';
import { findDamage } from './spreadsheet-damage';

const MAX_SENSES = 3;
/** The app splits at commas only, and would let two synonyms share a question. */
const OTHER_SEPARATOR = /[;/|،؛，；]/;

export function checkChoice(column: string, value: string, choices: readonly string[]): string | false {
  return !choices.includes(value) && `${column} "${value}" is not one of ${choices.join(', ')}`;
}

function checkFilled(column: string, value: string): string | false {
  return !value && `${column} is empty`;
}

export function checkArabic(column: string, arabic: string): string | false {
  if (!arabic) {
    return checkFilled(column, arabic);
  }
  try {
    transliterate(arabic);
    return false;
  } catch (error) {
    return `${column}: ${(error as Error).message}`;
  }
}

function translationProblem(text: string): string | false {
  if (/\p{Script=Arabic}/u.test(text)) {
    return 'has Arabic script, which would give the answer away in a quiz';
  }
  const outsideBrackets = text.replace(/\([^()]*\)/g, '');
  if (/[()]/.test(outsideBrackets)) {
    return 'has unbalanced or nested brackets';
  }
  const [separator] = OTHER_SEPARATOR.exec(outsideBrackets) ?? [];
  if (separator) {
    return `has "${separator}" outside brackets; put a comma (,) between senses`;
  }
  const senses = outsideBrackets.split(',');
  if (senses.length > MAX_SENSES) {
    return `has ${senses.length} senses, and at most ${MAX_SENSES} are allowed`;
  }
  return senses.some((sense) => !/[\p{L}\p{N}]/u.test(sense)) && 'has a sense with nothing outside brackets';
}

/** One text in each language, of which only the English is required. */
function checkLocalized(
  textOf: (lang: Lang) => [column: string, text: string],
  findProblem: (text: string) => string | false,
): (string | false)[] {
  const problems = LANGS.map(textOf).map(([column, text]) => {
    const problem = text !== '' && findProblem(text);
    return problem && `${column} "${text}" ${problem}`;
  });
  return [checkFilled(...textOf('en')), ...problems];
}

export function checkTranslations(cells: Record<Lang, string>): (string | false)[] {
  return checkLocalized(
    (lang) => [lang, cells[lang]],
    (text) => findDamage(text) || translationProblem(text),
  );
}

export function checkTitles(cells: Record<Lang, string>): (string | false)[] {
  return checkLocalized((lang) => [lang, cells[lang]], findDamage);
}

export function checkNotes(cells: Record<`note_${Lang}`, string>): (string | false)[] {
  return checkLocalized((lang) => [`note_${lang}`, cells[`note_${lang}`]], findDamage);
}
