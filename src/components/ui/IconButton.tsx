// A control that shows only an icon.

import type { ReactElement } from 'react';

import { Icon } from './Icon';
import type { IconProps } from './icon-names';
import { Tappable, type TappableProps } from './Tappable';

type IconButtonProps = TappableProps & { icon: IconProps['name']; color?: IconProps['color']; label: string };

export function IconButton(props: IconButtonProps): ReactElement {
  const { icon, color = 'ink', label, className = '', ...tappable } = props;
  return (
    <Tappable
      aria-label={label}
      meaning={label}
      className={`items-center justify-center ${tappable.disabled ? 'opacity-40' : ''} ${className}`}
      {...tappable}
    >
      <Icon name={icon} color={color} />
    </Tappable>
  );
}
