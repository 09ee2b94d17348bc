// Puts together what the app runs on: the store, the speaker, the course and the toast.

import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Player } from '@/audio/player';
import { createSpeaker, type Speaker } from '@/audio/speaker';
import type { Catalog } from '@/course/catalog';
import type { Lexicon } from '@/course/lexicon';
import type { Menus } from '@/i18n/en';
import { withoutWithdrawnWords } from '@/models/word-state';
import type { Backend } from '@/storage/backend';
import { openStore, type RecordStore } from '@/storage/store';

export type Notice = keyof Menus['notices'];

/** The parts that differ between a device and a test. */
export type Parts = {
  backend: Backend;
  player: Player;
  catalog: Catalog;
  fetchLexicon: () => Promise<Lexicon>;
};

export type Services = {
  store: RecordStore;
  speaker: Speaker;
  catalog: Catalog;
  lexicon: StoreApi<Lexicon | Error | null>;
  loadLexicon: () => void;
  /** Boxed, so that the same notice twice in a row is shown twice. */
  toast: StoreApi<{ notice: Notice } | null>;
  notify: (notice: Notice) => void;
};

export function createServices({ backend, player, catalog, fetchLexicon }: Parts): Services {
  const toast: Services['toast'] = createStore<{ notice: Notice } | null>(() => null);
  const notify = (notice: Notice): void => toast.setState({ notice }, true);

  const store = openStore(backend, notify);
  const wordStates = withoutWithdrawnWords(store.get('wordStates'), catalog.wordIds);
  if (wordStates !== store.get('wordStates')) {
    store.set({ wordStates });
  }

  const lexicon = createStore<Lexicon | Error | null>(() => null);
  function loadLexicon(): void {
    fetchLexicon().then(
      (loaded) => lexicon.setState(loaded, true),
      (cause: unknown) => lexicon.setState(new Error('The words could not be loaded.', { cause }), true),
    );
  }

  const speaker = createSpeaker(player, () => notify('audioUnavailable'));
  return { store, speaker, catalog, lexicon, loadLexicon, toast, notify };
}
