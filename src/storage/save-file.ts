// Loads and saves the records so that a save cut at any point leaves the old ones or the new.

import { EMPTY_RECORDS, type Records } from '@/models/records';

import type { Backend } from './backend';
import { decodeRecords, encodeRecords, type Decoded } from './save-format';

export const MAIN_FILE = 'progress.json';
export const TEMPORARY_FILE = 'progress.tmp.json';

export type SaveProblem = 'saveFailed' | 'newerSave';

export type SaveFile = {
  records: Records;
  isFromNewerApp: boolean;
  save: (records: Records) => SaveProblem | null;
};

function load(backend: Backend, name: string): Decoded | 'missing' {
  try {
    const text = backend.read(name);
    return text === null ? 'missing' : decodeRecords(text);
  } catch {
    return 'unreadable';
  }
}

export function openSaveFile(backend: Backend): SaveFile {
  const main = load(backend, MAIN_FILE);
  const temporary = load(backend, TEMPORARY_FILE);
  const loaded = [main, temporary].find((file) => typeof file === 'object');
  const isFromNewerApp = main === 'newer' || temporary === 'newer';

  let mainIsUnreadable = main === 'unreadable';
  // A move deletes its target first, so until it ends the temporary file may be the only copy.
  let moveIsUnfinished = loaded === temporary;

  function finishPendingMoves(): void {
    if (mainIsUnreadable) {
      backend.move(MAIN_FILE, `progress.unreadable-${Date.now()}.json`);
      mainIsUnreadable = false;
    }
    if (moveIsUnfinished) {
      backend.move(TEMPORARY_FILE, MAIN_FILE);
      moveIsUnfinished = false;
    }
  }

  function attempt(steps: () => void): SaveProblem | null {
    if (isFromNewerApp) {
      return 'newerSave';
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

  return {
    records: loaded ?? EMPTY_RECORDS,
    isFromNewerApp,
    save: (records) =>
      attempt(() => {
        finishPendingMoves();
        backend.write(TEMPORARY_FILE, encodeRecords(records));
        moveIsUnfinished = true;
        finishPendingMoves();
      }),
  };
}
