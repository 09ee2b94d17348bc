// Encodes samples through LAME, and decodes audio files through ffmpeg.

import { readFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';

import noop from 'lodash/noop';

import { toFloats } from './floats';
import { METHOD, SAMPLE_RATE } from './method';
import { mapInParallel } from './parallel';
import { inScratchFolder, run } from './programs';

const STOP_ON_ERROR = ['-v', 'error', '-xerror'];
const SAMPLES = ['-f', 'f32le', '-ac', '1', '-ar', `${SAMPLE_RATE}`];
const NO_METADATA = ['-t', '--noreplaygain'];
const FULL_SCALE = 32_767;

export async function requireFfmpeg(): Promise<void> {
  await run('ffmpeg', ['-version']);
}

export function encodeMp3(samples: Float32Array): Promise<Buffer> {
  const { sampleRate, kbps, quality } = METHOD.mp3;
  const input = ['-r', '-m', 'm', '-s', SAMPLE_RATE / 1000];
  const output = ['--resample', sampleRate / 1000, '-b', kbps, '-q', quality, ...NO_METADATA];
  const integers = new Int16Array(samples.map((sample) => Math.round(sample * FULL_SCALE)));
  return run('lame', ['--quiet', ...input, ...output, '-', '-'].map(String), new Uint8Array(integers.buffer));
}

/** Gives an error in place of a file that does not decode. */
export function decodeEach(paths: string[]): Promise<(Float32Array | Error)[]> {
  // ffmpeg takes longer to start than to decode a clip, but one bad file fails its whole run.
  return decodeTogether(paths).catch(() =>
    mapInParallel(paths, noop, (path) => decode(path).catch((error: Error) => error)),
  );
}

export async function decode(path: string): Promise<Float32Array> {
  return toFloats(await run('ffmpeg', [...STOP_ON_ERROR, ...inputOf(path), ...SAMPLES, 'pipe:1']));
}

function decodeTogether(paths: string[]): Promise<Float32Array[]> {
  return inScratchFolder(async (dir) => {
    const outputs = paths.map((_path, index) => join(dir, `${index}`));
    const options = outputs.flatMap((output, index) => ['-map', `${index}:a`, ...SAMPLES, output]);
    await run('ffmpeg', [...STOP_ON_ERROR, ...paths.flatMap(inputOf), ...options]);
    return Promise.all(outputs.map(async (output) => toFloats(await readFile(output))));
  });
}

function inputOf(path: string): string[] {
  return ['-err_detect', 'explode', '-i', `file:${resolve(path)}`];
}
