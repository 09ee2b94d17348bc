// "Play all": what it says, each of its controls, and what ends it.

import type { Page } from '@playwright/test';

import { en } from '@/i18n/en';
import type { Word } from '@/models/content';

import {
  button,
  byId,
  endClip,
  expect,
  expectHeard,
  firstLesson,
  flagOf,
  goBack,
  launch,
  loopClips,
  meaningOf,
  openDetail,
  openLesson,
  openList,
  playedFiles,
  plays,
  required,
  savedIds,
  setVisibility,
  soundingFiles,
  speakerOf,
  statesOf,
  tapToHear,
  test,
  words,
} from './support';
import { expectPlayerAt, recitedRow, wakeLocksHeld, watchWakeLocks } from './support/player';

const listed = words.filter(({ plural }) => plural).slice(0, 3);
const [first, second, third] = listed;

const pauseButton = (page: Page) => byId(page, 'player-pause');

async function openWords(page: Page, some: Word[] = listed) {
  await launch(page, { wordStates: statesOf(some, { favorite: true }) });
  await openList(page, 'favorites');
}

/** The first word then sounds until the test ends it. */
async function holdOnFirstWord(page: Page, some?: Word[]) {
  await loopClips(page);
  await openWords(page, some);
  await tapToHear(button(page, en.list.playAll), first);
}

test('it says the words in order, each with a gap to say it back, and ends by itself', async ({ page }) => {
  await openWords(page);
  await button(page, en.list.playAll).click();
  await expect
    .poll(() => playedFiles(page), { timeout: 30_000 })
    .toEqual(listed.map((word) => word.audioFile));
  await expect(button(page, en.list.playAll)).toBeVisible();
  await expect(recitedRow(page)).toHaveCount(0);

  const heard = await plays(page);
  expect(heard.map(({ seconds }) => seconds > 0)).toEqual([true, true, true]);
  expect(heard[1].startedAt - heard[0].startedAt).toBeGreaterThan(2 * heard[0].seconds * 1000);
});

test('Pause holds the word in silence, and Resume says it again', async ({ page }) => {
  await holdOnFirstWord(page);
  await button(page, en.quiz.pause).click();
  await expect.poll(() => soundingFiles(page)).toEqual([]);
  await expectPlayerAt(page, first);
  await tapToHear(button(page, en.quiz.resume), first);
  await endClip(page);
  await expectHeard(page, second);
});

test('Next and Previous step through the words, stop at the ends, and stay silent while paused', async ({
  page,
}) => {
  await holdOnFirstWord(page);
  await tapToHear(button(page, en.player.previous), first);
  for (const word of [second, third, third]) {
    await tapToHear(button(page, en.player.next), word);
    await expectPlayerAt(page, word);
  }
  await pauseButton(page).click();
  await button(page, en.player.previous).click();
  await expectPlayerAt(page, second);
  await expect(byId(page, 'player-place')).toHaveText(en.placeOf(2, 3));
  expect(await soundingFiles(page)).toEqual([]);
});

test('Slow slows the words that follow', async ({ page }) => {
  await holdOnFirstWord(page);
  await byId(page, 'player-slow').click();
  await tapToHear(button(page, en.player.next), second);
  const [usual, slow] = await plays(page);
  expect(usual.rate).toBe(1);
  expect(slow.rate).toBeLessThan(0.8);
});

test('Loop goes on from the last word to the first', async ({ page }) => {
  await holdOnFirstWord(page, [first, second]);
  await byId(page, 'player-loop').click();
  await tapToHear(button(page, en.player.next), second);
  await endClip(page);
  await expectHeard(page, first);
  await expectPlayerAt(page, first);
});

test('Forms says a word’s plural after it', async ({ page }) => {
  await holdOnFirstWord(page);
  await byId(page, 'player-forms').click();
  await tapToHear(button(page, en.player.next), second);
  await endClip(page);
  await expectHeard(page, required(second.plural, 'plural'));
  await expectPlayerAt(page, second);
});

