// Course text in the chosen language, or in English with a badge. It goes inside a Label.

import type { ReactElement, ReactNode } from 'react';

import { useLang, usePalette } from '@/context/presentation-context';
import { localize, type Localized } from '@/models/language';

import { Label } from './ui/Label';

type TranslatedProps = { texts: Localized; render?: (text: string) => ReactNode };

function EnglishBadge(): ReactElement {
  return (
    <Label
      testID="fallback-badge"
      size="caption"
      weight="semibold"
      style={{ backgroundColor: usePalette().line }}
    >
      {'\u00a0EN\u00a0'}
    </Label>
  );
}

export function Translated({ texts, render }: TranslatedProps): ReactNode {
  const { text, isFallback } = localize(texts, useLang());
  const shown = render ? render(text) : text;
  return isFallback ? (
    <>
      {shown} <EnglishBadge />
    </>
  ) : (
    shown
  );
}
