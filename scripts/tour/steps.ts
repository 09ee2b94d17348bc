// The tour, in order. Each step starts on the screen where the last one ended.

import assert from 'node:assert/strict';

import escapeRegExp from 'lodash/escapeRegExp';

import { en } from '../../src/i18n/en';
import type { Target } from './find';
import type { Learner } from './learner';
import { assertHomeWaitedForNoOtherScreen, assertStarStaysInItsRow } from './work-checks';

const HOME = 'book-card';
const ARABIC = /\p{Script=Arabic}/u;

/** A button's name may go on, as with a count. */
const button = (start: string): Target => ({ role: 'button', name: new RegExp(`^${escapeRegExp(start)}`) });
const heading = (name: string): Target => ({ role: 'heading', name });

async function goHome(learner: Learner): Promise<void> {
  for (let depth = 0; depth < 4 && learner.count(HOME) === 0; depth++) {
    await learner.press(button(en.back));
  }
  learner.see(HOME);
}

async function visit(learner: Learner, title: string): Promise<void> {
  await learner.press(button(title));
  learner.see(heading(title));
}

export const STEPS: Record<string, (learner: Learner) => Promise<void>> = {
  async 'pick a language'(learner) {
    await learner.launch();
    assert(!learner.phone.effects.isSplashUp, 'The splash screen is still up.');
    await learner.press({ name: 'English' });
  },

  async 'open a lesson and hear a word'(learner) {
    await learner.press(HOME);
    await learner.press('lesson-row');
    await learner.press('word-play');
    assert.equal(learner.phone.effects.heard.length, 1);
  },

  async 'play all, until the app leaves'(learner) {
    const { heard, wakeLocks } = learner.phone.effects;
    await learner.press(button(en.list.playAll));
    await learner.wait(10_000);
    assert(new Set(heard).size >= 3, 'Play all did not move on.');
    await learner.press('player-pause');
    assert.equal(wakeLocks.size, 0, 'The screen stays awake in a pause.');
    await learner.press('player-pause');
    await learner.press('player-next');
    await learner.press('player-previous');
    assert.equal(wakeLocks.size, 1, 'The screen may sleep while it plays.');
    await learner.switchApp('background');
    const heardCount = heard.length;
    await learner.wait(10_000);
    assert.equal(heard.length, heardCount);
    assert.equal(wakeLocks.size, 0);
    await learner.switchApp('active');
  },

  async 'star a word, flag four and open one'(learner) {
    await assertStarStaysInItsRow(learner);
    for (const index of [0, 1, 2, 3]) {
      await learner.press('word-mark', index);
    }
    await learner.press({ name: ARABIC, inside: 'word-row' });
    learner.see({ name: en.word.taughtIn });
    await goHome(learner);
  },

  async 'take their quiz'(learner) {
    await learner.press('marked-quiz-start');
    // Each of the four may come again as a retry.
    for (let asked = 0; asked < 8 && learner.count('quiz-choice') > 0; asked++) {
      await learner.press('quiz-choice');
      await learner.press('quiz-next');
    }
    learner.see({ name: /^[0-4]\/4/ });
    await learner.press(button(en.done));
  },

  async 'miss their flashcards twice'(learner) {
    await visit(learner, en.sources.marked);
    await learner.press(button(en.cards.title));
    await learner.press(button(en.cards.flip));
    for (let swipes = 0; swipes < 8; swipes++) {
      await learner.swipe('flashcard', 'left');
    }
    await goHome(learner);
  },

  async 'swipe a word off the difficult ones'(learner) {
    await visit(learner, en.sources.difficult);
    assert.equal(learner.count('word-row'), 4);
    await learner.swipe('word-row', 'left');
    assert.equal(learner.count('word-row'), 3);
    await goHome(learner);
  },

  async 'search for a word and hear it'(learner) {
    const { heard } = learner.phone.effects;
    await learner.press('search-open');
    await learner.type('search-input', 'الكتاب');
    learner.see({ name: 'book', inside: 'word-row' });
    const heardCount = heard.length;
    await learner.press('word-play');
    assert.equal(heard.length, heardCount + 1);
    await goHome(learner);
  },

  async 'visit the other screens'(learner) {
    for (const title of [en.builder.title, en.conjugation.title]) {
      await visit(learner, title);
      await goHome(learner);
    }
    await visit(learner, en.settings.title);
    await learner.press({ name: en.settings.themes.dark });
    const isAndroid = learner.bundle.platform === 'android';
    assert.equal(learner.phone.effects.navigationButtons, isAndroid ? 'light' : undefined);
    await learner.press(button(en.settings.clearTags));
    await learner.choose(en.cancel);
    await visit(learner, en.settings.about);
  },

  async 'relaunch and find the progress'(learner) {
    learner.kill();
    await learner.launch();
    assertHomeWaitedForNoOtherScreen(learner, HOME);
    const sizes = { [en.sources.marked]: 4, [en.sources.favorites]: 1, [en.sources.difficult]: 3 };
    for (const [title, size] of Object.entries(sizes)) {
      await visit(learner, title);
      assert.equal(learner.count('word-row'), size);
      await goHome(learner);
    }
  },
};
