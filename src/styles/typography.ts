// Text sizes and the Arabic typeface.

import mapValues from 'lodash/mapValues';
import { StyleSheet, type TextStyle } from 'react-native';

import { MANUAL_TEXT_SCALE } from './text-scale';

export const ARABIC_FONT = 'NotoNaskhArabic';

const TEXT_SIZES = { caption: 13, body: 15, note: 15, title: 17, bar: 17, heading: 24, figure: 34 };
const ARABIC_SIZES = { note: 18, inline: 20, row: 28, phrase: 36, hero: 54 };

export type TextSize = keyof typeof TEXT_SIZES;
export type ArabicSize = keyof typeof ARABIC_SIZES;

// Enlarged further, the longest words would break in the middle on a small phone.
const MAX_TEXT_PX = 36;
const MAX_ARABIC_PX = 54;
// A title bar does not scroll away, so it has to leave room for the screen.
const MAX_BAR_PX = 24;

// The font's own 1.7 clips stacked marks such as those of أُمٌّ.
const ARABIC_LINE_HEIGHT = 2.2;

// A note mixes both scripts. Its lines are all high enough for Arabic, so they are evenly spaced.
const NOTE_LINE_HEIGHT = 1.8;

export const MAX_TEXT_SCALE = mapValues(
  TEXT_SIZES,
  (size, name) => (name === 'bar' ? MAX_BAR_PX : MAX_TEXT_PX) / size,
);
export const MAX_ARABIC_SCALE = mapValues(ARABIC_SIZES, (size) => MAX_ARABIC_PX / size);

function textPx(name: TextSize): number {
  return TEXT_SIZES[name] * Math.min(MANUAL_TEXT_SCALE, MAX_TEXT_SCALE[name]);
}

const NOTE_LINE_PX = textPx('note') * NOTE_LINE_HEIGHT;

export const TEXT_STYLES = StyleSheet.create(
  mapValues(TEXT_SIZES, (_size, name): TextStyle => ({
    fontSize: textPx(name as TextSize),
    ...(name === 'note' ? { lineHeight: NOTE_LINE_PX } : {}),
  })),
);

export const ARABIC_STYLES = StyleSheet.create(
  mapValues(ARABIC_SIZES, (size, name): TextStyle => {
    const fontSize = Math.min(size * MANUAL_TEXT_SCALE, MAX_ARABIC_PX);
    return {
      fontFamily: ARABIC_FONT,
      fontSize,
      lineHeight: name === 'note' ? NOTE_LINE_PX : Math.ceil(fontSize * ARABIC_LINE_HEIGHT),
      writingDirection: 'rtl',
    };
  }),
);
