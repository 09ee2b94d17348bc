// Prepares what the voice is given for a text: its phones, their labels and their times.

import mapValues from 'lodash/mapValues';
import sum from 'lodash/sum';

import { chooseDurations } from './durations';
import { toLabels } from './labels';
import { METHOD } from './method';
import { endsSoftly, type Phone, toPhones, withRelease } from './phones';

/** The labels cover a pause, the words, the carrier and another pause. */
export type Utterance = { words: Phone[][]; labels: string[] };
export type Span = { startMs: number; endMs: number };
export type TimedPhone = Phone & Span;

const LABEL_UNITS_PER_MS = 10_000;
const CARRIERS = mapValues(METHOD.carriers, (carrier) => toPhones(carrier));

export function toUtterance(arabic: string): Utterance {
  const words = withRelease(toPhones(arabic));
  const carrier = endsSoftly(words) ? CARRIERS.afterSoft : CARRIERS.afterOther;
  return { words, labels: toLabels([...words, ...carrier]) };
}

/** The length of each label of a timed label file, in milliseconds. */
export function readDurations(timed: string): number[] {
  return [...timed.matchAll(/^(\d+) (\d+) /gm)].map(
    ([, start, end]) => (Number(end) - Number(start)) / LABEL_UNITS_PER_MS,
  );
}

/** Takes the voice's own durations. Gives the label file with ours, and the length of each phone of the text. */
export function retime(
  { words, labels }: Utterance,
  voiceMs: number[],
): { timed: string; phoneMs: number[] } {
  if (voiceMs.length !== labels.length) {
    throw new Error(`hts_engine timed ${voiceMs.length} of ${labels.length} phones.`);
  }
  const { firstPauseMs, carrierOnsetMs } = METHOD;
  const phoneMs = chooseDurations(words.flat(), voiceMs.slice(1));
  const allMs = [firstPauseMs, ...phoneMs, carrierOnsetMs, ...voiceMs.slice(phoneMs.length + 2)];
  const startOf = (index: number): number => sum(allMs.slice(0, index)) * LABEL_UNITS_PER_MS;
  return {
    timed: labels.map((label, index) => `${startOf(index)} ${startOf(index + 1)} ${label}`).join('\n'),
    phoneMs,
  };
}

/** Lays the phones end to end, with the first at `startMs`. */
export function placePhones(words: Phone[][], phoneMs: number[], startMs: number): TimedPhone[][] {
  const phones = words.flat();
  const startOf = (index: number): number => startMs + sum(phoneMs.slice(0, index));
  return words.map((word) =>
    word.map((phone) => {
      const index = phones.indexOf(phone);
      return { ...phone, startMs: startOf(index), endMs: startOf(index + 1) };
    }),
  );
}

/** From the start of the first to the end of the last. */
export function spanOf(spans: Span[]): Span {
  return { startMs: spans[0]?.startMs ?? 0, endMs: spans.at(-1)?.endMs ?? 0 };
}

/** The moment that lies this share of the way through. */
export function partWay({ startMs, endMs }: Span, share: number): number {
  return startMs + share * (endMs - startMs);
}
