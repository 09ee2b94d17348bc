import * as fc from 'fast-check';

import { MONDAY, stateOf, statesOf, TUESDAY } from '@/testing/sample-course';

import {
  changeWords,
  graded,
  isDifficult,
  retagged,
  tagged,
  toggled,
  withoutProgress,
  withoutTags,
} from './word-state';

describe('grading', () => {
  test.each([
    [0, true, 0, true],
    [1, true, 0, false],
    [2, true, 1, false],
    [0, false, 1, false],
    [4, false, 5, false],
    [5, false, 5, false],
  ])('difficulty %i, correct: %s, gives difficulty %i, known: %s', (from, isCorrect, difficulty, known) => {
    const state = graded(stateOf('a', { difficulty: from }), isCorrect, MONDAY);
    expect(state).toMatchObject({ difficulty, known, lastSeenAt: MONDAY });
  });

  test('two misses make a known word difficult, and three right answers make it known again', () => {
    let state = stateOf('a', { known: true });
    const steps = [false, false, true, true, true].map((isCorrect) => {
      state = graded(state, isCorrect, MONDAY);
      return isDifficult(state) ? 'difficult' : state.known;
    });
    expect(steps).toEqual([false, 'difficult', false, false, true]);
  });

  test('a word is dated on becoming difficult, and keeps that date while it stays so', () => {
    const difficult = graded(stateOf('a', { difficulty: 1 }), false, MONDAY);
    expect(graded(difficult, false, TUESDAY).difficultAt).toBe(MONDAY);
    expect(graded(graded(difficult, true, TUESDAY), false, TUESDAY).difficultAt).toBe(TUESDAY);
  });

  test('knowing a word never removes its flag or star', () => {
    const tags = { marked: true, favorite: true };
    expect(graded(stateOf('a', tags), true, MONDAY)).toMatchObject({ ...tags, known: true });
  });
});

describe('stars and flags', () => {
  const tags = { favorite: true, favoritedAt: MONDAY, marked: true, markedAt: MONDAY };
  const progress = { difficulty: 3, difficultAt: MONDAY, lastSeenAt: MONDAY };

  test('a toggle dates its own tag, and a second one takes tag and date away', () => {
    const flagged = toggled(stateOf('a'), 'marked', MONDAY);
    expect(flagged).toEqual(stateOf('a', { marked: true, markedAt: MONDAY }));
    expect(toggled(flagged, 'marked', TUESDAY)).toEqual(stateOf('a'));
  });

  test('starring a starred word keeps the earlier date', () => {
    expect(tagged(stateOf('a', tags), 'favorite', TUESDAY).favoritedAt).toBe(MONDAY);
  });

  test('resetting progress keeps the tags, and clearing the tags keeps progress', () => {
    expect(withoutProgress(stateOf('a', { ...tags, ...progress, known: true }))).toEqual(stateOf('a', tags));
    expect(withoutTags(stateOf('a', { ...tags, ...progress }))).toEqual(stateOf('a', progress));
  });

  test('a run goes with its flag or with a reset, and comes back with the flag unless the word was missed', () => {
    const before = stateOf('a', { ...tags, known: true, run: 2 });
    const unflagged = toggled(before, 'marked', TUESDAY);
    expect([unflagged.run, withoutProgress(before).run]).toEqual([undefined, undefined]);
    expect(toggled(before, 'favorite', TUESDAY).run).toBe(2);
    expect(retagged(unflagged, 'marked', before)).toEqual(before);
    expect(retagged(graded(unflagged, false, TUESDAY), 'marked', before).run).toBeUndefined();
  });
});

describe('the life of a state', () => {
  test('having been seen does not keep a state alive', () => {
    const before = statesOf({ a: { difficulty: 1 } });
    expect(changeWords(before, ['a'], (state) => graded(state, true, MONDAY)).size).toBe(0);
    expect(before.get('a').difficulty).toBe(1);
  });

  test('after any changes, difficulty is within 0 to 5 and no state is kept at its defaults', () => {
    const changes = {
      right: (state) => graded(state, true, MONDAY),
      wrong: (state) => graded(state, false, MONDAY),
      star: (state) => toggled(state, 'favorite', MONDAY),
      flag: (state) => toggled(state, 'marked', MONDAY),
      reset: withoutProgress,
      clear: withoutTags,
    };
    const change = fc.oneof(fc.constant('wrong'), fc.constantFrom(...Object.keys(changes)));
    const steps = fc.array(fc.tuple(fc.subarray(['a', 'b']), change), { maxLength: 60, size: 'max' });
    const property = fc.property(steps, (history) => {
      let states = new Map();
      for (const [wordIds, name] of history) {
        states = changeWords(states, wordIds, changes[name]);
        for (const { favorite, marked, known, difficulty, difficultAt } of states.values()) {
          expect([0, 1, 2, 3, 4, 5]).toContain(difficulty);
          expect(favorite || marked || known || difficulty > 0).toBe(true);
          expect(known && difficulty > 0).toBe(false);
          expect(difficultAt !== undefined).toBe(difficulty >= 2);
        }
      }
    });
    fc.assert(property, { seed: 1 });
  });
});
