import * as fc from 'fast-check';
import times from 'lodash/times';

import { idsOf, lexiconOf, MONDAY, planFor, sampleWords, statesOf } from '@/testing/sample-course';

import { composeQuiz } from './compose-quiz';
import { changeWords, graded } from './word-state';
import { listedWordIds } from './word-lists';

const lesson = sampleWords('one', 30);
const secondBook = sampleWords('two', 10, { lessonId: 201 });
const lexicon = lexiconOf([...lesson, ...secondBook]);

function draw(source, count, states) {
  return composeQuiz(planFor(source, { count }), states, lexicon).map(({ word }) => word.id);
}

function knowing(wordIds, states = new Map()) {
  return changeWords(states, wordIds, (state) => graded(state, true, MONDAY));
}

test('as many words as asked or as there are, none twice, and known ones only to fill up', () => {
  const source = fc.subarray(lesson, { minLength: 1 });
  const count = fc.integer({ min: 1, max: 50 });
  const property = fc.property(source, count, fc.subarray(idsOf(lesson)), (words, asked, known) => {
    const drawn = draw(words, asked, knowing(known));
    const unknownIn = (wordIds) => wordIds.filter((wordId) => !known.includes(wordId));
    expect(drawn).toHaveLength(Math.min(asked, words.length));
    expect(new Set(drawn).size).toBe(drawn.length);
    expect(idsOf(words)).toEqual(expect.arrayContaining(drawn));
    expect(unknownIn(drawn)).toHaveLength(Math.min(asked, unknownIn(idsOf(words)).length));
  });
  fc.assert(property, { seed: 4 });
});

test('three right rounds of 10 cover a lesson of 30', () => {
  const states = times(3).reduce((before) => knowing(draw(lesson, 10, before), before), new Map());
  expect(states.size).toBe(30);
});

test('any word of the source can be drawn, and the unknown one can come at any place', () => {
  const states = knowing(idsOf(lesson.slice(1)));
  const quizzes = times(100, () => draw(lesson, 5, states));
  expect(new Set(quizzes.flat()).size).toBe(30);
  expect(new Set(quizzes.map((wordIds) => wordIds.indexOf('one0')))).toEqual(new Set([0, 1, 2, 3, 4]));
});

test('two flags in each of two books ask exactly those four, each among its own book', () => {
  const [flag, star] = [{ marked: true }, { favorite: true }];
  const states = statesOf({
    one0: flag,
    one1: flag,
    two0: flag,
    two1: flag,
    one2: star,
    one3: star,
    two2: star,
  });
  const plan = planFor([], { wordIds: listedWordIds(states, 'marked'), count: 10 });
  const questions = composeQuiz(plan, states, lexicon);
  expect(questions.map(({ word }) => word.id).sort()).toEqual(['one0', 'one1', 'two0', 'two1']);
  for (const { word, choices } of questions) {
    expect(choices.map((choice) => choice.lessonId)).toEqual(times(4, () => word.lessonId));
  }
});
