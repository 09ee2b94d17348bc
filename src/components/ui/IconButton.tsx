// A control that shows only an icon.

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from './Icon';
import type { IconProps } from './icon-names';
import { Tappable, type TappableProps } from './Tappable';

const CENTERED = { alignItems: 'center', justifyContent: 'center' } as const;
const STYLES = StyleSheet.create({ enabled: CENTERED, disabled: { ...CENTERED, opacity: 0.4 } });

type IconButtonProps = TappableProps & { icon: IconProps['name']; color?: IconProps['color']; label: string };

export function IconButton(props: IconButtonProps): ReactElement {
  const { icon, color = 'ink', label, ...tappable } = props;
  return (
    <Tappable
      aria-label={label}
      meaning={label}
      style={tappable.disabled ? STYLES.disabled : STYLES.enabled}
      {...tappable}
    >
      <Icon name={icon} color={color} />
    </Tappable>
  );
}
