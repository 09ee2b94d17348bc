// The palette, as React Navigation names it.

import { DefaultTheme, type Theme } from '@react-navigation/native';

import { usePalette, useScheme } from '@/context/presentation-context';

export function useNavigationTheme(): Theme {
  const { brand, page, ink, line } = usePalette();
  return {
    ...DefaultTheme,
    dark: useScheme() === 'dark',
    colors: { ...DefaultTheme.colors, primary: brand, background: page, card: page, text: ink, border: line },
  };
}
