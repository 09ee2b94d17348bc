// Switches the colour classes to the chosen theme.

import type { Theme } from '@/models/settings';

export function applyTheme(theme: Theme): void {
  document.documentElement.dataset.theme = theme;
}
