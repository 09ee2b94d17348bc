// Tells the browser and its screen reader which language the page or a text is in.

import type { Lang } from '@/models/language';

import { MENUS } from './menus';

export function declareLanguage(lang: Lang): void {
  document.documentElement.lang = lang;
  document.title = MENUS[lang].appName;
}

// Given a `lang` prop, react-native-web would load the browser's locale tables just to learn the direction.
export const IN_ARABIC = {
  dir: 'rtl',
  ref: (text: Element | null): void => text?.setAttribute('lang', 'ar'),
};
