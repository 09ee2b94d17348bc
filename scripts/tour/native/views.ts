// Stands in for Fabric: keeps the tree of native views, and sends their events to React.

import noop from 'lodash/noop';

import { ignoringTheRest, type Engine, type Globals } from './engine';

export const WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };

type Props = Record<string, unknown>;
/** React never changes one: it makes a clone with the same tag. */
export type View = { tag: number; type: string; props: Props; children: View[]; fiber: unknown };

export type Views = {
  uiManager: Globals;
  dom: Globals;
  root: () => View;
  send: (view: View, event: string, payload?: Props) => void;
};

export const ROOT_TAG = 1;
const PRIORITIES = { default: 0, discrete: 1, continuous: 2, idle: 3 };
const DISCRETE_EVENT = /^top(Touch|Change)/;

const EVENTS_ON_MOUNT: Record<string, [string, Props?]> = {
  ModalHostView: ['topShow'],
  RCTModalHostView: ['topShow'],
  RNSScreen: ['topAppear'],
  RNCSafeAreaProvider: [
    'topInsetsChange',
    { insets: { top: 47, right: 0, bottom: 34, left: 0 }, frame: { x: 0, y: 0, ...WINDOW } },
  ],
};

export const flatten = (view: View): View[] => [view, ...view.children.flatMap(flatten)];

/** Nothing is laid out: a view fills the window or is as high as a row, which is enough for a list to draw. */
function frameOf({ type, props }: View): { x: number; y: number; width: number; height: number } {
  const fillsWindow = props.flex === 1 || type === 'RCTScrollView';
  return { x: 0, y: 0, width: WINDOW.width, height: fillsWindow ? WINDOW.height : 100 };
}

const clone = (view: View, children: View[], changes?: Props): View => ({
  ...view,
  children,
  props: changes ? { ...view.props, ...changes } : view.props,
});

export function createViews({ clock }: Engine, onCommit: (root: View) => void): Views {
  let root: View = { tag: ROOT_TAG, type: 'RootView', props: { flex: 1 }, children: [], fiber: null };
  let mounted = new Map<number, View>();
  let dispatch: (fiber: unknown, event: string, payload: Props) => void = noop;
  let priority = PRIORITIES.default;

  function send(view: View, event: string, payload: Props = {}): void {
    priority = DISCRETE_EVENT.test(event) ? PRIORITIES.discrete : PRIORITIES.default;
    dispatch(view.fiber, event, { target: view.tag, ...payload });
    priority = PRIORITIES.default;
  }

  function mount(): void {
    const before = mounted;
    mounted = new Map(flatten(root).map((view) => [view.tag, view]));
    for (const view of mounted.values()) {
      const old = before.get(view.tag);
      const greeting = EVENTS_ON_MOUNT[view.type];
      if (view.props.onLayout && !old?.props.onLayout) {
        send(view, 'topLayout', { layout: frameOf(view) });
      }
      if (greeting && !old) {
        send(view, ...greeting);
      }
      // iOS keeps a hidden modal mounted until it hears this.
      if (old?.props.visible && !view.props.visible) {
        send(view, 'topDismiss');
      }
    }
  }

  const rectOf = (view: View): number[] => Object.values(frameOf(view));
  type Measured = (...numbers: number[]) => void;
  const measuring = {
    getBoundingClientRect: rectOf,
    measure: (view: View, done: Measured) => done(...rectOf(view), 0, 0),
    measureInWindow: (view: View, done: Measured) => done(...rectOf(view)),
    measureLayout: (view: View, _other: View, _fail: unknown, done: Measured) => done(...rectOf(view)),
  };

  const uiManager = ignoringTheRest({
    ...measuring,
    createNode: (tag: number, type: string, _rootTag: number, props: Props | null, fiber: unknown) => ({
      tag,
      type,
      props: props ?? {},
      children: [],
      fiber,
      // Worklets knows a native object by this, and passes it on uncopied.
      REANIMATED_MAGIC_KEY: true,
    }),
    cloneNodeWithNewChildren: (view: View) => clone(view, []),
    cloneNodeWithNewProps: (view: View, changes: Props) => clone(view, view.children, changes),
    cloneNodeWithNewChildrenAndProps: (view: View, changes: Props) => clone(view, [], changes),
    appendChild: (parent: View, child: View) => parent.children.push(child),
    createChildSet: () => [],
    appendChildToSet: (children: View[], child: View) => children.push(child),
    completeRoot(_rootTag: number, children: View[]) {
      root = clone(root, children);
      onCommit(root);
      clock.setTimeout(mount, 0);
    },
    findShadowNodeByTag_DEPRECATED: (tag: number) => flatten(root).find((view) => view.tag === tag),
    registerEventHandler: (handler: typeof dispatch) => (dispatch = handler),
    unstable_DefaultEventPriority: PRIORITIES.default,
    unstable_DiscreteEventPriority: PRIORITIES.discrete,
    unstable_ContinuousEventPriority: PRIORITIES.continuous,
    unstable_IdleEventPriority: PRIORITIES.idle,
    unstable_getCurrentEventPriority: () => priority,
  });

  return {
    uiManager,
    dom: ignoringTheRest({ ...measuring, linkRootNode: () => root }),
    root: () => root,
    send,
  };
}
