// Reads the generated course back.

import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { Course } from './course';
import { ASSETS_DIR, JSON_FILES } from './course-files';

export function readPart<Part extends keyof Course>(part: Part, dir = ASSETS_DIR): Course[Part] {
  const path = join(dir, JSON_FILES[part]);
  try {
    return JSON.parse(readFileSync(path, 'utf8'));
  } catch (error) {
    throw new Error(`Cannot read ${path} (${(error as Error).message}). Run npm run content first.`);
  }
}

export function shippedCourse(): Course {
  return {
    books: readPart('books'),
    lessons: readPart('lessons'),
    words: readPart('words'),
    verbs: readPart('verbs'),
    forms: readPart('forms'),
    mergedIds: readPart('mergedIds'),
  };
}
