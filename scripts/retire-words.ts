// `npm run content:retire -- OLD_ID [--into KEPT_ID] [--root DIR]`: deletes a word, or merges it into another.

import { basename, dirname, join } from 'node:path';
import { parseArgs } from 'node:util';

import { placesIn } from './audio/inventory';
import { buildCourse, describeCourse } from './content/build';
import { ASSETS_DIR } from './content/course-files';
import { readLastBuild } from './content/read-course';
import { removeClips } from './content/remove-clips';
import { planRetirement } from './content/retire';
import { CONTENT_DIR, loadTables } from './content/tables';
import { runCommand } from './shared/run-command';
import { writeFiles } from './shared/write-files';

runCommand(() => {
  const { values, positionals: ids } = parseArgs({
    allowPositionals: true,
    options: { into: { type: 'string' }, root: { type: 'string', default: '.' } },
  });
  // Without the two dashes npm keeps --into for itself, and a merge would turn into a deletion.
  const [id] = ids;
  if (!id || ids.length > 1 || process.env.npm_config_into) {
    throw new Error('Name one word, after two dashes: npm run content:retire -- OLD_ID [--into KEPT_ID]');
  }
  const folders = { from: join(values.root, CONTENT_DIR), to: join(values.root, ASSETS_DIR) };
  const tables = loadTables(folders.from);
  const { word, texts } = planRetirement(tables, id, values.into, readLastBuild(folders.to));
  for (const [file, text] of Object.entries(texts)) {
    writeFiles(dirname(file), { [basename(file)]: text });
  }
  const clips = removeClips(placesIn(values.root), word.word_id);
  const fate = word.merged_into ? `merged into ${word.merged_into}` : 'deleted';
  console.log(
    `${word.word_id} ${word.arabic} "${word.en}" is ${fate}, and its id is retired. Clips removed: ${clips}.`,
  );

  try {
    console.log(describeCourse(buildCourse(folders)));
  } catch (error) {
    throw new Error(`That is saved, but the course cannot be rebuilt yet:\n${(error as Error).message}`);
  }
});
