// `npm run audio -- [--voice PATH] [--confirm CLIP] [--root DIR]`: makes the clips that are missing or stale.

import { parseArgs } from 'node:util';

import { carryOut } from './audio/carry-out';
import { placesIn, takeInventory } from './audio/inventory';
import { showProgress } from './audio/parallel';
import { planClips } from './audio/plan';
import { openStudio } from './audio/studio';
import { runCommand } from './shared/run-command';

runCommand(async () => {
  const { values } = parseArgs({
    options: {
      voice: { type: 'string' },
      confirm: { type: 'string', multiple: true },
      root: { type: 'string', default: '.' },
    },
  });
  const places = placesIn(values.root);
  const inventory = takeInventory(places);
  const plan = planClips(inventory, values.confirm);
  console.log(
    `Clips wanted: ${inventory.wanted.length}, to make: ${plan.make.length}, to remove: ${plan.remove.length}.`,
  );

  const makeClip = await openStudio(plan.make, values.voice);
  const failures = await carryOut({ places, inventory, plan, makeClip }, showProgress);
  console.log(`Made ${plan.make.length - failures.length} in ${places.clips}.`);
  return [...failures, ...plan.faults];
});
