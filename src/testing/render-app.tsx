// Launches the whole app on a small course, with its files in memory and a silent player.

import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { getLocales } from 'expo-localization';

import { App } from '@/app/App';
import { createServices, type Parts } from '@/context/services';
import { createCatalog } from '@/course/catalog';
import { createLexicon } from '@/course/lexicon';
import type { Word } from '@/models/content';
import { EMPTY_RECORDS } from '@/models/records';
import { DEFAULT_SETTINGS, type Settings } from '@/models/settings';
import { keyValueBackend } from '@/storage/key-value-backend';
import { MAIN_FILE } from '@/storage/save-file';
import { decodeRecords, encodeRecords } from '@/storage/save-format';

import { createStandInPlayer } from './stand-in-player';

/** The first word has no German. */
export const WORDS: Word[] = [
  { arabic: 'بَيْتٌ', transliteration: 'baytun', translations: { en: 'house' } },
  { arabic: 'بَابٌ', transliteration: 'bābun', translations: { en: 'door', de: 'Tür' } },
  { arabic: 'قَلَمٌ', transliteration: 'qalamun', translations: { en: 'pen', de: 'Stift' } },
  { arabic: 'نَجْمٌ', transliteration: 'najmun', translations: { en: 'star', de: 'Stern' } },
].map((word, order) => ({
  ...word,
  id: `w${order}`,
  audioFile: `w${order}.mp3`,
  lessonId: 1,
  order,
  pos: 'noun',
}));

const catalog = createCatalog(
  [{ id: 1, order: 1, titles: { en: 'Book 1', de: 'Buch 1' } }],
  [
    {
      id: 1,
      bookId: 1,
      number: 1,
      titles: { en: 'Things', de: 'Dinge' },
      wordIds: WORDS.map(({ id }) => id),
    },
  ],
);

export const lexicon = createLexicon({ words: WORDS, verbs: [], forms: [] }, catalog);

/** Lets the tap guard lift, sheets slide and saves land. */
export async function settle(): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(0));
  await act(() => jest.advanceTimersByTimeAsync(400));
}

export async function press(name: string | RegExp, role = 'button'): Promise<void> {
  fireEvent.press(screen.getByRole(role, { name }));
  await settle();
}

type Launch = Partial<Pick<Parts, 'catalog' | 'fetchLexicon'>> & {
  settings?: Partial<Settings>;
  /** In place of a save file with those settings. */
  files?: Map<string, string>;
  deviceLanguage?: string | null;
};

function filesWith(settings?: Partial<Settings>): Map<string, string> {
  const records = { ...EMPTY_RECORDS, settings: { ...DEFAULT_SETTINGS, onboarded: true, ...settings } };
  return new Map([[MAIN_FILE, encodeRecords(records)]]);
}

export async function renderApp(launch: Launch = {}) {
  const { settings, files = filesWith(settings), deviceLanguage = 'en', ...parts } = launch;
  jest.mocked(getLocales).mockReturnValue([{ languageCode: deviceLanguage }]);
  const backend = keyValueBackend(files);
  const write = jest.spyOn(backend, 'write');
  const player = createStandInPlayer();
  const services = createServices({ backend, player, catalog, fetchLexicon: async () => lexicon, ...parts });
  render(<App services={services} />);
  await settle();
  // The launch's own write only keeps the copy.
  write.mockClear();
  return { files, write, player, saved: () => decodeRecords(files.get(MAIN_FILE)) };
}

export async function openLesson(): Promise<void> {
  await press(/^(Book|Buch) 1/);
  await press(/^1\. /);
}

/** The word that an unanswered Arabic question or a flashcard shows. */
export function shownWord(): Word {
  const shown = WORDS.filter(({ arabic }) => screen.queryByText(arabic));
  expect(shown).toHaveLength(1);
  return shown[0];
}
