// The text of the generated files.

import { type Course, spokenOf } from './course';

export const ASSETS_DIR = 'assets/content';

const NOTICE = '// Written by `npm run content`. Edit the tables in content/ instead.';

/** One record a line, so that a diff shows which entries changed. */
function toJson(records: object[]): string {
  return `[${records.map((record) => `\n${JSON.stringify(record)}`).join(',')}\n]\n`;
}

/** Metro bundles only assets that a literal require names. The arrows put off the work until a clip is played. */
function toClipMap(course: Course): string {
  const lines = spokenOf(course).map(
    ({ audioFile }) =>
      `  ${JSON.stringify(audioFile)}: () => require(${JSON.stringify(`../audio/${audioFile}`)}),`,
  );
  return [NOTICE, 'export const clips = {', ...lines, '};', ''].join('\n');
}

export function courseFiles(course: Course): Record<string, string> {
  return {
    'books.json': toJson(course.books),
    'lessons.json': toJson(course.lessons),
    'words.json': toJson(course.words),
    'conjugation-verbs.json': toJson(course.verbs),
    'conjugation-forms.json': toJson(course.forms),
    'clips.js': toClipMap(course),
    'clips.d.ts': `${NOTICE}\nexport const clips: Readonly<Record<string, () => number>>;\n`,
  };
}
