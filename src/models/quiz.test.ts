import { MONDAY, planFor } from '@/testing/sample-course';

import { canQuiz, countChoices, countToRemember, recordOf } from './quiz';

test('a quiz needs four words', () => {
  expect([0, 3, 4].map(canQuiz)).toEqual([false, false, true]);
});

test.each([
  [10, 4, { count: 4, most: 4, shortcuts: [4] }],
  [10, 10, { count: 10, most: 10, shortcuts: [5, 10] }],
  [50, 13, { count: 13, most: 13, shortcuts: [5, 10, 13] }],
  [10, 300, { count: 10, most: 50, shortcuts: [5, 10, 20, 50] }],
  [20, 2, { count: 20, most: 50, shortcuts: [5, 10, 20, 50] }],
])('asking for %i questions of %i words offers %j', (asked, sourceSize, offer) => {
  expect(countChoices(asked, sourceSize)).toEqual(offer);
});

test.each([
  [50, 5, 5, 50],
  [50, 4, 4, 50],
  [50, 5, 30, 5],
  [10, 30, 30, 30],
])('with %i remembered, picking %i of %i words remembers %i', (asked, picked, sourceSize, remembered) => {
  expect(countToRemember(asked, picked, sourceSize)).toBe(remembered);
});

describe('a finished quiz', () => {
  const origin = { source: 'lessons', lessonIds: [101], direction: 'tr2ar' };
  const answers = ['a', 'b', 'c'].map((wordId) => ({ wordId, isCorrect: wordId !== 'b' }));
  const record = recordOf(planFor([], origin), answers, 'quiz', MONDAY);

  test('is recorded with its score and its misses', () => {
    const score = { total: 3, correct: 2, missedWordIds: ['b'] };
    expect(record).toEqual({ id: 'quiz', finishedAt: MONDAY, ...origin, ...score });
  });
});
