// The second half of `npm run check:native`: checks the files of both phone exports, compiles them and tours them.

import { placesIn, takeInventory } from './audio/inventory';
import { compileBytecode, hasCompiler } from './release/compile-bytecode';
import { findExportFaults, PLATFORMS, type Platform } from './release/export-faults';
import { bundlePath, readExport } from './release/read-export';
import { runCommand } from './shared/run-command';
import { findTourFaults } from './tour/run-tour';

const directory = process.argv[2] ?? 'dist-native';

function checkFiles(platform: Platform, clips: string[]): string[] {
  const assets = readExport(directory, platform);
  const faults = findExportFaults(platform, assets, clips);
  console.log(
    `${platform}: files: ${assets.length}, clips wanted: ${clips.length}, faults: ${faults.length}.`,
  );
  return faults;
}

async function compile(platform: Platform): Promise<void> {
  if (!hasCompiler) {
    console.log(`${platform}: not compiled, as React Native brings no hermesc for this kind of machine.`);
    return;
  }
  const bytes = await compileBytecode(bundlePath(directory, platform));
  console.log(`${platform}: compiled to ${(bytes / 1e6).toFixed(1)} MB of bytecode.`);
}

runCommand(async () => {
  const clips = takeInventory(placesIn('.')).clips.map((clip) => clip.name);
  const faults: string[] = [];
  for (const platform of PLATFORMS) {
    faults.push(...checkFiles(platform, clips), ...(await findTourFaults(directory, platform)));
  }
  // Compiling is slow, so a fault is told without waiting for it.
  if (faults.length === 0) {
    await Promise.all(PLATFORMS.map(compile));
  }
  return faults;
});
