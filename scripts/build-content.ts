// `npm run content -- [--check] [--from DIR] [--to DIR]`: checks the tables and writes the bundled course.

import { parseArgs } from 'node:util';

import { checkTables } from './content/check-tables';
import { spokenOf, toCourse } from './content/course';
import { ASSETS_DIR, courseFiles } from './content/course-files';
import { stopOnFaults } from './content/fault';
import { CONTENT_DIR, loadTables } from './content/tables';
import { runCommand } from './shared/run-command';
import { writeFiles } from './shared/write-files';

runCommand(() => {
  const { values } = parseArgs({
    options: {
      check: { type: 'boolean', default: false },
      from: { type: 'string', default: CONTENT_DIR },
      to: { type: 'string', default: ASSETS_DIR },
    },
  });
  const tables = loadTables(values.from);
  stopOnFaults(checkTables(tables));

  const course = toCourse(tables);
  if (!values.check) {
    writeFiles(values.to, courseFiles(course));
  }
  console.log(
    `Books: ${course.books.length}, lessons: ${course.lessons.length}, entries: ${course.words.length}, ` +
      `conjugated forms: ${course.forms.length}, clips: ${spokenOf(course).length}.`,
  );
  console.log(values.check ? 'The tables have no faults.' : `Written to ${values.to}.`);
});
