// Finds what a learner can see and reach in a tree of native views.

import { flatten, type View } from './native/views';

/** A string is a testID. A name is the accessibility label, or else the text. `inside` is an ancestor's testID. */
export type Target = string | { role?: string; name: string | RegExp; inside?: string };

/** A view, and then its ancestors up to the root. */
export type Lineage = [View, ...View[]];

const isModal = ({ type }: View): boolean => type.endsWith('ModalHostView');

const isHidden = ({ props }: View): boolean =>
  props.display === 'none' ||
  props.activityState === 0 ||
  props.accessibilityElementsHidden === true ||
  props.importantForAccessibility === 'no-hide-descendants';

function shownChildren({ type, children }: View): View[] {
  return (type === 'RNSScreenStack' ? children.slice(-1) : children).filter((child) => !isHidden(child));
}

function descend(lineage: Lineage): Lineage[] {
  return [lineage, ...shownChildren(lineage[0]).flatMap((child) => descend([child, ...lineage]))];
}

export function textOf(view: View): string {
  if (view.type === 'RCTRawText') {
    return String(view.props.text);
  }
  return shownChildren(view)
    .map(textOf)
    .filter(Boolean)
    .join(view.type.endsWith('Text') ? '' : ' ');
}

function matches(view: View, target: Target): boolean {
  const { testID, role, accessibilityRole, accessibilityLabel } = view.props;
  if (typeof target === 'string') {
    return testID === target;
  }
  if (target.role && target.role !== (role ?? accessibilityRole)) {
    return false;
  }
  const name = String(accessibilityLabel ?? textOf(view));
  return typeof target.name === 'string' ? target.name === name : target.name.test(name);
}

export function findAll(root: View, target: Target): Lineage[] {
  const front = flatten(root).findLast(isModal) ?? root;
  const starts: Lineage[] =
    typeof target === 'object' && target.inside ? findAll(root, target.inside) : [[front]];
  const found = starts
    .flatMap(descend)
    .filter(([view]) => view.type !== 'RCTRawText' && matches(view, target));
  // A wrapper has the same text as what it wraps.
  return found.filter(([view]) => !found.some((lineage) => lineage.includes(view, 1)));
}
