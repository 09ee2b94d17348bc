// Hashes of files and of what they were made from.

import { createHash } from 'node:crypto';

export function sha256(data: Uint8Array | string): string {
  return createHash('sha256').update(data).digest('hex');
}

export function shortHash(data: Uint8Array | string): string {
  return sha256(data).slice(0, 12);
}
