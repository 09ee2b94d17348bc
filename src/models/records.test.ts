import range from 'lodash/range';

import { MONDAY, planFor, statesOf } from '@/testing/sample-course';

import { recordOf } from './quiz';
import { EMPTY_RECORDS, withFinishedQuiz } from './records';

const answers = [
  { wordId: 'hit', isCorrect: true },
  { wordId: 'miss', isCorrect: false },
];

function finish(progress, id) {
  return withFinishedQuiz(progress, recordOf(planFor([]), answers, id, MONDAY), answers);
}

test('a finished quiz grades each answer, and keeps a flag set while it ran', () => {
  const { wordStates } = finish({ quizRecords: [], wordStates: statesOf({ hit: { marked: true } }) }, 'quiz');
  expect(wordStates).toEqual(
    statesOf({
      hit: { marked: true, known: true, lastSeenAt: MONDAY },
      miss: { difficulty: 1, lastSeenAt: MONDAY },
    }),
  );
});

test('finishing one quiz twice gives one record and one grade', () => {
  const { quizRecords, wordStates } = finish(finish(EMPTY_RECORDS, 'quiz'), 'quiz');
  expect(quizRecords).toHaveLength(1);
  expect(wordStates.get('miss').difficulty).toBe(1);
});

test('the latest 200 records are kept', () => {
  const ids = range(205).map(String);
  const { quizRecords } = ids.reduce(finish, EMPTY_RECORDS);
  expect(quizRecords.map(({ id }) => id)).toEqual(ids.slice(5));
});
