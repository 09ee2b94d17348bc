import { bundledCatalog } from '@/course/bundled-catalog';
import { createCatalog } from '@/course/catalog';
import { deviceBackend } from '@/storage/device-backend';
import version1 from '@/storage/fixtures/version-1.json';
import { MAIN_FILE } from '@/storage/save-file';
import { disk, resetDisk, textsOnDisk } from '@/testing/fake-file-system';
import { stateOf } from '@/testing/sample-course';
import { createStandInPlayer } from '@/testing/stand-in-player';

import { createServices } from './services';

jest.mock('expo-file-system', () => jest.requireActual('@/testing/fake-file-system'));
jest.useFakeTimers();

function launchOn(file, parts = {}) {
  resetDisk({ [MAIN_FILE]: JSON.stringify(file) });
  const player = createStandInPlayer();
  const services = createServices({ backend: deviceBackend, player, catalog: bundledCatalog, ...parts });
  jest.runAllTimers();
  return services;
}

const savedFile = () => JSON.parse(textsOnDisk()[MAIN_FILE]);

test('a file of format version 1 opens whole against the shipped course', () => {
  const { store, toast } = launchOn(version1);
  expect([...store.get('wordStates').values()]).toEqual(version1.wordStates);
  expect(store.get('quizRecords')).toEqual(version1.quizRecords);
  expect(store.get('settings')).toMatchObject(version1.settings);
  expect(toast.getState()).toBeNull();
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
    expect(savedFile()).toEqual(file);
  });
});

test('words that fail to load are an error, and cost no progress', async () => {
  const { lexicon, loadLexicon } = launchOn(version1, { fetchLexicon: () => Promise.reject(new Error()) });
  loadLexicon();
  await jest.runAllTimersAsync();
  expect(lexicon.getState()).toEqual(new Error('The words could not be loaded.'));
  expect(savedFile()).toEqual(version1);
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
