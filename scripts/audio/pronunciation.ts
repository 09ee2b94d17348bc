// Sums up the observations of many clips, and holds each figure against its goal.

import divide from 'lodash/divide';
import groupBy from 'lodash/groupBy';
import mean from 'lodash/mean';
import subtract from 'lodash/subtract';

import { median } from './median';
import { HEAVY_LETTERS, type Observation, type Subject } from './observe';

/** `kind` is a heading, such as "plurals", under which stress is counted apart. */
export type ObservedClip = { kind: string; observations: Observation[] };
type Goal = { bound: 'at least' | 'at most'; limit: number };
/** `count` is the number of sounds or clips behind the value. Of two groups, it is the smaller. */
type Reading = { value: number; count: number };
export type Figure = Goal & Reading & { name: string };

const GOALS = {
  stressPercent: { bound: 'at least', limit: 97 },
  endingPercent: { bound: 'at least', limit: 99 },
  iGapHz: { bound: 'at least', limit: 300 },
  uGapHz: { bound: 'at least', limit: 100 },
  heavyHz: { bound: 'at most', limit: 1250 },
  lengthRatio: { bound: 'at least', limit: 1.8 },
} satisfies Record<string, Goal>;

const HEAVY_VOWELS: Subject[] = [
  ...HEAVY_LETTERS.flatMap((letter) => [`a after ${letter}`, `ā after ${letter}`] as const),
  'a in Allāh',
  'ā in Allāh',
];

/** Leaves out a figure whose sounds are in none of the clips. */
export function sumUp(clips: ObservedClip[]): Figure[] {
  const compare = (first: Subject, second: Subject, by: (a: number, b: number) => number): Reading => {
    const [a, b] = [valuesOf(clips, first), valuesOf(clips, second)];
    return { value: by(median(a), median(b)), count: Math.min(a.length, b.length) };
  };
  const figures: Figure[] = [
    ...Object.entries(groupBy(clips, 'kind')).map(([kind, ofKind]) => ({
      name: `pitch peak in the stressed syllable: ${kind} (%)`,
      ...percentRight(valuesOf(ofKind, 'stress')),
      ...GOALS.stressPercent,
    })),
    ...(['i', 'u'] as const).map((vowel) => ({
      name: `F2 of ${vowel} after s t k minus after ṣ ṭ q (Hz)`,
      ...compare(`${vowel} after plain`, `${vowel} after emphatic`, subtract),
      ...GOALS[`${vowel}GapHz`],
    })),
    ...HEAVY_VOWELS.map((subject) => {
      const values = valuesOf(clips, subject);
      return { name: `F2 of ${subject} (Hz)`, value: median(values), count: values.length, ...GOALS.heavyHz };
    }),
    { name: 'long vowel ÷ short', ...compare('long', 'short', divide), ...GOALS.lengthRatio },
    { name: 'doubled consonant ÷ single', ...compare('doubled', 'single', divide), ...GOALS.lengthRatio },
    {
      name: 'ending voiced and audible (%)',
      ...percentRight(valuesOf(clips, 'ending')),
      ...GOALS.endingPercent,
    },
  ];
  return figures.filter(({ count }) => count > 0);
}

export function findMissedGoals(figures: Figure[]): string[] {
  return figures
    .filter(({ value, bound, limit }) => !(bound === 'at least' ? value >= limit : value <= limit))
    .map(({ name, value, bound, limit }) => `${name} is ${value.toFixed(1)}, but must be ${bound} ${limit}`);
}

function valuesOf(clips: ObservedClip[], wanted: Subject): number[] {
  return clips.flatMap(({ observations }) =>
    observations.filter(({ subject }) => subject === wanted).map(({ value }) => value),
  );
}

function percentRight(values: number[]): Reading {
  return { value: 100 * mean(values), count: values.length };
}
