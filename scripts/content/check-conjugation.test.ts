import { PERSONS, TENSES } from '@/models/content';

import { courseOf, faultsOf, LESSON, lessonTable, tsv } from './sample-course';
import { COLUMNS } from './tables';

const verb = {
  verb_id: 'kataba',
  word_id: 'w0002',
  root: 'ك ت ب',
  en: 'to write',
  note_en: 'The root stays.',
};
const allForms = TENSES.flatMap((tense) => PERSONS.map((person) => ['kataba', tense, person, 'كَتَبَ']));

const files = (changes = {}, forms = allForms) => ({
  [LESSON]: lessonTable({}, { word_id: 'w0002', arabic: 'كَتَبَ', pos: 'verb', en: 'to write' }),
  'verbs.tsv': tsv(
    COLUMNS.verbs,
    COLUMNS.verbs.map((column) => ({ ...verb, ...changes })[column] ?? ''),
  ),
  'conjugation.tsv': tsv(COLUMNS.forms, ...forms),
});

test('a verb is linked to its word, and its forms come in the order of tenses and persons', () => {
  const { verbs, forms } = courseOf(files({}, allForms.toReversed()));
  expect(verbs).toEqual([
    {
      id: 'kataba',
      root: 'ك ت ب',
      meaning: { en: 'to write' },
      patternNote: { en: 'The root stays.' },
      wordId: 'w0002',
    },
  ]);
  expect(forms.map(({ verbId, tense, person, arabic }) => [verbId, tense, person, arabic])).toEqual(allForms);
  expect(forms[0]).toMatchObject({ transliteration: 'kataba', audioFile: 'kataba_past_3ms.mp3' });
});

test.each([
  [{ word_id: 'w0099' }, 'word_id w0099 is in no lesson'],
  [{ word_id: 'w0001' }, 'word_id w0001 is "house", which is not a verb'],
  [{ root: 'كتب' }, 'root "كتب" is not three Arabic letters separated by spaces'],
  [{ note_en: '' }, 'note_en is empty'],
])('refuses a verb with %j', (changes, cause) => {
  expect(faultsOf(files(changes))).toEqual([`verbs.tsv:2: ${cause}`]);
});

test('capitals in a verb id, tense or person change nothing', () => {
  const capitals = allForms.map((cells) => cells.map((cell) => cell.toUpperCase()));
  expect(courseOf(files({ verb_id: 'Kataba' }, capitals))).toEqual(courseOf(files()));
});

test('refuses a verb id that could not name a clip', () => {
  expect(faultsOf(files({ verb_id: '../kataba' }))).toContainEqual(expect.stringContaining('letters a to z'));
});

test('refuses a missing person', () => {
  expect(faultsOf(files({}, allForms.slice(0, -2)))).toEqual([
    'verbs.tsv:2: conjugation.tsv lacks the present of kataba for 1s, 1p',
  ]);
});

test.each([
  [['kataba', 'past', '3ms', 'كَتَبَ'], 'kataba past 3ms is already at conjugation.tsv:2'],
  [['kataba', 'future', '3ms', 'كَتَبَ'], 'tense "future" is not one of'],
  [['kataba', 'past', '1d', 'كَتَبَ'], 'person "1d" is not one of'],
  [['jalasa', 'past', '3ms', 'جَلَسَ'], 'verb_id "jalasa" is not in verbs.tsv'],
])('refuses the further form %j', (form, cause) => {
  expect(faultsOf(files({}, [...allForms, form]))).toEqual([
    expect.stringContaining(`conjugation.tsv:30: ${cause}`),
  ]);
});

test('refuses a form without its vowels', () => {
  expect(faultsOf(files({}, allForms.with(0, ['kataba', 'past', '3ms', 'كتب'])))).toEqual([
    expect.stringContaining('conjugation.tsv:2: arabic: '),
  ]);
});
