// Switches the colour classes, and the phone's own dialogs, to the chosen theme.

import { Appearance } from 'react-native';

import type { Theme } from '@/models/settings';

export function applyTheme(theme: Theme): void {
  Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
}
