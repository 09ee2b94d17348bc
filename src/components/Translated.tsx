// Course text in the chosen language, or in English with a badge. It goes inside a Label.

import type { ReactElement, ReactNode } from 'react';

import { useLang } from '@/context/presentation-context';
import { localize, type Localized } from '@/models/language';

import { Label } from './ui/Label';

type TranslatedProps = { texts: Localized; render?: (text: string) => ReactNode };

export function Translated({ texts, render }: TranslatedProps): ReactElement {
  const { text, isFallback } = localize(texts, useLang());
  return (
    <>
      {render ? render(text) : text}
      {isFallback ? ' ' : null}
      {isFallback ? (
        <Label testID="fallback-badge" size="caption" className="rounded-card bg-line font-semibold">
          {'\u00a0EN\u00a0'}
        </Label>
      ) : null}
    </>
  );
}
