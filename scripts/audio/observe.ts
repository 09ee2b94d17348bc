// Reads off a clip's tracks how it says its stress, its heavy sounds, its long sounds and its ending.

import maxBy from 'lodash/maxBy';

import type { Consonant } from '../arabic/sounds';
import { median } from './median';
import { FRAME_MS, METHOD } from './method';
import { isPhoneOf, isSyllabic, isVowel } from './phones';
import { findAccents } from './pitch';
import type { Track, Tracks } from './tracks';
import { partWay, placePhones, type Span, spanOf, type TimedPhone, toUtterance } from './utterance';

export const HEAVY_LETTERS = ['kh', 'gh', 'r', 'ẓ'] as const;

export type Subject =
  | 'stress'
  | 'ending'
  | `${'i' | 'u'} after ${'plain' | 'emphatic'}`
  | `${'a' | 'ā'} after ${(typeof HEAVY_LETTERS)[number]}`
  | `${'a' | 'ā'} in Allāh`
  | TimedPhone['kind'];
/** In Hz or milliseconds, or 1 for right and 0 for wrong. */
export type Observation = { subject: Subject; value: number };

/** As Praat decodes an MP3, its sound comes this late. */
const CODEC_DELAY_MS = 20;
/** Before this, Praat's window still holds mostly the consonant. */
const ONSET_MS = { from: 10, to: 35 };
/** Between these a vowel's edges show in the pitch track, and so do their own. */
const VOICELESS: Consonant[] = ['t', 'th', 'kh', 's', 'sh', 'ṣ', 'ṭ', 'f', 'q', 'k'];
const AUDIBLE_WITHIN_DB = 15;

export function placeInClip(arabic: string, phoneMs: number[]): TimedPhone[][] {
  const startMs = METHOD.silenceMs.before + METHOD.marginMs.before + CODEC_DELAY_MS;
  return placePhones(toUtterance(arabic).words, phoneMs, startMs);
}

export function observe(words: TimedPhone[][], tracks: Tracks): Observation[] {
  const phones = words.flat();
  return [
    ...observeStress(words, tracks.pitchHz),
    ...observeEnding(phones, tracks),
    ...phones.flatMap((phone, index) => {
      const neighbours = [phones[index - 1], phones[index + 1]];
      return [
        ...observeColour(phone, neighbours, tracks.f2Hz),
        ...observeLength(phone, neighbours, tracks.pitchHz),
      ];
    }),
  ];
}

/** A phrase is right only if each of its accented words is. */
function observeStress(words: TimedPhone[][], pitchHz: Track): Observation[] {
  const phones = words.flat();
  const isRight = findAccents(words).every((vowel) => {
    const word = words.find((candidate) => candidate.includes(vowel)) ?? [];
    const syllables = word.filter(isSyllabic).map((nucleus) => syllableAround(nucleus, phones));
    const peak = maxBy(within(pitchHz, spanOf(syllables)), 'value');
    return (
      Boolean(peak?.value) && within(pitchHz, syllableAround(vowel, phones)).some((frame) => frame === peak)
    );
  });
  return [{ subject: 'stress', value: Number(isRight) }];
}

function syllableAround(vowel: TimedPhone, phones: TimedPhone[]): Span {
  const startOf = (nucleus: TimedPhone): number => {
    const onset = phones[phones.indexOf(nucleus) - 1] ?? nucleus;
    return partWay(onset, onset.kind === 'doubled' ? 0.5 : 0);
  };
  const next = phones.slice(phones.indexOf(vowel) + 1).find(isSyllabic);
  return { startMs: startOf(vowel), endMs: next ? startOf(next) : spanOf(phones).endMs };
}

/** The last vowel, and the n of tanwin, must be voiced and loud enough. */
function observeEnding(phones: TimedPhone[], { pitchHz, loudnessDb }: Tracks): Observation[] {
  const faintestDb = (maxBy(loudnessDb, 'value')?.value ?? 0) - AUDIBLE_WITHIN_DB;
  const isHeard = phones
    .slice(phones.findLastIndex(isSyllabic))
    .filter((phone) => isSyllabic(phone) || isPhoneOf(phone, ['n']))
    .every((phone) => typical(pitchHz, phone) > 0 && typical(loudnessDb, phone) > faintestDb);
  return [{ subject: 'ending', value: Number(isHeard) }];
}

type Neighbours = (TimedPhone | undefined)[];

function observeColour(phone: TimedPhone, [previous, next]: Neighbours, f2Hz: Track): Observation[] {
  if (!isSyllabic(phone)) {
    return [];
  }
  const onset = { startMs: phone.startMs + ONSET_MS.from, endMs: phone.startMs + ONSET_MS.to };
  const at = (subject: Subject, span = onset): Observation[] => [{ subject, value: typical(f2Hz, span) }];
  const vowel = phone.name.charAt(0).toLowerCase();
  if (vowel === 'i' || vowel === 'u') {
    if (isPhoneOf(previous, ['ṣ', 'ṭ', 'q'])) {
      return at(`${vowel} after emphatic`);
    }
    return isPhoneOf(previous, ['s', 't', 'k']) ? at(`${vowel} after plain`) : [];
  }
  if (previous?.darkening === 'allah') {
    return at('ā in Allāh');
  }
  if (next?.darkening === 'allah') {
    return at('a in Allāh', phone);
  }
  const letter = HEAVY_LETTERS.find((heavy) => isPhoneOf(previous, [heavy]));
  return letter ? at(`${phone.kind === 'long' ? 'ā' : 'a'} after ${letter}`) : [];
}

/** How long the voice is on for a vowel between voiceless consonants, or off for such a consonant between vowels. */
function observeLength(phone: TimedPhone, [previous, next]: Neighbours, pitchHz: Track): Observation[] {
  if (!previous || !next) {
    return [];
  }
  const isVoiceless = (candidate: TimedPhone): boolean => isPhoneOf(candidate, VOICELESS);
  const hasClearEdges = isVowel(phone)
    ? [previous, next].every(isVoiceless)
    : isVoiceless(phone) && [previous, next].every(isVowel);
  if (!hasClearEdges) {
    return [];
  }
  const frames = within(pitchHz, { startMs: partWay(previous, 0.5), endMs: partWay(next, 0.5) });
  const own = frames.filter(({ value }) => value > 0 === isVowel(phone));
  return [{ subject: phone.kind, value: own.length * FRAME_MS }];
}

function within(track: Track, { startMs, endMs }: Span): Track {
  return track.filter(({ ms }) => ms >= startMs && ms < endMs);
}

function typical(track: Track, span: Span): number {
  return median(within(track, span).map(({ value }) => value));
}
