// The text of the generated files.

import { clipPath } from '../audio/clip-path';
import { type Course, spokenOf } from './course';

export const ASSETS_DIR = 'assets/content';

export const JSON_FILES: Record<keyof Course, string> = {
  books: 'books.json',
  lessons: 'lessons.json',
  words: 'words.json',
  verbs: 'conjugation-verbs.json',
  forms: 'conjugation-forms.json',
  mergedIds: 'merged-ids.json',
};

const NOTICE = '// Written by `npm run content`. Edit the tables in content/ instead.';

/** One record a line, so that a diff shows which entries changed. */
function toJson(records: Course[keyof Course]): string {
  if (!Array.isArray(records)) {
    return `${JSON.stringify(records, null, 2)}\n`;
  }
  return `[${records.map((record) => `\n${JSON.stringify(record)}`).join(',')}\n]\n`;
}

/** Metro bundles only assets that a literal require names. The arrows put off the work until a clip is played. */
function toClipMap(course: Course): string {
  const lines = spokenOf(course).map(
    ({ audioFile }) =>
      `  ${JSON.stringify(audioFile)}: () => require(${JSON.stringify(`../audio/${clipPath(audioFile)}`)}),`,
  );
  return [NOTICE, 'export const clips = {', ...lines, '};', ''].join('\n');
}

export function courseFiles(course: Course): Record<string, string> {
  const parts = Object.keys(JSON_FILES) as (keyof Course)[];
  return {
    ...Object.fromEntries(parts.map((part) => [JSON_FILES[part], toJson(course[part])])),
    'clips.js': toClipMap(course),
    'clips.d.ts': `${NOTICE}\nexport const clips: Readonly<Record<string, () => number>>;\n`,
  };
}
