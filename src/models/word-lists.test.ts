import { MONDAY, statesOf, TUESDAY } from '@/testing/sample-course';

import { listSize, readyToUnmark, sortedWordIds } from './word-lists';

const listedWordIds = (states, kind) => sortedWordIds(states, kind, 'lesson', states.keys());

test('only the given words whose run is full are ready to unmark', () => {
  const full = { known: true, marked: true, run: 2 };
  const states = statesOf({ a: full, b: { ...full, run: 1 }, c: { known: true }, notGiven: full });
  expect(readyToUnmark(states, ['a', 'b', 'c', 'd'])).toEqual(['a']);
});

test('each list holds its own words, and a word missed once is not yet difficult', () => {
  const states = statesOf({
    flagged: { marked: true },
    both: { marked: true, favorite: true },
    once: { difficulty: 1 },
    twice: { difficulty: 2 },
  });
  expect(listedWordIds(states, 'marked')).toEqual(['flagged', 'both']);
  expect(listedWordIds(states, 'favorites')).toEqual(['both']);
  expect(listedWordIds(states, 'difficult')).toEqual(['twice']);
  expect(listSize(states, 'marked')).toBe(2);
});

describe.each([
  ['marked', (date) => ({ marked: true, markedAt: date })],
  ['favorites', (date) => ({ favorite: true, favoritedAt: date })],
  ['difficult', (date) => ({ difficulty: 2, difficultAt: date })],
])('the order of %s', (kind, since) => {
  const course = ['z', 'y', 'untouched', 'x', 'w'];
  const states = statesOf({ w: since(TUESDAY), x: since(MONDAY), y: since(MONDAY), z: since(undefined) });

  test('by lesson follows the course, not the ids', () => {
    expect(sortedWordIds(states, kind, 'lesson', course)).toEqual(['z', 'y', 'x', 'w']);
  });

  test('by date is newest first, with ties in course order and undated words last', () => {
    expect(sortedWordIds(states, kind, 'date', course)).toEqual(['w', 'y', 'x', 'z']);
  });
});
