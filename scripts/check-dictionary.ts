// `npm run content:dictionary -- --references DIR [--from DIR]`: holds the Arabic against reference dictionaries.

import { parseArgs } from 'node:util';

import { compareEntry } from './content/dictionary/compare';
import { readHeadwords, toDictionary } from './content/dictionary/references';
import { describeCheck } from './content/dictionary/report';
import { describeFaults } from './content/fault';
import { CONTENT_DIR, loadEntries, rowsOf } from './content/tables';
import { runCommand } from './shared/run-command';

runCommand(() => {
  const { values } = parseArgs({
    options: { references: { type: 'string' }, from: { type: 'string', default: CONTENT_DIR } },
  });
  if (!values.references) {
    throw new Error('Name the folder with lexicon.tsv, nouns.tsv and verbs.tsv: --references DIR');
  }
  const tables = loadEntries(values.from);
  if (tables.length === 0) {
    throw new Error(`${values.from} holds no lesson tables.`);
  }

  const dictionary = toDictionary(readHeadwords(values.references));
  const entries = rowsOf(tables).map((row) => ({ row, findings: compareEntry(dictionary, row.cells) }));
  console.log(describeCheck(entries).join('\n'));

  const unread = describeFaults(tables.flatMap(({ faults }) => faults));
  if (unread.length > 0) {
    throw new Error(['These could not be read, and were not checked:', ...unread].join('\n'));
  }
});
