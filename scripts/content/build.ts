// The steps from the tables to the bundled course, shared by the content commands.

import { checkTables } from './check-tables';
import { type Course, spokenOf, toCourse } from './course';
import { ASSETS_DIR, courseFiles } from './course-files';
import { stopOnFaults } from './fault';
import { readLastBuild } from './read-course';
import { loadTables, type Tables } from './tables';
import { writeFiles } from '../shared/write-files';

export type Folders = { from: string; to: string };

/** Throws with every fault that the tables have. */
export function loadCheckedTables({ from, to }: Folders): Tables {
  const tables = loadTables(from);
  // A first build into another folder is held against the bundled course.
  stopOnFaults(checkTables(tables, readLastBuild(to) ?? readLastBuild(ASSETS_DIR)));
  return tables;
}

export function buildCourse(folders: Folders): Course {
  const course = toCourse(loadCheckedTables(folders));
  writeFiles(folders.to, courseFiles(course));
  return course;
}

export function describeCourse(course: Course): string {
  return (
    `Books: ${course.books.length}, lessons: ${course.lessons.length}, entries: ${course.words.length}, ` +
    `conjugated forms: ${course.forms.length}, clips: ${spokenOf(course).length}.`
  );
}
