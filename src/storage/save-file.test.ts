import { EMPTY_RECORDS } from '@/models/records';
import { cutPower, disk, resetDisk, textsOnDisk } from '@/testing/fake-file-system';
import { statesOf } from '@/testing/sample-course';

import { deviceBackend } from './device-backend';
import { keyValueBackend } from './key-value-backend';
import { COPY_FILE, MAIN_FILE, openSaveFile, TEMPORARY_FILE } from './save-file';
import { encodeRecords } from './save-format';

jest.mock('expo-file-system', () => jest.requireActual('@/testing/fake-file-system'));

const starring = (wordId) => ({ ...EMPTY_RECORDS, wordStates: statesOf({ [wordId]: { favorite: true } }) });
const [OLD, NEW, NEWEST] = ['old', 'new', 'newest'].map(starring);
const OLD_TEXT = encodeRecords(OLD);
const GARBAGE = '\u0000\u0007 not JSON';

const launch = () => openSaveFile(deviceBackend);

function launchOn(texts) {
  resetDisk(texts);
  return launch();
}

function opensAsOneOf(texts, allowed) {
  const { records } = launchOn(texts);
  return allowed.some((each) => encodeRecords(each) === encodeRecords(records));
}

function keptAside(texts = textsOnDisk()) {
  return Object.keys(texts)
    .filter((name) => name.includes('.unreadable-'))
    .map((name) => texts[name]);
}

/** Launches and saves, cut after 0 steps, then 1, and so on. Gives what each try left; the last is whole. */
function everyCut(texts, records) {
  const leftovers = [];
  for (let isWhole = false; !isWhole;) {
    resetDisk(texts);
    disk.stepsLeft = leftovers.length;
    isWhole = launch().save(records) === null;
    leftovers.push(textsOnDisk());
  }
  return leftovers;
}

/** All cuts between these fall inside the text, and leave the same files but for their length. */
const nearTheEnds = (cuts) => [...cuts.slice(0, 10), ...cuts.slice(-10)];

describe('a save cut at every step and every byte', () => {
  describe.each([
    ['on a fresh install', {}, EMPTY_RECORDS],
    ['over an earlier save', { [MAIN_FILE]: OLD_TEXT }, OLD],
    ['after a recovery from the temporary file', { [TEMPORARY_FILE]: OLD_TEXT }, OLD],
    ['after a recovery beside garbage', { [MAIN_FILE]: GARBAGE, [TEMPORARY_FILE]: OLD_TEXT }, OLD],
    ['beside an older copy', { [MAIN_FILE]: OLD_TEXT, [COPY_FILE]: encodeRecords(NEWEST) }, OLD],
    ['after a recovery from the copy', { [MAIN_FILE]: '', [COPY_FILE]: OLD_TEXT }, OLD],
  ])('%s', (_, texts, before) => {
    test('leaves the old records or the new', () => {
      const opened = everyCut(texts, NEW).map((left) => launchOn(left).records);
      expect(opened.length).toBeGreaterThan(encodeRecords(NEW).length);
      expect([opened[0], opened.at(-1)]).toEqual([before, NEW]);
      opened.forEach((records) => expect([before, NEW]).toContainEqual(records));
    });
  });

  test('twice in a row, with a relaunch between, loses no more than the save that was cut', () => {
    const wrong = nearTheEnds(everyCut({ [MAIN_FILE]: OLD_TEXT }, NEW)).flatMap((afterFirst) => {
      const allowed = [launchOn(afterFirst).records, NEWEST];
      return everyCut(afterFirst, NEWEST).filter((left) => !opensAsOneOf(left, allowed));
    });
    expect(wrong.slice(0, 3)).toEqual([]);
  });

  test('twice in a row in one run never leaves empty records, and a third save succeeds', () => {
    const cuts = [...everyCut({ [MAIN_FILE]: OLD_TEXT }, NEWEST).keys()];
    const wrong = nearTheEnds(cuts).flatMap((first) =>
      cuts.flatMap((second) => {
        const file = launchOn({ [MAIN_FILE]: OLD_TEXT });
        disk.stepsLeft = first;
        file.save(NEW);
        disk.stepsLeft = second;
        file.save(NEWEST);
        const left = textsOnDisk();
        disk.stepsLeft = Infinity;
        const isMended = file.save(NEWEST) === null && textsOnDisk()[MAIN_FILE] === encodeRecords(NEWEST);
        return isMended && opensAsOneOf(left, [OLD, NEW, NEWEST]) ? [] : [{ first, second }];
      }),
    );
    expect(wrong.slice(0, 3)).toEqual([]);
  });

  test('never destroys an unreadable file', () => {
    for (const left of everyCut({ [MAIN_FILE]: GARBAGE }, NEW)) {
      expect([left[MAIN_FILE], ...keptAside(left)]).toContain(GARBAGE);
    }
  });
});

