// The process that `timeLaunch` starts: prints the time to Home, and from a tap on a lesson to its rows.

import { readFileSync } from 'node:fs';

import { PLATFORMS } from '../release/export-faults';
import { runCommand } from '../shared/run-command';
import { loadBundle } from './bundle';
import { Learner } from './learner';
import type { LaunchTimes } from './time-launch';

// Every release reads this name, so an export of any commit can be timed.
const SAVE_NAME = 'progress.json';

runCommand(async () => {
  const [directory, name, savedFile] = process.argv.slice(2);
  const platform = PLATFORMS.find((known) => known === name);
  if (!directory || !platform) {
    return ['Give an export folder, android or ios, and optionally a saved file.'];
  }

  const disk = new Map(savedFile ? [[SAVE_NAME, readFileSync(savedFile, 'utf8')]] : []);
  if (!savedFile) {
    const newcomer = new Learner(loadBundle(directory, platform), disk);
    await newcomer.launch();
    await newcomer.press({ name: 'English' });
  }

  const learner = new Learner(loadBundle(directory, platform), disk);
  // The garbage of reading and compiling the bundle is not the app's.
  globalThis.gc?.();
  const launchedAt = performance.now();
  await learner.launch();
  const idleMs = performance.now() - launchedAt;
  await learner.press('book-card');
  const pressedAt = performance.now();
  await learner.press('lesson-row');

  const home = learner.firstCommitWith('book-card');
  const times: LaunchTimes = {
    homeMs: home.realTime - launchedAt,
    idleMs,
    lessonMs: learner.firstCommitWith('word-row').realTime - pressedAt,
    modulesBeforeHome: home.moduleCount,
  };
  console.log(JSON.stringify(times));
});
