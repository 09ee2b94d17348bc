// All Arabic: right to left, in the bundled font, with room for its vowel marks.

import type { ReactElement } from 'react';

import { useTypography } from '@/context/presentation-context';
import { IN_ARABIC } from '@/i18n/declare-language';
import type { ArabicSize } from '@/styles/typography';

import { Label, type LabelProps } from './ui/Label';

type ArabicTextProps = Omit<LabelProps, 'size' | 'weight' | 'isItalic'> & { size: ArabicSize };

/** Give it a box wider than its text: Android clips a letter in one that hugs it. */
export function ArabicText({ size, style, ...label }: ArabicTextProps): ReactElement {
  return <Label align="right" style={[useTypography().arabic[size], style]} {...IN_ARABIC} {...label} />;
}
