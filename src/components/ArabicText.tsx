// All Arabic: right to left, in the bundled font, with room for its vowel marks.

import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { useTypography } from '@/context/presentation-context';
import { IN_ARABIC } from '@/i18n/declare-language';
import type { ArabicSize } from '@/styles/typography';

import { TONE_CLASSES, type Tone } from './ui/Label';

type ArabicTextProps = Omit<TextProps, 'style'> & { size: ArabicSize; tone?: Tone; isCentered?: boolean };

/** Give it a box wider than its text: Android clips a letter in one that hugs it. */
export function ArabicText({
  size,
  tone = 'ink',
  isCentered,
  className = '',
  ...text
}: ArabicTextProps): ReactElement {
  return (
    <Text
      className={`min-w-0 px-1 ${TONE_CLASSES[tone]} ${isCentered ? 'text-center' : 'text-right'} ${className}`}
      style={useTypography().arabic[size]}
      allowFontScaling={false}
      {...IN_ARABIC}
      {...text}
    />
  );
}
