// Stands in for Worklets. Worklets run in a second runtime, as on a phone, so one that calls plain code throws.

import { runInContext } from 'node:vm';

import chunk from 'lodash/chunk';
import mapKeys from 'lodash/mapKeys';
import mapValues from 'lodash/mapValues';
import memoize from 'lodash/memoize';
import zip from 'lodash/zip';

import { createGlobals, ignoringTheRest, type Engine, type Globals } from './engine';

export type Worklets = { ui: Globals; runOnUI: (worklet: object, ...values: unknown[]) => unknown };

type Callable = (...values: unknown[]) => unknown;
/** Makes a value's copy in one runtime. */
type Maker = (runtime: Globals) => unknown;

const UI_RUNTIME = 2;
const AS_THEY_ARE = ['String', 'Number', 'Boolean', 'BigInt', 'Undefined', 'Null', 'HostObject'];

const makers = new WeakMap<object, Maker>();

function pack(make: Maker, reference: object = { __serializableRef: true }): object {
  makers.set(reference, memoize(make));
  return reference;
}

function unpack(reference: object, runtime: Globals): unknown {
  const make = makers.get(reference);
  if (!make) {
    throw new Error('A worklet holds a kind of value that the stand-in for Worklets cannot copy.');
  }
  return make(runtime);
}

const call = (runtime: Globals, name: string, ...values: unknown[]): object =>
  (runtime[name] as Callable)(...values) as object;

// A runtime knows plain objects and arrays by its own prototypes.
const builtIns = (runtime: Globals): typeof globalThis => runtime as typeof globalThis;
const copyArray = (items: object[], runtime: Globals): unknown[] =>
  builtIns(runtime).Array.from(items, (item) => item && unpack(item, runtime));
const copyObject = (fields: Record<string, object>, runtime: Globals): object =>
  builtIns(runtime).Object.fromEntries(Object.entries(mapValues(fields, (field) => unpack(field, runtime))));

const packObject = (fields: Record<string, object>): object => pack((runtime) => copyObject(fields, runtime));
const packWorklet = (fields: Record<string, object>): object =>
  pack((runtime) => call(runtime, '__valueUnpacker', copyObject(fields, runtime)));

const PACKERS = {
  ...Object.fromEntries(AS_THEY_ARE.map((kind) => [kind, (value: unknown) => pack(() => value)])),
  Object: packObject,
  LEGACY: (fields: Record<string, object>) => (fields.__workletHash ? packWorklet : packObject)(fields),
  Worklet: packWorklet,
  Initializer: packWorklet,
  Array: (items: object[]) => pack((runtime) => copyArray(items, runtime)),
  Set: (items: object[]) => pack((runtime) => new (builtIns(runtime).Set)(copyArray(items, runtime))),
  Map: (keys: object[], values: object[]) =>
    pack((runtime) => new (builtIns(runtime).Map)(zip(copyArray(keys, runtime), copyArray(values, runtime)))),
  RegExp: (source: string, flags: string) => pack((runtime) => builtIns(runtime).RegExp(source, flags)),
};

const packersNamed = (prefix: string): Globals => mapKeys(PACKERS, (_packer, kind) => prefix + kind);

export function installWorklets({ globals: app, clock }: Engine, modules: Globals): Worklets {
  const ui = createGlobals();

  function runOnUI(worklet: object, ...values: unknown[]): unknown {
    const result = (unpack(worklet, ui) as Callable)(...values);
    (ui.__callMicrotasks as Callable | undefined)?.();
    return result;
  }

  function packFunction(original: Callable): object {
    const make: Maker = (runtime) =>
      runtime === app ? original : pack(make, call(ui, '__remoteFunctionUnpacker', original.name));
    return pack(make);
  }

  type Cell = { cell: { value: object } };
  function createSynchronizable(value: object): object {
    const cell = { value };
    const make: Maker = (runtime) => call(runtime, '__synchronizableUnpacker', pack(make, { cell }));
    return pack(make, { cell });
  }

  function proxyFor(runtime: Globals): Globals {
    const read = ({ cell }: Cell): unknown => unpack(cell.value, runtime);
    const runNow = (worklet: object): unknown => unpack(runOnUI(worklet) as object, runtime);
    return ignoringTheRest({
      ...packersNamed('createSerializable'),
      createSerializableNonWorkletFunction: packFunction,
      createShareable: (_host: number, initial: object, _isEager: boolean, decorate: object) =>
        pack(() => call(ui, '__shareableHostUnpacker', unpack(initial, ui), unpack(decorate, ui))),
      createSynchronizable,
      synchronizableGetDirty: read,
      synchronizableGetBlocking: read,
      synchronizableSetBlocking: ({ cell }: Cell, value: object) => (cell.value = value),
      // Each comes as its code, its place and its source map.
      loadUnpackers: (...parts: string[]) =>
        chunk(parts, 3).forEach(([code]) => runInContext(`(${code})()`, ui)),
      runOnUISync: runNow,
      runOnRuntimeSyncWithId: (_id: number, worklet: object) => runNow(worklet),
      scheduleOnRuntimeWithId: (_id: number, worklet: object) => clock.setTimeout(() => runOnUI(worklet), 0),
      scheduleOnUI(worklets: object) {
        const runAll = (): void => (unpack(worklets, ui) as Callable[]).forEach((worklet) => worklet());
        clock.setTimeout(() => runOnUI(pack(() => runAll)), 0);
      },
      scheduleOnRN(callback: object, values = PACKERS.Array([])) {
        clock.setTimeout(() => (unpack(callback, app) as Callable)(...(unpack(values, app) as unknown[])), 0);
      },
    });
  }

  Object.assign(ui, packersNamed('_createSerializable'), {
    global: ui,
    performance: clock.performance,
    _WORKLET: true,
    __DEV__: false,
    __RUNTIME_KIND: UI_RUNTIME,
    __RUNTIME_NAME: 'UI',
    __nativeRequestAnimationFrame: clock.requestAnimationFrame,
    __workletsModuleProxy: proxyFor(ui),
  });
  modules.WorkletsModule = ignoringTheRest({
    installTurboModule: () => (app.__workletsModuleProxy = proxyFor(app)),
  });
  return { ui, runOnUI };
}
