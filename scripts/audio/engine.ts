// Asks hts_engine what the voice would do with an utterance, frame by frame.

import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import chunk from 'lodash/chunk';
import noop from 'lodash/noop';

import { toFloats } from './floats';
import { FRAME_MS, LOW_PASS_TAPS } from './method';
import { mapInParallel } from './parallel';
import { inScratchFolder, run } from './programs';
import { readDurations, toUtterance } from './utterance';

export type VoiceParameters = {
  /** The mel-cepstra of all frames, end to end. */
  cepstra: Float32Array;
  voiced: boolean[];
  /** Below it a voiced frame is pulses, and above it noise. The voice has the same for every frame. */
  lowPass: Float32Array;
};

/** The engine always renders a wave, which is not used. At one sample a frame it costs nothing. */
const NO_WAVE = ['-s', `${1000 / FRAME_MS}`, '-p', '1'];

/** Loading the voice takes the engine far longer than timing one text. */
const TIMED_AT_ONCE = 40;

/** For each text, how long the voice would make each of its labels, in milliseconds. */
export async function askDurations(texts: string[], voice: string): Promise<Map<string, number[]>> {
  const timeBatch = (batch: string[]): Promise<[string, number[]][]> =>
    inScratchFolder(async (dir) => {
      const utterances = batch.map((text) => ({ text, ...toUtterance(text) }));
      const allLabels = utterances.flatMap(({ labels }) => labels).join('\n');
      await runEngine(voice, allLabels, ['-od', join(dir, 'timed')], dir);
      const allMs = readDurations(await readFile(join(dir, 'timed'), 'utf8'));
      return utterances.map(({ text, labels }) => [text, allMs.splice(0, labels.length)]);
    });
  return new Map((await mapInParallel(chunk(texts, TIMED_AT_ONCE), noop, timeBatch)).flat());
}

export function askParameters(timedLabels: string, voice: string): Promise<VoiceParameters> {
  return inScratchFolder(async (dir) => {
    const read = async (name: string): Promise<Float32Array> => toFloats(await readFile(join(dir, name)));
    const outputs = ['-om', join(dir, 'mgc'), '-of', join(dir, 'lf0'), '-ol', join(dir, 'lpf')];
    await runEngine(voice, timedLabels, ['-vp', ...outputs], dir);
    return {
      cepstra: await read('mgc'),
      voiced: Array.from(await read('lf0'), (logHz) => logHz > 0),
      lowPass: (await read('lpf')).subarray(0, LOW_PASS_TAPS),
    };
  });
}

async function runEngine(voice: string, labels: string, options: string[], dir: string): Promise<void> {
  await writeFile(join(dir, 'labels'), labels);
  await run('hts_engine', ['-m', voice, ...NO_WAVE, ...options, join(dir, 'labels')]);
}
