import { dueOn, MONDAY, recordsWith, stateOf, statesOf, TODAY } from '@/testing/sample-course';

import { withoutWithdrawnWords } from './withdrawn-words';

const course = { wordIds: new Set(['heir']), mergedIds: { merged: 'heir' } };
const tags = { favorite: true, favoritedAt: MONDAY, marked: true, markedAt: MONDAY };

test.each([
  ['its star and flag', {}, tags, tags],
  [
    'the higher difficulty',
    { difficulty: 1 },
    { difficulty: 3, difficultAt: MONDAY },
    { difficulty: 3, difficultAt: MONDAY },
  ],
  ['no lower difficulty', { difficulty: 4 }, { difficulty: 1 }, { difficulty: 4 }],
  ['a difficulty, and is no longer known', { known: true }, { difficulty: 1 }, { difficulty: 1 }],
  ['a star, and stays known', { known: true }, { favorite: true }, { known: true, favorite: true }],
  ['a star, but not the knowing', {}, { known: true, favorite: true }, { favorite: true }],
])('from a word merged into it, a word gains %s', (_, heir, merged, expected) => {
  const { wordStates } = withoutWithdrawnWords(
    recordsWith({ wordStates: statesOf({ heir, merged }) }),
    course,
  );
  expect([...wordStates.values()]).toEqual([stateOf('heir', expected)]);
});

test('the earlier of the two schedules is kept, and that of a deleted word goes', () => {
  const before = new Map([...dueOn(TODAY + 9, ['heir']), ...dueOn(TODAY + 2, ['merged', 'deleted'])]);
  expect(withoutWithdrawnWords(recordsWith({ schedules: before }), course)).toEqual(
    recordsWith({ schedules: dueOn(TODAY + 2, ['heir']) }),
  );
});
