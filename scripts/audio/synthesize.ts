// Says a text with the voice, with its pitch and its heavy sounds put right.

import { darken } from './darken';
import { askParameters } from './engine';
import { FRAME_MS, MEL_CEPSTRUM, METHOD } from './method';
import { endsSoftly } from './phones';
import { drawPitch } from './pitch';
import { placePhones, retime, spanOf, toUtterance } from './utterance';
import { vocode } from './vocoder';
import { dieAway, peakOf, shapeClip } from './waveform';

export type Speech = { samples: Float32Array; phoneMs: number[] };

/** The voice is scaled for 16 bits, and its loudest vowels reach about twice that. */
const RUNAWAY_PEAK = 4 * 2 ** 15;

/** `voiceMs` is what `askDurations` gives for this text. */
export async function synthesize(arabic: string, voiceMs: number[], voice: string): Promise<Speech> {
  const utterance = toUtterance(arabic);
  const { timed, phoneMs } = retime(utterance, voiceMs);
  const { cepstra, voiced, lowPass } = await askParameters(timed, voice);
  const words = placePhones(utterance.words, phoneMs, METHOD.firstPauseMs);
  const speech = spanOf(words.flat());
  const frameCount = (speech.endMs + METHOD.marginMs.after) / FRAME_MS;
  const samples = await vocode({
    pitchHz: drawPitch(words, frameCount).map((hz, frame) => (voiced[frame] ? hz : 0)),
    cepstra: darken(cepstra.subarray(0, frameCount * MEL_CEPSTRUM.size), words.flat()),
    lowPass,
  });
  const peak = peakOf(samples);
  if (Number.isNaN(peak) || peak > RUNAWAY_PEAK) {
    throw new Error(`the filter ran away, to a peak of ${Math.round(peak)}`);
  }
  const ended = endsSoftly(words) ? dieAway(samples, speech.endMs) : samples;
  return { samples: shapeClip(ended, speech), phoneMs };
}
