import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import mapKeys from 'lodash/mapKeys';

import { shortHash } from '../audio/hash';
import { readManifest, writeManifest } from '../audio/manifest';
import { buildCourse } from './build';
import { planRetirement } from './retire';
import {
  courseOf,
  faultsOf,
  LESSON,
  lessonTable,
  runScript,
  SAMPLE,
  tsv,
  withCourse,
  withFiles,
} from './sample-course';
import { COLUMNS, loadTables } from './tables';

const house = { word_id: 'w0001', arabic: 'بَيْتٌ', en: 'house' };
const home = { word_id: 'w0002', arabic: 'مَنْزِلٌ', en: 'home' };
const released = tsv(COLUMNS.released, Object.values(house), Object.values(home));
const course = { [LESSON]: lessonTable(house, home), 'released-ids.tsv': released };
const retired = (...pairs) => ({
  'retired-ids.tsv': tsv(COLUMNS.retired, ...pairs.map(([id, heir]) => [id, 'دَارٌ', 'abode', heir])),
});
const plan = (files, id, heir) =>
  withCourse({ ...course, ...files }, (dir) => planRetirement(loadTables(dir), id, heir, courseOf(course)));

describe('npm run content:retire', () => {
  const withProject = (action) => {
    const tables = mapKeys({ ...SAMPLE, ...course }, (_, name) => `content/${name}`);
    const clips = { 'w0001.mp3': 'voice', 'w0002.mp3': 'voice', 'w0002_pl.mp3': 'a recording' };
    withFiles({ ...tables, ...mapKeys(clips, (_, name) => `assets/audio/w00/${name}`) }, (root) => {
      const made = { says: 'a', source: 'voice', fingerprint: 'f', hash: shortHash('voice'), phone_ms: '90' };
      writeManifest(
        join(root, 'content/clips.tsv'),
        Object.keys(clips).map((file) => ({ file, ...made })),
      );
      const build = () => buildCourse({ from: join(root, 'content'), to: join(root, 'assets/content') });
      build();
      action({
        root,
        build,
        retire: (...args) => runScript('retire-words', ...args, '--root', root),
        read: (name) => readFileSync(join(root, name), 'utf8'),
      });
    });
  };

  test('merges a word in one step: its row and its made clips go, and the app is told its heir', () => {
    withProject(({ root, retire, read }) => {
      expect(retire('w0002', '--into', 'w0001')).toMatchObject({ status: 0, stderr: '' });
      expect(read(`content/${LESSON}`)).toBe(lessonTable(house));
      expect(read('content/retired-ids.tsv')).toBe(tsv(COLUMNS.retired, [...Object.values(home), 'w0001']));
      expect(JSON.parse(read('assets/content/words.json'))).toMatchObject([{ id: 'w0001' }]);
      expect(JSON.parse(read('assets/content/merged-ids.json'))).toEqual({ w0002: 'w0001' });
      expect(readdirSync(join(root, 'assets/audio/w00'))).toEqual(['w0001.mp3', 'w0002_pl.mp3']);
      expect([...readManifest(join(root, 'content/clips.tsv')).keys()]).toEqual(['w0001.mp3']);
    });
  });

  test('is the way on after a row was deleted in the spreadsheet', () => {
    withProject(({ root, build, retire, read }) => {
      writeFileSync(join(root, 'content', LESSON), lessonTable(house));
      expect(build).toThrow('npm run content:retire -- w0002');
      expect(retire('w0002').status).toBe(0);
      expect(read('content/retired-ids.tsv')).toBe(tsv(COLUMNS.retired, [...Object.values(home), '']));
      expect(build().mergedIds).toEqual({});
    });
  });

  test('takes one id only, so that a lost --into does not delete the kept word', () => {
    withProject(({ retire, read }) => {
      expect(retire('w0002', 'w0001')).toMatchObject({
        status: 1,
        stderr: expect.stringContaining('one word'),
      });
      expect(read(`content/${LESSON}`)).toBe(course[LESSON]);
    });
  });
});

test.each([
  ['w0077', undefined, 'w0077 is in no lesson and was never released'],
  ['w0002', 'w0002', 'into itself'],
  ['w0002', 'w0077', '--into w0077 is in no lesson'],
  ['w0002', 'w0009', '--into w0009 is retired'],
])('%s is not retired into %s', (id, heir, cause) => {
  expect(() => plan(retired(['w0009', '']), id, heir)).toThrow(cause);
});

test.each([
  ['the column en has shifted', lessonTable({ ...house, en: 'home' }, { ...home, en: 'house' })],
  ['w0002 is already at', lessonTable(house, home, { ...home, en: 'station' })],
  ['the row has 2 cells', `${lessonTable(house)}w0002\tمَنْزِلٌ\n`],
])('no row is taken out of a table in which %s', (cause, table) => {
  expect(() => plan({ [LESSON]: table }, 'w0002')).toThrow(cause);
});

test('the word of an example verb is not retired', () => {
  const verbs = tsv(
    COLUMNS.verbs,
    COLUMNS.verbs.map((column) => (column === 'word_id' ? 'w0002' : '')),
  );
  expect(() => plan({ 'verbs.tsv': verbs }, 'w0002')).toThrow(
    'verbs.tsv:2: an example verb is linked to w0002',
  );
});

test('the other rows keep their notes, and a note of several lines leaves with its row', () => {
  const [header, first, second] = lessonTable(home, house).split('\n');
  const { texts } = plan({ [LESSON]: `${header}\tnotes\n${first}\t"a\nb"\n${second}\tkeep\n` }, 'w0002');
  expect(Object.values(texts)).toContain(`${header}\tnotes\n${second}\tkeep\n`);
});

test('retiring an id again keeps its heir, unless another is named', () => {
  const files = retired(['w0009', 'w0001']);
  expect(plan(files, 'w0009').word.merged_into).toBe('w0001');
  expect(Object.values(plan(files, 'w0009', 'w0002').texts)).toEqual(
    Object.values(retired(['w0009', 'w0002'])),
  );
});

test('a retired id is neither accepted nor offered again', () => {
  const rows = lessonTable({ word_id: 'w0008' }, { ...home, word_id: '' });
  expect(faultsOf({ ...retired(['w0008', ''], ['w0009', '']), [LESSON]: rows })).toEqual([
    expect.stringContaining(':2: word_id w0008 is retired'),
    expect.stringContaining('the next free one is w0010'),
  ]);
});

test('a chain of merges leads to the living word, and one that ends in no word leads nowhere', () => {
  const files = retired(
    ['w0003', 'w0004'],
    ['w0004', 'w0001'],
    ['w0005', 'w0006'],
    ['w0006', ''],
    ['w0007', 'w0008'],
    ['w0008', 'w0007'],
  );
  expect(courseOf(files).mergedIds).toEqual({ w0003: 'w0001', w0004: 'w0001' });
});

test('an heir whose row was deleted is missed', () => {
  expect(faultsOf(retired(['w0003', 'w0004']))).toEqual([
    'retired-ids.tsv:2: merged_into w0004 is in no lesson',
  ]);
});
