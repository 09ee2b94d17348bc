import { bundledCatalog } from '@/course/bundled-catalog';
import { createCatalog } from '@/course/catalog';
import { deviceBackend } from '@/storage/device-backend';
import version1 from '@/storage/fixtures/version-1.json';
import version2 from '@/storage/fixtures/version-2.json';
import { MAIN_FILE } from '@/storage/save-file';
import { disk, resetDisk, textsOnDisk } from '@/testing/fake-file-system';
import { stateOf } from '@/testing/sample-course';
import { createStandInPlayer } from '@/testing/stand-in-player';

import { createServices } from './services';

jest.mock('expo-file-system', () => jest.requireActual('@/testing/fake-file-system'));
jest.useFakeTimers();
global.requestAnimationFrame = (onFrame) => setTimeout(onFrame, 16);

function launchOn(file, parts = {}) {
  resetDisk({ [MAIN_FILE]: JSON.stringify(file) });
  const player = createStandInPlayer();
  const services = createServices({ backend: deviceBackend, player, catalog: bundledCatalog, ...parts });
  services.store.keepCopy();
  return services;
}

const savedFile = () => JSON.parse(textsOnDisk()[MAIN_FILE]);

test.each([version1, version2])(
  'a file of format version $version opens whole against the shipped course',
  (file) => {
    const { store, toast } = launchOn(file);
    expect([...store.get('wordStates').values()]).toEqual(file.wordStates);
    expect(savedFile()).toMatchObject({ ...file, version: 2 });
    expect(toast.getState()).toBeNull();
  },
);

test('a word that was merged hands on its star and flag', () => {
  const catalog = createCatalog(bundledCatalog.books, bundledCatalog.lessons, { merged: 'w0001' });
  const tags = { favorite: true, marked: true };
  launchOn({ ...version1, wordStates: [stateOf('merged', tags)] }, { catalog });
  expect(savedFile().wordStates).toEqual([stateOf('w0001', tags)]);
});

describe('the state of a withdrawn word', () => {
  const file = { ...version1, wordStates: [stateOf('withdrawn', { known: true }), ...version1.wordStates] };

  test('is dropped at launch, also from the file', () => {
    expect(launchOn(file).store.get('wordStates').has('withdrawn')).toBe(false);
    expect(savedFile().wordStates).toEqual(version1.wordStates);
  });

  test('stays, like all others, if the course is empty', () => {
    const { store } = launchOn(file, { catalog: createCatalog([], []) });
    expect([...store.get('wordStates').values()]).toEqual(file.wordStates);
    expect(savedFile().wordStates).toEqual(file.wordStates);
  });
});

test('words that fail to load are an error, and cost no progress', async () => {
  const { lexicon } = launchOn(version2, { fetchLexicon: () => Promise.reject(new Error()) });
  lexicon.loadSoon();
  await jest.runAllTimersAsync();
  expect(lexicon.observable.getState()).toEqual(new Error('The words could not be loaded.'));
  expect(savedFile()).toEqual(version2);
});

test('a failed save and a broken clip each reach the toast', async () => {
  const player = createStandInPlayer();
  const { store, speaker, toast } = launchOn(version1, { player });
  disk.capacity = 0;
  store.delete('quizRecords');
  store.flush();
  expect(toast.getState()).toEqual({ notice: 'saveFailed' });

  player.fail('a.mp3');
  speaker.say('a.mp3');
  await jest.runAllTimersAsync();
  expect(toast.getState()).toEqual({ notice: 'audioUnavailable' });
});
