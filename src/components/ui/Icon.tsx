// Icons on Android and the web. They are decoration: the control around one carries the label.

import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { FontSource } from 'expo-font';
import type { ReactElement } from 'react';

import { usePalette } from '@/context/presentation-context';

import { ICONS, type IconProps } from './icon-names';

export const ICON_FONTS: Record<string, FontSource> = MaterialIcons.font;

export function Icon({ name, color, size = 24 }: IconProps): ReactElement {
  return <MaterialIcons aria-hidden name={ICONS[name][1]} size={size} color={usePalette()[color]} />;
}
