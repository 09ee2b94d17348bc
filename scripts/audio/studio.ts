// Makes one clip, from the voice or from a recording.

import { readFileSync, statSync } from 'node:fs';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

import { sha256 } from './hash';
import { FRAME_MS, METHOD } from './method';
import { decode, encodeMp3, requireFfmpeg } from './mp3';
import type { Clip } from './plan';
import { run } from './programs';
import { retime, toUtterance } from './utterance';
import { findSound, peakOf, shapeClip } from './waveform';

export type MakeClip = (clip: Clip) => Promise<Buffer>;

const FULL_SCALE = 32_767;
/** The engine always renders a wave. One sample a frame halves the run that only asks for durations. */
const TIMING_ONLY = ['-s', `${1000 / FRAME_MS}`, '-p', '1'];

/** Checks first that all that these clips need is at hand. Recordings need no voice. */
export async function openStudio(clips: Clip[], voice = ''): Promise<MakeClip> {
  if (clips.some(({ recording }) => !recording)) {
    checkVoice(voice);
    await run('hts_engine', []);
  }
  if (clips.length > 0) {
    await requireFfmpeg();
  }
  return async ({ arabic, recording }) =>
    encodeMp3(await (recording ? readRecording(recording) : synthesize(arabic, resolve(voice))));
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

async function readRecording(path: string): Promise<Float32Array> {
  const samples = await decode(path);
  const speech = findSound(samples);
  if (!speech) {
    throw new Error('the recording holds only silence');
  }
  return shapeClip(samples, speech);
}

async function synthesize(arabic: string, voice: string): Promise<Float32Array> {
  const utterance = toUtterance(arabic);
  const dir = await mkdtemp(join(tmpdir(), 'clip-'));
  const labelFile = join(dir, 'labels');
  const outputFile = join(dir, 'output');
  const runEngine = async (labels: string, options: string[]): Promise<Buffer> => {
    await writeFile(labelFile, labels);
    await run('hts_engine', ['-m', voice, ...options, outputFile, labelFile]);
    return readFile(outputFile);
  };
  try {
    const voiceTimed = await runEngine(utterance.labels.join('\n'), [...TIMING_ONLY, '-od']);
    const { timed, speech } = retime(utterance, voiceTimed.toString());
    const wave = await runEngine(timed, ['-vp', '-g', `${METHOD.engineGainDb}`, '-or']);
    const samples = new Float32Array(new Int16Array(Uint8Array.from(wave).buffer)).map(
      (value) => value / FULL_SCALE,
    );
    // Once the level is lowered, no later check could see this.
    if (peakOf(samples) >= 1) {
      throw new Error('the output of hts_engine is clipped');
    }
    return shapeClip(samples, speech);
  } finally {
    await rm(dir, { recursive: true });
  }
}
