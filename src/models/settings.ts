// The learner's preferences.

import type { Lang } from './language';
import type { Direction } from './quiz';

export const THEMES = ['system', 'light', 'dark'] as const;
export type Theme = (typeof THEMES)[number];

export type Settings = {
  lang: Lang;
  theme: Theme;
  autoplay: boolean;
  onboarded: boolean;
  quizDirection: Direction;
  /** As asked in the builder, before the source's size caps it. */
  quizCount: number;
};

export const DEFAULT_SETTINGS: Settings = {
  lang: 'en',
  theme: 'system',
  autoplay: true,
  onboarded: false,
  quizDirection: 'ar2tr',
  quizCount: 10,
};
