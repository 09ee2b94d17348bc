// Converts between samples and audio files, through ffmpeg.

import { resolve } from 'node:path';

import { METHOD, SAMPLE_RATE } from './method';
import { run } from './programs';

const QUIET = ['-v', 'error'];
const SAMPLES = ['-f', 'f32le', '-ac', '1', '-ar', `${SAMPLE_RATE}`];
const NO_METADATA = ['-id3v2_version', '0', '-write_xing', '0'];

export async function requireFfmpeg(): Promise<void> {
  await run('ffmpeg', ['-version']);
}

export function encodeMp3(samples: Float32Array): Promise<Buffer> {
  const { sampleRate, kbps, compressionLevel } = METHOD.mp3;
  const quality = ['-ar', `${sampleRate}`, '-b:a', `${kbps}k`, '-compression_level', `${compressionLevel}`];
  const output = ['-c:a', 'libmp3lame', ...quality, ...NO_METADATA, '-f', 'mp3'];
  const input = new Uint8Array(samples.buffer, samples.byteOffset, samples.byteLength);
  return run('ffmpeg', [...QUIET, ...SAMPLES, '-i', 'pipe:0', ...output, 'pipe:1'], input);
}

export async function decode(path: string): Promise<Float32Array> {
  const strict = ['-xerror', '-err_detect', 'explode'];
  const bytes = await run('ffmpeg', [
    ...QUIET,
    ...strict,
    '-i',
    `file:${resolve(path)}`,
    ...SAMPLES,
    'pipe:1',
  ]);
  return new Float32Array(Uint8Array.from(bytes).buffer);
}
