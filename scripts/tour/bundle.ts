// An exported bundle, ready to run, with the names that its source map gives its modules and stack frames.

import { readFileSync } from 'node:fs';
import { SourceMap, type SourceMapping } from 'node:module';
import { Script } from 'node:vm';

import once from 'lodash/once';
import takeRight from 'lodash/takeRight';

import type { Platform } from '../release/export-faults';
import { bundlePath, readExport } from '../release/read-export';
import type { Globals } from './native/engine';
import { addressesOf } from './native/resources';

export type Bundle = {
  platform: Platform;
  resources: Set<string>;
  /** Reports each module, by its place in the bundle, as it is evaluated. */
  run: (globals: Globals, onEvaluate: (place: number) => void) => void;
  /** The path of the module at each place. */
  sources: () => string[];
  symbolicate: (stack: string) => string;
};

type Factory = (...values: unknown[]) => void;
type Define = (factory: Factory, ...rest: unknown[]) => void;

const fromRoot = (source: string): string => source.replace(/^\//, '');

/** Metro's prelude sets `__d`, which each module then calls with its factory. */
function watchModules(globals: Globals, onEvaluate: (place: number) => void): void {
  let define: Define | undefined;
  let count = 0;
  const watched: Define = (factory, ...rest) => {
    const place = count++;
    const reporting: Factory = (...values) => {
      onEvaluate(place);
      factory(...values);
    };
    define?.(reporting, ...rest);
  };
  Object.defineProperty(globals, '__d', {
    get: () => define && watched,
    set: (metros: Define) => (define = metros),
  });
}

export function loadBundle(directory: string, platform: Platform): Bundle {
  const path = bundlePath(directory, platform);
  const code = readFileSync(path, 'utf8');
  const script = new Script(code, { filename: 'bundle' });
  const map = once(() => new SourceMap(JSON.parse(readFileSync(`${path}.map`, 'utf8'))));

  function origin(line: number, column: number): { file: string; line: number } {
    const { originalSource = '', originalLine = 0 } = map().findEntry(line, column) as Partial<SourceMapping>;
    return { file: fromRoot(originalSource), line: originalLine + 1 };
  }

  return {
    platform,
    resources: addressesOf(readExport(directory, platform), platform),
    run(globals, onEvaluate) {
      watchModules(globals, onEvaluate);
      script.runInContext(globals, { displayErrors: false });
    },
    // The map lists the polyfills, and then the modules in the bundle's order.
    sources: once(() => takeRight(map().payload.sources, code.match(/^__d\(/gm)?.length).map(fromRoot)),
    symbolicate: (stack) =>
      stack.replace(/\bbundle:(\d+):(\d+)/g, (_frame, row: string, column: string) => {
        const { file, line } = origin(Number(row) - 1, Number(column) - 1);
        return `${file}:${line}`;
      }),
  };
}
