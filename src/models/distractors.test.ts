import times from 'lodash/times';

import { idsOf, sampleWord, sampleWords } from '@/testing/sample-course';

import { pickDistractors } from './distractors';
import { fairPairing } from './fairness';

const answer = sampleWord('answer', { lessonId: 105 });

function pickFrom(others, { asked = answer, familiar = [] } = {}) {
  const book = [asked, ...others];
  const terms = {
    isFairPair: fairPairing(book, 'ar2tr'),
    familiarSets: [new Set(idsOf(familiar))],
    textOf: (word) => word.translations.en,
  };
  return idsOf(pickDistractors(asked, book, terms));
}

const steps = [
  sampleWord('same lesson and part of speech', { lessonId: 105 }),
  sampleWord('same part of speech in an earlier lesson', { lessonId: 101 }),
  sampleWord('same part of speech in a later lesson', { lessonId: 109 }),
  sampleWord('same lesson', { lessonId: 105, pos: 'verb' }),
  sampleWord('same book', { lessonId: 101, pos: 'verb' }),
];

test.each([0, 1, 2])('the most plausible words come first, without the best %i', (skipped) => {
  const offered = steps.slice(skipped);
  const picks = times(20, () => pickFrom([...offered].reverse()));
  expect(picks).toEqual(times(20, () => idsOf(offered.slice(0, 3))));
});

test('equally plausible words all get their turn', () => {
  const peers = sampleWords('peer', 8, { lessonId: 105 });
  expect(new Set(times(40, () => pickFrom(peers)).flat())).toEqual(new Set(idsOf(peers)));
});

test('two distractors never mean the same', () => {
  const cats = sampleWords('cat', 3, { lessonId: 105, translations: { en: 'cat' } });
  const picked = pickFrom([...cats, ...sampleWords('other', 2)]);
  expect(picked.filter((id) => id.startsWith('cat'))).toHaveLength(1);
});

test('two words of a familiar set come first, those of the lesson before others, and then the lesson', () => {
  const familiar = [
    ...sampleWords('far', 5, { lessonId: 109 }),
    sampleWord('near', { lessonId: 105 }),
    sampleWord('verb', { lessonId: 105, pos: 'verb' }),
  ];
  const picked = pickFrom([...familiar, sampleWord('lesson', { lessonId: 105 })], { familiar });
  expect(picked).toEqual(['near', expect.stringMatching(/^far/), 'lesson']);
});

test.each([
  ['a place name', { kind: 'place' }],
  ['a grammar term', { kind: 'grammar' }],
  ['a noun of several words', { arabic: 'several words' }],
])('%s stands among its like, though they are of another lesson', (_, look) => {
  const alike = times(3, (index) =>
    sampleWord(`alike${index}`, { lessonId: 109, ...look, arabic: `${look.arabic ?? ''}${index}` }),
  );
  const picked = pickFrom([...sampleWords('near', 5, { lessonId: 105 }), ...alike], {
    asked: { ...answer, ...look },
  });
  expect(picked.sort()).toEqual(idsOf(alike));
});

test('within a lesson, a meaning with brackets stands among others with brackets', () => {
  const withBrackets = (id) => sampleWord(id, { lessonId: 105, translations: { en: `${id} (f.)` } });
  const book = [...sampleWords('plain', 9, { lessonId: 105 }), ...['a', 'b', 'c'].map(withBrackets)];
  expect(pickFrom(book, { asked: withBrackets('asked') }).sort()).toEqual(['a', 'b', 'c']);
});

test('a book with too few words is an error that names the word', () => {
  expect(() => pickFrom(sampleWords('other', 2))).toThrow('The book of answer has too few');
});
