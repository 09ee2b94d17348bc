// Hands the chosen language, colours, text size and motion to the tree, so that a row needs no store subscription for them.

import { createContext, useContext } from 'react';

import type { Menus } from '@/i18n/en';
import { MENUS } from '@/i18n/menus';
import type { Lang } from '@/models/language';
import { PALETTES, type Palette, type Scheme } from '@/styles/colors';
import { typographyAt, type Typography } from '@/styles/typography';

export const LangContext = createContext<Lang>('en');
export const SchemeContext = createContext<Scheme>('light');
export const TextScaleContext = createContext(1);
export const ReducedMotionContext = createContext(false);

export function useIsMotionReduced(): boolean {
  return useContext(ReducedMotionContext);
}

export function useLang(): Lang {
  return useContext(LangContext);
}

export function useMenus(): Menus {
  return MENUS[useLang()];
}

export function useTextScale(): number {
  return useContext(TextScaleContext);
}

export function useTypography(): Typography {
  return typographyAt(useTextScale());
}

export function useScheme(): Scheme {
  return useContext(SchemeContext);
}

export function usePalette(): Palette {
  return PALETTES[useScheme()];
}
