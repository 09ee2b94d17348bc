import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Alert, DeviceEventEmitter, Modal, Platform } from 'react-native';

import { en } from '@/i18n/en';
import { changeAppState, reportAppState } from '@/testing/phone';
import { openLesson, press, renderApp, settle, shownWord, wait, WORDS } from '@/testing/render-app';

const isIos = Platform.OS === 'ios';
const button = (name) => screen.getByRole('button', { name });
const heading = (name) => screen.queryByRole('heading', { name });
const otherThan = (word) => WORDS.find((other) => other !== word);

async function startQuiz() {
  const app = await renderApp();
  await openLesson();
  await press(en.quiz.thisLesson);
  return app;
}

async function answerRight(times) {
  for (let count = 0; count < times; count += 1) {
    await press(shownWord().translations.en);
    await press(en.next);
  }
}

async function pressInOneTick(...controls) {
  await act(async () => controls.forEach((control) => fireEvent.press(control)));
  await settle();
}

test('a quiz can be finished by roles and labels, and each verdict is announced', async () => {
  const { saved } = await startQuiz();
  const missed = shownWord();
  expect(button(en.next)).toBeDisabled();
  await press(otherThan(missed).translations.en);
  expect(button(missed.translations.en)).toBe(button(en.quiz.correctAnswer));
  expect(button(otherThan(missed).translations.en)).toBe(button(en.quiz.wrong));
  await press(en.next);
  await answerRight(3);
  expect(heading('Retry · 1 of 1')).toBeOnTheScreen();
  await answerRight(1);

  expect(AccessibilityInfo.announceForAccessibility.mock.calls.flat()).toEqual([
    `Wrong. Correct answer: ${missed.transliteration}, ${missed.translations.en}`,
    ...Array(4).fill('Correct'),
  ]);
  expect(screen.getByText('3/4')).toBeOnTheScreen();
  expect(saved().quizRecords).toMatchObject([{ correct: 3, total: 4, missedWordIds: [missed.id] }]);
  await press(en.done);
  expect(heading('Book 1 · Lesson 1')).toBeOnTheScreen();
});

test('an answer scrolls a right choice that is out of view just far enough', async () => {
  await startQuiz();
  const page = screen.UNSAFE_getAllByType('RCTScrollView').at(-1);
  fireEvent(page, 'layout', { nativeEvent: { layout: { height: 400 } } });
  const { View, ScrollView } = jest.requireActual('react-native');
  View.prototype.measure.mockImplementationOnce((report) => report(16, 500, 358, 72));
  await press(otherThan(shownWord()).translations.en);
  expect(ScrollView.prototype.scrollTo.mock.calls.at(-1)).toEqual([{ y: 182, animated: true }]);
});

test.each(['favorite', 'marked'])('the %s toggle comes with the answer, and tells its state', async (tag) => {
  const { saved } = await startQuiz();
  const toggle = () => screen.queryByRole('switch', { name: en.word[tag] });
  const word = shownWord();
  expect(toggle()).toBeNull();
  await press(word.translations.en);
  expect(toggle()).not.toBeChecked();
  await press(en.word[tag], 'switch');
  expect(toggle()).toBeChecked();
  expect(saved().wordStates.get(word.id)[tag]).toBe(true);
});

test('a quiz is saved with its last first answer, in one write, and its retries change nothing', async () => {
  const { saved, write } = await startQuiz();
  const missed = shownWord();
  await press(en.quiz.dontKnow);
  await press(en.next);
  await answerRight(2);
  expect(write).not.toHaveBeenCalled();

  await press(shownWord().translations.en);
  expect(write).toHaveBeenCalledTimes(1);
  expect(saved().quizRecords).toMatchObject([{ correct: 3, total: 4, missedWordIds: [missed.id] }]);
  expect(saved().wordStates.get(missed.id)).toMatchObject({ difficulty: 1, known: false });
  expect(saved().schedules.size).toBe(4);

  await press(en.next);
  expect(heading('Retry · 1 of 1')).toBeOnTheScreen();
  await answerRight(1);
  expect(heading(en.result.title)).toBeOnTheScreen();
  expect(write).toHaveBeenCalledTimes(1);
});

