// Makes Jest resemble a phone: real class styles, stand-ins for native modules, and no console output allowed.

import { cleanup } from '@testing-library/react-native';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));
jest.mock('expo-system-ui', () => ({ setBackgroundColorAsync: async () => {} }));
jest.mock('expo-keep-awake', () => jest.requireActual('./fake-keep-awake'));
jest.mock('expo-navigation-bar', () => ({ NavigationBar: 'NavigationBar' }));
jest.mock('expo-font', () => ({ isLoaded: () => true }));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native/Libraries/Utilities/NativeAppearance', () => {
  const events = jest.requireActual('react-native/Libraries/EventEmitter/RCTDeviceEventEmitter').default;
  let colorScheme = 'light';
  return {
    __esModule: true,
    default: {
      addListener: () => {},
      removeListeners: () => {},
      getColorScheme: () => colorScheme,
      setColorScheme: (scheme) => {
        colorScheme = scheme === 'unspecified' ? 'light' : scheme;
        void Promise.resolve().then(() => events.emit('appearanceChanged', { colorScheme }));
      },
    },
  };
});

const reactNative = jest.requireActual('react-native');
jest
  .requireActual('react-native-css/native-internal')
  .StyleCollection.inject(JSON.parse(process.env.PHONE_STYLES));

// Jest lays nothing out, so the word list is told that it runs on a phone's renderer and is given sizes.
const SCROLL_VIEW_PX = 500;
const OTHER_VIEW_PX = 110;
global.nativeFabricUIManager = {};
jest.requireActual('@legendapp/list/react-native');
delete global.nativeFabricUIManager;
reactNative.View.prototype.measure.mockImplementation(function (report) {
  report(0, 0, 390, this instanceof reactNative.ScrollView ? SCROLL_VIEW_PX : OTHER_VIEW_PX, 0, 0);
});

const CONSOLE_METHODS = ['log', 'warn', 'error'] as const;

beforeEach(() => {
  jest.clearAllMocks();
  // Animated lets go of a view in a microtask. Held back, that would stop the next animation.
  jest.useFakeTimers({ doNotFake: ['queueMicrotask'] });
  CONSOLE_METHODS.forEach((method) => jest.spyOn(console, method).mockImplementation(() => {}));
});

afterEach(() => {
  cleanup();
  jest.clearAllTimers();
  expect(CONSOLE_METHODS.flatMap((method) => jest.mocked(console[method]).mock.calls)).toEqual([]);
});
