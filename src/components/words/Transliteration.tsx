// How a word sounds, in Latin letters.

import type { ReactElement } from 'react';

import { Label } from '../ui/Label';

export function Transliteration({
  children,
  isLarge,
}: {
  children: string;
  isLarge?: boolean;
}): ReactElement {
  return (
    <Label
      size={isLarge ? 'title' : 'caption'}
      tone="soft"
      className={isLarge ? 'text-center italic' : 'italic'}
    >
      {children}
    </Label>
  );
}
