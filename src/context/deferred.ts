// Something large that no first frame waits for.

import once from 'lodash/once';
import { createStore, type StoreApi } from 'zustand/vanilla';

// Evaluating a large module blocks the thread, so what has just been rendered is drawn before it.
const AFTER_DRAWING_MS = 50;

export type Deferred<Value> = {
  /** For an effect: gives the function that calls it off. */
  loadSoon: () => () => void;
  /** Null until the load has ended. */
  observable: Omit<StoreApi<Value | Error | null>, 'setState'>;
};

export function afterDrawing(work: () => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const frame = requestAnimationFrame(() => (timer = setTimeout(work, AFTER_DRAWING_MS)));
  return () => {
    cancelAnimationFrame(frame);
    clearTimeout(timer);
  };
}

export function deferred<Value>(name: string, fetchValue: () => Promise<Value>): Deferred<Value> {
  const observable = createStore<Value | Error | null>(() => null);
  const load = once(() => {
    fetchValue().then(
      (value) => observable.setState(value, true),
      (cause: unknown) => observable.setState(new Error(`The ${name} could not be loaded.`, { cause }), true),
    );
  });
  return { loadSoon: () => afterDrawing(load), observable };
}
