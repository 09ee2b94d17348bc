// Reads which files one platform's export holds.

import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { BundledAsset, Platform } from './export-faults';

type Metadata = {
  fileMetadata: Partial<Record<Platform, { bundle: string; assets: { path: string }[] }>>;
};

// An export stores files under their hashes. Only the bundle has the names that a native build gives them.
const REGISTRATION =
  /httpServerLocation:"([^"]+)"[^{}]*?name:"([^"]+)",type:"([^"]+)",fileHashes:(\[[^\]]+\])/g;

export function readExport(directory: string, platform: Platform): BundledAsset[] {
  const read = (file: string): string => readFileSync(join(directory, file), 'utf8');
  const files = (JSON.parse(read('metadata.json')) as Metadata).fileMetadata[platform];
  if (!files) {
    throw new Error(`${directory} holds no export for ${platform}.`);
  }
  const present = new Set(
    files.assets.map(({ path }) => path).filter((path) => existsSync(join(directory, path))),
  );
  return [...read(files.bundle).matchAll(REGISTRATION)].map(
    ([, folder = '', name = '', type = '', hashes = '']) => ({
      folder,
      name,
      type,
      isExported: (JSON.parse(hashes) as string[]).every((hash) => present.has(join('assets', hash))),
    }),
  );
}
