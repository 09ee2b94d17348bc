// `npm run content:release -- [--from DIR]`: records the ids that ship, with their Arabic and English.

import { basename } from 'node:path';
import { parseArgs } from 'node:util';

import { loadCheckedTables } from './content/build';
import { ASSETS_DIR } from './content/course-files';
import { findUnlisted, toReleasedList } from './content/released-ids';
import { CONTENT_DIR, rowsOf } from './content/tables';
import { runCommand } from './shared/run-command';
import { writeFiles } from './shared/write-files';

runCommand(() => {
  const { values } = parseArgs({ options: { from: { type: 'string', default: CONTENT_DIR } } });
  const tables = loadCheckedTables({ from: values.from, to: ASSETS_DIR });
  const { released } = tables;
  const entries = rowsOf(tables.entries);

  writeFiles(tables.dir, { [basename(released.file)]: toReleasedList(entries) });
  const added = findUnlisted(released.rows, entries).length;
  console.log(`Ids in ${released.file}: ${entries.length}, new: ${added}.`);
});
