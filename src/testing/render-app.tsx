// Launches the whole app on a small course, with its files in memory and a silent player.

import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { getLocales } from 'expo-localization';

import { App } from '@/app/App';
import { createServices, type Parts } from '@/context/services';
import { createCatalog } from '@/course/catalog';
import { createLexicon } from '@/course/lexicon';
import type { Word } from '@/models/content';
import { EMPTY_RECORDS, type Records } from '@/models/records';
import { DEFAULT_SETTINGS, type Settings } from '@/models/settings';
import { keyValueBackend } from '@/storage/key-value-backend';
import { MAIN_FILE } from '@/storage/save-file';
import { decodeRecords, encodeRecords } from '@/storage/save-format';

import './preload';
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

function courseOf(words: Word[]) {
  const wordIds = words.map(({ id }) => id);
  const catalog = createCatalog(
    [{ id: 1, order: 1, titles: { en: 'Book 1', de: 'Buch 1' } }],
    [{ id: 1, bookId: 1, number: 1, titles: { en: 'Things', de: 'Dinge' }, wordIds }],
  );
  return { catalog, lexicon: createLexicon({ words, verbs: [], forms: [] }, catalog) };
}

export const { lexicon } = courseOf(WORDS);

export async function wait(milliseconds: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

/** Lets deferred parts load, sheets slide and saves land. */
export async function settle(): Promise<void> {
  await wait(0);
  await wait(400);
}

export async function press(name: string | RegExp, role = 'button'): Promise<void> {
  fireEvent.press(screen.getByRole(role, { name }));
  await settle();
}

type Launch = Partial<Pick<Parts, 'catalog' | 'fetchLexicon'>> & {
  /** Those of the only lesson. */
  words?: Word[];
  settings?: Partial<Settings>;
  progress?: Partial<Records>;
  /** In place of a save file with those settings and that progress. */
  files?: Map<string, string>;
  deviceLanguage?: string | null;
};

function filesWith(settings?: Partial<Settings>, progress?: Partial<Records>): Map<string, string> {
  const chosen = { ...DEFAULT_SETTINGS, onboarded: true, ...settings };
  return new Map([[MAIN_FILE, encodeRecords({ ...EMPTY_RECORDS, ...progress, settings: chosen })]]);
}

export async function renderApp({ words = WORDS, settings, progress, ...launch }: Launch = {}) {
  const { files = filesWith(settings, progress), deviceLanguage = 'en', ...parts } = launch;
  const { catalog, lexicon } = courseOf(words);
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

export async function openSettings(): Promise<void> {
  fireEvent.press(screen.getByLabelText('Settings'));
  await settle();
}

/** The word that an unanswered Arabic question or a flashcard shows. */
export function shownWord(): Word {
  const shown = WORDS.filter(({ arabic }) => screen.queryByText(arabic));
  expect(shown).toHaveLength(1);
  return shown[0];
}
