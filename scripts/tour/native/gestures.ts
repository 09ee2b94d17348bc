// Stands in for Reanimated and Gesture Handler, which together carry a drag to its worklets.

import noop from 'lodash/noop';

import { ignoringTheRest, type Engine } from './engine';
import type { ReactNative } from './react-native';
import type { View } from './views';
import { installWorklets } from './worklets';

/** Drags the first of the views that has a pan gesture. */
export type Drag = (views: View[], distance: number) => void;

const [UNDETERMINED, BEGAN, ACTIVE, END] = [0, 2, 4, 5];
const TO_WORKLETS = 1;

export function installGestures(engine: Engine, { modules, emit }: ReactNative): Drag {
  const { ui, runOnUI } = installWorklets(engine, modules);
  const listeners = new Set<{ worklet: object; event: string; viewTag: number }>();
  const gestures = new Map<number, { handlerTag: number; kind: string; viewTag?: number; route?: number }>();

  Object.assign(ui, {
    _getAnimationTimestamp: engine.clock.performance.now,
    _maybeFlushUIUpdatesQueue: noop,
    _updateProps: noop,
  });
  modules.ReanimatedModule = { installTurboModule: () => true };
  engine.globals.__reanimatedModuleProxy = ignoringTheRest({
    getSettledUpdates: () => [],
    registerEventHandler(worklet: object, event: string, viewTag: number) {
      const listener = { worklet, event, viewTag };
      listeners.add(listener);
      return listener;
    },
    unregisterEventHandler: listeners.delete.bind(listeners),
  });

  modules.RNGestureHandlerModule = ignoringTheRest({
    createGestureHandler: (kind: string, handlerTag: number) =>
      gestures.set(handlerTag, { handlerTag, kind }),
    attachGestureHandler: (handlerTag: number, viewTag: number, route: number) =>
      Object.assign(gestures.get(handlerTag) ?? {}, { viewTag, route }),
    dropGestureHandler: (handlerTag: number) => gestures.delete(handlerTag),
  });

  return (views, distance) => {
    const pans = [...gestures.values()].filter(({ kind }) => kind === 'PanGestureHandler');
    const [pan] = views.flatMap(({ tag }) => pans.filter(({ viewTag }) => viewTag === tag));
    if (!pan) {
      throw new Error('Nothing there can be dragged.');
    }
    const send = (name: string, change: object): void => {
      const still = { translationX: 0, translationY: 0, velocityX: 0, velocityY: 0 };
      const payload = { handlerTag: pan.handlerTag, numberOfPointers: 1, ...still, ...change };
      if (pan.route !== TO_WORKLETS) {
        emit(name, payload);
        return;
      }
      [...listeners]
        .filter(({ event, viewTag }) => event === name && viewTag === pan.viewTag)
        .forEach(({ worklet }) => runOnUI(worklet, engine.clock.performance.now(), payload));
    };
    send('onGestureHandlerStateChange', { oldState: UNDETERMINED, state: BEGAN });
    send('onGestureHandlerStateChange', { oldState: BEGAN, state: ACTIVE });
    send('onGestureHandlerEvent', { state: ACTIVE, translationX: distance });
    send('onGestureHandlerStateChange', { oldState: ACTIVE, state: END, translationX: distance });
  };
}
