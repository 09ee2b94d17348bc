import { mkdirSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { transliterate } from '../arabic/transliterate';
import { carryOut } from './carry-out';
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
const clip = (name) => readFileSync(join(places.clips, `${name}.mp3`), 'utf8');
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
    return recording ? readFileSync(recording) : Buffer.from(arabic);
  };
  const inventory = takeInventory(places);
  const plan = planClips(inventory, confirm);
  const failures = await carryOut({ places, inventory, plan, makeClip }, onProgress);
  return { made, faults: [...failures, ...plan.faults] };
}

describe('synthetic clips', () => {
  test('cover words, plurals, presents and conjugated forms, with the same text made once', async () => {
    const verb = { ...spoken('w2', 'كَتَبَ'), present: spoken('w2_pr', 'يَكْتُبُ') };
    setCourse([{ ...spoken('w1', HOUSE), plural: spoken('w1_pl', HOUSES) }, verb], [spoken('past', 'كَتَبَ')]);
    expect(mismatches()).toEqual(Array(5).fill(expect.stringContaining('is missing')));
    expect((await build()).made).toHaveLength(4);
    expect(['w1', 'w1_pl', 'w2', 'w2_pr', 'past'].map(clip)).toEqual([HOUSE, HOUSES, 'كَتَبَ', 'يَكْتُبُ', 'كَتَبَ']);
    expect(mismatches()).toEqual([]);
    expect((await build()).made).toEqual([]);
  });

  test('are made again when their text changes or their file is gone', async () => {
    setCourse([spoken('w1', HOUSE), spoken('w2', DOOR), spoken('w3', 'لَا')]);
    await build();
    setCourse([spoken('w1', HOUSES), spoken('w2', DOOR), spoken('w3', 'لَا')]);
    rmSync(join(places.clips, 'w2.mp3'));
    expect(mismatches()).toEqual([
      expect.stringMatching(/w1.* stale/),
      expect.stringMatching(/w2.* missing/),
    ]);
    expect((await build()).made).toEqual([HOUSES, DOOR]);
  });

  test('are stale when they were made by another method', async () => {
    setCourse([spoken('w1', HOUSE)]);
    await build();
    const { fingerprint } = takeInventory(places).manifest.get('w1.mp3');
    writeFileSync(places.manifest, readFileSync(places.manifest, 'utf8').replace(fingerprint, 'older'));
    expect((await build()).made).toEqual([HOUSE]);
  });

  test('go, with their row, when the course drops them', async () => {
    setCourse([spoken('w1', HOUSE), spoken('w2', DOOR)]);
    await build();
    setCourse([spoken('w1', HOUSE)]);
    expect(mismatches()).toEqual([expect.stringMatching(/w2.* no longer wanted/)]);
    await build();
    expect(readdirSync(places.clips)).toEqual(['w1.mp3']);
    expect([...takeInventory(places).manifest.keys()]).toEqual(['w1.mp3']);
  });

  test('that fail are named, and do not stop the others', async () => {
    setCourse([spoken('w1', HOUSE), spoken('w2', DOOR)]);
    expect(await build({ failOn: HOUSE })).toEqual({
      made: [DOOR],
      faults: ['w1.mp3 (baytun): the engine broke'],
    });
    expect((await build()).made).toEqual([HOUSE]);
  });

  test('that were finished before an interruption are kept', async () => {
    setCourse([spoken('w1', HOUSE)]);
    await build();
    setCourse([spoken('w1', HOUSES)]);
    const interrupt = () => {
      throw new Error('interrupted');
    };
    await expect(build({ onProgress: interrupt })).rejects.toThrow('interrupted');
    expect(await build()).toEqual({ made: [], faults: [] });
    expect(clip('w1')).toBe(HOUSES);
  });
});

describe('a recording', () => {
  beforeEach(async () => {
    setCourse([spoken('w1', HOUSE)]);
    await build();
    record('w1.wav', 'first take');
    await build();
  });

  test('replaces the voice until it is taken away', async () => {
    expect(clip('w1')).toBe('first take');
    expect(await build()).toEqual({ made: [], faults: [] });
    rmSync(join(places.recordings, 'w1.wav'));
    await build();
    expect(clip('w1')).toBe(HOUSE);
  });

  test('whose text has changed is kept and reported, until a new take', async () => {
    setCourse([spoken('w1', DOOR)]);
    await build();
    expect(mismatches()).toEqual([expect.stringMatching(/w1.wav was recorded for "baytun".*"bābun"/)]);
    expect(clip('w1')).toBe('first take');
    record('w1.wav', 'second take');
    await build();
    expect([clip('w1'), mismatches()]).toEqual(['second take', []]);
  });

  test('whose text has changed can be confirmed', async () => {
    setCourse([spoken('w1', DOOR)]);
    await build({ confirm: ['w1.mp3'] });
    expect([clip('w1'), mismatches()]).toEqual(['first take', []]);
  });

  test('outlives its entry', async () => {
    setCourse([]);
    expect((await build()).faults).toEqual([expect.stringContaining('w1.wav is named after no clip')]);
    expect(readdirSync(places.recordings)).toEqual(['w1.wav']);
  });

  test('is not chosen over a second one of the same clip', async () => {
    record('w1.m4a', 'second take');
    expect(await build()).toEqual({ made: [], faults: [expect.stringContaining('Keep one')] });
  });
});

test('a file put among the clips by hand is neither overwritten nor removed', async () => {
  setCourse([spoken('w1', HOUSE), spoken('w2', DOOR)]);
  await build();
  const names = ['w1', 'w2', 'w3'];
  names.forEach((name) => writeFileSync(join(places.clips, `${name}.mp3`), 'a take'));
  setCourse([spoken('w1', HOUSES)]);
  expect((await build()).faults).toEqual(
    Array(3).fill(expect.stringContaining('move it to content/recordings/')),
  );
  expect(names.map(clip)).toEqual(Array(3).fill('a take'));
});

test.each(['W1', 'w-1', '../w1'])('refuses the clip name %s', (name) => {
  setCourse([spoken(name, HOUSE)]);
  expect(mismatches).toThrow('may hold only a-z, 0-9 and _');
});

test('asks for the course when it has not been generated', () => {
  expect(mismatches).toThrow('Run npm run content first');
});

test('reports clips that are too large together', async () => {
  setCourse([spoken('w1', HOUSE)]);
  record('w1.wav', Buffer.alloc(MAX_TOTAL_BYTES + 1));
  await build();
  expect(mismatches()).toEqual([expect.stringContaining('over the limit')]);
});
