// Checks of speed that count work, and so do not depend on the machine.

import assert from 'node:assert/strict';

import difference from 'lodash/difference';
import intersection from 'lodash/intersection';
import partition from 'lodash/partition';

import { changedViews } from './changes';
import { textOf, type Target } from './find';
import type { Learner } from './learner';
import { flatten } from './native/views';

const SCREEN = /^src\/app\/screens\//;
// A launch can open on any of these.
const FIRST_SCREEN = /\/(Home|Language|Crash)Screen\./;
const OF_LATER_SCREENS = ['react-native-reanimated/', '@legendapp/list/', 'assets/content/words.json'];

export function assertHomeWaitedForNoOtherScreen(learner: Learner, home: Target): void {
  const early = learner.phone.evaluated().slice(0, learner.firstCommitWith(home).moduleCount);
  const [first, others] = partition(
    early.filter((file) => SCREEN.test(file)),
    (file) => FIRST_SCREEN.test(file),
  );
  const needless = [
    ...others,
    ...OF_LATER_SCREENS.filter((part) => early.some((file) => file.includes(part))),
  ];
  assert(first.length > 0, 'The source map does not name Home.');
  assert(needless.length === 0, `Home waited for ${needless.join(', ')}`);
}

/** Stars the first word. Of all screens, covered ones too, only its row may change. */
export async function assertStarStaysInItsRow(learner: Learner): Promise<void> {
  const { commits } = learner.phone;
  const [row] = learner.see('word-row');
  const shown = commits.length - 1;
  await learner.press('word-favorite');

  const trees = commits.slice(shown).map(({ root }) => root);
  const changed = changedViews(trees);
  const ofRow = trees
    .flatMap(flatten)
    .filter(({ tag }) => tag === row.tag)
    .flatMap(flatten);
  const strays = difference(changed, ofRow).map((view) => `${view.type} "${textOf(view).slice(0, 40)}"`);
  assert(intersection(changed, ofRow).length > 0, 'The star changed nothing in its row.');
  assert(strays.length === 0, `The star changed views outside its row: ${strays.join(', ')}`);
}
