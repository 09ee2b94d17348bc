// `npm run audio:check -- [--root DIR]`: decodes every clip and checks its level, silences and length.

import { parseArgs } from 'node:util';

import keyBy from 'lodash/keyBy';

import { judge, measure, MEASURE_NAMES, type Measures } from './audio/inspect';
import { placesIn, type StoredFile, takeInventory, totalBytes } from './audio/inventory';
import { findMismatches } from './audio/mismatches';
import { decode, requireFfmpeg } from './audio/mp3';
import { mapInParallel, showProgress } from './audio/parallel';
import { runCommand } from './shared/run-command';

type Verdict = { measures?: Measures; faults: string[] };

async function checkClip({ path }: StoredFile, arabic: string | undefined): Promise<Verdict> {
  const samples = await decode(path).catch((error: Error) => error);
  if (samples instanceof Error) {
    return { faults: [`${path} does not decode: ${samples.message}`] };
  }
  const measures = measure(samples);
  const causes = measures ? judge(measures, arabic) : ['it holds only silence'];
  return { measures, faults: causes.map((cause) => `${path}: ${cause}`) };
}

function printFigures(all: Measures[]): void {
  const rows = (Object.keys(MEASURE_NAMES) as (keyof Measures)[]).map((key) => {
    const sorted = all.map((measures) => Number(measures[key].toFixed(1))).sort((a, b) => a - b);
    return [
      MEASURE_NAMES[key],
      { least: sorted[0], median: sorted[Math.floor(sorted.length / 2)], most: sorted.at(-1) },
    ];
  });
  console.table(Object.fromEntries(rows));
}

runCommand(async () => {
  const { values } = parseArgs({ options: { root: { type: 'string', default: '.' } } });
  await requireFfmpeg();
  const inventory = takeInventory(placesIn(values.root));
  const { clips, manifest } = inventory;
  const wanted = keyBy(inventory.wanted, 'audioFile');

  const verdicts = await mapInParallel(clips, showProgress, (clip) =>
    checkClip(clip, manifest.get(clip.name)?.source === 'recording' ? undefined : wanted[clip.name]?.arabic),
  );
  const faults = [...verdicts.flatMap((verdict) => verdict.faults), ...findMismatches(inventory)];
  printFigures(verdicts.flatMap(({ measures }) => measures ?? []));
  console.log(`Clips: ${clips.length}, bytes: ${totalBytes(clips)}, faults: ${faults.length}.`);
  return faults;
});
