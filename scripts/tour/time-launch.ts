// Times a phone bundle in a new Node that, like Hermes, only interprets and has all code compiled ahead.

import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

import type { Platform } from '../release/export-faults';

/** The work of JavaScript alone: no drawing, no disk and no waiting for timers. */
export type LaunchTimes = {
  homeMs: number;
  /** From the launch until what loads behind Home has loaded too. */
  idleMs: number;
  /** From a tap on a lesson until its first rows. */
  lessonMs: number;
  modulesBeforeHome: number;
};

const NODE_FLAGS = ['--jitless', '--no-expose-wasm', '--no-lazy', '--no-flush-bytecode', '--expose-gc'];

/** Without a saved file, the learner has only picked a language. */
export function timeLaunch(directory: string, platform: Platform, savedFile?: string): LaunchTimes {
  const command = [join(__dirname, 'print-times.ts'), directory, platform, ...(savedFile ? [savedFile] : [])];
  const json = execFileSync(process.execPath, [...NODE_FLAGS, '--require', 'tsx/cjs', ...command]);
  return JSON.parse(json.toString()) as LaunchTimes;
}
