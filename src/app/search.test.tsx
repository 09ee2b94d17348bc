import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Keyboard, Platform } from 'react-native';

import { en } from '@/i18n/en';
import { touch } from '@/testing/phone';
import { press, renderApp, settle, WORDS } from '@/testing/render-app';

const { KeyboardAvoidingView } = jest.requireActual('react-native');

const SCREEN = { x: 0, y: 0, width: 390, height: 844 };
const KEYBOARD = { screenX: 0, screenY: 544, width: 390, height: 300 };

async function search(query) {
  const app = await renderApp();
  await press(en.search.title);
  fireEvent.changeText(screen.getByTestId('search-input'), query);
  await settle();
  return app;
}

async function showKeyboard() {
  // Android tells of its keyboard only once it is up.
  const events = Platform.OS === 'ios' ? ['keyboardWillShow', 'keyboardDidShow'] : ['keyboardDidShow'];
  await act(async () =>
    events.forEach((name) => DeviceEventEmitter.emit(name, { endCoordinates: KEYBOARD })),
  );
}

test('the results end where the keyboard begins', async () => {
  await search('door');
  const frame = screen.UNSAFE_getByType(KeyboardAvoidingView).findByType('View');
  fireEvent(frame, 'layout', { persist: () => {}, nativeEvent: { layout: SCREEN } });
  await showKeyboard();
  expect(frame).toContainElement(screen.getByTestId('word-row'));
  expect(frame).toHaveStyle({ flex: 1, paddingBottom: KEYBOARD.height });
});

test('the list does not spend a tap on closing the keyboard, and a flag leaves the keyboard up', async () => {
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  const { saved } = await search('door');
  await showKeyboard();
  // Jest's ScrollView takes no touches, so this is the setting that the real one goes by.
  expect(screen.UNSAFE_getAllByType('RCTScrollView').at(-1)).toHaveProp(
    'keyboardShouldPersistTaps',
    'handled',
  );
  await touch(screen.getByTestId('word-mark'));
  await settle();
  expect(saved().wordStates.get(WORDS[1].id).marked).toBe(true);
  expect(dismiss).not.toHaveBeenCalled();
});

test("a word's detail opens without the keyboard", async () => {
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  await search('باب');
  await press(/^door/);
  expect(screen.getByTestId('word-detail')).toHaveTextContent(/door/);
  expect(dismiss).toHaveBeenCalled();
});