test('two choices in one tick and Next twice give one grade and one record, in one write', async () => {
  const { saved, write } = await startQuiz();
  for (const place of [1, 2, 3, 4]) {
    expect(heading(`${place} of 4`)).toBeOnTheScreen();
    const word = shownWord();
    await pressInOneTick(button(word.translations.en), button(otherThan(word).translations.en));
    await pressInOneTick(button(en.next), button(en.next));
  }
  expect(write).toHaveBeenCalledTimes(1);
  expect(saved().quizRecords).toMatchObject([{ correct: 4, total: 4 }]);
  expect([...saved().wordStates.values()]).toMatchObject(Array(4).fill({ known: true, difficulty: 0 }));
});

test('the builder announces each step of the count', async () => {
  await renderApp();
  await press(en.builder.title);
  await press(en.builder.more);
  await press(en.builder.fewer);
  expect(AccessibilityInfo.announceForAccessibility.mock.calls.flat()).toEqual(['11', '10']);
});

describe("the phone's own way back", () => {
  const isAsking = () => screen.queryByText(en.quiz.exitTitle) !== null;

  afterEach(() => {
    AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(false);
    AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(false);
  });

  async function choose(option) {
    fireEvent.press(screen.getByText(option));
    await settle();
  }

  async function goBack() {
    if (isIos) {
      // iOS undoes the edge swipe of a screen that forbids it, and reports the attempt.
      const quiz = screen.UNSAFE_getAllByProps({ preventNativeDismiss: true }).at(-1);
      fireEvent(quiz, 'nativeDismissCancelled', { nativeEvent: { dismissCount: 1 } });
    } else {
      await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
    }
    await settle();
  }

  test('asks first, and Cancel keeps the question', async () => {
    await startQuiz();
    await answerRight(1);
    const word = shownWord();
    await goBack();
    expect(isAsking()).toBe(true);
    await choose(en.cancel);
    expect(isAsking()).toBe(false);
    expect(heading('2 of 4')).toBeOnTheScreen();
    expect(shownWord()).toBe(word);
  });

  test.each([
    ['motion is reduced', 'isReduceMotionEnabled'],
    ['a screen reader is on', 'isScreenReaderEnabled'],
  ])('asks in a dialog of the system when %s', async (_, setting) => {
    AccessibilityInfo[setting].mockResolvedValue(true);
    const alert = jest.spyOn(Alert, 'alert');
    await startQuiz();
    await goBack();
    // The dialog is out of the tap filter's reach, so it waits until a double tap is over.
    expect(alert).not.toHaveBeenCalled();
    await wait(50);
    expect(isAsking()).toBe(false);
    const [title, , buttons] = alert.mock.lastCall;
    expect(title).toBe(en.quiz.exitTitle);
    await act(async () => buttons.find(({ text }) => text === en.quiz.exit).onPress());
    await settle();
    expect(heading('Book 1 · Lesson 1')).toBeOnTheScreen();
  });

  test('asks again after a dismissed sheet, and Exit discards the answers', async () => {
    const { write } = await startQuiz();
    await answerRight(1);
    await goBack();
    if (isIos) {
      await choose(en.cancel);
    } else {
      // While a modal is open, Android gives Back to it alone.
      fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
      await settle();
    }
    expect(isAsking()).toBe(false);
    await goBack();
    await choose(en.quiz.exit);
    expect(heading('Book 1 · Lesson 1')).toBeOnTheScreen();
    expect(write).not.toHaveBeenCalled();
  });
});

test('going to the background stops the sound, saves at once and discards nothing', async () => {
  const { saved, player } = await startQuiz();
  const word = shownWord();
  await press(word.translations.en);
  fireEvent.press(screen.getByRole('switch', { name: en.word.marked }));
  expect(player.playing()).toBe(word.audioFile);
  expect(saved().wordStates.size).toBe(0);

  await changeAppState('background');
  expect(player.playing()).toBeUndefined();
  expect(saved().wordStates.get(word.id).marked).toBe(true);

  await changeAppState('active');
  await press(en.next);
  await answerRight(3);
  expect(screen.getByText('4/4')).toBeOnTheScreen();
});

test('an answer and the background in one moment give silence, also after the return', async () => {
  const { player } = await startQuiz();
  const choice = button(shownWord().translations.en);
  await act(async () => {
    fireEvent.press(choice);
    reportAppState('background');
  });
  await changeAppState('active');
  expect(button(en.quiz.correctAnswer)).toBeOnTheScreen();
  expect(player.requests).toEqual([]);
});
