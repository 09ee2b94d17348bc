// Icons on iOS. They are decoration: the control around one carries the label.

import type { FontSource } from 'expo-font';
import { SymbolView } from 'expo-symbols';
import type { ReactElement } from 'react';

import { usePalette } from '@/context/presentation-context';

import { ICONS, type IconProps } from './icon-names';

export const ICON_FONTS: Record<string, FontSource> = {};

export function Icon({ name, color, size = 24 }: IconProps): ReactElement {
  return (
    <SymbolView
      accessibilityElementsHidden
      name={ICONS[name][0]}
      size={size}
      tintColor={usePalette()[color]}
    />
  );
}
