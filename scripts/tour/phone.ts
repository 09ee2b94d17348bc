// One launch of a bundle on the stand-ins. Whatever the app throws, rejects or logs as an error fails it.

import type { Bundle } from './bundle';
import { createEngine, passTime } from './native/engine';
import { installExpo, type Effects } from './native/expo';
import type { Disk } from './native/files';
import { installGestures, type Drag } from './native/gestures';
import { installReactNative, type ReactNative } from './native/react-native';
import { createViews, type View, type Views } from './native/views';

/** A tree that React handed over, with the real time and the number of modules evaluated by then. */
export type Commit = { root: View; realTime: number; moduleCount: number };

export type Phone = Pick<ReactNative, 'emit' | 'sheets'> &
  Pick<Views, 'root' | 'send'> & {
    effects: Effects;
    commits: Commit[];
    drag: Drag;
    uptime: () => number;
    /** The source files evaluated so far, in order. */
    evaluated: () => string[];
    start: () => void;
    /** Does something, and then lets `ms` of the phone's time pass. */
    act: (action: () => void, ms: number) => Promise<void>;
  };

const UNCAUGHT = ['uncaughtException', 'unhandledRejection'];

export function createPhone(bundle: Bundle, disk: Disk, now: number): Phone {
  const errors: string[] = [];
  const commits: Commit[] = [];
  const places: number[] = [];
  const note = (thrown: unknown): number => errors.push((thrown as Error | null)?.stack ?? String(thrown));

  const engine = createEngine(now);
  const views = createViews(engine, (root) =>
    commits.push({ root, realTime: performance.now(), moduleCount: places.length }),
  );
  const reactNative = installReactNative(engine, bundle.platform, views, note);

  return {
    commits,
    effects: installExpo(engine, bundle.resources, disk),
    drag: installGestures(engine, reactNative),
    emit: reactNative.emit,
    sheets: reactNative.sheets,
    root: views.root,
    send: views.send,
    uptime: engine.clock.performance.now,
    evaluated: () => places.flatMap((place) => bundle.sources()[place] ?? []),
    start() {
      bundle.run(engine.globals, (place) => places.push(place));
      reactNative.start();
    },
    async act(action, ms) {
      UNCAUGHT.forEach((event) => process.on(event, note));
      try {
        action();
        await passTime(engine, ms);
      } catch (thrown) {
        note(thrown);
      }
      UNCAUGHT.forEach((event) => process.off(event, note));
      if (errors[0] !== undefined) {
        throw new Error(bundle.symbolicate(errors[0]));
      }
    },
  };
}
