// A word's translation as a headline.

import type { ReactElement } from 'react';

import type { Word } from '@/models/content';

import { Translated } from '../Translated';
import { Label } from '../ui/Label';

export function WordMeaning({ word }: { word: Word }): ReactElement {
  return (
    <Label size="heading" className="text-center font-bold">
      <Translated texts={word.translations} />
    </Label>
  );
}
