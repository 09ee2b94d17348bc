// A word as the largest thing on its screen.

import type { ReactElement } from 'react';

import { useCardLine } from '@/hooks/use-screen-room';
import { fitArabic } from '@/styles/text-width';

import { ArabicText } from '../ArabicText';

export function WordHero({ arabic, isSmaller }: { arabic: string; isSmaller?: boolean }): ReactElement {
  const line = useCardLine();
  return (
    <ArabicText size={isSmaller ? 'phrase' : fitArabic(arabic, ['hero', 'phrase'], line)} align="center">
      {arabic}
    </ArabicText>
  );
}
