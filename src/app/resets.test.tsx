import { fireEvent, screen } from '@testing-library/react-native';

import { en } from '@/i18n/en';
import { recordOf } from '@/models/quiz';
import { openSettings, press, renderApp, settle, WORDS } from '@/testing/render-app';
import { dueOn, idsOf, MONDAY, planFor, recordsWith, statesOf, TODAY } from '@/testing/sample-course';

const tags = { marked: true, markedAt: MONDAY, favorite: true, favoritedAt: MONDAY };
const progress = {
  wordStates: statesOf({ w0: { ...tags, known: true, run: 2 }, w1: { difficulty: 1 } }),
  schedules: dueOn(TODAY, idsOf(WORDS)),
  quizRecords: [recordOf(planFor(WORDS), [{ wordId: 'w0', isCorrect: true }], 'quiz', MONDAY)],
  lastLessonId: 1,
};

async function launch() {
  jest.setSystemTime(new Date(MONDAY));
  const app = await renderApp({ progress, settings: { quizCount: 20 } });
  expect(app.saved()).toMatchObject(progress);
  return app;
}

async function confirm(action) {
  await openSettings();
  await press(action);
  fireEvent.press(screen.getAllByText(action).at(-1));
  await settle();
}

test("Reset progress clears runs, schedules, quizzes and Continue's place, and keeps tags and settings", async () => {
  const { saved } = await launch();
  const { settings } = saved();
  expect(screen.getByTestId('review-start')).toBeOnTheScreen();
  expect(screen.getByTestId('continue-lesson')).toHaveTextContent(en.today.continue);

  await confirm(en.settings.resetProgress);
  expect(saved()).toEqual(recordsWith({ wordStates: statesOf({ w0: tags }), settings }));
  fireEvent.press(screen.getByLabelText(en.home));
  await settle();
  expect(screen.queryByTestId('review-start')).toBeNull();
  expect(screen.getByTestId('continue-lesson')).toHaveTextContent(en.today.start);
});

test('clearing favorites and marks takes the runs too, and keeps all other progress', async () => {
  const { saved } = await launch();
  const before = saved();
  await confirm(en.settings.clearTags);
  expect(saved()).toEqual({
    ...before,
    wordStates: statesOf({ w0: { known: true }, w1: { difficulty: 1 } }),
  });
});
