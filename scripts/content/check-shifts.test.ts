import { PERSONS, TENSES } from '@/models/content';

import { courseOf, faultsOf, LESSON, lessonTable } from './sample-course';
import { toTableText } from './table-line';
import { COLUMNS } from './tables';

const toRows = (columns, lines) =>
  lines.map((line) => Object.fromEntries(columns.map((name, index) => [name, line.split('|')[index] ?? ''])));

const words = toRows(COLUMNS.entries, [
  'w0005|قَلَمٌ|noun|أَقْلَامٌ||pen|Stift|kalem|stylo|pena',
  'w0002|كَتَبَ|verb||يَكْتُبُ|to write|schreiben|yazmak|écrire|menulis',
  'w0003|مِصْرُ|noun|||Egypt|Ägypten|Mısır|Égypte|Mesir|place',
  'w0004|كَبِيرٌ|adjective|كِبَارٌ||big|groß|büyük|grand|besar',
  'w0001|بَيْتٌ|noun|بُيُوتٌ||house|Haus|ev|maison|rumah',
  'w0006|ذَهَبَ|verb||يَذْهَبُ|to go|gehen|gitmek|aller|pergi',
  'w0007|ضَخْمٌ|adjective|||large|riesig|iri|énorme|raksasa',
]);
const lessons = toRows(COLUMNS.lessons, ['1|1|This is|Das ist', '1|2|Doors|Türen', '1|3|Review|Rückblick']);
const letters = 'يوهنملكقفغعظطضصشسزرذدخحجثتبء';
const forms = TENSES.flatMap((tense) => PERSONS.map((person) => ({ verb_id: 'kataba', tense, person }))).map(
  (form, index) => ({ ...form, arabic: `كَتَ${letters[index]}َ` }),
);
const door = lessonTable({ word_id: 'w0008', arabic: 'بَابٌ', en: 'door' });
const files = {
  [LESSON]: lessonTable(...words),
  'book-1/lesson-02.tsv': door,
  'book-1/lesson-03.tsv': lessonTable(),
  'lessons.tsv': toTableText(COLUMNS.lessons, lessons),
  'verbs.tsv': toTableText(COLUMNS.verbs, toRows(COLUMNS.verbs, ['kataba||ك ت ب|to write|||||A note'])),
  'conjugation.tsv': toTableText(COLUMNS.forms, forms),
};
const built = courseOf(files);

const faultsAfter = (changes) => faultsOf({ ...files, ...changes }, built);
const withColumn = (rows, column, change) => {
  const values = change(rows.map((row) => row[column]));
  return toTableText(
    Object.keys(rows[0]),
    rows.map((row, index) => ({ ...row, [column]: values[index] ?? '' })),
  );
};
const withEdits = (edits, ...added) => ({
  [LESSON]: lessonTable(...words.map((word) => ({ ...word, ...edits[word.en] })), ...added),
});

describe.each([
  ['sorted', (values) => values.filter(Boolean).sort()],
  ['pushed down by an inserted cell', (values) => values.toSpliced(1, 0, '')],
  ['pulled up by a deleted cell', (values) => values.toSpliced(1, 1)],
  ['pulled up by two deleted cells', (values) => values.slice(2)],
])('a column that was %s is refused by name', (_, slip) => {
  test.each([
    ...COLUMNS.entries.slice(1).map((column) => [LESSON, column, words]),
    ['lessons.tsv', 'en', lessons],
    ['lessons.tsv', 'de', lessons],
    ['conjugation.tsv', 'arabic', forms],
  ])('%s, %s', (file, column, rows) => {
    expect(faultsAfter({ [file]: withColumn(rows, column, slip) })).toContainEqual(
      expect.stringMatching(`^${file}:\\d+: the column ${column} has shifted`),
    );
  });
});

test.each([
  [LESSON, 'word_id', words],
  ['lessons.tsv', 'lesson', lessons],
  ['conjugation.tsv', 'tense', forms],
  ['conjugation.tsv', 'person', forms],
])('%s is refused when %s, which says which row it is, runs backwards', (file, column, rows) => {
  expect(faultsAfter({ [file]: withColumn(rows, column, (values) => values.toReversed()) })).toEqual([
    expect.stringMatching(`shifted against [\\w, ]*${column}`),
  ]);
});

test('a sorted column is one fault, which says where a value belongs', () => {
  expect(faultsAfter({ [LESSON]: withColumn(words, 'en', (values) => values.sort()) })).toEqual([
    expect.stringContaining(
      `${LESSON}:2: the column en has shifted against word_id: "Egypt" belongs on line 4.`,
    ),
  ]);
});

test.each(['id', 'kind'])('rows that were sorted without their %s are refused', (column) => {
  const sorted = words.toSorted((a, b) => a.en.localeCompare(b.en));
  const table = withColumn(sorted, column, () => words.map((word) => word[column]));
  expect(faultsAfter({ [LESSON]: table })).toEqual([
    expect.stringContaining(`the column ${column} has shifted`),
  ]);
});

test.each([
  ['a deleted cell', withEdits({ pen: { tr: 'stylo', fr: 'pena', id: '' } })],
  ['swapped headings', { [LESSON]: files[LESSON].replace('tr\tfr', 'fr\ttr') }],
])('a translation that came under another language by %s is refused', (_, changes) => {
  expect(faultsAfter(changes)).toEqual([
    expect.stringContaining(':2: "stylo" has shifted from the column fr to tr'),
  ]);
});

test('a cleared column is refused', () => {
  expect(faultsAfter({ [LESSON]: withColumn(words, 'plural', () => []) })).toEqual([
    expect.stringContaining('the column plural has lost all its values'),
  ]);
});

const huge = { word_id: 'w0009', arabic: 'عَظِيمٌ', pos: 'adjective', en: 'huge' };

test.each([
  [
    'every translation reworded',
    { [LESSON]: withColumn(words, 'en', (values) => values.map((en) => `${en} (m.)`)) },
  ],
  ['whole rows in another order', { [LESSON]: lessonTable(...words.toReversed()) }],
  ['a row added in the middle', { [LESSON]: lessonTable(...words.toSpliced(2, 0, huge)) }],
  [
    'rows moved to another lesson',
    { [LESSON]: lessonTable(...words.slice(3)), 'book-1/lesson-03.tsv': lessonTable(...words.slice(0, 3)) },
  ],
  ['a synonym given the same translation', withEdits({ large: { en: 'big' } })],
  [
    'translations handed on among synonyms',
    withEdits({ big: { en: 'large' }, large: { en: 'huge' } }, { ...huge, en: 'big' }),
  ],
  ['two opposite corrections of pos', withEdits({ pen: { pos: 'adjective' }, big: { pos: 'noun' } })],
  ['a plural removed and another added', withEdits({ big: { plural: '' }, large: { plural: 'ضِخَامٌ' } })],
  [
    'a lesson added at the end',
    {
      'lessons.tsv': `${files['lessons.tsv']}1\t4\tSizes\t\t\t\t\n`,
      'book-1/lesson-04.tsv': lessonTable(huge),
    },
  ],
  [
    'a lesson added at the start, with the later ones renumbered',
    {
      'lessons.tsv': `${withColumn(lessons, 'lesson', () => ['2', '3', '4'])}1\t1\tSizes\t\t\t\t\n`,
      [LESSON]: lessonTable(huge),
      'book-1/lesson-02.tsv': files[LESSON],
      'book-1/lesson-03.tsv': door,
      'book-1/lesson-04.tsv': lessonTable(),
    },
  ],
])('accepts %s', (_, changes) => {
  expect(faultsAfter(changes)).toEqual([]);
});
