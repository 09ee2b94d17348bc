import times from 'lodash/times';

import { idsOf, sampleWord, sampleWords } from '@/testing/sample-course';

import { pickDistractors } from './distractors';
import { fairPairing } from './fairness';

const answer = sampleWord('answer', { lessonId: 105 });

function pickFrom(others) {
  const book = [answer, ...others];
  return idsOf(pickDistractors(answer, book, fairPairing(book, 'ar2tr')));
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

test('a book with too few words is an error that names the word', () => {
  expect(() => pickFrom(sampleWords('other', 2))).toThrow('The book of answer has too few');
});
