import * as fc from 'fast-check';
import countBy from 'lodash/countBy';
import times from 'lodash/times';

import { dueOn, idsOf, planFor, recordsWith, sameStates, sampleWords, TODAY } from '@/testing/sample-course';

import { drawWords } from './draw';

const lesson = sampleWords('one', 30);
const knowing = (wordIds) => ({ wordStates: sameStates(wordIds, { known: true }) });
const kindsIn = (wordIds) => countBy(wordIds, (wordId) => wordId.replace(/\d+/, ''));

function draw(words, plan, records) {
  return drawWords(planFor(words, { source: 'lessons', ...plan }), recordsWith(records), TODAY);
}

test('as many words as asked or as there are, none twice, and known ones only to fill up', () => {
  const source = fc.subarray(lesson, { minLength: 1 });
  const asked = fc.integer({ min: 1, max: 50 });
  const property = fc.property(source, asked, fc.subarray(idsOf(lesson)), (words, count, known) => {
    const drawn = draw(words, { count }, knowing(known));
    const unknownIn = (wordIds) => wordIds.filter((wordId) => !known.includes(wordId));
    expect(drawn).toHaveLength(Math.min(count, words.length));
    expect(new Set(drawn).size).toBe(drawn.length);
    expect(idsOf(words)).toEqual(expect.arrayContaining(drawn));
    expect(unknownIn(drawn)).toHaveLength(Math.min(count, unknownIn(idsOf(words)).length));
  });
  fc.assert(property, { seed: 4 });
});

test('three right rounds of 10 cover a lesson of 30', () => {
  const known = times(3).reduce((before) => [...before, ...draw(lesson, { count: 10 }, knowing(before))], []);
  expect(new Set(known).size).toBe(30);
});

test('any word of the source can be drawn, and the unknown one can come at any place', () => {
  const quizzes = times(100, () => draw(lesson, { count: 5 }, knowing(idsOf(lesson.slice(1)))));
  expect(new Set(quizzes.flat()).size).toBe(30);
  expect(new Set(quizzes.map((wordIds) => wordIds.indexOf('one0')))).toEqual(new Set([0, 1, 2, 3, 4]));
});

test.each([
  [10, 20, 20, { due: 3, fresh: 7 }],
  [5, 20, 20, { due: 1, fresh: 4 }],
  [10, 1, 20, { due: 1, fresh: 9 }],
  [10, 20, 2, { due: 8, fresh: 2 }],
  [10, 4, 2, { due: 4, fresh: 2, rest: 4 }],
])('%i places for %i due words and %i unknown ones go to %j', (count, dueCount, freshCount, expected) => {
  const [due, rest] = [sampleWords('due', dueCount), sampleWords('rest', 20)];
  const schedules = new Map([...dueOn(TODAY, idsOf(due)), ...dueOn(TODAY + 1, idsOf(rest))]);
  const words = [...due, ...rest, ...sampleWords('fresh', freshCount)];
  expect(kindsIn(draw(words, { count }, { ...knowing(idsOf([...due, ...rest])), schedules }))).toEqual(
    expected,
  );
});

test('marked words are drawn by their run, the lowest first, known or not', () => {
  const groups = [
    [sampleWords('none', 3), { known: true }],
    [sampleWords('one', 5), { run: 1 }],
    [sampleWords('full', 5), { run: 2, known: true }],
  ];
  const wordStates = new Map(
    groups.flatMap(([words, fields]) => [...sameStates(idsOf(words), { marked: true, ...fields })]),
  );
  const drawn = draw(
    groups.flatMap(([words]) => words),
    { source: 'marked', count: 6 },
    { wordStates },
  );
  expect(kindsIn(drawn)).toEqual({ none: 3, one: 3 });
});

test.each([
  ['next', 5],
  ['repeat', 8],
])('a %s round of 8 words at a count of 5 asks %i of them', (kind, asked) => {
  const wordIds = idsOf(lesson.slice(0, 8));
  const drawn = draw(lesson, { count: 5, round: { kind, wordIds } }, {});
  expect(drawn).toHaveLength(asked);
  expect(wordIds).toEqual(expect.arrayContaining(drawn));
});
