// A word as the largest thing on its screen.

import type { ReactElement } from 'react';

import { ArabicText } from '../ArabicText';

export function WordHero({ arabic }: { arabic: string }): ReactElement {
  return (
    <ArabicText size={arabic.includes(' ') ? 'phrase' : 'hero'} isCentered>
      {arabic}
    </ArabicText>
  );
}
