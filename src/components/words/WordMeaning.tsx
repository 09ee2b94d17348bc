// A word's translation on a card, set smaller if one of its words is wider than the card.

import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { useLang, useTextScale } from '@/context/presentation-context';
import type { Word } from '@/models/content';
import { localize } from '@/models/language';
import { sizeToFit, type FittedSize } from '@/styles/size-to-fit';

import { Translated } from '../Translated';
import { Label, type Tone } from '../ui/Label';
import { PAGE_SPACING } from '../ui/Page';

// The page's margin, and a card's padding and border.
const INSET_PX = PAGE_SPACING.padding + 14 + 1;

type WordMeaningProps = { word: Word; size?: FittedSize; tone?: Tone; className?: string };

export function WordMeaning({ word, size = 'heading', ...label }: WordMeaningProps): ReactElement {
  const { text } = localize(word.translations, useLang());
  const linePx = useWindowDimensions().width - 2 * INSET_PX;
  return (
    <Label size={sizeToFit(text, size, linePx, useTextScale())} className="text-center font-bold" {...label}>
      <Translated texts={word.translations} />
    </Label>
  );
}
