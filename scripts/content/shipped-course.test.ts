import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import keyBy from 'lodash/keyBy';
import times from 'lodash/times';

import { LANGS } from '@/models/language';

import { checkTables } from './check-tables';
import { spokenOf, toCourse } from './course';
import { ASSETS_DIR, courseFiles } from './course-files';
import { describeFaults } from './fault';
import { findUnlisted } from './released-ids';
import { CONTENT_DIR, loadTables, rowsOf } from './tables';

const tables = loadTables(CONTENT_DIR);
const shipped = (name) => readFileSync(join(ASSETS_DIR, name), 'utf8');
const records = (name) => JSON.parse(shipped(`${name}.json`));

test('the tables have no faults', () => {
  expect(describeFaults(checkTables(tables))).toEqual([]);
});

test('the committed files match the tables (if not, run npm run content)', () => {
  const stale = Object.entries(courseFiles(toCourse(tables))).filter(
    ([name, text]) => shipped(name) !== text,
  );
  expect(stale.map(([name]) => name)).toEqual([]);
});

test('every id is listed as released (if not, run npm run content:release)', () => {
  const unlisted = findUnlisted(tables.released.rows, rowsOf(tables.entries));
  expect(unlisted.map(({ cells }) => cells.word_id).join(' ')).toBe('');
});

test('every lesson of the three printed books is there, and has words unless it is a review', () => {
  const printed = [23, 31, 34].flatMap((count, book) =>
    times(count, (lesson) => `${book + 1}.${lesson + 1}`),
  );
  const lessons = keyBy(records('lessons'), ({ bookId, number }) => `${bookId}.${number}`);
  const isWhole = (lesson) =>
    lesson && (lesson.wordIds.length > 0 || /review|revision/i.test(lesson.titles.en));
  expect(printed.filter((number) => !isWhole(lessons[number]))).toEqual([]);
});

test('there are at least 2,700 entries', () => {
  expect(records('words').length).toBeGreaterThanOrEqual(2700);
});

test('every text is there in all five languages', () => {
  const texts = [
    ...[...records('books'), ...records('lessons')].map(({ titles }) => titles),
    ...records('words').map(({ translations }) => translations),
    ...records('conjugation-verbs').flatMap(({ meaning, patternNote }) => [meaning, patternNote]),
  ];
  expect(texts.filter((text) => LANGS.some((lang) => !text[lang]))).toEqual([]);
});

test('words that differ only in their vowels are two words with two clips', () => {
  const words = records('words');
  const [from, who] = ['مِنْ', 'مَنْ'].map((arabic) => words.find((word) => word.arabic === arabic));
  expect([from.transliteration, who.transliteration]).toEqual(['min', 'man']);
  expect(from.id).not.toBe(who.id);
  expect(from.audioFile).not.toBe(who.audioFile);
});

test('no two spoken forms share a clip', () => {
  const clips = spokenOf({ words: records('words'), forms: records('conjugation-forms') });
  expect(new Set(clips.map(({ audioFile }) => audioFile)).size).toBe(clips.length);
});

test('the three example verbs show the three present vowels, as their entries do', () => {
  const words = records('words');
  const forms = records('conjugation-forms');
  const verbs = records('conjugation-verbs').map(({ id, wordId }) => {
    const word = words.find((each) => each.id === wordId);
    const he = forms.filter(({ verbId, person }) => verbId === id && person === '3ms');
    expect(he.map(({ arabic }) => arabic)).toEqual([word.arabic, word.present.arabic]);
    return word.present.transliteration;
  });
  expect(verbs).toEqual(['yadhhabu', 'yaktubu', 'yajlisu']);
});
