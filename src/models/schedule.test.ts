import * as fc from 'fast-check';
import times from 'lodash/times';

import { TODAY } from '@/testing/sample-course';

import { dayOf, isDue, rescheduled } from './schedule';

const answer = (before, isCorrect, day) => rescheduled(before, { wordId: 'a', isCorrect }, day);
const known = answer(undefined, true, TODAY);

test('a day runs from midnight to midnight where the learner is', () => {
  const inJakarta = (time) => Object.assign(new Date(`${time}+07:00`), { getTimezoneOffset: () => -420 });
  const days = ['2027-01-04T00:00', '2027-01-04T23:59', '2027-01-05T00:00'].map(inJakarta).map(dayOf);
  expect(days).toEqual([20822, 20822, 20823]);
});

test('a word that is always answered rightly comes back at growing intervals', () => {
  let schedule;
  const intervals = times(5, () => {
    schedule = answer(schedule, true, schedule?.dueOn ?? TODAY);
    return schedule.dueOn - schedule.answeredOn;
  });
  expect(intervals).toEqual([3, 14, 57, 196, 586]);
});

test('a word is due from its day on, also after a year away', () => {
  expect([2, 3, 400].map((days) => isDue(known, TODAY + days))).toEqual([false, true, true]);
});

test('only the first answer of a day counts, also when a flight west repeats the day before', () => {
  expect(answer(known, false, TODAY)).toBe(known);
  expect(answer(known, false, TODAY - 1)).toBe(known);
  expect(isDue(known, TODAY - 1)).toBe(false);
});

test('a word answered by a clock that ran years ahead is due once the clock is right', () => {
  const ahead = answer(known, true, TODAY + 2000);
  expect(isDue(ahead, TODAY)).toBe(true);
  expect(answer(ahead, false, TODAY).dueOn).toBeLessThan(TODAY + 10);
});

test('however the clock jumps, an answered word is not due that day, and is due on some later one', () => {
  const steps = fc.array(fc.tuple(fc.integer({ min: -800, max: 800 }), fc.boolean()), { maxLength: 30 });
  const property = fc.property(steps, (history) => {
    let [schedule, day] = [undefined, TODAY];
    for (const [jump, isCorrect] of history) {
      day += jump;
      schedule = answer(schedule, isCorrect, day);
      expect([isDue(schedule, day), isDue(schedule, schedule.dueOn)]).toEqual([false, true]);
    }
  });
  fc.assert(property, { seed: 5 });
});
