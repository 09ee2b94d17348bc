// `npm run content -- [--check] [--from DIR] [--to DIR]`: checks the tables and writes the bundled course.

import { parseArgs } from 'node:util';

import { buildCourse, describeCourse, loadCheckedTables } from './content/build';
import { toCourse } from './content/course';
import { ASSETS_DIR } from './content/course-files';
import { CONTENT_DIR } from './content/tables';
import { runCommand } from './shared/run-command';

runCommand(() => {
  const { values } = parseArgs({
    options: {
      check: { type: 'boolean', default: false },
      from: { type: 'string', default: CONTENT_DIR },
      to: { type: 'string', default: ASSETS_DIR },
    },
  });
  const course = values.check ? toCourse(loadCheckedTables(values)) : buildCourse(values);
  console.log(describeCourse(course));
  console.log(values.check ? 'The tables have no faults.' : `Written to ${values.to}.`);
});
