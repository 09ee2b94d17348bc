// Loads what the app and React Native load lazily. On a cold cache, compiling it would use up a test's time.

import difference from 'lodash/difference';
import pick from 'lodash/pick';

import '@/app/later-screens';
import '@/components/ui/SwipeGesture';

// Each export of React Native is a getter that loads its module.
pick(jest.requireActual('react-native'), [
  'AccessibilityInfo',
  'ActivityIndicator',
  'Alert',
  'Animated',
  'AppState',
  'Keyboard',
  'KeyboardAvoidingView',
  'Modal',
  'StatusBar',
  'useAnimatedValue',
  'useColorScheme',
  'useWindowDimensions',
]);
jest.requireActual('react-native/Libraries/ReactNative/ReactFabricPublicInstance/ReactFabricPublicInstance');

let loadedBefore: string[];

beforeEach(() => {
  loadedBefore = Object.keys(require.cache);
});

// Names a module that is missing above on every machine, instead of timing out on a slow one.
afterEach(() => {
  expect({ toPreload: difference(Object.keys(require.cache), loadedBefore) }).toEqual({ toPreload: [] });
});
