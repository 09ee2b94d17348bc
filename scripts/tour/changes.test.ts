import { changedViews } from './changes';

const view = (tag, ...children) => ({ tag, type: 'RCTView', props: {}, children });
const holding = (parent, ...children) => ({ ...parent, children });

const [star, otherStar] = [view(11), view(21)];
const [row, otherRow] = [view(10, star), view(20, otherStar)];
const list = view(1, row, otherRow);

const tagsChanged = (...trees) => changedViews([list, ...trees]).map(({ tag }) => tag);

test('the ancestors of a changed view do not count as changed', () => {
  expect(tagsChanged(holding(list, holding(row, view(star.tag)), otherRow))).toEqual([11]);
});

test('a view that is added or removed elsewhere counts', () => {
  expect(tagsChanged(holding(list, row, otherRow, view(30)))).toEqual([1, 30]);
  expect(tagsChanged(holding(list, row, holding(otherRow)))).toEqual([20]);
});

test('a change counts even if a later tree takes it back', () => {
  expect(tagsChanged(holding(list, row, holding(otherRow, view(otherStar.tag))), list)).toEqual([21, 21]);
});
