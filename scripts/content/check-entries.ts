// Rules for the rows of the lesson tables.

import { PARTS_OF_SPEECH, WORD_KINDS } from '@/models/content';

import { checkArabic, checkChoice, checkTranslations } from './cell-rules';
import { checkRows, type Fault, faultAt, findRepeats } from './fault';
import { type CellsOf, rowsOf, type Tables } from './tables';

function checkEntry(cells: CellsOf<'entries'>): (string | false)[] {
  const { word_id: id, arabic, pos, plural, present, kind } = cells;
  const unknownPos = checkChoice('pos', pos, PARTS_OF_SPEECH);
  const takesPlural = unknownPos || pos === 'noun' || pos === 'adjective';
  const takesPresent = unknownPos || pos === 'verb';
  return [
    id !== '' && !/^w\d{4}$/.test(id) && `word_id "${id}" is not a w and four digits, like w0042`,
    checkArabic('arabic', arabic),
    unknownPos,
    plural !== '' && checkArabic('plural', plural),
    plural !== '' && !takesPlural && `only a noun or an adjective has a plural, and pos is ${pos}`,
    present !== '' && checkArabic('present', present),
    present !== '' && !takesPresent && `only a verb has a present, and pos is ${pos}`,
    ...checkTranslations(cells),
    kind !== '' && checkChoice('kind', kind, WORD_KINDS),
  ];
}

function findMissingIds({ entries, released, retired }: Tables): Fault[] {
  // The text, unlike the rows, also holds the ids of rows that could not be read.
  const highest = [...entries, released, retired]
    .flatMap(({ text }) => text.match(/\bw\d{4}\b/gi) ?? [])
    .reduce((max, id) => Math.max(max, Number(id.slice(1))), 0);
  return rowsOf(entries)
    .filter(({ cells }) => !cells.word_id)
    .map((row, index) =>
      faultAt(row, `word_id is empty; the next free one is w${String(highest + 1 + index).padStart(4, '0')}`),
    );
}

export function checkEntries(tables: Tables): Fault[] {
  const rows = rowsOf(tables.entries);
  return [
    ...findMissingIds(tables),
    ...checkRows(rows, checkEntry),
    ...findRepeats(
      rows,
      ({ cells }) => cells.word_id,
      ({ cells }) => `word_id ${cells.word_id}`,
    ),
    ...findRepeats(
      rows,
      ({ cells }) => cells.arabic && `${cells.arabic}\t${cells.en.toLowerCase()}`,
      ({ cells }) => `${cells.arabic} with the English "${cells.en}"`,
    ),
  ];
}
