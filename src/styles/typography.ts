// Text sizes and the Arabic typeface.

import mapValues from 'lodash/mapValues';
import memoize from 'lodash/memoize';
import { StyleSheet, type TextStyle } from 'react-native';

export const ARABIC_FONT = 'NotoNaskhArabic';

const TEXT_SIZES = { caption: 13, body: 15, note: 15, title: 17, bar: 17, heading: 24, figure: 34 };
const ARABIC_SIZES = { note: 18, inline: 20, line: 24, choice: 28, row: 34, phrase: 40, hero: 64 };

export type TextSize = keyof typeof TEXT_SIZES;
export type ArabicSize = keyof typeof ARABIC_SIZES;

// Enlarged further, the longest words would break in the middle on a small phone.
const MAX_TEXT_PX = 36;
const MAX_ARABIC_PX = 48;
// A title bar does not scroll away, so it has to leave room for the screen.
const MAX_BAR_PX = 24;

// The font's own 1.7 clips stacked marks such as those of أُمٌّ.
const ARABIC_LINE_HEIGHT = 2.2;

// A note mixes both scripts. Its lines are all high enough for Arabic, so they are evenly spaced.
const NOTE_LINE_HEIGHT = 1.8;

export type Typography = { text: Record<TextSize, TextStyle>; arabic: Record<ArabicSize, TextStyle> };

/** The app enlarges text itself: Android scales a line height apart from its font, which clips vowel marks. */
export const typographyAt = memoize((scale: number): Typography => {
  const noteLine = Math.min(TEXT_SIZES.note * scale, MAX_TEXT_PX) * NOTE_LINE_HEIGHT;
  const text = mapValues(TEXT_SIZES, (size, name): TextStyle => ({
    fontSize: Math.min(size * scale, name === 'bar' ? MAX_BAR_PX : MAX_TEXT_PX),
    ...(name === 'note' ? { lineHeight: noteLine } : {}),
  }));
  const arabic = mapValues(ARABIC_SIZES, (size, name): TextStyle => {
    const fontSize = Math.min(size * scale, Math.max(size, MAX_ARABIC_PX));
    const lineHeight = name === 'note' ? noteLine : Math.ceil(fontSize * ARABIC_LINE_HEIGHT);
    return { fontFamily: ARABIC_FONT, fontSize, lineHeight, paddingHorizontal: 4, writingDirection: 'rtl' };
  });
  return { text: StyleSheet.create(text), arabic: StyleSheet.create(arabic) };
});
