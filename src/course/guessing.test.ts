// Simulated players who know no Arabic take quizzes on the shipped course.

import groupBy from 'lodash/groupBy';
import meanBy from 'lodash/meanBy';
import sampleSize from 'lodash/sampleSize';
import times from 'lodash/times';

import { composeQuiz } from '@/models/compose-quiz';
import { DIRECTIONS } from '@/models/directions';
import { LANGS } from '@/models/language';
import { lookOf } from '@/models/look';
import { DEFAULT_SETTINGS } from '@/models/settings';
import { idsOf, planFor, recordsWith, sameStates, TODAY } from '@/testing/sample-course';

import { bundledCatalog } from './bundled-catalog';
import { bundledLexicon } from './bundled-lexicon';

const books = bundledCatalog.books.map(({ id }) => bundledCatalog.wordIdsOf(id).map(bundledLexicon.word));
const lessons = bundledCatalog.lessons.map(({ wordIds }) => wordIds.map(bundledLexicon.word));

/** The chance of a player who picks at random among the choices that score highest. */
function chanceBy(score, { word, choices }) {
  const best = Math.max(...choices.map(score));
  return Number(score(word)) === best
    ? 1 / choices.filter((choice) => Number(score(choice)) === best).length
    : 0;
}

const LOOKS = {
  longest: (text) => text.length,
  'several words': (text) => text.includes(' '),
  capital: (text) => /^\p{Lu}/u.test(text),
  brackets: (text) => text.includes('('),
};
const ENOUGH_IN_A_BOOK = 20;
const QUESTIONS_A_KIND = 700;

const kindOf = (word) => word.kind ?? word.pos;
const plentiful = books.flatMap((book) =>
  Object.values(groupBy(book, kindOf)).filter((words) => words.length >= ENOUGH_IN_A_BOOK),
);
const kinds = groupBy(plentiful.flat(), kindOf);

describe.each(LANGS.flatMap((lang) => DIRECTIONS.map((direction) => [lang, direction])))(
  'in %s, %s',
  (lang, direction) => {
    const records = recordsWith({ settings: { ...DEFAULT_SETTINGS, lang } });
    const ask = (words, plan) =>
      composeQuiz(planFor(words, { direction, ...plan }), records, bundledLexicon, TODAY);
    const textOf = (word) => (direction === 'tr2ar' ? word.arabic : word.translations[lang]);

    function pickingFrom(set, questions) {
      return questions.map((question) => {
        const { word } = question;
        const fitting = set.filter(
          (other) => other !== word && other.pos === word.pos && lookOf(other) === lookOf(word),
        );
        return {
          hasTwoFitting: fitting.length >= 2,
          chance: chanceBy((choice) => set.includes(choice), question),
        };
      });
    }

    function pickingFlagged(book, flagCount) {
      return times(1000 / flagCount, () => sampleSize(book, flagCount)).flatMap((set) =>
        pickingFrom(set, ask(set)),
      );
    }

    const whereTwoFit = (guesses) =>
      meanBy(
        guesses.filter((guess) => guess.hasTwoFitting),
        'chance',
      );

    test('picking a flagged meaning scores at most 45% with 20 flags, and 35% where two of them fit', () => {
      const guesses = books.map((book) => pickingFlagged(book, 20));
      expect(Math.max(...guesses.map((inBook) => meanBy(inBook, 'chance')))).toBeLessThanOrEqual(0.45);
      expect(whereTwoFit(guesses.flat())).toBeLessThanOrEqual(0.35);
    });

    test('picking a missed meaning in "Repeat missed" scores at most 35% where two of them fit', () => {
      const guesses = lessons.flatMap((words) => {
        const missed = sampleSize(words, 6);
        return pickingFrom(
          missed,
          ask(words, { source: 'lessons', round: { kind: 'repeat', wordIds: idsOf(missed) } }),
        );
      });
      expect(whereTwoFit(guesses)).toBeLessThanOrEqual(0.35);
    });

    test('picking by look scores at most 30% on each kind of entry that its book has enough of', () => {
      const tooEasy = Object.entries(kinds).flatMap(([kind, words]) => {
        const asked = sampleSize(words, QUESTIONS_A_KIND);
        const questions = times(QUESTIONS_A_KIND / asked.length, () =>
          ask(asked, { source: 'lessons' }),
        ).flat();
        return Object.entries(LOOKS)
          .map(([look, measure]) => ({
            kind,
            look,
            score: meanBy(questions, (question) => chanceBy((choice) => measure(textOf(choice)), question)),
          }))
          .filter(({ score }) => score > 0.3);
      });
      expect(Object.keys(kinds)).toHaveLength(7);
      expect(tooEasy).toEqual([]);
    });
  },
);

test('a flagged word that is known is asked as often as any other flagged word', () => {
  const flagged = books[0].slice(0, 20);
  const wordStates = new Map([
    ...sameStates(idsOf(flagged), { marked: true }),
    ...sameStates([flagged[0].id], { marked: true, known: true }),
  ]);
  const quizzes = times(200, () =>
    composeQuiz(planFor(flagged, { count: 10 }), recordsWith({ wordStates }), bundledLexicon, TODAY),
  );
  const timesAsked = quizzes.flat().filter(({ word }) => word === flagged[0]).length;
  expect(Math.abs(timesAsked - 100)).toBeLessThan(25);
});
