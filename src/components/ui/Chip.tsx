// A small, quiet control. It takes taps over the full height of a thumb, though it is drawn lower.

import type { ReactElement } from 'react';

import { Icon } from './Icon';
import type { IconName } from './icon-names';
import { Label } from './Label';
import { View } from './styled';
import { Tappable, type TappableProps } from './Tappable';

type ChipProps = TappableProps & { label: string; icon?: IconName; hidesLabel?: boolean };

export function Chip({ label, icon, hidesLabel, ...tappable }: ChipProps): ReactElement {
  const tone = tappable.disabled ? 'soft' : 'brand';
  return (
    <Tappable aria-label={label} meaning={label} className="max-w-full justify-center py-1" {...tappable}>
      <View className="min-h-9 flex-row items-center gap-1.5 rounded-chip bg-surface px-3">
        {icon ? <Icon name={icon} color={tone} size={20} /> : null}
        {hidesLabel ? null : (
          <Label size="caption" tone={tone} weight="semibold">
            {label}
          </Label>
        )}
      </View>
    </Tappable>
  );
}
