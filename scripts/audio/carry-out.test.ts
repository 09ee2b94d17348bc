import { mkdirSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { transliterate } from '../arabic/transliterate';
import { carryOut } from './carry-out';
import { clipPath } from './clip-path';
import { placesIn, takeInventory } from './inventory';
import { findMismatches, MAX_TOTAL_BYTES } from './mismatches';
import { planClips } from './plan';

const HOUSE = 'بَيْتٌ';
const HOUSES = 'بُيُوتٌ';
const DOOR = 'بَابٌ';

let root;
let places;

beforeEach(() => {
  root = mkdtempSync(join(tmpdir(), 'clips-'));
  places = placesIn(root);
  mkdirSync(places.course, { recursive: true });
  mkdirSync(places.recordings, { recursive: true });
});
afterEach(() => rmSync(root, { recursive: true }));

const spoken = (name, arabic) => ({
  arabic,
  transliteration: transliterate(arabic),
  audioFile: `${name}.mp3`,
});
const pathOf = (name) => join(places.clips, clipPath(`${name}.mp3`));
const clip = (name) => readFileSync(pathOf(name), 'utf8');
const record = (name, take) => writeFileSync(join(places.recordings, name), take);
const mismatches = () => findMismatches(takeInventory(places));

function setCourse(words, forms = []) {
  writeFileSync(join(places.course, 'words.json'), JSON.stringify(words));
  writeFileSync(join(places.course, 'conjugation-forms.json'), JSON.stringify(forms));
}

/** A clip's bytes are its text, or its recording. */
async function build({ confirm, failOn, onProgress = () => {} } = {}) {
  const made = [];
  const makeClip = async ({ arabic, recording }) => {
    if (arabic === failOn) {
      throw new Error('the engine broke');
    }
    made.push(arabic);
    return recording
      ? { data: readFileSync(recording), phoneMs: [] }
      : { data: Buffer.from(arabic), phoneMs: [60, 90] };
  };
  const inventory = takeInventory(places);
  const plan = planClips(inventory, confirm);
  const failures = await carryOut({ places, inventory, plan, makeClip }, onProgress);
  return { made, faults: [...failures, ...plan.faults] };
}

describe('synthetic clips', () => {
  test('cover words, plurals, presents and conjugated forms, with the same text made once', async () => {
    const verb = { ...spoken('w002', 'كَتَبَ'), present: spoken('w002_pr', 'يَكْتُبُ') };
    setCourse(
      [{ ...spoken('w001', HOUSE), plural: spoken('w001_pl', HOUSES) }, verb],
      [spoken('past', 'كَتَبَ')],
    );
    expect(mismatches()).toEqual(Array(5).fill(expect.stringContaining('is missing')));
    expect((await build()).made).toHaveLength(4);
    expect(['w001', 'w001_pl', 'w002', 'w002_pr', 'past'].map(clip)).toEqual([
      HOUSE,
      HOUSES,
      'كَتَبَ',
      'يَكْتُبُ',
      'كَتَبَ',
    ]);
    expect(mismatches()).toEqual([]);
    expect((await build()).made).toEqual([]);
  });

  test('are made again when their text changes or their file is gone', async () => {
    setCourse([spoken('w001', HOUSE), spoken('w002', DOOR), spoken('w003', 'لَا')]);
    await build();
    setCourse([spoken('w001', HOUSES), spoken('w002', DOOR), spoken('w003', 'لَا')]);
    rmSync(pathOf('w002'));
    expect(mismatches()).toEqual([
      expect.stringMatching(/w001.* stale/),
      expect.stringMatching(/w002.* missing/),
    ]);
    expect((await build()).made).toEqual([HOUSES, DOOR]);
  });

  test('leave the lengths of their phones in the manifest', async () => {
    setCourse([spoken('w001', HOUSE)]);
    await build();
    expect(takeInventory(places).manifest.get('w001.mp3').phone_ms).toBe('60 90');
  });

  test('are stale when they were made by another method', async () => {
    setCourse([spoken('w001', HOUSE)]);
    await build();
    const { fingerprint } = takeInventory(places).manifest.get('w001.mp3');
    writeFileSync(places.manifest, readFileSync(places.manifest, 'utf8').replace(fingerprint, 'older'));
    expect((await build()).made).toEqual([HOUSE]);
  });

  test('go, with their row, when the course drops them', async () => {
    setCourse([spoken('w001', HOUSE), spoken('w002', DOOR)]);
    await build();
    setCourse([spoken('w001', HOUSE)]);
    expect(mismatches()).toEqual([expect.stringMatching(/w002.* no longer wanted/)]);
    await build();
    expect(takeInventory(places).clips.map(({ name }) => name)).toEqual(['w001.mp3']);
    expect([...takeInventory(places).manifest.keys()]).toEqual(['w001.mp3']);
  });

  test('that fail are named, and do not stop the others', async () => {
    setCourse([spoken('w001', HOUSE), spoken('w002', DOOR)]);
    expect(await build({ failOn: HOUSE })).toEqual({
      made: [DOOR],
      faults: ['w001.mp3 (baytun): the engine broke'],
    });
    expect((await build()).made).toEqual([HOUSE]);
  });

  test('that were finished before an interruption are kept', async () => {
    setCourse([spoken('w001', HOUSE)]);
    await build();
    setCourse([spoken('w001', HOUSES)]);
    const interrupt = () => {
      throw new Error('interrupted');
    };
    await expect(build({ onProgress: interrupt })).rejects.toThrow('interrupted');
    expect(await build()).toEqual({ made: [], faults: [] });
    expect(clip('w001')).toBe(HOUSES);
  });
});

describe('a recording', () => {
  beforeEach(async () => {
    setCourse([spoken('w001', HOUSE)]);
    await build();
    record('w001.wav', 'first take');
    await build();
  });

  test('replaces the voice until it is taken away', async () => {
    expect(clip('w001')).toBe('first take');
    expect(await build()).toEqual({ made: [], faults: [] });
    rmSync(join(places.recordings, 'w001.wav'));
    await build();
    expect(clip('w001')).toBe(HOUSE);
  });

  test('whose text has changed is kept and reported, until a new take', async () => {
    setCourse([spoken('w001', DOOR)]);
    await build();
    expect(mismatches()).toEqual([expect.stringMatching(/w001.wav was recorded for "baytun".*"bābun"/)]);
    expect(clip('w001')).toBe('first take');
    record('w001.wav', 'second take');
    await build();
    expect([clip('w001'), mismatches()]).toEqual(['second take', []]);
  });

  test('whose text has changed can be confirmed', async () => {
    setCourse([spoken('w001', DOOR)]);
    await build({ confirm: ['w001.mp3'] });
    expect([clip('w001'), mismatches()]).toEqual(['first take', []]);
  });

  test('outlives its entry', async () => {
    setCourse([]);
    expect((await build()).faults).toEqual([expect.stringContaining('w001.wav is named after no clip')]);
    expect(readdirSync(places.recordings)).toEqual(['w001.wav']);
  });

  test('is not chosen over a second one of the same clip', async () => {
    record('w001.m4a', 'second take');
    expect(await build()).toEqual({ made: [], faults: [expect.stringContaining('Keep one')] });
  });
});

test('a file put among the clips by hand is neither overwritten nor removed', async () => {
  setCourse([spoken('w001', HOUSE), spoken('w002', DOOR)]);
  await build();
  const names = ['w001', 'w002', 'w003'];
  names.forEach((name) => writeFileSync(pathOf(name), 'a take'));
  setCourse([spoken('w001', HOUSES)]);
  expect((await build()).faults).toEqual(
    Array(3).fill(expect.stringContaining('move it to content/recordings/')),
  );
  expect(names.map(clip)).toEqual(Array(3).fill('a take'));
});

test.each(['W1', 'w-1', '../w001'])('refuses the clip name %s', (name) => {
  setCourse([spoken(name, HOUSE)]);
  expect(mismatches).toThrow('may hold only a-z, 0-9 and _');
});

test('asks for the course when it has not been generated', () => {
  expect(mismatches).toThrow('Run npm run content first');
});

test('reports clips that are too large together', async () => {
  setCourse([spoken('w001', HOUSE)]);
  record('w001.wav', Buffer.alloc(MAX_TOTAL_BYTES + 1));
  await build();
  expect(mismatches()).toEqual([expect.stringContaining('over the limit')]);
});
