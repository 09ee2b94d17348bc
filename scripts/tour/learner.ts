// What a learner does with the phone. Each action waits until the app has answered it.

import { inspect } from 'node:util';

import memoize from 'lodash/memoize';
import noop from 'lodash/noop';

import type { Bundle } from './bundle';
import { findAll, textOf, type Lineage, type Target } from './find';
import type { Disk } from './native/files';
import { createPhone, type Commit, type Phone } from './phone';

const TOUCH_MS = 60;
// Longer than a transition, and than a double tap.
const SETTLE_MS = 700;
const SWIPE_PX = 200;
const GRID = { columns: 9, rows: 20, px: 40 };

let pointCount = 0;

/** Nothing is laid out, so each view gets the next point of a grid, too far from the last for a double tap. */
const pointOf = memoize((_tag: number) => {
  const cell = pointCount++ % (GRID.columns * GRID.rows);
  return {
    pageX: ((cell % GRID.columns) + 1) * GRID.px,
    pageY: (Math.floor(cell / GRID.columns) + 1) * GRID.px,
  };
});

export class Learner {
  phone: Phone;
  private launchedAt = Date.now();
  private keystrokes = 0;

  constructor(
    readonly bundle: Bundle,
    readonly disk: Disk = new Map(),
  ) {
    this.phone = createPhone(bundle, disk, this.launchedAt);
  }

  launch(): Promise<void> {
    return this.phone.act(this.phone.start, SETTLE_MS);
  }

  /** Ends the app without warning. Only its files stay. */
  kill(): void {
    this.launchedAt += this.phone.uptime();
    this.phone = createPhone(this.bundle, this.disk, this.launchedAt);
  }

  wait(ms: number): Promise<void> {
    return this.phone.act(noop, ms);
  }

  count(target: Target): number {
    return findAll(this.phone.root(), target).length;
  }

  /** Throws if it is not on the screen. */
  see(target: Target, index = 0): Lineage {
    const found = findAll(this.phone.root(), target).at(index);
    if (!found) {
      throw new Error(
        `There is no ${inspect(target)} at ${index}. The screen says: ${textOf(this.phone.root())}`,
      );
    }
    return found;
  }

  firstCommitWith(target: Target): Commit {
    const commit = this.phone.commits.find(({ root }) => findAll(root, target).length > 0);
    if (!commit) {
      throw new Error(`${inspect(target)} was never drawn.`);
    }
    return commit;
  }

  async press(target: Target, index = 0): Promise<void> {
    const [view] = this.see(target, index);
    const { act, send, uptime } = this.phone;
    const touch = (event: string, isDown: boolean): void => {
      const place = { ...pointOf(view.tag), locationX: 1, locationY: 1 };
      const finger = { ...place, identifier: 0, target: view.tag, timestamp: uptime() };
      send(view, event, { ...finger, changedTouches: [finger], touches: isDown ? [finger] : [] });
    };
    await act(() => touch('topTouchStart', true), TOUCH_MS);
    await act(() => touch('topTouchEnd', false), SETTLE_MS);
  }

  /** Picks from an action sheet: the system's on iOS, one of the app's views on Android. */
  choose(name: string): Promise<void> {
    const sheet = this.phone.sheets.pop();
    if (!sheet?.options.includes(name)) {
      return this.press({ role: 'button', name });
    }
    return this.phone.act(() => sheet.choose(sheet.options.indexOf(name)), SETTLE_MS);
  }

  /** Replaces a field's text, letter by letter. */
  async type(target: Target, letters: string): Promise<void> {
    const { act, send } = this.phone;
    await act(() => send(this.see(target)[0], 'topFocus'), TOUCH_MS);
    for (let length = 1; length <= letters.length; length++) {
      const change = { text: letters.slice(0, length), eventCount: ++this.keystrokes };
      await act(() => send(this.see(target)[0], 'topChange', change), TOUCH_MS);
    }
    await this.wait(SETTLE_MS);
  }

  swipe(target: Target, side: 'left' | 'right'): Promise<void> {
    const lineage = this.see(target);
    return this.phone.act(() => this.phone.drag(lineage, side === 'left' ? -SWIPE_PX : SWIPE_PX), SETTLE_MS);
  }

  switchApp(state: 'background' | 'active'): Promise<void> {
    return this.phone.act(() => this.phone.emit('appStateDidChange', { app_state: state }), SETTLE_MS);
  }
}
