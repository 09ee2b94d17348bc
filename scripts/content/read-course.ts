// Reads the generated course back.

import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { Course } from './course';
import { ASSETS_DIR, JSON_FILES } from './course-files';

export function readPart<Part extends keyof Course>(part: Part, dir = ASSETS_DIR): Course[Part] {
  const path = join(dir, JSON_FILES[part]);
  try {
    return JSON.parse(readFileSync(path, 'utf8'));
  } catch (error) {
    const advice = existsSync(path)
      ? 'Restore it from Git, then run npm run content'
      : 'Run npm run content first';
    throw new Error(`Cannot read ${path} (${(error as Error).message}). ${advice}.`);
  }
}

function readCourse(dir: string): Course {
  return {
    books: readPart('books', dir),
    lessons: readPart('lessons', dir),
    words: readPart('words', dir),
    verbs: readPart('verbs', dir),
    forms: readPart('forms', dir),
    mergedIds: readPart('mergedIds', dir),
  };
}

export function shippedCourse(): Course {
  return readCourse(ASSETS_DIR);
}

export function readLastBuild(dir: string): Course | undefined {
  const isBuilt = Object.values(JSON_FILES).every((name) => existsSync(join(dir, name)));
  return isBuilt ? readCourse(dir) : undefined;
}
