// Takes one platform's export through the steps, up to the first that fails.

import type { Platform } from '../release/export-faults';
import { loadBundle } from './bundle';
import { Learner } from './learner';
import { STEPS } from './steps';

export async function findTourFaults(directory: string, platform: Platform): Promise<string[]> {
  const learner = new Learner(loadBundle(directory, platform));
  for (const [name, step] of Object.entries(STEPS)) {
    try {
      await step(learner);
    } catch (error) {
      return [`${platform}: the tour failed at "${name}".\n${(error as Error).message}`];
    }
  }
  console.log(`${platform}: the tour passed its ${Object.keys(STEPS).length} steps.`);
  return [];
}
