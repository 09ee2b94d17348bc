// Takes away the clips of a retired word. Needs no audio tool.

import { rmSync } from 'node:fs';

import { type Places, takeInventory } from '../audio/inventory';
import { writeManifest } from '../audio/manifest';

/** Gives their number. A recording, or any file that `npm run audio` did not write, is left alone. */
export function removeClips(places: Places, wordId: string): number {
  const { clips, manifest } = takeInventory(places);
  const isRetired = (name: string): boolean => name.split(/[_.]/)[0] === wordId;
  const leaving = clips.filter(({ name, hash }) => isRetired(name) && manifest.get(name)?.hash === hash);
  leaving.forEach(({ path }) => rmSync(path));
  writeManifest(
    places.manifest,
    [...manifest.values()].filter(({ file }) => !isRetired(file)),
  );
  return leaving.length;
}
