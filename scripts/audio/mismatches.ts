// Says where the clips on disk do not fit the course. Needs no audio tool.

import { type Inventory, totalBytes } from './inventory';
import { planClips } from './plan';

export const MAX_TOTAL_BYTES = 36_000_000;

export function findMismatches(inventory: Inventory): string[] {
  const { make, remove, faults } = planClips(inventory);
  const storedNames = new Set(inventory.clips.map(({ name }) => name));
  const bytes = totalBytes(inventory.clips);
  return [
    ...faults,
    ...make.map(
      ({ row }) => `${row.file} is ${storedNames.has(row.file) ? 'stale' : 'missing'}. Run npm run audio.`,
    ),
    ...remove.map(({ name }) => `${name} is no longer wanted. Run npm run audio.`),
    ...(bytes > MAX_TOTAL_BYTES
      ? [`The clips take ${bytes} bytes, over the limit of ${MAX_TOTAL_BYTES}.`]
      : []),
  ];
}
