// The second half of `npm run check:native`: checks the clips and fonts of the Android and iOS exports.

import { placesIn, takeInventory } from './audio/inventory';
import { findExportFaults, PLATFORMS } from './release/export-faults';
import { readExport } from './release/read-export';
import { runCommand } from './shared/run-command';

runCommand(async () => {
  const clips = takeInventory(placesIn('.')).clips.map((clip) => clip.name);
  return PLATFORMS.flatMap((platform) => {
    const assets = readExport('dist-native', platform);
    const faults = findExportFaults(platform, assets, clips);
    console.log(
      `${platform}: files: ${assets.length}, clips wanted: ${clips.length}, faults: ${faults.length}.`,
    );
    return faults;
  });
});
