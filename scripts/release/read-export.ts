// Reads which files one platform's export holds.

import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { BundledAsset, Platform } from './export-faults';

type Files = { bundle: string; assets: { path: string }[] };
type Metadata = { fileMetadata: Partial<Record<Platform, Files>> };

// An export stores files under their hashes. Only the bundle has the names that a native build gives them.
const REGISTRATION =
  /httpServerLocation:"([^"]+)"[^{}]*?name:"([^"]+)",type:"([^"]+)",fileHashes:(\[[^\]]+\])/g;

function listFiles(directory: string, platform: Platform): Files {
  const metadata = JSON.parse(readFileSync(join(directory, 'metadata.json'), 'utf8')) as Metadata;
  const files = metadata.fileMetadata[platform];
  if (!files) {
    throw new Error(`${directory} holds no export for ${platform}.`);
  }
  return files;
}

export function bundlePath(directory: string, platform: Platform): string {
  return join(directory, listFiles(directory, platform).bundle);
}

export function readExport(directory: string, platform: Platform): BundledAsset[] {
  const files = listFiles(directory, platform);
  const present = new Set(
    files.assets.map(({ path }) => path).filter((path) => existsSync(join(directory, path))),
  );
  return [...readFileSync(join(directory, files.bundle), 'utf8').matchAll(REGISTRATION)].map(
    ([, folder = '', name = '', type = '', hashes = '']) => ({
      folder,
      name,
      type,
      isExported: (JSON.parse(hashes) as string[]).every((hash) => present.has(join('assets', hash))),
    }),
  );
}
