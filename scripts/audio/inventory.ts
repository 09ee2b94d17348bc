// Reads which clips the course wants, and which clips and recordings there are.

import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import sumBy from 'lodash/sumBy';

import type { Spoken } from '@/models/content';

import { spokenOf } from '../content/course';
import { ASSETS_DIR } from '../content/course-files';
import { readPart } from '../content/read-course';
import { shortHash } from './hash';
import { type Manifest, readManifest } from './manifest';

export type Places = { course: string; clips: string; recordings: string; manifest: string };
export type StoredFile = { name: string; path: string; hash: string; bytes: number };
export type Inventory = {
  wanted: Spoken[];
  clips: StoredFile[];
  recordings: StoredFile[];
  manifest: Manifest;
};

/** Android takes no other characters in the name of a resource. */
const CLIP_NAME = /^[a-z0-9_]+\.mp3$/;

export function placesIn(root: string): Places {
  return {
    course: join(root, ASSETS_DIR),
    clips: join(root, 'assets/audio'),
    recordings: join(root, 'content/recordings'),
    manifest: join(root, 'content/clips.tsv'),
  };
}

export function takeInventory(places: Places): Inventory {
  return {
    wanted: readWanted(places.course),
    clips: listFiles(places.clips),
    recordings: listFiles(places.recordings),
    manifest: readManifest(places.manifest),
  };
}

export function totalBytes(files: StoredFile[]): number {
  return sumBy(files, 'bytes');
}

function readWanted(dir: string): Spoken[] {
  const wanted = spokenOf({ words: readPart('words', dir), forms: readPart('forms', dir) });
  const misnamed = wanted.find(({ audioFile }) => !CLIP_NAME.test(audioFile));
  if (misnamed) {
    throw new Error(`The clip name "${misnamed.audioFile}" may hold only a-z, 0-9 and _ before .mp3.`);
  }
  return wanted;
}

function listFiles(dir: string): StoredFile[] {
  const entries = existsSync(dir) ? readdirSync(dir, { withFileTypes: true, recursive: true }) : [];
  return entries
    .filter((entry) => !entry.isDirectory() && !entry.name.startsWith('.'))
    .map(({ name, parentPath }) => {
      const path = join(parentPath, name);
      const data = readFileSync(path);
      return { name, path, hash: shortHash(data), bytes: data.length };
    });
}
