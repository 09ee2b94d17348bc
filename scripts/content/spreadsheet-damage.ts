// Knows what a spreadsheet, in any of the course's languages, makes of text that it takes for something else.

import { LANGS } from '@/models/language';

// The apostrophe that keeps such a cell text is either lost on saving or shown to the learner.
const FORMULA_START = /^'?[-=+@]/;
// Every language starts its error values with #, but for LibreOffice's numbered ones, such as Fehler:509.
const ERROR_VALUE = /^#|^\p{L}+\s?: ?\d{3}$/u;
// In capitals only: in lower case they are ordinary translations.
const TRUTH_VALUE = /^(TRUE|FALSE|WAHR|FALSCH|DOĞRU|YANLIŞ|VRAI|FAUX|BENAR|SALAH)$/;
const NUMBER_OR_DATE = /^\d[\d.,:/\s-]*(E[+-]\d+|%|[AP]M)?$/;
const MONTHS = LANGS.flatMap((lang) =>
  Array.from({ length: 12 }, (_, month) =>
    new Date(2000, month).toLocaleString(lang, { month: 'short' }).replace('.', ''),
  ),
);
// German Excel has a March of its own.
const MONTH = new RegExp(`(?<!\\p{L})(${[...MONTHS, 'Mrz'].join('|')})(?!\\p{L})`, 'iu');
// As ä, ı, ş and ’ come back when a UTF-8 file is opened as Western or Turkish text and saved.
const GARBLED_LETTER = /[ÂÃÄÅ][¡-¿„“–‡‰œžŸ]|Ã(?!\p{L})|â€/u;

export function findDamage(text: string): string | false {
  if (FORMULA_START.test(text)) {
    return 'starts like a formula, which a spreadsheet would compute; begin with a word';
  }
  if (ERROR_VALUE.test(text)) {
    return "is a spreadsheet's error value; type the text again";
  }
  if (TRUTH_VALUE.test(text)) {
    return "is a spreadsheet's truth value; type the word again, with a second sense or a bracket so that it stays text";
  }
  if (/\d/.test(text) && NUMBER_OR_DATE.test(text.replace(MONTH, '1'))) {
    return 'is a number or a date, which a spreadsheet rewrites; write it in words';
  }
  return GARBLED_LETTER.test(text) && 'has garbled letters; restore the file, and open it as UTF-8';
}
