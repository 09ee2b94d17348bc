// All text in the menus' languages.

import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { useTypography } from '@/context/presentation-context';
import type { TextSize } from '@/styles/typography';

export const TONE_CLASSES = {
  ink: 'text-ink',
  soft: 'text-soft',
  brand: 'text-brand',
  onfill: 'text-onfill',
  good: 'text-good',
  bad: 'text-bad',
  page: 'text-page',
};

export type Tone = keyof typeof TONE_CLASSES;
type LabelProps = Omit<TextProps, 'style'> & { size?: TextSize; tone?: Tone };

export function Label({ size = 'body', tone = 'ink', className = '', ...text }: LabelProps): ReactElement {
  return (
    <Text
      // A browser would let a long word widen its box. A phone never does.
      className={`min-w-0 ${TONE_CLASSES[tone]} ${className}`}
      style={useTypography().text[size]}
      allowFontScaling={false}
      {...text}
    />
  );
}
