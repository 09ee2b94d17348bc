// Runs the audio programs, and says plainly when one is missing or fails.

import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const DEBIAN_PACKAGES = {
  hts_engine: 'htsengine',
  sptk: 'sptk',
  lame: 'lame',
  ffmpeg: 'ffmpeg',
  praat_nogui: 'praat',
};
const MAX_OUTPUT_BYTES = 256 * 2 ** 20;

export function run(
  program: keyof typeof DEBIAN_PACKAGES,
  args: string[],
  input?: Uint8Array,
): Promise<Buffer> {
  return new Promise((resolve, reject) => {
    const options = { encoding: 'buffer', maxBuffer: MAX_OUTPUT_BYTES } as const;
    const child = execFile(program, args, options, (error, stdout, stderr) => {
      if (error?.code === 'ENOENT') {
        reject(new Error(`${program} is not installed. On Debian: apt install ${DEBIAN_PACKAGES[program]}`));
      } else if (error) {
        reject(
          new Error(`${program} failed: ${stderr.toString().trim().split('\n').at(-1) || error.message}`),
        );
      } else {
        resolve(stdout);
      }
    });
    // A program that stops early breaks the pipe. Its exit, above, has the cause.
    child.stdin?.on('error', () => undefined).end(input);
  });
}

/** For programs that take files, not pipes. */
export async function inScratchFolder<Result>(work: (dir: string) => Promise<Result>): Promise<Result> {
  const dir = await mkdtemp(join(tmpdir(), 'clip-'));
  try {
    return await work(dir);
  } finally {
    await rm(dir, { recursive: true });
  }
}
