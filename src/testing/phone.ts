// What a phone sends to the app: touches, swipes and its coming and going.

import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';
import { GestureDetector, State } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';
import type { ReactTestInstance } from 'react-test-renderer';

import { tapGate } from '@/context/tap-gate';

import { settle, wait } from './render-app';

// The gate outlives a test, while the clock starts anew. A tap off the screen makes it forget the last one.
beforeEach(() => void tapGate.admit({ x: -100, y: -100, time: 0 }));

export function reportAppState(state: AppStateStatus): void {
  jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener(state));
}

export async function changeAppState(state: AppStateStatus): Promise<void> {
  await act(async () => reportAppState(state));
}

function viewsAbove({ parent }: ReactTestInstance): ReactTestInstance[] {
  if (!parent) {
    return [];
  }
  return typeof parent.type === 'string' ? [...viewsAbove(parent), parent] : viewsAbove(parent);
}

/** Unlike a bare press, a touch has a place and a time, and each view above the control may take it first. */
export async function touch(control: ReactTestInstance, { x = 200, y = 700 } = {}): Promise<void> {
  const event = { nativeEvent: { pageX: x, pageY: y, timestamp: Date.now(), touches: [] } };
  const views = viewsAbove(control).map((view) => view.props);
  if (!views.some((view) => view.onStartShouldSetResponderCapture?.(event))) {
    fireEvent.press(control);
  }
  views.forEach((view) => view.onTouchEnd?.(event));
  await wait(0);
}

/** The view that a touch on the control goes to: the innermost one that wants it. */
export function responderFor(control: ReactTestInstance): ReactTestInstance | undefined {
  return [...viewsAbove(control), control].findLast((view) => view.props.onStartShouldSetResponder?.());
}

/** Drags the first thing that can be swiped, to the right if the distance is positive. */
export async function swipe(translationX: number, velocityX = 0): Promise<void> {
  const [{ props }] = screen.UNSAFE_getAllByType(GestureDetector);
  await act(async () =>
    fireGestureHandler(props.gesture, [
      { state: State.BEGAN, translationX: 0 },
      { state: State.ACTIVE, translationX: 0 },
      { translationX },
      { state: State.END, translationX, velocityX },
    ]),
  );
  await settle();
}
