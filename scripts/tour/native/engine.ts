// A JavaScript runtime as bare as a phone's, whose time passes only when it is told to.

import { setImmediate as afterMicrotasks } from 'node:timers/promises';
import { constants, createContext, runInContext } from 'node:vm';

import { withGlobal, type Clock } from '@sinonjs/fake-timers';
import noop from 'lodash/noop';

export type Globals = Record<string, unknown>;
export type Engine = { globals: Globals; clock: Clock };

const TIMERS = ['setTimeout', 'clearTimeout', 'setInterval', 'clearInterval'];

const LIKE_HERMES = `
  Intl = { Collator: Intl.Collator, DateTimeFormat: Intl.DateTimeFormat, NumberFormat: Intl.NumberFormat };
  HermesInternal = { hasPromise: () => true };
  delete globalThis.WebAssembly;
`;

export function createGlobals(): Globals {
  const globals = createContext(constants.DONT_CONTEXTIFY);
  runInContext(LIKE_HERMES, globals);
  return Object.assign(globals, { TextEncoder, atob, btoa });
}

export function createEngine(now: number): Engine {
  // The clock replaces only what exists.
  const timers = Object.fromEntries(TIMERS.map((name) => [name, noop]));
  const globals = Object.assign(createGlobals(), timers, { performance: { now: noop } });
  const clock = withGlobal(globals).install({ now, toFake: [...TIMERS, 'Date', 'performance'] });
  const { requestAnimationFrame, cancelAnimationFrame } = clock;
  return { globals: Object.assign(globals, { requestAnimationFrame, cancelAnimationFrame }), clock };
}

export async function passTime({ clock }: Engine, ms: number): Promise<void> {
  let isOver = false;
  clock.setTimeout(() => (isOver = true), ms);
  await afterMicrotasks();
  while (!isOver) {
    clock.next();
    await afterMicrotasks();
  }
}

/** A native module whose other methods do nothing. */
export function ignoringTheRest(methods: Globals = {}): Globals {
  return new Proxy(methods, { get: (target, name) => Reflect.get(target, name) ?? noop });
}
