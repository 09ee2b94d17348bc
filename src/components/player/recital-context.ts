// Tells a row whether "Play all" has reached it, without a render of the whole list.

import { createContext, useContext } from 'react';
import { createStore, useStore } from 'zustand';

import type { Recital, RecitalPlace } from '@/audio/recital';

export const RecitalPlaceContext = createContext<Recital['place']>(
  createStore<RecitalPlace | null>(() => null),
);

export function useIsRecited(wordId: string): boolean {
  return useStore(useContext(RecitalPlaceContext), (place) => place?.word.id === wordId);
}