test('a first launch starts empty and writes nothing, and saves leave one file', () => {
  const file = launchOn({});
  expect([file.records, textsOnDisk()]).toEqual([EMPTY_RECORDS, {}]);
  expect([file.save(NEW), file.save(OLD)]).toEqual([null, null]);
  expect(textsOnDisk()).toEqual({ [MAIN_FILE]: OLD_TEXT });
});

describe('a file that is not valid gives empty records, is reported, and is first kept under another name', () => {
  test.each([
    ['empty', ''],
    ['garbage', GARBAGE],
    ['cut short', OLD_TEXT.slice(0, -1)],
    ['null', 'null'],
    ['a list', '[]'],
    ['without a version', '{"wordStates":[]}'],
    ['of the wrong shape', '{"version":1,"wordStates":{"old":true}}'],
  ])('if it is %s', (_, text) => {
    const file = launchOn({ [MAIN_FILE]: text });
    expect([file.records, file.problem, keptAside()]).toEqual([EMPTY_RECORDS, 'damagedSave', [text]]);
    file.save(NEW);
    expect([launch().records, keptAside()]).toEqual([NEW, [text]]);
  });

  test('if it is the only, temporary file', () => {
    launchOn({ [TEMPORARY_FILE]: GARBAGE }).save(NEW);
    expect(keptAside()).toEqual([GARBAGE]);
  });
});

describe.each([MAIN_FILE, TEMPORARY_FILE, COPY_FILE])('with %s as the only file', (name) => {
  beforeEach(() => resetDisk({ [name]: OLD_TEXT }));

  test('one read that throws is tried again', () => {
    disk.failingReads[name] = 1;
    expect([launch().records, keptAside()]).toEqual([OLD, []]);
  });

  test('reads that keep throwing leave it as it is, for the next launch', () => {
    disk.failingReads[name] = Infinity;
    const file = launch();
    expect([file.problem, file.save(NEW)]).toEqual(['unreadSave', 'unreadSave']);
    expect(textsOnDisk()).toEqual({ [name]: OLD_TEXT });
  });
});

test('after a power cut that empties all that was written, the copy from the launch opens and is reported', () => {
  const file = launchOn({ [MAIN_FILE]: OLD_TEXT });
  file.save(NEW);
  file.save(NEWEST);
  cutPower();
  expect(textsOnDisk()[MAIN_FILE]).toBe('');
  expect(launch()).toMatchObject({ records: OLD, problem: 'restoredSave' });
});

test('a save that a kill cut short is no cause for a message', () => {
  const problems = everyCut({ [MAIN_FILE]: OLD_TEXT }, NEW).map((left) => launchOn(left).problem);
  expect(new Set(problems)).toEqual(new Set([null]));
});

describe('a file of a newer format', () => {
  const newer = '{"version":3,"words":"in a shape not known yet"}';

  test.each([
    ['as the main file', { [MAIN_FILE]: newer }],
    ['as the only, temporary file', { [TEMPORARY_FILE]: newer }],
    ['beside an older main file', { [MAIN_FILE]: OLD_TEXT, [TEMPORARY_FILE]: newer }],
    ['beside an older temporary file', { [MAIN_FILE]: newer, [TEMPORARY_FILE]: OLD_TEXT }],
  ])('is never overwritten or moved, %s', (_, texts) => {
    expect(launchOn(texts).save(NEW)).toBe('newerSave');
    expect(textsOnDisk()).toEqual(texts);
  });
});

test('the key-value backend saves, reopens and keeps garbage aside as the files do', () => {
  const entries = new Map([[MAIN_FILE, GARBAGE]]);
  openSaveFile(keyValueBackend(entries)).save(NEW);
  expect(openSaveFile(keyValueBackend(entries)).records).toEqual(NEW);
  expect([entries.size, keptAside(Object.fromEntries(entries))]).toEqual([2, [GARBAGE]]);
});
