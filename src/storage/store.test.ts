import { EMPTY_RECORDS } from '@/models/records';
import { changeWords, toggled } from '@/models/word-state';
import { disk, resetDisk, textsOnDisk } from '@/testing/fake-file-system';
import { MONDAY } from '@/testing/sample-course';

import { deviceBackend } from './device-backend';
import saved from './fixtures/version-2.json';
import { COPY_FILE, MAIN_FILE } from './save-file';
import { openStore } from './store';

jest.mock('expo-file-system', () => jest.requireActual('@/testing/fake-file-system'));
jest.useFakeTimers();

const onProblem = jest.fn();
const write = jest.spyOn(deviceBackend, 'write');
const launch = () => openStore(deviceBackend, onProblem);
const starredAfterRelaunch = () => [...launch().get('wordStates').keys()].sort();

function toggleStar(store, wordId) {
  const toggle = (state) => toggled(state, 'favorite', MONDAY);
  store.set({ wordStates: changeWords(store.get('wordStates'), [wordId], toggle) });
}

beforeEach(() => {
  jest.clearAllTimers();
  jest.clearAllMocks();
  resetDisk();
});

test.each([0, 20, 100])('50 toggles %i ms apart, then a relaunch, give the last state', (gap) => {
  const store = launch();
  for (let tap = 0; tap < 50; tap += 1) {
    toggleStar(store, 'abcd'[tap % 4]);
    jest.advanceTimersByTime(gap);
  }
  jest.runAllTimers();
  expect(starredAfterRelaunch()).toEqual(['a', 'b']);
});

test('a steady stream of taps cannot put the save off', () => {
  const store = launch();
  for (const wordId of 'abcde') {
    toggleStar(store, wordId);
    jest.advanceTimersByTime(20);
  }
  expect(starredAfterRelaunch()).toContain('a');
});

test('changes made together are one write, which a flush makes at once and only once', () => {
  const store = launch();
  toggleStar(store, 'a');
  store.set({ quizRecords: saved.quizRecords });
  store.flush();
  expect(launch().observable.getState()).toEqual(store.observable.getState());
  store.flush();
  jest.runAllTimers();
  expect(write).toHaveBeenCalledTimes(1);
});

test('deleting the history keeps words and settings', () => {
  resetDisk({ [MAIN_FILE]: JSON.stringify(saved) });
  launch().delete('quizRecords');
  jest.runAllTimers();
  expect(JSON.parse(textsOnDisk()[MAIN_FILE])).toEqual({ ...saved, quizRecords: [] });
});

test('a launch keeps the file that opened well as the copy, and a first launch writes nothing', () => {
  launch().keepCopy();
  expect(textsOnDisk()).toEqual({});
  resetDisk({ [MAIN_FILE]: JSON.stringify(saved) });
  launch().keepCopy();
  expect([MAIN_FILE, COPY_FILE].map((name) => JSON.parse(textsOnDisk()[name]))).toEqual([saved, saved]);
});

test('a save that could not be read at launch opens with the next change, which is kept too', () => {
  resetDisk({ [MAIN_FILE]: JSON.stringify(saved) });
  disk.failingReads[MAIN_FILE] = 3;
  const store = launch();
  expect(store.get('wordStates').size).toBe(0);
  toggleStar(store, 'a');
  toggleStar(store, 'w0003');
  store.set({ settings: { ...store.get('settings'), lang: 'fr' } });
  jest.runAllTimers();
  expect(starredAfterRelaunch()).toEqual(['a', ...saved.wordStates.map(({ wordId }) => wordId)]);
  expect(store.get('wordStates').get('w0003')).toMatchObject({ known: true, favorite: true });
  expect(store.get('settings')).toEqual({ ...saved.settings, lang: 'fr' });
  expect(store.get('quizRecords')).toEqual(saved.quizRecords);
  expect(onProblem.mock.calls).toEqual([['unreadSave']]);
});

test('two tabs that each change a word before either has saved keep both changes', () => {
  const listeners = [];
  const backend = { ...deviceBackend, watch: (_, onWritten) => listeners.push(onWritten) };
  const tabs = [openStore(backend, onProblem), openStore(backend, onProblem)];
  function toggleInBoth(...wordIds) {
    tabs.forEach((tab, index) => toggleStar(tab, wordIds[index]));
    tabs.forEach((tab, index) => {
      tab.flush();
      listeners[1 - index]();
    });
  }

  toggleInBoth('a', 'b');
  expect(starredAfterRelaunch()).toEqual(['a', 'b']);
  toggleInBoth('c', 'a');
  expect(tabs.map((tab) => [...tab.get('wordStates').keys()])).toEqual([
    ['b', 'c'],
    ['b', 'c'],
  ]);
});

describe('on a full disk', () => {
  let store;

  beforeEach(() => {
    store = launch();
    toggleStar(store, 'a');
    jest.runAllTimers();
    disk.capacity = disk.files.get(MAIN_FILE).length + 10;
    toggleStar(store, 'b');
    jest.runAllTimers();
  });

  test('the learner is told, the change stays on screen, and the last save is whole', () => {
    expect(onProblem.mock.calls).toEqual([['saveFailed']]);
    expect(store.get('wordStates').has('b')).toBe(true);
    expect(starredAfterRelaunch()).toEqual(['a']);
  });

  test('the next change saves both, once there is room', () => {
    disk.capacity = Infinity;
    toggleStar(store, 'c');
    jest.runAllTimers();
    expect(starredAfterRelaunch()).toEqual(['a', 'b', 'c']);
    expect(onProblem).toHaveBeenCalledTimes(1);
  });

  test('the flush on leaving the app tries again too', () => {
    disk.capacity = Infinity;
    store.flush();
    expect(starredAfterRelaunch()).toEqual(['a', 'b']);
  });
});

test('over a newer file the app runs empty, and says so at launch and on a change', () => {
  resetDisk({ [MAIN_FILE]: '{"version":3}' });
  const store = launch();
  expect(store.observable.getState()).toEqual(EMPTY_RECORDS);
  toggleStar(store, 'a');
  jest.runAllTimers();
  expect(onProblem.mock.calls).toEqual([['newerSave'], ['newerSave']]);
  expect(write).not.toHaveBeenCalled();
});
