// `npm run audio:check -- [--root DIR]`: checks the signal of every clip, and the pronunciation of the voice.

import { parseArgs } from 'node:util';

import chunk from 'lodash/chunk';
import keyBy from 'lodash/keyBy';
import round from 'lodash/round';

import type { Spoken } from '@/models/content';

import { examine, type Specimen } from './audio/examine';
import { MEASURE_NAMES, type Measures } from './audio/inspect';
import { type Inventory, placesIn, takeInventory, totalBytes } from './audio/inventory';
import { median } from './audio/median';
import { findMismatches } from './audio/mismatches';
import { requireFfmpeg } from './audio/mp3';
import { mapInParallel, showProgress } from './audio/parallel';
import { type Figure, findMissedGoals, sumUp } from './audio/pronunciation';
import { runCommand } from './shared/run-command';

const BATCH_SIZE = 50;

function listSpecimens({ wanted, clips, manifest }: Inventory): Specimen[] {
  const wantedByName = keyBy(wanted, 'audioFile');
  return clips.map(({ name, path }) => {
    const [spoken, row] = [wantedByName[name], manifest.get(name)];
    if (!spoken || row?.source !== 'voice') {
      return { path };
    }
    const phoneMs = row.phone_ms.split(' ').map(Number);
    return { path, voice: { arabic: spoken.arabic, kind: kindOf(spoken), phoneMs } };
  });
}

function kindOf(spoken: Spoken): string {
  if (spoken.arabic.includes(' ')) {
    return 'phrases';
  }
  if ('tense' in spoken) {
    return 'conjugations';
  }
  if ('lessonId' in spoken) {
    return 'words';
  }
  return spoken.audioFile.endsWith('_pl.mp3') ? 'plurals' : 'presents';
}

function printSignal(all: Measures[]): void {
  const rows = (Object.keys(MEASURE_NAMES) as (keyof Measures)[]).map((key) => {
    const values = all.map((measures) => round(measures[key], 1));
    return [
      MEASURE_NAMES[key],
      { least: Math.min(...values), median: median(values), most: Math.max(...values) },
    ];
  });
  console.table(Object.fromEntries(rows));
}

function printPronunciation(figures: Figure[]): void {
  const rows = figures.map(({ name, bound, limit, value, count }) => [
    name,
    { goal: `${bound} ${limit}`, measured: round(value, 1), count },
  ]);
  console.table(Object.fromEntries(rows));
}

runCommand(async () => {
  const { values } = parseArgs({ options: { root: { type: 'string', default: '.' } } });
  await requireFfmpeg();
  const inventory = takeInventory(placesIn(values.root));
  const { clips } = inventory;

  const batches = chunk(listSpecimens(inventory), BATCH_SIZE);
  const onProgress = (done: number): void =>
    showProgress(Math.min(done * BATCH_SIZE, clips.length), clips.length);
  const verdicts = (await mapInParallel(batches, onProgress, examine)).flat();
  const figures = sumUp(verdicts.flatMap(({ observed }) => observed ?? []));
  const faults = [
    ...findMissedGoals(figures),
    ...verdicts.flatMap((verdict) => verdict.faults),
    ...findMismatches(inventory),
  ];
  printSignal(verdicts.flatMap(({ measures }) => measures ?? []));
  printPronunciation(figures);
  console.log(`Clips: ${clips.length}, bytes: ${totalBytes(clips)}, faults: ${faults.length}.`);
  return faults;
});
