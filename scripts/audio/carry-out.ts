// Brings the clips and the manifest in line with a plan, so that a run may stop at any point.

import { mkdirSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

import groupBy from 'lodash/groupBy';

import { clipPath } from './clip-path';
import { shortHash } from './hash';
import type { Inventory, Places } from './inventory';
import { appendToManifest, readManifest, writeManifest } from './manifest';
import { mapInParallel, type OnProgress } from './parallel';
import type { Clip, Plan } from './plan';
import type { MadeClip, MakeClip } from './studio';

export type Job = { places: Places; inventory: Inventory; plan: Plan; makeClip: MakeClip };

/** Gives a fault for each clip that could not be made. */
export async function carryOut(
  { places, inventory, plan, makeClip }: Job,
  onProgress: OnProgress,
): Promise<string[]> {
  const wantedNames = new Set(inventory.wanted.map(({ audioFile }) => audioFile));
  const tidyManifest = (): void =>
    writeManifest(
      places.manifest,
      [...readManifest(places.manifest).values()].filter(({ file }) => wantedNames.has(file)),
    );

  plan.remove.forEach(({ path }) => rmSync(path));
  tidyManifest();

  const groups = Object.values(groupBy(plan.make, ({ row }) => row.fingerprint));
  const faults = await mapInParallel(groups, onProgress, async (alike) => {
    const [first] = alike as [Clip];
    const made = await makeClip(first).catch((error: Error) => error);
    if (made instanceof Error) {
      return alike.map(({ recording, row }) => `${recording ?? row.file} (${row.says}): ${made.message}`);
    }
    alike.forEach((clip) => store(places, clip, made));
    return [];
  });
  tidyManifest();
  return faults.flat();
}

/** In this order, every clip on disk is whole and has its row, wherever the run stops. */
function store(places: Places, { row }: Clip, { data, phoneMs }: MadeClip): void {
  const path = join(places.clips, clipPath(row.file));
  const partial = join(places.clips, '.partial');
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(partial, data);
  rmSync(path, { force: true });
  appendToManifest(places.manifest, { ...row, hash: shortHash(data), phone_ms: phoneMs.join(' ') });
  renameSync(partial, path);
}
