import { faultsOf, LESSON, lessonTable, tsv } from './sample-course';
import { COLUMNS } from './tables';

const faultsOfCell = (tr) => faultsOf({ [LESSON]: lessonTable({ tr }) });

describe.each([
  ['error value', ['#NAME?', '#N/A', '#WERT!', '#AD?', '#BÖLÜ/0!', '#NOM ?', '#ERROR!', '####']],
  ['error value', ['Err:509', 'Fehler:509', 'Hata:509', 'Err :509', 'Galat:509']],
  ['truth value', ['TRUE', 'FALSE', 'WAHR', 'FALSCH', 'DOĞRU', 'YANLIŞ', 'VRAI', 'FAUX', 'BENAR', 'SALAH']],
  ['a number or a date', ['0', '1,00E+03', '50%', '01/02/27', '03.10.2027', '10-Mar', '03. Okt', 'févr.-01']],
  ['garbled letters', ['TÃ¼r', 'kapÄ±', 'ÅŸey', 'Ã cause de', 'lâ€™eau']],
])('a cell that a spreadsheet rewrote is refused: %s', (cause, cells) => {
  test.each(cells)('%s', (cell) => {
    expect(faultsOfCell(cell)).toEqual([expect.stringMatching(`^${LESSON}:2: tr ".*" .*${cause}`)]);
  });
});

test.each(['-de, içinde', '=ev', '+ler', '@ev', "'-de"])(
  'refuses "%s", which starts like a formula',
  (cell) => {
    expect(faultsOfCell(cell)).toEqual([expect.stringContaining(`tr "${cell}" starts like a formula`)]);
  },
);

test.each(['içinde, -de', 'doğru', 'true, right', '1. Kitap', '3 to 10', 'May', 'mars', 'Äpfel', 'Âdem'])(
  'accepts "%s"',
  (cell) => {
    expect(faultsOfCell(cell)).toEqual([]);
  },
);

const verb = { verb_id: 'kataba', root: 'ك ت ب', en: 'to write', note_en: 'A note', note_de: 'WAHR' };

test.each([
  ['books.tsv', tsv(COLUMNS.books, ['1', 'Book 1', 'WAHR', '', '', ''])],
  ['lessons.tsv', tsv(COLUMNS.lessons, ['1', '1', 'This is', 'WAHR', '', '', ''])],
  [
    'verbs.tsv',
    tsv(
      COLUMNS.verbs,
      COLUMNS.verbs.map((column) => verb[column] ?? ''),
    ),
  ],
])('the titles or notes of %s are checked too', (file, table) => {
  expect(faultsOf({ [file]: table })).toContainEqual(expect.stringMatching(`^${file}:2: \\w*de "WAHR" is`));
});
