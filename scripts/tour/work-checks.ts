// Checks of speed that count work, and so do not depend on the machine.

import assert from 'node:assert/strict';

import difference from 'lodash/difference';
import intersection from 'lodash/intersection';

import { changedViews } from './changes';
import { matches, textOf, type Target } from './find';
import type { Learner } from './learner';
import { flatten, type View } from './native/views';

/** Stars the first word. Of all screens, covered ones too, only its row and the `counter` of stars may change. */
export async function assertStarStaysInItsRow(learner: Learner, counter: Target): Promise<void> {
  const { commits } = learner.phone;
  const [row] = learner.see('word-row');
  const shown = commits.length - 1;
  await learner.press('word-favorite');

  const trees = commits.slice(shown).map(({ root }) => root);
  const within = (isTop: (view: View) => boolean): View[] =>
    trees.flatMap(flatten).filter(isTop).flatMap(flatten);
  const changed = changedViews(trees);
  const ofRow = within(({ tag }) => tag === row.tag);
  const ofCounter = within((view) => matches(view, counter));
  const strays = difference(changed, ofRow, ofCounter).map(
    (view) => `${view.type} "${textOf(view).slice(0, 40)}"`,
  );
  assert(intersection(changed, ofRow).length > 0, 'The star changed nothing in its row.');
  assert(strays.length === 0, `The star changed views outside its row: ${strays.join(', ')}`);
}
