// Reads the learner's records, and renders again when the part that was read changes.

import { useStore } from 'zustand';

import { useServices } from '@/context/services-context';
import { countKnown } from '@/models/progress';
import type { Records } from '@/models/records';
import type { Settings } from '@/models/settings';
import { listSize, type ListKind } from '@/models/word-lists';
import type { Tag } from '@/models/word-state';

export function useRecords<Part>(select: (records: Records) => Part): Part {
  return useStore(useServices().store.observable, select);
}

export function useWordFact(wordId: string, fact: Tag | 'known'): boolean {
  return useRecords((records) => records.wordStates.get(wordId)?.[fact] ?? false);
}

export function useKnownCount(wordIds: readonly string[]): number {
  return useRecords((records) => countKnown(records.wordStates, wordIds));
}

export function useListSize(kind: ListKind): number {
  return useRecords((records) => listSize(records.wordStates, kind));
}

export function useSettings(): [Settings, (changes: Partial<Settings>) => void] {
  const { store } = useServices();
  const settings = useRecords((records) => records.settings);
  return [settings, (changes) => store.set({ settings: { ...store.get('settings'), ...changes } })];
}
