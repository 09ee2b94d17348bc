import { runInNewContext } from 'node:vm';

import { courseFiles } from './course-files';
import { courseOf, LESSON, lessonTable, tsv } from './sample-course';
import { COLUMNS } from './tables';

const course = courseOf({
  'lessons.tsv': tsv(
    COLUMNS.lessons,
    ['1', '10', 'Verbs', '', '', '', ''],
    ['1', '2', 'Review', '', '', '', ''],
    ['1', '1', 'This is', 'Das ist', '', '', ''],
  ),
  [LESSON]: lessonTable(
    { word_id: 'w0007', plural: 'بُيُوتٌ', tr: '', id: '' },
    { word_id: 'w0003', arabic: 'بَابٌ', en: 'door' },
  ),
  'book-1/lesson-02.tsv': lessonTable(),
  'book-1/lesson-10.tsv': lessonTable({ arabic: 'كَتَبَ', pos: 'verb', present: 'يَكْتُبُ', en: 'to write' }),
});

test('lessons and words come in course order', () => {
  expect(course.books).toEqual([{ id: 1, order: 1, titles: { en: 'Book 1', de: 'Buch 1' } }]);
  expect(course.lessons).toEqual([
    { id: 101, bookId: 1, number: 1, titles: { en: 'This is', de: 'Das ist' }, wordIds: ['w0007', 'w0003'] },
    { id: 102, bookId: 1, number: 2, titles: { en: 'Review' }, wordIds: [] },
    { id: 110, bookId: 1, number: 10, titles: { en: 'Verbs' }, wordIds: ['w0001'] },
  ]);
  expect(course.words.map(({ id, lessonId, order }) => [id, lessonId, order])).toEqual([
    ['w0007', 101, 1],
    ['w0003', 101, 2],
    ['w0001', 110, 1],
  ]);
});

test('a word has its sounds and forms, and nothing for an empty cell', () => {
  expect(course.words[0]).toStrictEqual({
    id: 'w0007',
    lessonId: 101,
    order: 1,
    arabic: 'بَيْتٌ',
    transliteration: 'baytun',
    audioFile: 'w0007.mp3',
    pos: 'noun',
    translations: { en: 'house', de: 'Haus', fr: 'maison' },
    plural: { arabic: 'بُيُوتٌ', transliteration: 'buyūtun', audioFile: 'w0007_pl.mp3' },
  });
  expect(course.words[2].present).toEqual({
    arabic: 'يَكْتُبُ',
    transliteration: 'yaktubu',
    audioFile: 'w0001_pr.mp3',
  });
});

test('a word has a kind only where its table gives one', () => {
  const wordOf = (table) => courseOf({ [LESSON]: table }).words[0];
  expect(wordOf(lessonTable({ kind: 'place' })).kind).toBe('place');
  expect(wordOf(lessonTable({}))).not.toHaveProperty('kind');
  expect(wordOf(lessonTable({}).replace(/\t(kind)?$/gm, ''))).toStrictEqual(wordOf(lessonTable({})));
});

test('the JSON has one record a line', () => {
  const files = courseFiles(course);
  expect(JSON.parse(files['words.json'])).toEqual(course.words);
  expect(JSON.parse(files['conjugation-forms.json'])).toEqual([]);
  expect(files['words.json'].match(/^\{.*\},?$/gm)).toHaveLength(3);
});

test('the clip map has every clip, and loads one only when it is asked for', () => {
  const load = jest.fn();
  const source = courseFiles(course)['clips.js'].replace('export const clips =', 'clips =');
  const clips = runInNewContext(source, { require: load });
  expect(Object.keys(clips)).toEqual(['w0007.mp3', 'w0007_pl.mp3', 'w0003.mp3', 'w0001.mp3', 'w0001_pr.mp3']);
  clips['w0007_pl.mp3']();
  expect(load.mock.calls).toEqual([['../audio/w00/w0007_pl.mp3']]);
});
