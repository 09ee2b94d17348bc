// Stands in for React Native's own native modules, and for the runtime that they are installed in.

import type { Platform } from '../../release/export-faults';
import { ignoringTheRest, type Engine, type Globals } from './engine';
import { APP_FOLDER } from './resources';
import { ROOT_TAG, WINDOW, type Views } from './views';

/** The action sheet of iOS, which is not made of the app's views. */
export type Sheet = { options: string[]; choose: (index: number) => void };

export type ReactNative = {
  /** Libraries add theirs. */
  modules: Globals;
  sheets: Sheet[];
  emit: (event: string, payload?: object) => void;
  start: () => void;
};

type Callable = { emit: ReactNative['emit'] };
type AppRegistry = { runApplication: (name: string, parameters: object) => void };

const ERROR_LEVEL = 3;
const ANIMATION_MS = 200;

const withConstants = (constants: object, methods?: Globals): Globals =>
  ignoringTheRest({ getConstants: () => constants, ...methods });

/** Every setting is off. */
const accessibility = new Proxy(
  {},
  { get: () => (reply: unknown) => typeof reply === 'function' && reply(false) },
);

export function installReactNative(
  { globals, clock }: Engine,
  platform: Platform,
  views: Views,
  onError: (error: unknown) => void,
): ReactNative {
  const callables = new Map<string, () => Callable>();
  const emit: ReactNative['emit'] = (...event) =>
    callables
      .get('RCTDeviceEventEmitter')?.()
      .emit(...event);
  const sheets: Sheet[] = [];
  let colorScheme = 'light';

  const animations = ignoringTheRest({
    startAnimatingNode: (_id: number, _node: number, _config: object, done: (end: object) => void) =>
      clock.setTimeout(() => done({ finished: true }), ANIMATION_MS),
  });

  const ofPlatform: Record<Platform, Globals> = {
    android: {
      AccessibilityInfo: accessibility,
      DeviceEventManager: ignoringTheRest(),
      IntentAndroid: ignoringTheRest({ getInitialURL: async () => null }),
      NativeAnimatedModule: animations,
      PlatformConstants: withConstants({ Version: 36, reactNativeVersion: { major: 0, minor: 86 } }),
      SoundManager: ignoringTheRest(),
      SourceCode: withConstants({ scriptURL: 'assets://index.android.bundle' }),
    },
    ios: {
      AccessibilityManager: accessibility,
      ActionSheetManager: {
        showActionSheetWithOptions: ({ options }: Sheet, choose: Sheet['choose']) =>
          sheets.push({ options, choose }),
      },
      KeyboardObserver: ignoringTheRest(),
      LinkingManager: ignoringTheRest({ getInitialURL: async () => null }),
      NativeAnimatedTurboModule: animations,
      PlatformConstants: withConstants({ osVersion: '27.0', reactNativeVersion: { major: 0, minor: 86 } }),
      SourceCode: withConstants({ scriptURL: `${APP_FOLDER}/main.jsbundle` }),
    },
  };

  const modules: Globals = {
    ...ofPlatform[platform],
    Appearance: ignoringTheRest({
      getColorScheme: () => colorScheme,
      setColorScheme(wanted: string) {
        colorScheme = wanted === 'dark' ? 'dark' : 'light';
        clock.setTimeout(() => emit('appearanceChanged', { colorScheme }), 0);
      },
    }),
    AppState: withConstants({ initialAppState: 'active' }),
    DeviceInfo: withConstants({ Dimensions: { window: WINDOW, screen: WINDOW } }),
    ExceptionsManager: ignoringTheRest(),
    ImageLoader: ignoringTheRest(),
    NativeDOMCxx: views.dom,
    NativeIdleCallbacksCxx: {
      requestIdleCallback: (work: (deadline: object) => void) =>
        clock.setTimeout(() => work({ didTimeout: false, timeRemaining: () => 50 }), 1),
      cancelIdleCallback: clock.clearTimeout,
    },
    NativeMicrotasksCxx: { queueMicrotask },
    NativeReactNativeFeatureFlagsCxx: {},
    StatusBarManager: withConstants({ HEIGHT: 47, DEFAULT_BACKGROUND_COLOR: 0 }),
  };

  Object.assign(globals, {
    RN$Bridgeless: true,
    RN$LegacyInterop_UIManager_getConstants: () => ({}),
    RN$LegacyInterop_UIManager_getConstantsForViewManager: () => null,
    RN$registerCallableModule: (name: string, load: () => Callable) => callables.set(name, load),
    RN$handleException(error: unknown) {
      onError(error);
      return true;
    },
    __nativeComponentRegistry__hasComponent: () => true,
    nativeFabricUIManager: views.uiManager,
    nativeLoggingHook: (message: string, level: number) => level >= ERROR_LEVEL && onError(message),
    nativeModuleProxy: modules,
  });

  const start = (): void =>
    (globals.RN$AppRegistry as AppRegistry).runApplication('main', {
      rootTag: ROOT_TAG,
      initialProps: {},
      fabric: true,
    });
  return { modules, sheets, emit, start };
}
