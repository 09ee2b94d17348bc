// The learner's records in memory, saved after each change.

import { createStore, type StoreApi } from 'zustand/vanilla';

import { rebased } from '@/models/rebase';
import { EMPTY_RECORDS, type Records } from '@/models/records';

import type { Backend } from './backend';
import { MAIN_FILE, openSaveFile, type SaveProblem } from './save-file';

// Writing blocks the thread, so it waits until the frame that shows the change is drawn.
const SAVE_DELAY_MS = 50;

export type RecordStore = {
  get: <Key extends keyof Records>(key: Key) => Records[Key];
  /** Changes made together are saved in one write. */
  set: (changes: Partial<Records>) => void;
  delete: (key: keyof Records) => void;
  /** Saves now, if anything is unsaved. */
  flush: () => void;
  /** Saves anew, which leaves the file that opened well as the copy to fall back on. */
  keepCopy: () => void;
  observable: Omit<StoreApi<Records>, 'setState'>;
};

/** `fit` is applied to whatever is read from storage. */
export function openStore(
  backend: Backend,
  onProblem: (problem: SaveProblem) => void,
  fit: (records: Records) => Records = (records) => records,
): RecordStore {
  let file = openSaveFile(backend);
  let saved = fit(file.records);
  let timer: ReturnType<typeof setTimeout> | undefined;
  const observable = createStore<Records>(() => saved);

  function reopen(): void {
    const base = saved;
    file = openSaveFile(backend);
    saved = fit(file.records);
    observable.setState(rebased({ base, mine: observable.getState(), stored: saved }), true);
  }

  function save(): void {
    if (file.problem === 'unreadSave') {
      reopen();
    }
    const records = observable.getState();
    const problem = file.save(records);
    if (problem) {
      onProblem(problem);
      return;
    }
    saved = records;
  }

  function flush(): void {
    clearTimeout(timer);
    timer = undefined;
    if (observable.getState() !== saved) {
      save();
    }
  }

  function set(changes: Partial<Records>): void {
    observable.setState(changes);
    timer ??= setTimeout(flush, SAVE_DELAY_MS);
  }

  function keepCopy(): void {
    if (file.records !== EMPTY_RECORDS || file.problem === 'unreadSave') {
      save();
    }
  }

  backend.watch?.(MAIN_FILE, reopen);
  if (file.problem) {
    onProblem(file.problem);
  }
  return {
    get: (key) => observable.getState()[key],
    set,
    delete: (key) => set({ [key]: EMPTY_RECORDS[key] }),
    flush,
    keepCopy,
    observable,
  };
}
