// The learner's records in memory, saved after each change.

import { createStore, type StoreApi } from 'zustand/vanilla';

import { EMPTY_RECORDS, type Records } from '@/models/records';

import type { Backend } from './backend';
import { openSaveFile, type SaveProblem } from './save-file';

// Writing blocks the thread, so it waits until the frame that shows the change is drawn.
const SAVE_DELAY_MS = 50;

export type RecordStore = {
  get: <Key extends keyof Records>(key: Key) => Records[Key];
  /** Changes made together are saved in one write. */
  set: (changes: Partial<Records>) => void;
  delete: (key: keyof Records) => void;
  /** Saves now, if anything is unsaved. */
  flush: () => void;
  observable: Omit<StoreApi<Records>, 'setState'>;
};

export function openStore(backend: Backend, onProblem: (problem: SaveProblem) => void): RecordStore {
  const file = openSaveFile(backend);
  const observable = createStore<Records>(() => file.records);
  let saved = file.records;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function flush(): void {
    clearTimeout(timer);
    timer = undefined;
    const records = observable.getState();
    if (records === saved) {
      return;
    }
    const problem = file.save(records);
    if (problem) {
      onProblem(problem);
      return;
    }
    saved = records;
  }

  function set(changes: Partial<Records>): void {
    observable.setState(changes);
    timer ??= setTimeout(flush, SAVE_DELAY_MS);
  }

  if (file.isFromNewerApp) {
    onProblem('newerSave');
  }
  return {
    get: (key) => observable.getState()[key],
    set,
    delete: (key) => set({ [key]: EMPTY_RECORDS[key] }),
    flush,
    observable,
  };
}
