// Icons on Android and the web. They are decoration: the control around one carries the label.

import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { FontSource } from 'expo-font';
import memoize from 'lodash/memoize';
import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextStyle } from 'react-native';

import { usePalette } from '@/context/presentation-context';

import { ICONS, type IconProps } from './icon-names';

export const ICON_FONTS: Record<string, FontSource> = MaterialIcons.font;

const glyphStyle = memoize(
  (fontSize: number, color: string): TextStyle =>
    StyleSheet.create({
      glyph: { fontFamily: MaterialIcons.getFontFamily(), fontSize, color, userSelect: 'none' },
    }).glyph,
  (fontSize, color) => `${fontSize} ${color}`,
);

// The font is loaded at launch, so one plain Text spares a phone the library's two stateful components an icon.
export function Icon({ name, color, size = 24 }: IconProps): ReactElement {
  return (
    <Text aria-hidden allowFontScaling={false} style={glyphStyle(size, usePalette()[color])}>
      {String.fromCodePoint(Number(MaterialIcons.glyphMap[ICONS[name][1]]))}
    </Text>
  );
}
