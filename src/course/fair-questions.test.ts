// Judges the questions of the shipped course by a reading of "alike" that shares no code with the app's.

import countBy from 'lodash/countBy';
import groupBy from 'lodash/groupBy';
import memoize from 'lodash/memoize';

import { composeQuiz } from '@/models/compose-quiz';
import { DIRECTIONS } from '@/models/directions';
import { fairPairing } from '@/models/fairness';
import { LANGS } from '@/models/language';
import { idsOf, planFor, recordsWith, sameStates, TODAY } from '@/testing/sample-course';

import { bundledCatalog } from './bundled-catalog';
import { bundledLexicon } from './bundled-lexicon';

const { words } = bundledLexicon;

const ARTICLES = {
  en: ['the', 'a', 'an', 'to'],
  de: ['der', 'die', 'das', 'ein', 'eine'],
  tr: ['bir'],
  fr: ['le', 'la', 'les', 'l', 'un', 'une', 'des'],
  id: ['para', 'sang', 'seorang', 'sebuah'],
};
const PLAIN_CONSONANTS = { ص: 'س', ط: 'ت', ض: 'د', ظ: 'ذ', ق: 'ك', ة: 'ت' };

const bookOf = (word) => bundledCatalog.lesson(word.lessonId).bookId;
const meaningIn = (word, lang) => word.translations[lang] || word.translations.en;

function senses(word, lang) {
  const outsideBrackets = meaningIn(word, lang)
    .split(/[()[\]]/)
    .filter((_, index) => index % 2 === 0);
  return outsideBrackets
    .join(' ')
    .split(',')
    .map((sense) => {
      // A hyphen counts: Turkish "-de" (in) is not "de" (also).
      const tokens = sense.toLocaleLowerCase(lang).match(/[\p{L}\p{N}-]+/gu) ?? [];
      return tokens.slice(tokens.length > 1 && ARTICLES[lang].includes(tokens[0]) ? 1 : 0).join(' ');
    });
}

/** Two words that have one of these in common must not share a question. */
function traitsIn(direction) {
  function appearances(form) {
    const arabic = form.arabic.normalize('NFC');
    const blurred = [...arabic].map((letter) => PLAIN_CONSONANTS[letter] ?? letter).join('');
    const heard = direction === 'audio2tr' ? [`sound ${form.transliteration}`, `blurred ${blurred}`] : [];
    return [`written ${arabic}`, ...heard];
  }
  return memoize((word) => {
    const forms = [word, word.plural, word.present].filter(Boolean);
    const meant = LANGS.flatMap((lang) => senses(word, lang).map((sense) => `${lang} ${sense}`));
    return [...new Set([...forms.flatMap(appearances), ...meant])];
  });
}

function pairsOf(items) {
  return items.flatMap((one, index) => items.slice(index + 1).map((other) => [one, other]));
}

describe.each(DIRECTIONS)('every shipped word, asked as %s', (direction) => {
  const traits = traitsIn(direction);
  let questions;

  beforeAll(() => {
    // With every word known, many are asked by their plural or present.
    const records = recordsWith({ wordStates: sameStates(idsOf(words), { known: true }) });
    questions = composeQuiz(planFor(words, { direction }), records, bundledLexicon, TODAY);
  });

  function faultsOf({ word, choices, retryChoices }, lang) {
    const texts = choices.map((choice) => (direction === 'tr2ar' ? choice.arabic : meaningIn(choice, lang)));
    const checks = {
      'four distinct texts': choices.length === 4 && new Set(texts).size === 4,
      'one right choice': choices.filter((choice) => choice.id === word.id).length === 1,
      'one book': choices.every((choice) => bookOf(choice) === bookOf(word)),
      'no pair alike': Object.values(countBy(choices.flatMap(traits))).every((count) => count === 1),
      'a reshuffled retry': retryChoices.some((choice, place) => choice !== choices[place]),
    };
    const failed = Object.keys(checks).filter((name) => !checks[name]);
    return failed.map((name) => `${word.id} lacks ${name}: ${idsOf(choices)} (${texts.join(' | ')})`);
  }

  test.each(LANGS)('gets a fair question in %s', (lang) => {
    expect(new Set(questions.map(({ word }) => word.id)).size).toBe(bundledCatalog.wordIds.size);
    expect(questions.flatMap((question) => faultsOf(question, lang))).toEqual([]);
  });

  test('has its right choice spread evenly over the four places', () => {
    const counts = countBy(questions, ({ word, choices }) => choices.indexOf(word));
    const fourDeviations = 4 * Math.sqrt(questions.length * 0.25 * 0.75);
    for (const place of [0, 1, 2, 3]) {
      expect(Math.abs(counts[place] - questions.length / 4)).toBeLessThan(fourDeviations);
    }
  });

  // One draw meets few of the pairs that are alike, so each of them is also tried directly.
  test('is kept apart from each word of its book that is alike, whatever the draw', () => {
    const isFairPair = fairPairing(words, direction);
    const entries = words.flatMap((word) => traits(word).map((trait) => ({ word, trait })));
    const groups = groupBy(entries, ({ word, trait }) => `${bookOf(word)} ${trait}`);
    const alike = Object.values(groups).flatMap(pairsOf);
    const allowed = alike.filter(([one, other]) => isFairPair(one.word, other.word));
    expect(alike).not.toHaveLength(0);
    expect(allowed.map(([one, other]) => `${one.word.id} ${other.word.id}: ${one.trait}`)).toEqual([]);
  });
});
