import { checkedState, toggleGroup } from './selection';

const book = [1, 2];

test.each([
  [[9], false, [9, 1, 2]],
  [[9, 1], 'mixed', [9, 1, 2]],
  [[9, 1, 2], true, [9]],
])('with lessons %j the book is checked: %s, and a tap leaves %j', (selected, checked, afterTap) => {
  expect(checkedState(new Set(selected), book)).toBe(checked);
  expect(toggleGroup(new Set(selected), book)).toEqual(new Set(afterTap));
});

test('an empty group is not checked', () => {
  expect(checkedState(new Set([1]), [])).toBe(false);
});
