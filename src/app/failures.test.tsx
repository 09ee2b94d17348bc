import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { en } from '@/i18n/en';
import { MAIN_FILE } from '@/storage/save-file';
import { changeAppState, responderFor } from '@/testing/phone';
import { lexicon, openLesson, press, renderApp, WORDS } from '@/testing/render-app';

const flag = (word) => press(`${en.word.marked}: ${word.transliteration}`, 'switch');

function expectNotice(notice) {
  expect(screen.getByText(notice)).toBeOnTheScreen();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(notice);
}

test('a failed save is shown, and the next change saves both', async () => {
  const { write, saved } = await renderApp();
  await openLesson();
  write.mockImplementationOnce(() => {
    throw new Error('No space left on device');
  });
  await flag(WORDS[0]);
  expectNotice(en.notices.saveFailed);
  expect(saved().wordStates.size).toBe(0);
  await flag(WORDS[1]);
  expect([...saved().wordStates.keys()]).toEqual([WORDS[0].id, WORDS[1].id]);
});

test('the save file of a newer version is reported and left alone', async () => {
  const newer = [[MAIN_FILE, JSON.stringify({ version: 99 })]];
  const { files } = await renderApp({ files: new Map(newer) });
  expectNotice(en.notices.newerSave);
  await press('English', 'radio');
  expect([...files]).toEqual(newer);
});

describe('a clip that fails', () => {
  const listen = `${en.word.listen}: ${WORDS[0].transliteration}`;

  async function failOnce() {
    const { player } = await renderApp();
    player.fail(WORDS[0].audioFile);
    await openLesson();
    await press(listen);
    player.mend();
    return player;
  }

  async function leaveAndReturn() {
    await press(/^house/);
    await press(en.back);
  }

  async function visitBackground() {
    await changeAppState('background');
    await changeAppState('active');
  }

  test('is reported, and only its button is disabled', async () => {
    await failOnce();
    expectNotice(en.notices.audioUnavailable);
    expect(screen.getByRole('button', { disabled: true })).toHaveAccessibleName(listen);
  });

  test('keeps a tap on its disabled button from the row, which would open the word', async () => {
    await failOnce();
    const [row] = screen.getAllByTestId('word-row');
    expect(responderFor(screen.getByText(WORDS[0].arabic)) === row).toBe(true);
    expect(responderFor(screen.getByRole('button', { name: listen })) === row).toBe(false);
  });

  test.each([
    ['another screen', leaveAndReturn],
    ['the background', visitBackground],
  ])('plays again after a visit to %s', async (_, visit) => {
    const player = await failOnce();
    await visit();
    expect(screen.getByRole('button', { name: listen })).toBeEnabled();
    await press(listen);
    expect(player.playing()).toBe(WORDS[0].audioFile);
  });
});

// Home shows only a word's Arabic, so it is the lesson that throws.
const lastWithoutMeaning = (id) => ({
  ...lexicon.word(id),
  ...(id === WORDS[3].id && { translations: null }),
});

test.each([
  ['a screen that throws', async () => ({ ...lexicon, word: lastWithoutMeaning })],
  ['words that fail to load', () => Promise.reject(new Error('The bundle is damaged'))],
])('after %s, the way leads back to Home and progress is untouched', async (_, fetchLexicon) => {
  const { files } = await renderApp();
  await openLesson();
  await flag(WORDS[0]);
  screen.unmount();

  const { write } = await renderApp({ files, fetchLexicon });
  await openLesson();
  expect(screen.getByRole('heading', { name: en.crash.title })).toBeOnTheScreen();
  // React logs each error that a boundary catches.
  expect(console.error).toHaveBeenCalledTimes(1);
  console.error.mockClear();

  await press(en.crash.home);
  expect(screen.getByRole('button', { name: en.sources.marked })).toHaveTextContent(/1 word/);
  expect(write).not.toHaveBeenCalled();
});
