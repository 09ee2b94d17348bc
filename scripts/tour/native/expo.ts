// Stands in for Expo's native modules.

import mapValues from 'lodash/mapValues';

import { createAudioModule } from './audio';
import { Emitter } from './emitter';
import type { Engine, Globals } from './engine';
import { createFileModule, type Disk } from './files';

/** What the app has made the phone do, besides drawing. */
export type Effects = {
  heard: string[];
  wakeLocks: Set<string>;
  isSplashUp: boolean;
  navigationButtons?: string;
};

const done = async (): Promise<void> => undefined;

export function installExpo(engine: Engine, resources: Set<string>, disk: Disk): Effects {
  const effects: Effects = { heard: [], wakeLocks: new Set(), isSplashUp: false };
  const fonts: string[] = [];

  const modules: Record<string, Globals> = {
    ExpoAsset: {
      async downloadAsync(address: string) {
        if (!resources.has(address)) {
          throw new Error(`${address} is not in the export.`);
        }
        return address;
      },
    },
    ExpoAudio: createAudioModule(engine, resources, effects.heard),
    ExpoFontLoader: { getLoadedFonts: () => fonts, loadAsync: async (family: string) => fonts.push(family) },
    ExpoKeepAwake: {
      activate: async (tag: string) => effects.wakeLocks.add(tag),
      deactivate: async (tag: string) => effects.wakeLocks.delete(tag),
    },
    ExpoLocalization: { getLocales: () => [{ languageCode: 'de', languageTag: 'de-DE' }] },
    ExpoNavigationBar: {
      setStyle: async (style: string) => (effects.navigationButtons = style),
      setHidden: done,
    },
    ExpoSplashScreen: {
      preventAutoHideAsync: async () => (effects.isSplashUp = true),
      hide: () => (effects.isSplashUp = false),
    },
    ExpoSystemUI: { setBackgroundColorAsync: done },
    ExponentConstants: { executionEnvironment: 'bare', manifest: {} },
    FileSystem: createFileModule(disk),
    SymbolModule: {},
  };

  engine.globals.expo = {
    EventEmitter: Emitter,
    NativeModule: Emitter,
    SharedObject: Emitter,
    getViewConfig: () => ({ validAttributes: { name: true, tint: true }, directEventTypes: {} }),
    modules: mapValues(modules, (members) => Object.assign(new Emitter(), members)),
  };
  return effects;
}
