// How a word sounds, in Latin letters.

import type { ReactElement } from 'react';

import { Label } from '../ui/Label';
import { useFittedText, type Fitting } from './use-fitted-text';

export function Transliteration(props: Fitting & { children: string }): ReactElement {
  const { children, size = 'caption', besidePx, className = '' } = props;
  const { text, label } = useFittedText(children, size, besidePx);
  return (
    <Label tone="soft" className={`italic ${className}`} {...label}>
      {text}
    </Label>
  );
}
