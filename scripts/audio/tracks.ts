// Has Praat follow the pitch, the second formant and the loudness through encoded clips.

import { writeFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';

import chunk from 'lodash/chunk';

import { FRAME_MS } from './method';
import { inScratchFolder, run } from './programs';

export type Track = { ms: number; value: number }[];
/** The pitch is 0 where there is no voice. */
export type Tracks = { pitchHz: Track; f2Hz: Track; loudnessDb: Track };

const SCRIPT = join(__dirname, 'tracks.praat');
const LINES_PER_CLIP = 3;

/** Takes many clips at once, since Praat takes longer to start than to measure one. */
export function trackClips(paths: string[]): Promise<Tracks[]> {
  return inScratchFolder(async (dir) => {
    const list = join(dir, 'clips');
    await writeFile(list, paths.map((path) => `${resolve(path)}\n`).join(''));
    const output = await run('praat_nogui', ['--run', '--no-pref-files', SCRIPT, list, `${FRAME_MS / 1000}`]);
    const tracks = (output.toString().match(/.+/g) ?? []).map(toTrack);
    return chunk(tracks, LINES_PER_CLIP).map(([pitchHz = [], f2Hz = [], loudnessDb = []]) => ({
      pitchHz,
      f2Hz,
      loudnessDb,
    }));
  });
}

function toTrack(line: string): Track {
  const [startSeconds = 0, ...values] = line.trim().split(' ').map(Number);
  return values.map((value, frame) => ({ ms: startSeconds * 1000 + frame * FRAME_MS, value }));
}
