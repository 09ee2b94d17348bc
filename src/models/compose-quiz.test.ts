import meanBy from 'lodash/meanBy';
import times from 'lodash/times';

import {
  idsOf,
  lexiconOf,
  planFor,
  recordsWith,
  sameStates,
  sampleWord,
  sampleWords,
  statesOf,
  TODAY,
} from '@/testing/sample-course';

import { composeQuiz } from './compose-quiz';
import { listScope } from './quiz-scopes';

const formOf = (name) => ({ arabic: name, transliteration: name, audioFile: `${name}.mp3` });
const noun = sampleWord('noun', { plural: formOf('nouns') });
const verb = sampleWord('verb', { pos: 'verb', present: formOf('verbs') });
const lesson = sampleWords('one', 30);
const secondBook = sampleWords('two', 10, { lessonId: 201 });
const [at112, at113, at210] = [112, 113, 210].map((lessonId) => sampleWord(`at${lessonId}`, { lessonId }));
const lexicon = lexiconOf([noun, verb, ...lesson, at112, at113, ...secondBook, at210]);

const compose = (plan, wordStates = new Map()) =>
  composeQuiz(plan, recordsWith({ wordStates }), lexicon, TODAY);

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
  const questions = compose(
    planFor([], { ...listScope('marked', states, idsOf(lexicon.words)), count: 10 }),
    states,
  );
  expect(questions.map(({ word }) => word.id).sort()).toEqual(['one0', 'one1', 'two0', 'two1']);
  for (const { word, choices } of questions) {
    expect(choices.map((choice) => choice.lessonId)).toEqual(times(4, () => word.lessonId));
  }
});

test('choices are picked only for the questions that are reached, and then stay', () => {
  const wordsInBookOf = jest.fn(lexicon.wordsInBookOf);
  const questions = composeQuiz(planFor(lesson), recordsWith({}), { ...lexicon, wordsInBookOf }, TODAY);
  const { choices, retryChoices } = questions[0];
  expect(questions.length).toBeGreaterThan(1);
  expect(questions[0]).toMatchObject({ choices, retryChoices });
  expect(wordsInBookOf).toHaveBeenCalledTimes(1);
});

test.each([
  ['a list', (wordIds) => ({ source: 'favorites', wordIds })],
  ['a part', (wordIds) => ({ source: 'lessons', occasion: 'part', wordIds })],
  ['missed words', (wordIds) => ({ source: 'lessons', round: { kind: 'repeat', wordIds } })],
  ['a next round', (wordIds) => ({ wordIds, round: { kind: 'next', wordIds: ['one0'] } })],
])('in a quiz of %s, two distractors are other words of the set', (_, planOf) => {
  const set = idsOf(lesson.slice(0, 3));
  for (const { choices } of compose(planFor(lesson, planOf(set)))) {
    expect(idsOf(choices)).toEqual(expect.arrayContaining(set));
  }
});

describe('a word is asked by its other form', () => {
  function shareByForm(word, direction, known) {
    const states = sameStates(idsOf(known), { known: true });
    const questions = times(200, () => compose(planFor([word], { direction }), states)[0]);
    return meanBy(questions, ({ form }) => Number(form !== undefined));
  }

  test.each([
    ['a plural from lesson 1.13', noun, 'ar2tr', at113],
    ['a plural by ear', noun, 'audio2tr', at210],
    ['a present from lesson 2.10', verb, 'ar2tr', at210],
  ])('every other time: %s', (_, word, direction, furthest) => {
    expect(Math.abs(shareByForm(word, direction, [word, furthest]) - 0.5)).toBeLessThan(0.12);
  });

  test.each([
    ['before plurals are taught', noun, 'ar2tr', [noun, at112]],
    ['before the present is taught', verb, 'ar2tr', [verb, at113]],
    ['while it is not known', noun, 'ar2tr', [at210]],
    ['into Arabic', noun, 'tr2ar', [noun, at210]],
  ])('never %s', (_, word, direction, known) => {
    expect(shareByForm(word, direction, known)).toBe(0);
  });
});
