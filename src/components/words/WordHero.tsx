// A word as the largest thing on its screen.

import type { ReactElement } from 'react';

import { ArabicText } from '../ArabicText';

// With its vowel marks. Set at full size, a longer one may be wider than a small phone's card.
const MOST_CHARACTERS = 13;

export function WordHero({ arabic, isSmaller }: { arabic: string; isSmaller?: boolean }): ReactElement {
  return (
    <ArabicText size={isSmaller || arabic.length > MOST_CHARACTERS ? 'phrase' : 'hero'} align="center">
      {arabic}
    </ArabicText>
  );
}
