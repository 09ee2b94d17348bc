import { dueOn, planFor, recordsWith, statesOf, TODAY } from '@/testing/sample-course';

import { leftToLearn, planNextRound, planToRepeatMissed } from './rounds';

function leftOf(plan, fieldsById, { missedIds = [], schedules = new Map() } = {}) {
  const end = { plan: planFor([], { wordIds: Object.keys(fieldsById), ...plan }), missedIds };
  return leftToLearn(end, recordsWith({ wordStates: statesOf(fieldsById), schedules }), TODAY);
}

test('a difficult word is left to learn until it is known, though it has left its list', () => {
  const states = { once: { difficulty: 1 }, atZero: {}, known: { known: true } };
  expect(leftOf({ source: 'difficult' }, states)).toEqual(['once', 'atZero']);
});

test('a marked word is left until its run is full or its flag is gone', () => {
  const known = { known: true, marked: true };
  const states = { none: known, one: { ...known, run: 1 }, full: { ...known, run: 2 }, unflagged: {} };
  expect(leftOf({ source: 'marked' }, states)).toEqual(['none', 'one']);
});

test('a review goes on with words still due, and with those missed in any of its rounds until they are known', () => {
  const plan = { source: 'lessons', occasion: 'review', round: { missedIds: ['earlier', 'mended'] } };
  const states = { due: { known: true }, earlier: {}, mended: { known: true }, missed: {}, rightButNew: {} };
  const left = leftOf(plan, states, { missedIds: ['missed'], schedules: dueOn(TODAY, ['due']) });
  expect(left).toEqual(['due', 'earlier', 'missed']);
});

test('later rounds keep the frozen source, direction and count, and gather the misses', () => {
  const plan = planFor([], { wordIds: ['a', 'b', 'c', 'd'], direction: 'tr2ar', count: 20 });
  const repeat = planToRepeatMissed({ plan, missedIds: ['b'] });
  expect(repeat).toEqual({ ...plan, round: { kind: 'repeat', wordIds: ['b'], missedIds: ['b'] } });
  expect(planNextRound({ plan: repeat, missedIds: [] }, ['b', 'd'])).toEqual({
    ...plan,
    round: { kind: 'next', wordIds: ['b', 'd'], missedIds: ['b'] },
  });
});
