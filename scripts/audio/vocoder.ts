// Turns pitch and mel-cepstra into samples, through SPTK.

import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import memoize from 'lodash/memoize';

import { toBytes, toFloats } from './floats';
import { FRAME_MS, MEL_CEPSTRUM, METHOD, SAMPLE_RATE } from './method';
import { inScratchFolder, run } from './programs';

/** `pitchHz` is 0 in an unvoiced frame. */
export type Frames = { pitchHz: number[]; cepstra: Float32Array; lowPass: Float32Array };

const FRAME_SAMPLES = (SAMPLE_RATE * FRAME_MS) / 1000;
/** SPTK's most exact and most stable filter. */
const PADE_ORDER = 5;

export async function vocode(frames: Frames): Promise<Float32Array> {
  const { size, alpha } = MEL_CEPSTRUM;
  const options = ['-m', size - 1, '-a', alpha, '-p', FRAME_SAMPLES, '-P', PADE_ORDER];
  const excitation = await excite(frames);
  return inScratchFolder(async (dir) => {
    const path = join(dir, 'filter');
    // The filter glides towards each frame from the one before, so the first is given twice.
    await writeFile(path, [frames.cepstra.subarray(0, size), frames.cepstra].map(toBytes));
    return sptk(['mlsadf', ...options, path], excitation);
  });
}

const secondsOfNoise = memoize((seconds: number): Promise<Float32Array> =>
  sptk(['nrand', '-l', seconds * SAMPLE_RATE, '-s', METHOD.noiseSeed]),
);

/** Noise, of which pulses replace the low frequencies in voiced frames. */
async function excite({ pitchHz, lowPass }: Frames): Promise<Float32Array> {
  const periods = Float32Array.from([0, ...pitchHz], (hz) => hz && SAMPLE_RATE / hz);
  const pulses = await sptk(['excite', '-p', FRAME_SAMPLES], periods);
  const noise = (await secondsOfNoise(Math.ceil(pulses.length / SAMPLE_RATE))).subarray(0, pulses.length);
  const difference = pulses.map((pulse, index) => {
    const frame = Math.floor(index / FRAME_SAMPLES);
    // `excite` makes pulses only between two voiced frames.
    return periods[frame] && periods[frame + 1] ? pulse - (noise[index] ?? 0) : 0;
  });
  const lowDifference = await sptk(['dfs', '-b', ...lowPass], difference);
  const delay = (lowPass.length - 1) / 2;
  return noise.map((sample, index) => sample + (lowDifference[index + delay] ?? 0));
}

async function sptk(args: (string | number)[], input?: Float32Array): Promise<Float32Array> {
  return toFloats(await run('sptk', args.map(String), input && toBytes(input)));
}
