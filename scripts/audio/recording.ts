// Finds the word in a recording, among the noise of the room, or says why it cannot.

import max from 'lodash/max';

import { predictLength } from './durations';
import { median } from './median';
import { type Span, spanOf, toUtterance } from './utterance';
import { findSound, levelOf, shapeClip, SILENCE_DB, sliceOf, toDb, toFrames } from './waveform';

const LEVEL_FRAME_MS = 20;
/** Longer than any hush inside a word, such as a doubled stop. */
const PAUSE_MS = 400;
/** With less between the word and the room, the word's faint sounds cannot be told from noise. */
const CLEAR_OF_ROOM_DB = 20;
const ABOVE_ROOM_DB = 5;
/** A tap on the phone is shorter than this, and a breath fainter. */
const SPEECH = { minMs: 100, withinDb: 15 };
/** Kept on either side, for a sound that fades into the noise. */
const EDGE_MS = 50;
/** How much longer than the voice at its slowest a person may take. */
const PATIENCE = { factor: 1.5, extraMs: 500 };

/** Gives the clip's samples. Throws the cause if the recording does not hold the text once, clear of the noise. */
export function trimRecording(samples: Float32Array, arabic: string): Float32Array {
  const sound = findSound(samples);
  if (!sound) {
    throw new Error('the recording holds only silence');
  }
  const { words } = toUtterance(arabic);
  const stretches = findSpeech(samples) ?? [sound];
  if (stretches.length === 0) {
    throw new Error('the recording holds only clicks, and nothing as long as a word');
  }
  if (stretches.length > words.length) {
    const starts = stretches.map(({ startMs }) => inSeconds(startMs)).join(', ');
    throw new Error(`the recording has separate sounds at ${starts}. Cut it down to one take`);
  }
  const { startMs, endMs } = spanOf(stretches);
  const allowedMs = predictLength(words.flat()).max * PATIENCE.factor + PATIENCE.extraMs;
  if (endMs - startMs > allowedMs) {
    throw new Error(
      `the recording has ${inSeconds(endMs - startMs)} of sound, but this text takes at most ${inSeconds(allowedMs)}. ` +
        'Noise or talk hides where it starts and ends: record it in a quieter place, or cut it yourself',
    );
  }
  const speech = sliceOf(samples, { startMs: startMs - EDGE_MS, endMs: endMs + EDGE_MS });
  return shapeClip(speech, findSound(speech) ?? sound);
}

/** The stretches of speech between pauses. Undefined if no part is quiet enough to be the room alone. */
function findSpeech(samples: Float32Array): Span[] | undefined {
  const levels = toFrames(samples, LEVEL_FRAME_MS).map((frame) => toDb(levelOf(frame)));
  const loudestDb = max(levels) ?? 0;
  const roomDb = findRoomDb(levels, loudestDb);
  if (roomDb === undefined) {
    return undefined;
  }
  const stretches: (Span & { loudMs: number })[] = [];
  for (const [frame, db] of levels.entries()) {
    if (db > roomDb + ABOVE_ROOM_DB) {
      const startMs = frame * LEVEL_FRAME_MS;
      const goesOn = startMs - (stretches.at(-1)?.endMs ?? -Infinity) < PAUSE_MS;
      const soFar = (goesOn && stretches.pop()) || { startMs, loudMs: 0 };
      const loudMs = soFar.loudMs + (db > loudestDb - SPEECH.withinDb ? LEVEL_FRAME_MS : 0);
      stretches.push({ startMs: soFar.startMs, endMs: startMs + LEVEL_FRAME_MS, loudMs });
    }
  }
  return stretches.filter(({ loudMs }) => loudMs >= SPEECH.minMs);
}

/** The top level of a typical pause. The quietest would mislead, since a phone starts with dead silence. */
function findRoomDb(levels: number[], loudestDb: number): number | undefined {
  const frames = PAUSE_MS / LEVEL_FRAME_MS;
  const pauses = levels
    .slice(frames - 1)
    .map((_db, start) => Math.max(...levels.slice(start, start + frames)))
    .filter((db) => db <= loudestDb - CLEAR_OF_ROOM_DB);
  return pauses.length > 0 ? Math.max(median(pauses), loudestDb + SILENCE_DB) : undefined;
}

function inSeconds(ms: number): string {
  return `${(ms / 1000).toFixed(1)} s`;
}
