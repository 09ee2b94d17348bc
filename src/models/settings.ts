// The learner's preferences.

import type { Direction } from './directions';
import type { Lang } from './language';
import type { ListOrder } from './word-lists';

export const THEMES = ['system', 'light', 'dark'] as const;
export type Theme = (typeof THEMES)[number];

/** The switches of "Play all". */
export type PlayOptions = { playsSlowly: boolean; playsInLoop: boolean; playsForms: boolean };

export type Settings = PlayOptions & {
  lang: Lang;
  theme: Theme;
  autoplay: boolean;
  onboarded: boolean;
  quizDirection: Direction;
  /** As the learner asked, before a source's size caps it. */
  quizCount: number;
  listOrder: ListOrder;
};

export const DEFAULT_SETTINGS: Settings = {
  lang: 'en',
  theme: 'system',
  autoplay: true,
  onboarded: false,
  quizDirection: 'ar2tr',
  quizCount: 10,
  listOrder: 'lesson',
  playsSlowly: false,
  playsInLoop: false,
  playsForms: false,
};
