import { describeFaults } from './fault';
import { findBrokenIds, findUnlisted } from './released-ids';

const rows = (file, ...list) =>
  list.map(([word_id, arabic, en], index) => ({ file, line: index + 2, cells: { word_id, arabic, en } }));

const RELEASED = {
  w0001: ['بَيْتٌ', 'house'],
  w0002: ['مَنْزِلٌ', 'house'],
  w0003: ['عَيْنٌ', 'eye'],
  w0004: ['عَيْنٌ', 'spring'],
};
const toRows = (file, words) =>
  rows(file, ...Object.entries(words).flatMap(([id, word]) => (word ? [[id, ...word]] : [])));
const released = toRows('released', RELEASED);
const after = (changes) => toRows('lesson', { ...RELEASED, ...changes });
const broken = (changes) => describeFaults(findBrokenIds(released, after(changes)));

test.each([
  ['no change', {}],
  ['a new word', { w0005: ['بَابٌ', 'door'] }],
  ['a new homonym', { w0005: ['عَيْنٌ', 'spy'] }],
  ['corrected Arabic', { w0002: ['مَنْزَلٌ', 'house'] }],
  ['a joining stroke with corrected English', { w0001: ['بَيْتٌـ', 'home'] }],
  ['corrected English', { w0001: ['بَيْتٌ', 'home'] }],
  ['corrected English of a homonym', { w0004: ['عَيْنٌ', 'source of water'] }],
])('allows %s', (_, changes) => {
  expect(broken(changes)).toEqual([]);
});

test('catches an id that disappears', () => {
  expect(broken({ w0001: null })).toEqual([
    expect.stringMatching(/^released:2: w0001 .*"house" and is in no lesson.*content:retire -- w0001/),
  ]);
});

test('catches an id whose Arabic and English both change', () => {
  expect(broken({ w0001: ['بَابٌ', 'door'] })).toEqual([
    expect.stringContaining('lesson:2: w0001 was released as بَيْتٌ "house" and is now بَابٌ "door"'),
  ]);
});

test.each([
  ['two words', { w0001: RELEASED.w0003, w0003: RELEASED.w0001 }],
  ['synonyms', { w0001: RELEASED.w0002, w0002: RELEASED.w0001 }],
  ['homonyms', { w0003: RELEASED.w0004, w0004: RELEASED.w0003 }],
  ['homonyms that also gain a sense', { w0003: ['عَيْنٌ', 'spring, well'], w0004: ['عَيْنٌ', 'eye, sight'] }],
])('catches a swap of ids between %s', (_, changes) => {
  const message = expect.stringMatching(/was released as w\d+, and w\d+ belongs to/);
  expect(broken(changes)).toEqual([message, message]);
});

test('catches a new homonym that takes an id and pushes its word to a new one', () => {
  expect(broken({ w0003: ['عَيْنٌ', 'spy'], w0005: RELEASED.w0003 })).toEqual([
    'lesson:4: w0003 belongs to عَيْنٌ "eye", which now has the id w0005',
  ]);
});

test('finds the ids that are not listed yet', () => {
  const unlisted = findUnlisted(released, after({ w0005: ['بَابٌ', 'door'] }));
  expect(unlisted.map(({ cells }) => cells.word_id)).toEqual(['w0005']);
});
