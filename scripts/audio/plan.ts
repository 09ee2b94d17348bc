// Decides which clips to make and to remove, and which files only a person may decide about.

import { parse } from 'node:path';

import groupBy from 'lodash/groupBy';
import keyBy from 'lodash/keyBy';

import type { Spoken } from '@/models/content';

import { shortHash } from './hash';
import type { Inventory, StoredFile } from './inventory';
import type { ManifestRow } from './manifest';
import { METHOD } from './method';
import { toUtterance } from './utterance';

export type Clip = {
  arabic: string;
  /** The path of the recording that replaces the voice. */
  recording?: string;
  row: Omit<ManifestRow, 'hash' | 'phone_ms'>;
};

export type Plan = { make: Clip[]; remove: StoredFile[]; faults: string[] };

/** `confirmed` names the clips whose recording still fits, although their text has changed. */
export function planClips(
  { wanted, clips, recordings, manifest }: Inventory,
  confirmed: string[] = [],
): Plan {
  const stored = keyBy(clips, 'name');
  const recordingsByClip = groupBy(recordings, clipNameOf);
  const wantedNames = new Set(wanted.map(({ audioFile }) => audioFile));
  const isOurs = ({ name, hash }: StoredFile): boolean => manifest.get(name)?.hash === hash;

  const plan: Plan = {
    make: [],
    remove: clips.filter((file) => isOurs(file) && !wantedNames.has(file.name)),
    faults: [
      ...clips.filter((file) => !isOurs(file)).map(describeForeignFile),
      ...recordings
        .filter((file) => !wantedNames.has(clipNameOf(file)))
        .map(({ path }) => `${path} is named after no clip of the course. Rename it or take it away.`),
    ],
  };

  for (const spoken of wanted) {
    const [recording, rival] = recordingsByClip[spoken.audioFile] ?? [];
    const clip = toClip(spoken, recording);
    const file = stored[spoken.audioFile];
    const made = manifest.get(spoken.audioFile);
    const isSameInput = made?.fingerprint === clip.row.fingerprint;
    const isSameText = made?.says === clip.row.says;
    if (recording && rival) {
      plan.faults.push(`${recording.path} and ${rival.path} are recordings of one clip. Keep one.`);
    } else if (recording && isSameInput && !isSameText && !confirmed.includes(spoken.audioFile)) {
      plan.faults.push(describeOutdatedRecording(recording, made.says, spoken));
    } else if (!file || (isOurs(file) && !(isSameInput && isSameText))) {
      plan.make.push(clip);
    }
  }
  return plan;
}

function clipNameOf(recording: StoredFile): string {
  return `${parse(recording.name).name}.mp3`;
}

function toClip({ arabic, audioFile, transliteration }: Spoken, recording: StoredFile | undefined): Clip {
  // A recording's fingerprint leaves the method out, so that it changes only with a new take.
  const origin = recording
    ? { source: 'recording', fingerprint: recording.hash }
    : { source: 'voice', fingerprint: shortHash(JSON.stringify([METHOD, toUtterance(arabic)])) };
  return { arabic, recording: recording?.path, row: { file: audioFile, says: transliteration, ...origin } };
}

function describeForeignFile({ path }: StoredFile): string {
  return `${path} is not a file that npm run audio wrote. If it is a recording, move it to content/recordings/. If not, delete it.`;
}

function describeOutdatedRecording({ path }: StoredFile, recordedAs: string, spoken: Spoken): string {
  return (
    `${path} was recorded for "${recordedAs}", but the entry now reads ${spoken.arabic} "${spoken.transliteration}". ` +
    `Record it again, take it away, or keep it with npm run audio -- --confirm ${spoken.audioFile}`
  );
}
