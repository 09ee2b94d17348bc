import { DEFAULT_SETTINGS } from '@/models/settings';
import { stateOf } from '@/testing/sample-course';

import saved from './fixtures/version-1.json';
import { decodeRecords, encodeRecords } from './save-format';

const decodeWith = (changes) => decodeRecords(JSON.stringify({ ...saved, ...changes }));
const whole = decodeWith({});

test('the current format is written back as it was read', () => {
  expect(JSON.parse(encodeRecords(whole))).toEqual(saved);
});

test.each([
  null,
  'w0001',
  { wordId: 'w0001' },
  stateOf('w0001', { difficulty: 6 }),
  stateOf('w0001', { difficulty: -1 }),
  stateOf('w0001', { difficulty: 1.5 }),
  stateOf('w0001', { favorite: 'yes' }),
  stateOf('w0001'),
])('the word state %j drops only itself', (bad) => {
  expect(decodeWith({ wordStates: [bad, ...saved.wordStates] })).toEqual(whole);
});

test.each([{ direction: 'sideways' }, { total: 0 }, { finishedAt: 'today' }, { missedWordIds: null }])(
  'a quiz record with %j drops only itself',
  (fields) => {
    const bad = { ...saved.quizRecords[0], ...fields };
    expect(decodeWith({ quizRecords: [bad, ...saved.quizRecords] })).toEqual(whole);
  },
);

test('a bad date does not cost the star beside it', () => {
  const { wordStates } = decodeWith({ wordStates: [stateOf('a', { favorite: true, favoritedAt: 'today' })] });
  expect(wordStates.get('a')).toEqual(stateOf('a', { favorite: true }));
});

test('a bad or missing setting falls back alone', () => {
  const { settings } = decodeWith({ settings: { ...saved.settings, theme: undefined, quizCount: 51 } });
  expect(settings).toEqual({ ...saved.settings, theme: 'system', quizCount: 10 });
});

test.each([undefined, 'broken'])('settings and history that are %s do not cost the words', (bad) => {
  const expected = { wordStates: whole.wordStates, settings: DEFAULT_SETTINGS, quizRecords: [] };
  expect(decodeWith({ settings: bad, quizRecords: bad })).toEqual(expected);
});
