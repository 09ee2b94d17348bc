import range from 'lodash/range';
import uniqueId from 'lodash/uniqueId';

import { MONDAY, planFor, recordsWith, statesOf, TODAY, TUESDAY } from '@/testing/sample-course';

import { EMPTY_RECORDS, withFinishedQuiz, withGrades, withWordAsBefore } from './records';
import { changeWords, runIn, tagged } from './word-state';

const NOW = new Date(MONDAY);
const right = { wordId: 'hit', isCorrect: true };
const wrong = { wordId: 'miss', isCorrect: false };
const having = (fields) => recordsWith({ wordStates: statesOf({ hit: fields }) });

function finish(records, quiz = {}) {
  const usual = {
    id: uniqueId(),
    plan: planFor([]),
    answers: [right, wrong],
    statesAtStart: records.wordStates,
  };
  return withFinishedQuiz(records, { ...usual, ...quiz }, NOW);
}

test('a finished quiz grades and schedules each answer, and keeps a flag set while it ran', () => {
  const { wordStates, schedules } = finish(having({ marked: true }), { statesAtStart: new Map() });
  expect(wordStates).toEqual(
    statesOf({
      hit: { marked: true, known: true, lastSeenAt: MONDAY },
      miss: { difficulty: 1, lastSeenAt: MONDAY },
    }),
  );
  expect([schedules.get('hit').dueOn, schedules.get('miss').dueOn]).toEqual([TODAY + 3, TODAY + 1]);
});

test('finishing one quiz twice gives one record and one grade', () => {
  const { quizRecords, wordStates } = finish(finish(EMPTY_RECORDS, { id: 'quiz' }), { id: 'quiz' });
  expect(quizRecords).toHaveLength(1);
  expect(wordStates.get('miss').difficulty).toBe(1);
});

test('the latest 200 records are kept', () => {
  const ids = range(205).map(String);
  const { quizRecords } = ids.reduce((records, id) => finish(records, { id }), EMPTY_RECORDS);
  expect(quizRecords.map(({ id }) => id)).toEqual(ids.slice(5));
});

test.each([
  ['lesson', 105],
  ['part', 105],
  ['review', 101],
  [undefined, 101],
])('after a quiz of lesson 105 whose occasion is %s, Continue goes on from %i', (occasion, lessonId) => {
  const plan = planFor([], { source: 'lessons', lessonIds: [105], occasion });
  expect(finish(recordsWith({ lastLessonId: 101 }), { plan }).lastLessonId).toBe(lessonId);
});

describe('the run of a marked word', () => {
  const flag = { marked: true, markedAt: MONDAY };
  const runOf = (records) => runIn(records.wordStates, 'hit');

  test.each([
    [0, [true, true, true], [1, 2, 2]],
    [0, [true, false, true, true], [1, 0, 1, 2]],
    [2, [true, true, true], [1, 1, 2]],
  ])('from difficulty %i, with answers %j, is %j', (difficulty, answers, runs) => {
    let records = having({ ...flag, difficulty });
    const seen = answers.map((isCorrect) =>
      runOf((records = finish(records, { answers: [{ ...right, isCorrect }] }))),
    );
    expect(seen).toEqual(runs);
  });

  test.each([
    ['in "Repeat missed"', { plan: planFor([], { round: { kind: 'repeat' } }) }],
    [
      'if it was flagged anew during the quiz',
      { statesAtStart: statesOf({ hit: { ...flag, markedAt: TUESDAY } }) },
    ],
  ])('does not grow %s', (_, quiz) => {
    expect(runOf(finish(having(flag), quiz))).toBe(0);
  });

  test.each([
    [true, 1],
    [false, 0],
  ])('of 1, after a flashcard that was known: %s, is %i', (isCorrect, run) => {
    expect(runOf(withGrades(having({ ...flag, run: 1 }), [{ ...right, isCorrect }], NOW))).toBe(run);
  });
});

test('taking back an "Again" restores the word and its schedule, and keeps a star set since', () => {
  const before = having({ known: true, marked: true, run: 2 });
  const missed = withGrades(before, [{ ...right, isCorrect: false }], NOW);
  const wordStates = changeWords(missed.wordStates, ['hit'], (state) => tagged(state, 'favorite', MONDAY));
  expect(withWordAsBefore({ ...missed, wordStates }, 'hit', before)).toEqual({
    wordStates: statesOf({ hit: { known: true, marked: true, run: 2, favorite: true, favoritedAt: MONDAY } }),
    schedules: new Map(),
  });
});
