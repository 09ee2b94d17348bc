// Reads the learner's records, and renders again when the part that was read changes.

import { useContext } from 'react';
import { useStore } from 'zustand';

import { RecordsInViewContext } from '@/context/records-context';
import { useServices } from '@/context/services-context';
import { countKnown } from '@/models/progress';
import type { Records } from '@/models/records';
import type { Settings } from '@/models/settings';
import { listSize, type ListKind } from '@/models/word-lists';
import type { Tag, WordStates } from '@/models/word-state';

export function useRecords<Part>(select: (records: Records) => Part): Part {
  const { store } = useServices();
  return useStore(useContext(RecordsInViewContext) ?? store.observable, select);
}

export function useWordStates(): WordStates {
  return useRecords((records) => records.wordStates);
}

export function useHasTag(wordId: string, tag: Tag): boolean {
  return useRecords((records) => records.wordStates.get(wordId)?.[tag] ?? false);
}

export function useKnownCount(wordIds: readonly string[]): number {
  return useRecords((records) => countKnown(records.wordStates, wordIds));
}

export function useListSize(kind: ListKind): number {
  return listSize(useWordStates(), kind);
}

export function useSettings(): [Settings, (changes: Partial<Settings>) => void] {
  const { store } = useServices();
  const settings = useRecords((records) => records.settings);
  return [settings, (changes) => store.set({ settings: { ...store.get('settings'), ...changes } })];
}
