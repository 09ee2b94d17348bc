// A row of equal pills, the chosen one filled.

import type { ReactElement, ReactNode } from 'react';

import { Columns } from './Columns';
import { Label, type Tone } from './Label';
import { Tappable } from './Tappable';

type PillsProps<Option> = {
  name: string;
  options: readonly Option[];
  value: Option;
  onChange: (option: Option) => void;
  label: (option: Option, tone: Tone) => ReactNode;
};

export function Pills<Option extends string | number>(props: PillsProps<Option>): ReactElement {
  const { name, options, value, onChange, label } = props;
  return (
    <Columns role="radiogroup" aria-label={name}>
      {options.map((option) => {
        const isChosen = option === value;
        const tone = isChosen ? 'onfill' : 'soft';
        const content = label(option, tone);
        return (
          <Tappable
            key={option}
            role="radio"
            aria-checked={isChosen}
            onPress={() => onChange(option)}
            className={`grow justify-center rounded-card border px-1 py-1 ${isChosen ? 'border-fill bg-fill' : 'border-line bg-surface'}`}
          >
            {typeof content === 'string' ? (
              <Label size="caption" tone={tone} align="center" weight="semibold">
                {content}
              </Label>
            ) : (
              content
            )}
          </Tappable>
        );
      })}
    </Columns>
  );
}
