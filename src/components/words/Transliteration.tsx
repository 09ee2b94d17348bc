// How a word sounds, in Latin letters.

import type { ReactElement } from 'react';

import { Label } from '../ui/Label';

import { useFittedText, type Fitting } from './use-fitted-text';

export function Transliteration(props: Fitting & { children: string }): ReactElement {
  const { children, size = 'caption', besidePx, ...label } = props;
  const fitted = useFittedText(children, size, besidePx);
  return (
    <Label tone="soft" isItalic {...fitted.label} {...label}>
      {fitted.text}
    </Label>
  );
}
