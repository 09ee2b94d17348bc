// Replaces files only once all of them are written in full.

import { mkdirSync, mkdtempSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

export function writeFiles(dir: string, texts: Record<string, string>): void {
  mkdirSync(dir, { recursive: true });
  // Inside the target, because a rename cannot cross file systems.
  const staging = mkdtempSync(join(dir, '.writing-'));
  try {
    for (const [name, text] of Object.entries(texts)) {
      writeFileSync(join(staging, name), text);
    }
    for (const name of Object.keys(texts)) {
      renameSync(join(staging, name), join(dir, name));
    }
  } finally {
    rmSync(staging, { recursive: true });
  }
}
