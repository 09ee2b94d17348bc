// Loads and saves the records so that a kill, a power cut or a failing read leaves a whole copy of them.

import { EMPTY_RECORDS, type Records } from '@/models/records';

import type { Backend } from './backend';
import { decodeRecords, encodeRecords, type Decoded } from './save-format';

export const MAIN_FILE = 'progress.json';
export const TEMPORARY_FILE = 'progress.tmp.json';
export const COPY_FILE = 'progress.copy.json';

const READ_TRIES = 3;

/** Why no file may be written or moved. */
type Hold = 'newerSave' | 'unreadSave';
export type SaveProblem = Hold | 'restoredSave' | 'damagedSave' | 'saveFailed';

export type SaveFile = {
  records: Records;
  /** What opening it found wrong. */
  problem: SaveProblem | null;
  save: (records: Records) => SaveProblem | null;
};

type Found = { name: string; content: Decoded | 'missing' | 'unread' };

function load(backend: Backend, name: string, triesLeft = READ_TRIES): Found {
  try {
    const text = backend.read(name);
    return { name, content: text === null ? 'missing' : decodeRecords(text) };
  } catch {
    return triesLeft > 1 ? load(backend, name, triesLeft - 1) : { name, content: 'unread' };
  }
}

function isWhole(file: Found): file is Found & { content: Records } {
  return typeof file.content === 'object';
}

function holdOn(files: Found[]): Hold | null {
  if (files.some(({ content }) => content === 'newer')) {
    return 'newerSave';
  }
  return files.some(({ content }) => content === 'unread') ? 'unreadSave' : null;
}

export function openSaveFile(backend: Backend): SaveFile {
  const latest = [load(backend, MAIN_FILE), load(backend, TEMPORARY_FILE)];
  const files = latest.some(isWhole) ? latest : [...latest, load(backend, COPY_FILE)];
  const opened = files.find(isWhole);
  const hold = holdOn(files);
  // A cut temporary file behind a whole main one is only a save that did not happen.
  const passedOver = opened ? files.slice(0, files.indexOf(opened)) : files;
  const damaged = passedOver.filter(({ content }) => content === 'invalid');

  // A move deletes its target first, so until it ends the temporary file may be the only copy.
  const pendingMoves: [from: string, to: string][] = damaged.map(({ name }) => [
    name,
    name.replace('.json', `.unreadable-${Date.now()}.json`),
  ]);
  if (opened?.name === TEMPORARY_FILE) {
    pendingMoves.push([TEMPORARY_FILE, MAIN_FILE]);
  }
  let isCopyDue = opened !== undefined && opened.name !== COPY_FILE;

  function finishPendingMoves(): void {
    for (const [from, to] of [...pendingMoves]) {
      backend.move(from, to);
      pendingMoves.shift();
    }
  }

  function write(records: Records): void {
    finishPendingMoves();
    backend.write(TEMPORARY_FILE, encodeRecords(records));
    if (isCopyDue) {
      // Moved and not written, as the power cut that empties one newly written file would empty both.
      isCopyDue = false;
      backend.move(MAIN_FILE, COPY_FILE);
    }
    pendingMoves.push([TEMPORARY_FILE, MAIN_FILE]);
    finishPendingMoves();
  }

  function attempt(steps: () => void): SaveProblem | null {
    if (hold) {
      return hold;
    }
    try {
      steps();
      return null;
    } catch {
      return 'saveFailed';
    }
  }

  // If this fails, the first save tries again and reports it.
  attempt(finishPendingMoves);

  const isLossLikely = damaged.length > 0 || opened?.name === COPY_FILE;
  const loss = opened ? 'restoredSave' : 'damagedSave';
  return {
    records: opened?.content ?? EMPTY_RECORDS,
    problem: hold ?? (isLossLikely ? loss : null),
    save: (records) => attempt(() => write(records)),
  };
}
