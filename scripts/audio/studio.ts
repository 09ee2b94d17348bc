// Makes one clip, from the voice or from a recording.

import { readFileSync, statSync } from 'node:fs';
import { resolve } from 'node:path';

import partition from 'lodash/partition';

import { askDurations } from './engine';
import { sha256 } from './hash';
import { METHOD } from './method';
import { decode, encodeMp3, requireFfmpeg } from './mp3';
import type { Clip } from './plan';
import { run } from './programs';
import { trimRecording } from './recording';
import { synthesize } from './synthesize';

/** `phoneMs` is empty for a recording. */
export type MadeClip = { data: Buffer; phoneMs: number[] };
export type MakeClip = (clip: Clip) => Promise<MadeClip>;

/** Checks first that all that these clips need is at hand. Recordings need no voice. */
export async function openStudio(clips: Clip[], voice = ''): Promise<MakeClip> {
  const [recorded, synthetic] = partition(clips, 'recording');
  if (synthetic.length > 0) {
    checkVoice(voice);
    await run('hts_engine', []);
    await run('sptk', ['path']);
  }
  if (recorded.length > 0) {
    await requireFfmpeg();
  }
  if (clips.length > 0) {
    await run('lame', ['--version']);
  }
  const texts = synthetic.map(({ arabic }) => arabic);
  const voiceMs = await askDurations(texts, resolve(voice));
  return async ({ arabic, recording }) => {
    const { samples, phoneMs } = recording
      ? { samples: trimRecording(await decode(recording), arabic), phoneMs: [] }
      : await synthesize(arabic, voiceMs.get(arabic) ?? [], resolve(voice));
    return { data: await encodeMp3(samples), phoneMs };
  };
}

function checkVoice(voice: string): void {
  const help = 'docs/audio.md says where to get it.';
  if (!voice) {
    throw new Error(`These clips need the voice: npm run audio -- --voice PATH. ${help}`);
  }
  if (!statSync(voice, { throwIfNoEntry: false })?.isFile()) {
    throw new Error(`There is no voice file at ${voice}. ${help}`);
  }
  if (sha256(readFileSync(voice)) !== METHOD.voiceSha256) {
    throw new Error(`${voice} is not the voice with SHA-256 ${METHOD.voiceSha256}. ${help}`);
  }
}
