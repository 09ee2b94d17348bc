// All text in the menus' languages.

import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { useScheme, useTypography } from '@/context/presentation-context';
import type { ColorRole } from '@/styles/colors';
import { TEXT_COLORS } from '@/styles/text-colors';
import type { TextSize } from '@/styles/typography';

export type Tone = Extract<ColorRole, 'ink' | 'soft' | 'brand' | 'onfill' | 'good' | 'bad' | 'page'>;

const TRAITS = StyleSheet.create({
  // A browser would let a long word widen its box. A phone never does.
  fit: { flexShrink: 1, minWidth: 0 },
  // Without shrinking, or a phone would squeeze it before it let its row wrap.
  grow: { flexGrow: 1, flexShrink: 0, maxWidth: '100%' },
  rest: { flex: 1, minWidth: 0 },
  line: { width: '100%' },
  semibold: { fontWeight: '600' },
  bold: { fontWeight: '700' },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
  italic: { fontStyle: 'italic' },
});

export type LabelProps = Omit<TextProps, 'className'> & {
  size?: TextSize;
  tone?: Tone;
  weight?: 'semibold' | 'bold';
  align?: 'center' | 'right';
  isItalic?: boolean;
  /** In a row: that of its text, that and any spare, whatever the others leave, or a whole line. */
  width?: 'fit' | 'grow' | 'rest' | 'line';
};

export function Label(props: LabelProps): ReactElement {
  const { size = 'body', tone = 'ink', width = 'fit', weight, align, isItalic, style, ...text } = props;
  return (
    <Text
      style={[
        useTypography().text[size],
        TEXT_COLORS[useScheme()][tone],
        TRAITS[width],
        weight && TRAITS[weight],
        align && TRAITS[align],
        isItalic && TRAITS.italic,
        style,
      ]}
      allowFontScaling={false}
      {...text}
    />
  );
}
