// Prepares what the voice is given for a text: its phones, their labels and their times.

import sum from 'lodash/sum';

import { toSounds } from '../arabic/sounds';
import { chooseDurations } from './durations';
import { toLabels } from './labels';
import { METHOD } from './method';
import { type Phone, toPhones, withRelease } from './phones';

/** The labels cover a pause, the phones, the carrier and another pause. */
export type Utterance = { phones: Phone[]; labels: string[] };
export type Span = { startMs: number; endMs: number };

const LABEL_UNITS_PER_MS = 10_000;

export function toUtterance(arabic: string): Utterance {
  const words = withRelease(toPhones(toSounds(arabic)));
  return { phones: words.flat(), labels: toLabels([...words, ...toPhones(toSounds(METHOD.carrier))]) };
}

/** Takes the label file as the voice timed it. Gives it with our times, and where the text lies in it. */
export function retime({ phones, labels }: Utterance, voiceTimed: string): { timed: string; speech: Span } {
  const voiceMs = [...voiceTimed.matchAll(/^(\d+) (\d+) /gm)].map(
    ([, start, end]) => (Number(end) - Number(start)) / LABEL_UNITS_PER_MS,
  );
  if (voiceMs.length !== labels.length) {
    throw new Error(`hts_engine timed ${voiceMs.length} of ${labels.length} phones.`);
  }
  const { firstPauseMs, carrierOnsetMs } = METHOD;
  const textMs = chooseDurations(phones, voiceMs.slice(1));
  const allMs = [firstPauseMs, ...textMs, carrierOnsetMs, ...voiceMs.slice(phones.length + 2)];
  const startOf = (index: number): number => sum(allMs.slice(0, index)) * LABEL_UNITS_PER_MS;
  return {
    timed: labels.map((label, index) => `${startOf(index)} ${startOf(index + 1)} ${label}`).join('\n'),
    speech: { startMs: firstPauseMs, endMs: firstPauseMs + sum(textMs) },
  };
}
