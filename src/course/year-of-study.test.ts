// A simulated learner works through the shipped course, with the rules that the screens call.

import random from 'lodash/random';
import times from 'lodash/times';
import uniqueId from 'lodash/uniqueId';

import { composeQuiz } from '@/models/compose-quiz';
import { drawWords } from '@/models/draw';
import { placeToStudy } from '@/models/parts';
import { missedIn } from '@/models/quiz';
import { lessonScope, lessonsScope, listScope, reviewScope } from '@/models/quiz-scopes';
import { EMPTY_RECORDS, withFinishedQuiz, withGrades } from '@/models/records';
import { leftToLearn, planNextRound } from '@/models/rounds';
import { dayOf, dueWordIds } from '@/models/schedule';
import { idsOf, planFor, recordsWith, sameStates } from '@/testing/sample-course';

import { bundledCatalog as catalog } from './bundled-catalog';
import { bundledLexicon as lexicon } from './bundled-lexicon';

const noonOf = (day) => new Date(2027, 0, 1 + day, 12);

/** Takes "Next round" until nothing is left, and gives the records with every answer. */
function quizToTheEnd(before, scope, now, knows) {
  let [records, plan, given] = [before, { direction: 'ar2tr', count: 50, ...scope }, []];
  for (;;) {
    const answers = drawWords(plan, records, dayOf(now)).map((wordId) => ({
      wordId,
      isCorrect: knows(wordId),
    }));
    records = withFinishedQuiz(
      records,
      { id: uniqueId(), plan, answers, statesAtStart: records.wordStates },
      now,
    );
    given = [...given, ...answers];
    const end = { plan, missedIds: missedIn(answers) };
    const left = leftToLearn(end, records, dayOf(now));
    if (left.length === 0) {
      return { records, given };
    }
    plan = planNextRound(end, left);
  }
}

test('in a year no graded word drops out of review, and one that is always right returns ever later', () => {
  const alwaysRight = lexicon.words[0].id;
  const knows = (wordId) => wordId === alwaysRight || random(9) > 0;
  const daysAsked = new Map();
  let records = EMPTY_RECORDS;

  function study(scope, day) {
    const quiz = quizToTheEnd(records, scope, noonOf(day), knows);
    quiz.given.forEach(({ wordId }) => daysAsked.set(wordId, new Set(daysAsked.get(wordId)).add(day)));
    records = quiz.records;
  }

  for (const day of times(365)) {
    const today = dayOf(noonOf(day));
    const dueIds = dueWordIds(records.schedules, today);
    if (dueIds.length >= 4) {
      study(reviewScope(dueIds, catalog.lessons), day);
      expect(dueWordIds(records.schedules, today)).toEqual([]);
    }
    if (day % 7 === 0) {
      const { lessonId } = placeToStudy(catalog.lessons, records.wordStates, {
        lessonId: records.lastLessonId,
      });
      const lesson = catalog.lesson(lessonId);
      study(lessonScope(lesson, catalog.lessonsOf(lesson.bookId)), day);
    }
  }

  expect(daysAsked.size).toBeGreaterThan(1000);
  expect(new Set(records.schedules.keys())).toEqual(new Set(daysAsked.keys()));
  const neverReviewed = [...daysAsked].filter(([, days]) => days.size === 1 && Math.max(...days) < 350);
  expect(neverReviewed).toEqual([]);

  const days = [...daysAsked.get(alwaysRight)];
  const gaps = days.slice(1).map((day, index) => day - days[index]);
  expect(gaps).toHaveLength(4);
  expect(gaps.filter((gap, index) => index > 0 && gap <= gaps[index - 1])).toEqual([]);
});

test('known words take 3 places in 10 of a quiz on two books once they are due, and none before', () => {
  const answers = catalog.wordIdsIn([101, 102]).map((wordId) => ({ wordId, isCorrect: true }));
  const records = recordsWith(withGrades(EMPTY_RECORDS, answers, noonOf(0)));
  const plan = { ...lessonsScope(catalog.lessons.filter(({ bookId }) => bookId <= 2)), count: 10 };
  const knownAskedOn = (day) =>
    times(100, () => drawWords(plan, records, dayOf(noonOf(day))))
      .flat()
      .filter((wordId) => records.wordStates.has(wordId)).length;
  expect([knownAskedOn(2), knownAskedOn(3)]).toEqual([0, 300]);
});

test('difficult words are asked round after round until each is known', () => {
  const wordIds = catalog.wordIdsIn([101]);
  const before = recordsWith({ wordStates: sameStates(wordIds, { difficulty: 2 }) });
  const scope = { ...listScope('difficult', before.wordStates, catalog.wordIds), count: 10 };
  const { records, given } = quizToTheEnd(before, scope, noonOf(0), () => true);
  expect(wordIds.filter((wordId) => !records.wordStates.get(wordId).known)).toEqual([]);
  expect(given).toHaveLength(3 * wordIds.length);
});

test('a learner who knows every word is asked by every plural and present', () => {
  const records = recordsWith({ wordStates: sameStates(idsOf(lexicon.words), { known: true }) });
  const withForms = lexicon.words.filter((word) => word.plural ?? word.present);
  const neverAsked = times(25).reduce(
    (words) =>
      composeQuiz(planFor(words, { source: 'lessons' }), records, lexicon, 0)
        .filter(({ word, form }) => form?.arabic !== (word.plural ?? word.present).arabic)
        .map(({ word }) => word),
    withForms,
  );
  expect(withForms.length).toBeGreaterThan(1800);
  expect(neverAsked).toEqual([]);
});
