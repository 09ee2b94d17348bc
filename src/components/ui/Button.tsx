// A control with a text label.

import type { ReactElement } from 'react';

import type { ColorRole } from '@/styles/colors';

import { Icon } from './Icon';
import type { IconName } from './icon-names';
import { Label, type Tone } from './Label';
import { Tappable, type TappableProps } from './Tappable';

export const BUTTON_LOOKS = {
  filled: { box: 'rounded-card border border-fill bg-fill', tone: 'onfill' },
  outlined: { box: 'rounded-card border border-brand', tone: 'brand' },
  disabled: { box: 'rounded-card border border-line', tone: 'soft' },
} satisfies Record<string, { box: string; tone: Tone }>;

type ButtonProps = TappableProps & {
  label: string;
  look?: 'filled' | 'outlined';
  icon?: IconName;
  iconColor?: ColorRole;
};

export function Button(props: ButtonProps): ReactElement {
  const { label, look = 'outlined', icon, iconColor, className = 'grow', ...tappable } = props;
  const { box, tone } = BUTTON_LOOKS[tappable.disabled ? 'disabled' : look];
  return (
    <Tappable
      meaning={label}
      className={`min-h-12 max-w-full flex-row items-center justify-center gap-1.5 px-2.5 py-1 ${box} ${className}`}
      {...tappable}
    >
      {icon ? <Icon name={icon} color={iconColor ?? tone} size={20} /> : null}
      <Label tone={tone} align="center" weight="semibold">
        {label}
      </Label>
    </Tappable>
  );
}
