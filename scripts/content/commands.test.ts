import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { buildCourse } from './build';
import { LESSON, lessonTable, runScript as run, tsv, withCourse } from './sample-course';
import { COLUMNS } from './tables';

const read = (...path) => readFileSync(join(...path), 'utf8');

describe('npm run content', () => {
  test('writes a one-lesson course, and leaves it as it is when the tables have faults', () => {
    withCourse({}, (dir) => {
      const out = join(dir, 'out');
      const snapshot = () => Object.fromEntries(readdirSync(out).map((name) => [name, read(out, name)]));
      expect(run('build-content', '--from', dir, '--to', out).status).toBe(0);
      const written = snapshot();
      expect(Object.keys(written)).toHaveLength(8);
      expect(written['merged-ids.json']).toBe('{}\n');
      expect(JSON.parse(written['words.json'])).toMatchObject([{ id: 'w0001' }]);

      writeFileSync(join(dir, LESSON), lessonTable({ en: 'home' }, { word_id: 'w0002', pos: 'nuon' }));
      const { status, stderr } = run('build-content', '--from', dir, '--to', out);
      expect(status).toBe(1);
      expect(stderr).toContain(`${join(dir, LESSON)}:3: pos "nuon"`);
      expect(snapshot()).toEqual(written);
    });
  });

  test('holds the tables against its last build, so two cells can be swapped only one at a time', () => {
    const table = (house, door) => lessonTable({ de: house }, { word_id: 'w0002', arabic: 'بَابٌ', de: door });
    withCourse({}, (dir) => {
      const build = (...german) => {
        writeFileSync(join(dir, LESSON), table(...german));
        return buildCourse({ from: dir, to: join(dir, 'out') });
      };
      build('Tür', 'Haus');
      expect(() => build('Haus', 'Tür')).toThrow('the column de has shifted');
      build('Haus', 'Haus');
      expect(build('Haus', 'Tür').words[1].translations.de).toBe('Tür');
    });
  });

  test('--check writes nothing', () => {
    withCourse({ 'released-ids.tsv': tsv(COLUMNS.released) }, (dir) => {
      expect(run('build-content', '--check', '--from', dir, '--to', join(dir, 'out')).status).toBe(0);
      expect(existsSync(join(dir, 'out'))).toBe(false);
    });
  });
});

describe('npm run content:release', () => {
  const released = tsv(COLUMNS.released, ['w0001', 'بَيْتٌ', 'home']);
  const door = { word_id: 'w0002', arabic: 'بَابٌ', en: '"""door"" or gate"' };

  test('records new ids and corrections', () => {
    withCourse({ 'released-ids.tsv': released, [LESSON]: lessonTable(door, {}) }, (dir) => {
      expect(run('release-ids', '--from', dir).status).toBe(0);
      expect(read(dir, 'released-ids.tsv')).toBe(
        tsv(COLUMNS.released, ['w0001', 'بَيْتٌ', 'house'], ['w0002', door.arabic, door.en]),
      );
    });
  });

  test('never drops an id', () => {
    withCourse({ 'released-ids.tsv': released, [LESSON]: lessonTable(door) }, (dir) => {
      const { status, stderr } = run('release-ids', '--from', dir);
      expect(status).toBe(1);
      expect(stderr).toContain('w0001 was released');
      expect(read(dir, 'released-ids.tsv')).toBe(released);
    });
  });
});

describe('npm run content:dictionary', () => {
  test('lists what is not confirmed, then the counts', () => {
    const files = {
      [LESSON]: lessonTable(
        {},
        { word_id: 'w0002', arabic: 'قِلَمٌ', en: 'pen' },
        { word_id: 'w0003', arabic: 'بَابٌ', en: 'door' },
      ),
      'references/lexicon.tsv': tsv(
        ['arabic', 'pos', 'forms', 'english'],
        ['قَلَم', 'noun', 'أَقلَام', 'pencil'],
      ),
      'references/nouns.tsv': tsv(['singular', 'plurals'], ['بَيْتٌ', '+ات | بُيُوتٌ']),
      'references/verbs.tsv': tsv(['past', 'present']),
    };
    withCourse(files, (dir) => {
      const { stdout } = run('check-dictionary', '--from', dir, '--references', join(dir, 'references'));
      expect(stdout).toMatch(/lesson-01.tsv:3: disagreement .*قِلَمٌ.*قَلَم \[أَقلَام\] "pencil"/);
      expect(stdout).toMatch(/lesson-01.tsv:4: not found .*بَابٌ/);
      expect(stdout).toContain('Headwords: confirmed 1 of 3 (33.3%), disagreements 1, not found 1');
    });
  });
});
