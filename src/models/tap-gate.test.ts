import range from 'lodash/range';

import { createTapGate } from './tap-gate';

const [pressed, other] = [{}, {}];
const at = (time, x = 100) => ({ x, y: 200, time });

function afterPress() {
  const gate = createTapGate();
  gate.admit(at(0));
  gate.notePress(pressed);
  return gate;
}

describe.each([
  ['opens a screen', (gate) => gate.noteShift()],
  ['changes its own control', (gate) => gate.noteChange(pressed)],
])('after a tap that %s', (_, consequence) => {
  let gate;
  beforeEach(() => consequence((gate = afterPress())));

  test.each([
    [449, 132, false],
    [450, 100, true],
    [10, 133, true],
  ])('one %i ms later at x = %i acts: %s', (time, x, acts) => {
    expect(gate.admit(at(time, x))).toBe(acts);
  });

  test('of a tap every 100 ms, the fifth lands', () => {
    const lands = range(100, 600, 100).map((time) => {
      gate.noteRelease(time - 90);
      return gate.admit(at(time));
    });
    expect(lands).toEqual([false, false, false, false, true]);
  });

  test('the wait runs from the release, however long the finger was down', () => {
    gate.noteRelease(400);
    expect([gate.admit(at(849)), gate.admit(at(850))]).toEqual([false, true]);
  });
});

test('after a tap on a control that stays as it is, the next acts at once', () => {
  const gate = afterPress();
  gate.noteChange(other);
  expect(gate.admit(at(10))).toBe(true);
});