test('the three switches start off, and are remembered after a reload', async ({ page }) => {
  const switches = ['player-slow', 'player-loop', 'player-forms'].map((testId) => byId(page, testId));
  await holdOnFirstWord(page);
  for (const control of switches) {
    await expect(control).not.toBeChecked();
    await control.click();
  }
  await page.reload();
  await openLesson(page, firstLesson);
  await button(page, en.list.playAll).click();
  for (const control of switches) {
    await expect(control).toBeChecked();
  }
});

test('its flag marks the word just said, also in the gap after it', async ({ page }) => {
  const flag = byId(page, 'player').getByTestId('word-mark');
  await holdOnFirstWord(page);
  // The page's own timer makes the tap, as it keeps its turn before the gap's however slow the machine.
  await flag.evaluate((control: HTMLElement) => {
    window.heard[0].element.addEventListener('pause', () => setTimeout(() => control.click(), 1000), {
      once: true,
      capture: true,
    });
  });
  await endClip(page);
  await expect(flagOf(page, first)).toBeChecked();

  await expectPlayerAt(page, second);
  await expect(flag).not.toBeChecked();
  expect(await savedIds(page, 'marked')).toEqual([first.id]);
});

test('it gives away no translation that the list conceals', async ({ page }) => {
  await holdOnFirstWord(page);
  await expect(byId(page, 'player')).toContainText(meaningOf(first));
  await button(page, en.list.hideTranslations).click();
  await expect(byId(page, 'player')).not.toContainText(meaningOf(first));
});

test('the screen is kept awake while it plays, and only then', async ({ page }) => {
  await watchWakeLocks(page);
  await loopClips(page);
  await openWords(page);
  await tapToHear(speakerOf(page, first), first);
  expect(await wakeLocksHeld(page)).toBe(0);
  for (const [control, held] of [
    [en.list.playAll, 1],
    [en.quiz.pause, 0],
    [en.quiz.resume, 1],
    [en.player.close, 0],
    [en.list.playAll, 1],
    [en.back, 0],
  ] as const) {
    await button(page, control).click();
    await expect.poll(() => wakeLocksHeld(page), { message: `after ${control}` }).toBe(held);
  }
});

for (const control of [en.list.stop, en.player.close, en.back]) {
  test(`"${control}" ends it`, async ({ page }) => {
    await holdOnFirstWord(page);
    await expectPlayerAt(page, first);
    await button(page, control).click();
    await expect.poll(() => soundingFiles(page)).toEqual([]);
    await expect(recitedRow(page)).toHaveCount(0);
    await expect(byId(page, 'player')).toHaveCount(0);
  });
}

const interruptions = {
  async 'opening a word'(page: Page) {
    await openDetail(page, second);
    await expect.poll(() => soundingFiles(page)).toEqual([]);
    await goBack(page);
  },
  async 'the background'(page: Page) {
    await setVisibility(page, 'hidden');
    await expect.poll(() => soundingFiles(page)).toEqual([]);
    await setVisibility(page, 'visible');
  },
  async 'another sound'(page: Page) {
    await tapToHear(speakerOf(page, third), third);
    expect(await soundingFiles(page)).toEqual([third.audioFile]);
  },
};
for (const [cause, interrupt] of Object.entries(interruptions)) {
  test(`${cause} pauses it where it is`, async ({ page }) => {
    await holdOnFirstWord(page);
    await interrupt(page);
    await expectPlayerAt(page, first);
    await tapToHear(button(page, en.quiz.resume), first);
  });
}

test('it goes on past a missing clip', async ({ page, breakClip }) => {
  await breakClip(first, 'missing');
  await loopClips(page);
  await openWords(page);
  await tapToHear(button(page, en.list.playAll), second);
  await expect(speakerOf(page, first)).toBeDisabled();
});
