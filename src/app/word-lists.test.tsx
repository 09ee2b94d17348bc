import { act, fireEvent, screen } from '@testing-library/react-native';

import { en } from '@/i18n/en';
import { openLesson, press, renderApp, settle, WORDS } from '@/testing/render-app';

test('"Hide translations" reaches the rows that are already drawn', async () => {
  await renderApp();
  await openLesson();
  expect(screen.getByText(WORDS[0].translations.en)).toBeVisible();
  await press(en.list.hideTranslations);
  expect(screen.queryByText(WORDS[0].translations.en)).toBeNull();
  fireEvent.press(screen.getAllByText(en.list.tapToReveal)[0]);
  await settle();
  expect(screen.getByText(WORDS[0].translations.en)).toBeVisible();
});

test('"Play all" scrolls down to the word that it has reached', async () => {
  const { player } = await renderApp();
  await openLesson();
  await press(en.list.playAll);
  for (const word of WORDS.slice(1)) {
    await act(async () => player.finish());
    await act(() => jest.advanceTimersByTimeAsync(2000));
    expect(player.playing()).toBe(word.audioFile);
  }
  const { scrollTo } = jest.requireActual('react-native').ScrollView.prototype;
  expect(scrollTo.mock.lastCall[0].y).toBeGreaterThan(0);
});
