// A control with a text label.

import type { ReactElement } from 'react';

import type { ColorRole } from '@/styles/colors';

import { Icon } from './Icon';
import type { IconName } from './icon-names';
import { Label, type Tone } from './Label';
import { Tappable, type TappableProps } from './Tappable';

const FRAME = 'min-h-12 rounded-card border p-2';

const LOOKS = {
  filled: { box: `${FRAME} border-fill bg-fill`, tone: 'onfill' },
  outlined: { box: `${FRAME} border-brand`, tone: 'brand' },
  plain: { box: '', tone: 'brand' },
  disabled: { box: `${FRAME} border-line bg-surface`, tone: 'soft' },
} satisfies Record<string, { box: string; tone: Tone }>;

type ButtonProps = TappableProps & {
  label: string;
  look?: Exclude<keyof typeof LOOKS, 'disabled'>;
  icon?: IconName;
  iconColor?: ColorRole;
};

export function Button({
  label,
  look = 'outlined',
  icon,
  iconColor,
  ...tappable
}: ButtonProps): ReactElement {
  const { box, tone } = LOOKS[tappable.disabled ? 'disabled' : look];
  return (
    <Tappable
      meaning={label}
      className={`max-w-full grow flex-row items-center justify-center gap-1.5 ${box}`}
      {...tappable}
    >
      {icon ? <Icon name={icon} color={iconColor ?? tone} size={20} /> : null}
      <Label tone={tone} className="shrink text-center font-semibold">
        {label}
      </Label>
    </Tappable>
  );
}
