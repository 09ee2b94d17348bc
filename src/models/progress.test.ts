import { statesOf } from '@/testing/sample-course';

import { countKnown, percent } from './progress';

test.each([
  [29, 50, 58],
  [2, 3, 66],
  [999, 1000, 99],
  [10, 10, 100],
  [0, 0, 0],
])('%i of %i is %i percent', (part, whole, expected) => {
  expect(percent(part, whole)).toBe(expected);
});

test('only the known words of the lesson count', () => {
  const states = statesOf({ a: { known: true }, b: { marked: true }, elsewhere: { known: true } });
  expect(countKnown(states, ['a', 'b', 'c'])).toBe(1);
});
