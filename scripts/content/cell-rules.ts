// Rules for single cells: Arabic, translations and fixed choices.

import { type Lang, LANGS } from '@/models/language';

import { transliterate } from '../arabic/transliterate';

const MAX_SENSES = 3;

export function checkChoice(column: string, value: string, choices: readonly string[]): string | false {
  return !choices.includes(value) && `${column} "${value}" is not one of ${choices.join(', ')}`;
}

export function checkFilled(column: string, value: string): string | false {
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
  const senses = outsideBrackets.split(',');
  if (senses.length > MAX_SENSES) {
    return `has ${senses.length} senses, and at most ${MAX_SENSES} are allowed`;
  }
  return senses.some((sense) => !/[\p{L}\p{N}]/u.test(sense)) && 'has a sense with nothing outside brackets';
}

export function checkTranslations(cells: Record<Lang, string>): (string | false)[] {
  const problems = LANGS.filter((lang) => cells[lang]).map((lang) => {
    const problem = translationProblem(cells[lang]);
    return problem && `${lang} "${cells[lang]}" ${problem}`;
  });
  return [checkFilled('en', cells.en), ...problems];
}
