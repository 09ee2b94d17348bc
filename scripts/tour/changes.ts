// Tells which native views React created or cloned between trees.

import isEqual from 'lodash/isEqual';

import { flatten, type View } from './native/views';

const childTags = (view: View): number[] => view.children.map(({ tag }) => tag);

function changesBetween(before: View, after: View): View[] {
  const olds = new Map(flatten(before).map((view) => [view.tag, view]));
  return flatten(after).filter((view) => {
    const old = olds.get(view.tag);
    return old?.props !== view.props || !isEqual(childTags(old), childTags(view));
  });
}

/** Leaves out a view that was cloned only to hold the clone of a child, as every ancestor of a change is. */
export function changedViews(trees: View[]): View[] {
  return trees.flatMap((tree, index) => changesBetween(trees[index - 1] ?? tree, tree));
}
