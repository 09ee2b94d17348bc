import range from 'lodash/range';

import { sameStates } from '@/testing/sample-course';

import { partsOf, placeToStudy } from './parts';

const idsFrom = (prefix, count) => range(count).map((index) => `${prefix}${index}`);

test.each([
  [20, [20]],
  [21, [11, 10]],
  [30, [15, 15]],
  [41, [14, 14, 13]],
])('a lesson of %i words has parts of %j', (size, sizes) => {
  expect(partsOf(idsFrom('w', size)).map((part) => part.length)).toEqual(sizes);
});

test('the parts of any long lesson are equal, of at most 15 words, and in course order', () => {
  for (const wordIds of range(21, 200).map((size) => idsFrom('w', size))) {
    const sizes = partsOf(wordIds).map((part) => part.length);
    expect(partsOf(wordIds).flat()).toEqual(wordIds);
    expect(Math.max(...sizes)).toBeLessThanOrEqual(Math.min(15, Math.min(...sizes) + 1));
  }
});

describe('study goes on', () => {
  const [a, b] = [idsFrom('a', 45), idsFrom('b', 5)];
  const lessons = [a, [], b].map((wordIds, index) => ({ id: index + 1, wordIds }));

  test.each([
    ['in the first lesson at first', [], { lessonId: null }, [1, 0]],
    ['in the first lesson if the last one is gone', [], { lessonId: 99 }, [1, 0]],
    ['in the lesson last studied', [], { lessonId: 3 }, [3, 0]],
    ['at its first part with a word not known', a.slice(0, 29), { lessonId: 1 }, [1, 1]],
    ['in the next lesson with words once it is known', a, { lessonId: 1 }, [3, 0]],
    ['in an earlier lesson when none follows', b, { lessonId: 3 }, [1, 0]],
    ['after the part that was just learned', a.slice(15, 30), { lessonId: 1, after: 'a29' }, [1, 2]],
    ['at a skipped part before the next lesson', a.slice(15), { lessonId: 1, after: 'a44' }, [1, 0]],
  ])('%s', (_, known, from, [lessonId, part]) => {
    expect(placeToStudy(lessons, sameStates(known, { known: true }), from)).toMatchObject({ lessonId, part });
  });

  test('nowhere once every word is known', () => {
    expect(placeToStudy(lessons, sameStates([...a, ...b], { known: true }), { lessonId: 1 })).toBeNull();
  });
});
