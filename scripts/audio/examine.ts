// Decodes and measures a batch of clips: the signal of each, and the pronunciation of those by the voice.

import { judge, measure, type Measures } from './inspect';
import { decodeEach } from './mp3';
import { observe, placeInClip } from './observe';
import type { ObservedClip } from './pronunciation';
import { trackClips } from './tracks';

/** `voice` is what a synthetic clip should say, and where. A recording has none. */
export type Specimen = { path: string; voice?: { arabic: string; kind: string; phoneMs: number[] } };
export type Verdict = { faults: string[]; measures?: Measures; observed?: ObservedClip };

export async function examine(specimens: Specimen[]): Promise<Verdict[]> {
  const decoded = await decodeEach(specimens.map(({ path }) => path));
  const trackable = specimens.filter(({ voice }, index) => voice && !(decoded[index] instanceof Error));
  const allTracks = await trackClips(trackable.map(({ path }) => path));

  return specimens.map((specimen, index) => {
    const { path, voice } = specimen;
    const samples = decoded[index];
    if (samples instanceof Error) {
      return { faults: [`${path} does not decode: ${samples.message}`] };
    }
    const measures = samples && measure(samples);
    const causes = measures ? judge(measures, voice?.arabic) : ['it holds only silence'];
    const tracks = allTracks[trackable.indexOf(specimen)];
    const observed = voice &&
      tracks && { kind: voice.kind, observations: observe(placeInClip(voice.arabic, voice.phoneMs), tracks) };
    return { faults: causes.map((cause) => `${path}: ${cause}`), measures, observed };
  });
}
