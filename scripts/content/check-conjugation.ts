// Rules for the example verbs and their forms.

import { PERSONS, TENSES } from '@/models/content';

import { checkArabic, checkChoice, checkNotes, checkTranslations } from './cell-rules';
import { checkRows, type Fault, findRepeats } from './fault';
import { allEntriesRead, type CellsOf, formKey, rowsOf, type Tables } from './tables';

function checkVerb(cells: CellsOf<'verbs'>): (string | false)[] {
  return [
    !/^[a-z]+$/.test(cells.verb_id) && `verb_id "${cells.verb_id}" is not made of the letters a to z`,
    !/^[ء-ي]( [ء-ي]){2}$/.test(cells.root) &&
      `root "${cells.root}" is not three Arabic letters separated by spaces`,
    ...checkTranslations(cells),
    ...checkNotes(cells),
  ];
}

function checkForm({ tense, person, arabic }: CellsOf<'forms'>): (string | false)[] {
  return [
    checkChoice('tense', tense, TENSES),
    checkChoice('person', person, PERSONS),
    checkArabic('arabic', arabic),
  ];
}

function checkWordLinks(tables: Tables): Fault[] {
  if (!allEntriesRead(tables)) {
    return [];
  }
  const { verbs, entries } = tables;
  const words = new Map(rowsOf(entries).map(({ cells }) => [cells.word_id, cells]));
  const linkedVerbs = verbs.rows.filter(({ cells }) => cells.word_id);
  return checkRows(linkedVerbs, ({ word_id: id }) => {
    const word = words.get(id);
    if (!word) {
      return [`word_id ${id} is in no lesson`];
    }
    return [word.pos !== 'verb' && `word_id ${id} is "${word.en}", which is not a verb`];
  });
}

function checkFormLinks({ verbs, forms }: Tables): Fault[] {
  if (verbs.faults.length + forms.faults.length > 0) {
    return [];
  }
  const verbIds = new Set(verbs.rows.map(({ cells }) => cells.verb_id));
  const keys = new Set(forms.rows.map(({ cells }) => formKey(cells)));
  return [
    ...checkRows(forms.rows, ({ verb_id }) => [
      !verbIds.has(verb_id) && `verb_id "${verb_id}" is not in ${verbs.file}`,
    ]),
    ...checkRows(verbs.rows, ({ verb_id }) =>
      TENSES.map((tense) => {
        const missing = PERSONS.filter((person) => !keys.has(formKey({ verb_id, tense, person })));
        return (
          missing.length > 0 && `${forms.file} lacks the ${tense} of ${verb_id} for ${missing.join(', ')}`
        );
      }),
    ),
  ];
}

export function checkConjugation(tables: Tables): Fault[] {
  const { verbs, forms } = tables;
  return [
    ...checkRows(verbs.rows, checkVerb),
    ...findRepeats(
      verbs.rows,
      ({ cells }) => cells.verb_id,
      ({ cells }) => `verb_id ${cells.verb_id}`,
    ),
    ...checkWordLinks(tables),
    ...checkRows(forms.rows, checkForm),
    ...findRepeats(
      forms.rows,
      ({ cells }) => formKey(cells),
      ({ cells }) => `${cells.verb_id} ${cells.tense} ${cells.person}`,
    ),
    ...checkFormLinks(tables),
  ];
}
