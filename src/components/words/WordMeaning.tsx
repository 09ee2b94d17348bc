// A word's translation on a card.

import type { ReactElement } from 'react';

import { useLang } from '@/context/presentation-context';
import type { Word } from '@/models/content';
import { localize } from '@/models/language';

import { Translated } from '../Translated';
import { Label } from '../ui/Label';

import { useFittedText, type Fitting } from './use-fitted-text';

type WordMeaningProps = Fitting & { word: Word };

export function WordMeaning({ word, size = 'heading', besidePx, ...label }: WordMeaningProps): ReactElement {
  const fitted = useFittedText(localize(word.translations, useLang()).text, size, besidePx);
  return (
    <Label {...fitted.label} {...label}>
      <Translated texts={word.translations} render={() => fitted.text} />
    </Label>
  );
}
