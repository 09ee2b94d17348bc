// Every menu table, by language.

import type { Lang } from '@/models/language';

import { de } from './de';
import { en, type Menus } from './en';
import { fr } from './fr';
import { id } from './id';
import { tr } from './tr';

export const MENUS: Record<Lang, Menus> = { en, de, tr, fr, id };

export const OWN_NAMES: Record<Lang, string> = {
  en: 'English',
  de: 'Deutsch',
  tr: 'Türkçe',
  fr: 'Français',
  id: 'Bahasa Indonesia',
};
