import * as fc from 'fast-check';

import { idsOf, lexiconOf, planFor, recordsWith, sampleWords, TODAY } from '@/testing/sample-course';

import { composeQuiz } from './compose-quiz';
import {
  advanceSession,
  currentQuestion,
  isRetry,
  placeInRound,
  startSession,
  verdictOn,
} from './quiz-session';

const words = sampleWords('w', 12);
const quit = { type: 'quit' };

function start(count) {
  return startSession(composeQuiz(planFor(words, { count }), recordsWith({}), lexiconOf(words), TODAY));
}

function pickEvent(session, isRight) {
  const { word, choices } = currentQuestion(session);
  return { type: 'pick', step: session.step, choice: choices.find((each) => (each === word) === isRight) };
}

function answer(session, isRight) {
  return [pickEvent(session, isRight), { type: 'next', step: session.step }].reduce(advanceSession, session);
}

test('a wrong pick shows the right choice, the wrong one and two passed over', () => {
  const open = start(4);
  const { word, choices } = currentQuestion(open);
  const picked = advanceSession(open, pickEvent(open, false));
  const verdicts = (session) => choices.map((choice) => verdictOn(choice, session)).sort();
  expect(verdicts(open)).toEqual(['open', 'open', 'open', 'open']);
  expect(verdicts(picked)).toEqual(['passedOver', 'passedOver', 'right', 'wrong']);
  expect([verdictOn(word, picked), verdictOn(picked.reply.choice, picked)]).toEqual(['right', 'wrong']);
});

test('"I don’t know" is a miss with no wrong choice, and is retried', () => {
  const session = advanceSession(start(4), { type: 'pick', step: 0, choice: null });
  const { word, choices } = currentQuestion(session);
  const verdicts = choices.map((choice) => verdictOn(choice, session)).sort();
  expect(verdicts).toEqual(['passedOver', 'passedOver', 'passedOver', 'right']);
  expect(session.answers).toEqual([{ wordId: word.id, isCorrect: false }]);
  expect(session.questions.slice(4)).toMatchObject([{ word }]);
});

test('a retry asks by the same form', () => {
  const form = { kind: 'plural' };
  const session = startSession([{ ...currentQuestion(start(1)), form }]);
  expect(currentQuestion(answer(session, false)).form).toBe(form);
});

test('retries are a round of their own, with the same choices in another order', () => {
  const session = start(4);
  const last = [false, true, false].reduce(answer, session);
  const retry = answer(last, true);
  expect([isRetry(last), placeInRound(last)]).toEqual([false, { place: 4, size: 4 }]);
  expect([isRetry(retry), placeInRound(retry)]).toEqual([true, { place: 1, size: 2 }]);

  const [before, after] = [session, retry].map((each) => idsOf(currentQuestion(each).choices));
  expect(after).not.toEqual(before);
  expect(after.sort()).toEqual(before.sort());
});

describe('stray taps', () => {
  test('two choices in one tick give one grade, the first', () => {
    const session = start(4);
    const { answers } = [pickEvent(session, false), pickEvent(session, true)].reduce(advanceSession, session);
    expect(answers).toEqual([{ wordId: currentQuestion(session).word.id, isCorrect: false }]);
  });

  test('Next cannot skip an open question', () => {
    const session = start(4);
    expect(advanceSession(session, { type: 'next', step: 0 })).toBe(session);
  });

  test('a late pick cannot land on the next question', () => {
    const first = start(4);
    const second = answer(first, true);
    expect(advanceSession(second, pickEvent(first, false))).toBe(second);
  });

  test('Next twice on the last question finishes once', () => {
    const finished = answer(start(1), true);
    expect(finished.status).toBe('finished');
    expect(advanceSession(finished, { type: 'next', step: 0 })).toBe(finished);
  });
});

describe('over random answers', () => {
  const stray = fc.record({ type: fc.constantFrom('pick', 'next'), back: fc.nat(2), isRight: fc.boolean() });
  const turn = fc.record({ isRight: fc.boolean(), strays: fc.array(stray, { maxLength: 4 }) });
  const turns = fc.array(turn, { minLength: 24, maxLength: 24 });

  /** Second taps on the answered question and late taps aimed at earlier ones. */
  function strayEvents(session, strays) {
    return strays
      .filter(({ type, back }) => type === 'pick' || back > 0)
      .map(({ type, back, isRight }) => ({
        ...pickEvent(session, isRight),
        type,
        step: session.step - back,
      }));
  }

  test('only first answers are graded and each miss returns exactly once, whatever else is tapped', () => {
    const property = fc.property(fc.integer({ min: 1, max: 12 }), turns, (count, script) => {
      let session = start(count);
      const asked = session.questions.map(({ word }) => word.id);
      const shown = [];
      for (const { isRight, strays } of script) {
        if (session.status !== 'running') {
          break;
        }
        shown.push(currentQuestion(session).word.id);
        const late = strayEvents(session, strays).filter(({ step }) => step < session.step);
        const next = { type: 'next', step: session.step };
        const events = [...late, pickEvent(session, isRight), ...strayEvents(session, strays), next, next];
        session = events.reduce(advanceSession, session);
      }
      expect(session.status).toBe('finished');
      expect(shown).toEqual([...asked, ...asked.filter((_, step) => !script[step].isRight)]);
      expect(session.answers).toEqual(
        asked.map((wordId, step) => ({ wordId, isCorrect: script[step].isRight })),
      );
    });
    fc.assert(property, { seed: 2 });
  });

  test('quitting before the last first answer discards the quiz, and no tap can then finish it', () => {
    const property = fc.property(
      fc.array(fc.boolean(), { maxLength: 4 }),
      fc.boolean(),
      (answers, isRight) => {
        const discarded = advanceSession(answers.reduce(answer, start(5)), quit);
        expect(discarded.status).toBe('discarded');
        expect(advanceSession(answer(discarded, isRight), quit)).toBe(discarded);
      },
    );
    fc.assert(property, { seed: 3 });
  });
});

test('quitting after the last first answer, or during the retries, goes to the result', () => {
  const last = answer(start(2), false);
  expect([pickEvent(last, true), quit].reduce(advanceSession, last).status).toBe('finished');
  expect(advanceSession(answer(last, true), quit).status).toBe('finished');
});
