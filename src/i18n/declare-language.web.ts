// Tells the browser and its screen reader which language the page is in.

import type { Lang } from '@/models/language';

import { MENUS } from './menus';

export function declareLanguage(lang: Lang): void {
  document.documentElement.lang = lang;
  document.title = MENUS[lang].appName;
}
