// A word's translation as a headline.

import type { ReactElement } from 'react';

import { useLang } from '@/context/presentation-context';
import { useIsCramped } from '@/hooks/use-is-cramped';
import type { Word } from '@/models/content';
import { localize } from '@/models/language';
import type { TextSize } from '@/styles/typography';

import { Translated } from '../Translated';
import { Label } from '../ui/Label';

/** A word with more letters would break in the middle on a small phone, so it is set smaller. */
function sizeToFit(meaning: string, isCramped: boolean): TextSize {
  const letters = Math.max(...meaning.split(/[ -]/).map((part) => part.length));
  if (isCramped) {
    return letters > 13 ? 'body' : 'heading';
  }
  return letters > 18 ? 'title' : 'heading';
}

export function WordMeaning({ word }: { word: Word }): ReactElement {
  const size = sizeToFit(localize(word.translations, useLang()).text, useIsCramped());
  return (
    <Label size={size} className="text-center font-bold">
      <Translated texts={word.translations} />
    </Label>
  );
}
