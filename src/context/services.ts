// Puts together what the app runs on: the store, the speaker, the course and the toast.

import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Player } from '@/audio/player';
import { createSpeaker, type Speaker } from '@/audio/speaker';
import type { Catalog } from '@/course/catalog';
import type { Lexicon } from '@/course/lexicon';
import type { Menus } from '@/i18n/en';
import { withoutWithdrawnWords } from '@/models/withdrawn-words';
import type { Backend } from '@/storage/backend';
import { openStore, type RecordStore } from '@/storage/store';

import { deferred, type Deferred } from './deferred';

type Notice = keyof Menus['notices'];
type ShownNotice = { notice: Notice; undo?: () => void };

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
  lexicon: Deferred<Lexicon>;
  toast: StoreApi<ShownNotice | null>;
  notify: (notice: Notice, undo?: () => void) => void;
};

export function createServices({ backend, player, catalog, fetchLexicon }: Parts): Services {
  const toast = createStore<ShownNotice | null>(() => null);
  const notify: Services['notify'] = (notice, undo) => toast.setState({ notice, undo }, true);
  return {
    store: openStore(backend, notify, (records) => withoutWithdrawnWords(records, catalog)),
    speaker: createSpeaker(player, () => notify('audioUnavailable')),
    catalog,
    lexicon: deferred('words', fetchLexicon),
    toast,
    notify,
  };
}
